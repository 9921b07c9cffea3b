import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, idsOf, listAll, readBack, startVendor } from '../testing/vendor.js';

const start = (t, settings) => startVendor(t, 'E1', settings);

test('details are asked for by composite_ids, at most 1,000 at a time', async (t) => {
  const { connect, gateway, put } = await start(t);
  const sizes = [];
  const fetch = (url, init) => {
    if (url.includes('/entities/')) sizes.push(JSON.parse(init.body).composite_ids.length);
    return gateway(url, init);
  };
  assert.equal((await connect({ fetch }).getAlerts(put(1001))).length, 1001);
  assert.ok(sizes.length > 1 && Math.max(...sizes) <= 1000);
});

test('an alert stored long after its event is listed by its update time', async (t) => {
  const { adapter, put, clock } = await start(t);
  const edit = (record) => ({ ...record, timestamp: '2020-01-01T00:00:00Z' });
  const late = put(1, { edit });
  assert.deepEqual(idsOf(await listAll(adapter, clock.now() - 2 * HOUR)), idsOf(late));
});

test('null resources and errors are an empty list', async (t) => {
  const { adapter, fault } = await start(t);
  fault({ type: 'garbage', route: 'list', body: { meta: {}, resources: null, errors: null } });
  assert.deepEqual(await listAll(adapter), []);
});

test('a 403 inside a 200 is a missing scope', async (t) => {
  const { adapter, fault } = await start(t);
  fault({ type: 'garbage', route: 'list', body: { meta: {}, errors: [{ code: 403 }] } });
  await assert.rejects(listAll(adapter), { kind: 'auth_failed', message: /Alerts: Read/ });
});

test('dismissing closes with a verdict tag, not with a retired status', async (t) => {
  const { adapter, put, control } = await start(t);
  const [alert] = put(1, { edit: (record) => ({ ...record, tags: ['true_positive', 'vip'] }) });
  await adapter.act(alert, { status: 'dismissed' });
  const { status, tags } = control.getAlert('E1', alert.nativeId);
  assert.deepEqual({ status, tags }, { status: 'closed', tags: ['vip', 'false_positive'] });
});

test('resolving reads back as resolved even if the resolution field lags', async (t) => {
  const { adapter, put } = await start(t);
  const edit = (record) => ({ ...record, status: 'closed', resolution: 'false_positive' });
  const [alert] = put(1, { edit });
  assert.equal(alert.status, 'dismissed');
  await adapter.act(alert, { status: 'resolved' });
  assert.equal((await readBack(adapter, alert)).status, 'resolved');
});

test('an address, a name, a UUID and nobody each read back as assigned', async (t) => {
  const { adapter, put } = await start(t);
  const [alert] = put(1);
  const uuid = '5d1c7a52-0000-4000-8000-1234567890ab';
  for (const assignee of ['ana@example.com', "Ana O'Neil + co", uuid, null]) {
    await adapter.act(alert, { assignee });
    assert.equal((await readBack(adapter, alert)).assignee, assignee);
  }
});

test('a comment arrives as written', async (t) => {
  const { adapter, put } = await start(t);
  const [alert] = put(1);
  const comment = 'Ana: "x"\\ \'+status:closed\n二';
  await adapter.act(alert, { comment });
  assert.equal((await readBack(adapter, alert)).vendorComments.at(-1).body, comment);
});

test('a token from the wrong cloud leads to naming the right one', async (t) => {
  const { adapter, connect } = await start(t, { cloud: 'eu-1' });
  await assert.rejects(adapter.test(), { reason: 'wrong_cloud', message: /Choose eu-1/ });
  assert.deepEqual(await connect({ credentials: { cloud: 'eu-1' } }).test(), { warnings: [] });
});

test('an unknown client id is refused without being repeated', async (t) => {
  const { connect } = await start(t);
  const error = await connect({ credentials: { clientId: 'pasted-secret' } })
    .test()
    .catch((thrown) => thrown);
  assert.deepEqual([error.kind, error.reason], ['auth_failed', 'wrong_client']);
  assert.doesNotMatch(error.message, /pasted-secret/);
});

test('a new API client of the same tenant shares an account key', async (t) => {
  const { adapter, put } = await start(t);
  assert.equal((await adapter.accountKeys()).length, 1);
  put(1);
  assert.equal((await adapter.accountKeys()).length, 2);
});

test('a host is contained and released, and asking twice is no failure', async (t) => {
  const { adapter, put, clock } = await start(t, { containmentDelayMs: 60_000 });
  const { hostId, hostName } = put(20).find((alert) => alert.hostId);
  const state = async () => (await adapter.getHost(hostId)).containment;
  assert.equal((await adapter.getHost(hostId)).hostname, hostName);
  for (const [action, pending, done] of [
    ['isolate', 'containing', 'contained'],
    ['release', 'releasing', 'normal'],
  ]) {
    assert.deepEqual(await adapter[action](hostId, { reason: 'test' }), { ref: null });
    assert.equal(await state(), pending);
    clock.advance(61_000);
    assert.equal(await state(), done);
    await adapter[action](hostId, { reason: 'again' });
    assert.equal(await state(), done);
  }
});

test('a 409 that leaves the host in the other state is a refusal', async (t) => {
  const { adapter, put, fault } = await start(t);
  const { hostId } = put(20).find((alert) => alert.hostId);
  fault({ type: 'status', status: 409, route: 'contain' });
  await assert.rejects(adapter.isolate(hostId, {}), { reason: 'opposite_pending' });
});

test('an unknown host is not found, and cannot be contained', async (t) => {
  const { adapter } = await start(t);
  await assert.rejects(adapter.getHost('E1:unknown'), { kind: 'not_found' });
  await assert.rejects(adapter.isolate('E1:unknown', {}), { kind: 'not_found' });
});
