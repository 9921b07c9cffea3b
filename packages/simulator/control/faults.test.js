import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { GRAPH_SCOPE, MINUTE, startHarness } from '../testing/harness.js';

const ALERTS = 'https://graph.microsoft.com/v1.0/security/alerts_v2';

async function start(t) {
  const sim = await startHarness(t);
  const token = await sim.entraToken('E2', GRAPH_SCOPE);
  const [{ id }] = sim.inject('E2', 3, { spanMs: 30 * MINUTE });
  return {
    ...sim,
    id,
    list: (url = `${ALERTS}?$top=1`) => sim.call(url, { token }),
    read: async () => (await sim.call(`${ALERTS}/${id}`, { token })).body.status,
    write: (status, signal) =>
      sim.call(`${ALERTS}/${id}`, { token, method: 'PATCH', json: { status }, signal }),
    stored: () => sim.control.getAlert('E2', id).status,
  };
}

test('a fault keeps to its source and route, and counts with skip and times', async (t) => {
  const sim = await start(t);
  sim.control.addFault({
    source: 'E2',
    route: 'list',
    type: 'status',
    status: 503,
    skip: 1,
    times: 2,
  });
  sim.control.addFault({ source: 'E1', type: 'drop', times: 'always' });
  const statuses = [];
  for (let round = 0; round < 4; round += 1) {
    assert.equal(await sim.read(), 'new');
    statuses.push((await sim.list()).status);
  }
  assert.deepEqual(statuses, [200, 503, 503, 200]);
  await assert.rejects(sim.askFalcon());
  await assert.rejects(sim.askFalcon());
  sim.control.clearFaults();
  assert.equal((await sim.askFalcon()).status, 201);
});

test('throttling carries each vendor’s own hint and can last for a time', async (t) => {
  const sim = await start(t);
  sim.control.addFault({ type: 'throttle', retryAfterMs: 90_000, forMs: 10 * MINUTE });
  assert.equal((await sim.list()).headers.get('retry-after'), '90');
  const earliest = (sim.clock.now() + 90_000) / 1000;
  const { status, headers } = await sim.askFalcon();
  const hint = Number(headers.get('x-ratelimit-retryafter'));
  assert.deepEqual([status, headers.get('retry-after')], [429, null]);
  assert.ok(hint >= earliest && hint <= Math.ceil(sim.clock.now() / 1000) + 90);
  sim.clock.advance(10 * MINUTE);
  assert.equal((await sim.list()).status, 200);
});

test('a lost reply leaves the write applied or not, as asked', async (t) => {
  const sim = await start(t);
  sim.control.addFault({ route: 'write', type: 'drop' });
  await assert.rejects(sim.write('resolved'));
  assert.equal(sim.stored(), 'new');

  sim.control.addFault({ route: 'write', type: 'hang', when: 'after' });
  const giveUp = new AbortController();
  const hanging = sim.write('resolved', giveUp.signal);
  await eventually(() => sim.stored() === 'resolved');
  giveUp.abort();
  await assert.rejects(hanging, { name: 'AbortError' });
  assert.deepEqual(
    sim.control.requests({ route: 'write' }).map(({ status }) => status),
    [null, null],
  );
});

test('a delay holds the request until the clock has moved', async (t) => {
  const sim = await start(t);
  sim.control.addFault({ route: 'write', type: 'delay', ms: 10 * MINUTE });
  const writing = sim.write('resolved');
  await eventually(() => sim.control.requests({ route: 'write' }).length);
  assert.equal(await sim.read(), 'new');
  sim.clock.advance(10 * MINUTE);
  assert.equal((await writing).status, 200);
  assert.equal(await sim.read(), 'resolved');
});

test('closing ends held requests and applies none of them', async (t) => {
  const sim = await start(t);
  sim.control.addFault({ route: 'list', type: 'hang' });
  sim.control.addFault({ route: 'write', type: 'delay', ms: 10 * MINUTE });
  const held = Promise.allSettled([sim.list(), sim.write('resolved')]);
  await eventually(() => sim.control.requests().length === 3);
  await sim.close();
  assert.deepEqual(
    (await held).map(({ status }) => status),
    ['rejected', 'rejected'],
  );
  assert.equal(sim.stored(), 'new');
});

test('a write can be swallowed, or shown late', async (t) => {
  const sim = await start(t);
  sim.control.addFault({ type: 'noop' });
  assert.equal((await sim.write('resolved')).status, 200);
  assert.equal(sim.stored(), 'new');

  sim.control.configure('E2', { readLagMs: 10 * MINUTE });
  await sim.write('resolved');
  assert.deepEqual([await sim.read(), sim.stored()], ['new', 'resolved']);
  sim.clock.advance(10 * MINUTE);
  assert.equal(await sim.read(), 'resolved');
});

test('a 200 can hold garbage, an error or an unreadable record', async (t) => {
  const sim = await start(t);
  const bodyUnder = async (type) => {
    sim.control.addFault({ type });
    const { status, body } = await sim.list();
    assert.equal(status, 200);
    return body;
  };
  assert.match(await bodyUnder('garbage'), /^<html>/);
  assert.deepEqual(Object.keys(await bodyUnder('errorIn200')), ['error']);
  assert.deepEqual(
    (await bodyUnder('unreadable')).value.map((alert) => 'id' in alert),
    [false, true],
  );
});

test('page token faults wait for a request that has a token', async (t) => {
  const sim = await start(t);
  sim.control.addFault({ type: 'expiredToken' });
  sim.control.addFault({ type: 'repeatToken' });
  const link = (await sim.list()).body['@odata.nextLink'];
  assert.equal((await sim.list(link)).status, 400);
  assert.equal((await sim.list(link)).body['@odata.nextLink'], link);
  assert.notEqual((await sim.list(link)).body['@odata.nextLink'], link);
});

test('a callback changes the data between two pages', async (t) => {
  const sim = await start(t);
  const late = { id: 'late', createdDateTime: '2020-01-01T00:00:00Z' };
  const fault = { source: 'E2', route: 'list', type: 'callback', skip: 1 };
  sim.control.addFault({ ...fault, records: [late] });
  sim.control.addFault({ ...fault, run: () => sim.control.removeAlert('E2', sim.id) });
  const first = await sim.list(`${ALERTS}?$top=2`);
  assert.equal(sim.control.getAlert('E2', 'late'), null);
  assert.deepEqual((await sim.list(first.body['@odata.nextLink'])).body.value, [late]);
});
