import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, idsOf, listAll, readBack, startVendor } from '../testing/vendor.js';

const start = (t, settings) => startVendor(t, 'C1', settings);
const withId = (change) => (record) => ({ ...record, id: change(record.id) });

test('every page is read with no filter, so an alert raised late is found', async (t) => {
  const { adapter, put, clock, requests } = await start(t, { pageSize: 10 });
  const alerts = [...put(25), ...put(1, { now: clock.now() - 500 * HOUR })];
  assert.deepEqual(idsOf(await listAll(adapter, clock.now())), idsOf(alerts));
  assert.doesNotMatch(JSON.stringify(requests('list')), /filter|orderby|\$top/);
});

test('a link that spells out port 443 is followed', async (t) => {
  const { connectThrough, put } = await start(t, { pageSize: 10 });
  const alerts = put(25);
  const adapter = connectThrough((body) => ({
    ...body,
    nextLink: body.nextLink?.replace(/azure\.com(:443)?/, 'azure.com:443') ?? '',
  }));
  assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
});

test('a write takes location and group from the record’s id, not from the resource', async (t) => {
  const { adapter, put, requests, credentials } = await start(t);
  const rest = 'resourceGroups/alerts-rg/providers/Microsoft.Security/locations/westeurope/alerts';
  const edit = (record) => ({ ...record, id: `/subscriptions/other/${rest}/${record.name}` });
  const [alert] = put(1, { edit });
  await adapter.act(alert, { status: 'dismissed' });
  assert.equal(
    requests('write')[0].path,
    `/subscriptions/${credentials.subscriptionId}/${rest}/${alert.nativeId}/dismiss`,
  );
});

test('a record whose id leads elsewhere is never written to', async (t) => {
  const { adapter, put, requests } = await start(t);
  for (const change of [
    (id) => `${id}/../../../../Microsoft.Compute/virtualMachines/vm/restart`,
    (id) => id.replace(/locations\/[^/]+/, 'locations/..'),
  ]) {
    const [alert] = put(1, { edit: withId(change) });
    await assert.rejects(adapter.act(alert, { status: 'resolved' }), { kind: 'not_found' });
  }
  assert.deepEqual(requests('write'), []);
});

test('an alert whose record was not kept is found by listing', async (t) => {
  const { adapter, put } = await start(t, { pageSize: 5 });
  const { id } = put(12)[7];
  await adapter.act({ id }, { status: 'resolved' });
  assert.equal((await readBack(adapter, { id })).status, 'resolved');
});

test('an oversized record can still be written to', async (t) => {
  const { adapter, put } = await start(t);
  const bulk = Object.fromEntries(Array.from({ length: 40_000 }, (_, at) => [`key${at}`, at]));
  const [alert] = put(1, { edit: (record) => ({ ...bulk, ...record }) });
  assert.equal(alert.rawCut, true);
  await adapter.act(alert, { status: 'in_progress' });
  assert.equal((await readBack(adapter, alert)).status, 'in_progress');
});

test('a dismiss that silently does nothing shows in the read that follows', async (t) => {
  const { adapter, put, fault } = await start(t);
  const [alert] = put(1);
  fault({ type: 'noop', route: 'write' });
  await adapter.act(alert, { status: 'dismissed' });
  assert.equal(adapter.writesShowAtOnce, true);
  assert.equal((await readBack(adapter, alert)).status, 'new');
});

test('a wrong subscription is a mistake in the set-up, not an outage', async (t) => {
  const { connect } = await start(t);
  for (const subscriptionId of ['5d1c7a52-0000-4000-8000-1234567890ab', 'production']) {
    const expected = { kind: 'auth_failed', reason: 'wrong_subscription' };
    await assert.rejects(connect({ credentials: { subscriptionId } }).test(), expected);
  }
});
