import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isoTime } from '../../clock.js';
import { HOUR, idsOf, listAll, readBack, startVendor } from '../testing/vendor.js';

const start = (t, settings) => startVendor(t, 'E2', settings);

async function startWithHost(t, settings) {
  const vendor = await start(t, { containmentDelayMs: 60_000, ...settings });
  const { hostId } = vendor.put(10).find((alert) => alert.hostId);
  const ago = (hours) => isoTime(vendor.clock.now() - hours * HOUR);
  const history = (...actions) =>
    vendor.control.putMachineActions(
      actions.map(([type, status, created, finished], index) => ({
        id: `action-${index}`,
        machineId: hostId.slice(3),
        type,
        status,
        creationDateTimeUtc: ago(created),
        lastUpdateDateTimeUtc: ago(finished),
      })),
    );
  return { ...vendor, hostId, history };
}

/** A Graph whose links count records to skip, as the real one's are reported to. */
function skippingGraph(vendor, records, { afterFirstPage, sorts = true }) {
  const updated = (record) => Date.parse(record.lastUpdateDateTime);
  let pages = 0;
  async function fetch(url, init) {
    if (!url.includes('alerts_v2')) return vendor.gateway(url, init);
    const query = new URL(url).searchParams;
    const from = Date.parse(/ ge (\S+)/.exec(query.get('$filter'))?.[1]) || 0;
    const skip = Number(query.get('$skip'));
    const matching = records
      .filter((record) => updated(record) >= from)
      .sort((a, b) => (updated(a) - updated(b)) * (sorts ? 1 : -1));
    const next = `${url.replace(/&\$skip=.*/, '')}&$skip=${skip + 10}`;
    const reply = Response.json({
      value: matching.slice(skip, skip + 10),
      '@odata.nextLink': matching.length > skip + 10 ? next : undefined,
    });
    if (++pages === 1) afterFirstPage?.();
    return reply;
  }
  return vendor.connect({ fetch });
}

for (const [spread, spanMs] of [
  ['spread over time', HOUR],
  ['sharing one time', 0],
]) {
  test(`an update that shifts the pages hides no alert (${spread})`, async (t) => {
    const vendor = await start(t);
    const alerts = vendor.put(35, { spanMs });
    const records = alerts.map((alert) => ({ ...alert.raw }));
    const afterFirstPage = () => (records[0].lastUpdateDateTime = isoTime(vendor.clock.now()));
    const listed = await listAll(skippingGraph(vendor, records, { afterFirstPage }));
    assert.deepEqual([...new Set(idsOf(listed))], idsOf(alerts));
  });
}

test('a Graph that ignores the order is still read whole', async (t) => {
  const vendor = await start(t);
  const alerts = vendor.put(35, { spanMs: HOUR });
  const records = alerts.map((alert) => alert.raw);
  const listed = await listAll(skippingGraph(vendor, records, { sorts: false }));
  assert.deepEqual(idsOf(listed), idsOf(alerts));
});

test('pages are new queries of at most 1,000', async (t) => {
  const { adapter, put, requests } = await start(t, { pageSize: 20 });
  const alerts = put(50, { spanMs: HOUR });
  assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
  const queries = JSON.stringify(requests('list').map(({ query }) => query));
  assert.doesNotMatch(queries, /skip/);
  assert.match(queries, /top\W+1000/);
});

test('filters name only properties that Graph can filter on', async (t) => {
  const { connect, gateway, clock } = await start(t);
  const named = new Set();
  function fetch(url, init) {
    const filter = new URL(url).searchParams.get('$filter') ?? '';
    for (const [, property] of filter.matchAll(/(\w+) (?:eq|ge) /g)) named.add(property);
    return gateway(url, init);
  }
  const adapter = connect({ fetch });
  await listAll(adapter, clock.now());
  await adapter.listOpenIds();
  assert.deepEqual([...named], ['serviceSource', 'lastUpdateDateTime', 'status']);
});

test('a full page without a link is not taken for the last', async (t) => {
  const { connectThrough, put } = await start(t);
  const alerts = put(1050, { spanMs: HOUR });
  const adapter = connectThrough(({ '@odata.nextLink': link, ...body }) => body);
  assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
});

for (const count of [1000, 2000]) {
  test(`exactly ${count} alerts that share one time are read to the end`, async (t) => {
    const { adapter, put } = await start(t);
    const alerts = put(count);
    assert.deepEqual(idsOf(await listAll(adapter)), idsOf(alerts));
  });
}

test('Defender for Cloud’s alerts are filtered out, so none is counted twice', async (t) => {
  const { adapter, put } = await start(t);
  const own = put(2);
  put(2, { edit: (record) => ({ ...record, serviceSource: 'microsoftDefenderForCloud' }) });
  assert.deepEqual(idsOf(await listAll(adapter)), idsOf(own));
});

test('resolving keeps a true-positive verdict', async (t) => {
  const { adapter, put, control } = await start(t);
  const [alert] = put(1, { edit: (record) => ({ ...record, classification: 'truePositive' }) });
  await adapter.act(alert, { status: 'resolved' });
  assert.equal(control.getAlert('E2', alert.nativeId).classification, 'truePositive');
});

test('assignee and comment read back, under an id that needs escaping', async (t) => {
  const { adapter, put } = await start(t);
  const [alert] = put(1, { edit: (record) => ({ ...record, id: "da/1?x='#%" }) });
  await adapter.act(alert, { assignee: 'ana@example.com' });
  await adapter.act(alert, { comment: 'Ana: looking' });
  const { assignee, vendorComments } = await readBack(adapter, alert);
  assert.deepEqual([assignee, vendorComments.at(-1).body], ['ana@example.com', 'Ana: looking']);
  await adapter.act(alert, { assignee: null });
  assert.equal((await readBack(adapter, alert)).assignee, null);
});

test('a comment that Defender finds too long says how long it may be', async (t) => {
  const { adapter, put } = await start(t);
  const writing = adapter.act(put(1)[0], { comment: 'x'.repeat(1500) });
  await assert.rejects(writing, { reason: 'comment_too_long', message: /1000 characters/ });
});

test('the test warns of each permission that the tokens lack', async (t) => {
  const { adapter } = await start(t, { permissions: ['SecurityAlert.Read.All'] });
  const { warnings } = await adapter.test();
  assert.deepEqual(
    warnings.map((warning) => /Without (\S+),/.exec(warning)[1]),
    ['SecurityAlert.ReadWrite.All', 'Machine.Read.All', 'Machine.Isolate'],
  );
});

test('machines get a token of their own audience, and isolation runs its course', async (t) => {
  const { adapter, hostId, clock } = await startWithHost(t);
  for (const [action, pending, done] of [
    ['isolate', 'containing', 'contained'],
    ['release', 'releasing', 'normal'],
  ]) {
    const { ref } = await adapter[action](hostId, { reason: 'Ana: test' });
    assert.equal((await adapter.checkContainment(ref)).state, 'open');
    assert.equal((await adapter.getHost(hostId)).containment, pending);
    clock.advance(61_000);
    assert.equal((await adapter.checkContainment(ref)).state, 'succeeded');
    assert.equal((await adapter.getHost(hostId)).containment, done);
  }
});

test('isolate is sent once, and release waits until it has finished', async (t) => {
  const { adapter, hostId, requests, clock } = await startWithHost(t);
  const first = await adapter.isolate(hostId, { reason: 'one' });
  assert.deepEqual(await adapter.isolate(hostId, { reason: 'two' }), first);
  await assert.rejects(adapter.release(hostId, { reason: 'undo' }), { reason: 'opposite_pending' });
  clock.advance(61_000);
  assert.deepEqual(await adapter.isolate(hostId, { reason: 'three' }), first);
  assert.equal(requests('contain').length, 1);
});

test('an isolate that someone else sent first is adopted', async (t) => {
  const { adapter, hostId, fault, history } = await startWithHost(t);
  fault({ type: 'callback', route: 'contain', run: () => history(['Isolate', 'Pending', 0, 0]) });
  assert.deepEqual(await adapter.isolate(hostId, { reason: 'late' }), { ref: 'action-0' });
});

test('an isolate with no reply is not resent', async (t) => {
  const { adapter, hostId, fault, requests } = await startWithHost(t);
  fault({ type: 'drop', route: 'contain', when: 'after' });
  await assert.rejects(adapter.isolate(hostId, { reason: 'once' }), { mayHaveApplied: true });
  assert.equal(requests('contain').length, 1);
});

test('the action that finished last decides, on whichever page it is', async (t) => {
  const { adapter, hostId, history } = await startWithHost(t, { pageSize: 1 });
  history(
    ['Isolate', 'Succeeded', 9, 2],
    ['Unisolate', 'Succeeded', 8, 3],
    ['Unisolate', 'TimeOut', 1, 1],
    ['RunAntiVirusScan', 'Pending', 0, 0],
  );
  const { containment, containmentUncertain } = await adapter.getHost(hostId);
  assert.deepEqual([containment, containmentUncertain], ['contained', false]);
});

test('an isolation over 7 days old is uncertain, and can be renewed', async (t) => {
  const { adapter, hostId, history, requests } = await startWithHost(t);
  history(['Isolate', 'Succeeded', 200, 200]);
  assert.equal((await adapter.getHost(hostId)).containmentUncertain, true);
  await adapter.isolate(hostId, { reason: 'renew' });
  assert.equal(requests('contain').length, 1);
});

test('a failed action is reported, also where only the list may be read', async (t) => {
  const { adapter, history, fault } = await startWithHost(t);
  history(['Isolate', 'TimeOut', 80, 8]);
  fault({ type: 'status', status: 403, route: 'action' });
  const { state, message } = await adapter.checkContainment('action-0');
  assert.equal(state, 'failed');
  assert.match(message, /did not connect/);
});

test('a quote in a host id stays text in the filter', async (t) => {
  const { adapter, control, history } = await startWithHost(t);
  history(['Isolate', 'Succeeded', 1, 1]);
  const id = "x' or type eq 'Isolate";
  control.putHosts('E2', [{ id, computerDnsName: 'odd' }]);
  assert.equal((await adapter.getHost(`E2:${id}`)).containment, 'normal');
});

test('a refusal by the machines API does not fail the connection', async (t) => {
  const { adapter, hostId, fault } = await startWithHost(t);
  fault({ type: 'status', status: 401, route: 'host', times: 'always' });
  await assert.rejects(adapter.getHost(hostId), { kind: 'forbidden' });
  assert.equal((await listAll(adapter)).length, 10);
});
