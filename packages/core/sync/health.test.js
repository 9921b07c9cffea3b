import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SOURCE_CODES } from '../alerts/ids.js';
import { idsOf, MINUTE, rigFor } from '../testing/engineRig.js';
import { eventually } from '../testing/eventually.js';
import { backoffMs, MAX_BACKOFF_MS } from './health.js';

for (const source of SOURCE_CODES) {
  test(`${source}: refused keys stop polling until they are replaced, and nothing is missed`, async (t) => {
    const rig = await rigFor(t);
    await rig.importOne(source);
    rig.vendor.configure(source, { secret: 'another secret' });
    rig.vendor.expireTokens(source);
    await rig.pollAfter(MINUTE, source);
    assert.equal(rig.connection(source).status, 'auth_failed');
    assert.equal(rig.eventsOf('connection.failed').length, 1);

    const missed = rig.raise(source, 2);
    rig.vendor.clearRequests();
    await rig.pollAfter(10 * MINUTE, source);
    assert.deepEqual(rig.vendor.requests(), []);

    rig.vendor.configure(source, { secret: null });
    await rig.store.update(() => ({ connections: [{ id: source, status: 'untested' }] }));
    await rig.engine.poll(source);
    assert.deepEqual([rig.connection(source).status, rig.announced()], ['ok', idsOf(missed)]);
  });

  test(`${source}: a 403 on listing is auth_failed`, async (t) => {
    const rig = await rigFor(t);
    rig.vendor.configure(source, { permissions: [] });
    await rig.engine.poll(source);
    assert.equal(rig.connection(source).status, 'auth_failed');
  });

  test(`${source}: a throttled source shows it, waits, and then carries on`, async (t) => {
    const rig = await rigFor(t);
    await rig.importOne(source);
    rig.vendor.addFault({ source, route: 'list', type: 'throttle', retryAfterMs: 2 * MINUTE });
    await rig.pollAfter(MINUTE, source);
    assert.equal(rig.connection(source).problem.kind, 'throttled');

    const fresh = rig.raise(source);
    rig.vendor.clearRequests();
    await rig.pollAfter(10_000, source);
    assert.deepEqual(rig.vendor.requests(), []);

    await rig.pollAfter(2 * MINUTE, source);
    assert.deepEqual([rig.connection(source).problem, rig.announced()], [null, idsOf(fresh)]);
  });
}

test('back-off doubles, follows a longer hint, and stops at five minutes', () => {
  const wait = (failures, retryAfterMs) => backoffMs({ failures, pollMs: 30_000, retryAfterMs });
  assert.ok(wait(1) >= 48_000 && wait(1) <= 60_000 && wait(2) >= 96_000);
  assert.equal(wait(1, 200_000), 200_000);
  assert.deepEqual([wait(5000), wait(1, 3_600_000)], [MAX_BACKOFF_MS, MAX_BACKOFF_MS]);
});

test('an outage is visible at once and raises one alarm, on the third failure', async (t) => {
  const rig = await rigFor(t);
  await rig.importOne('E1');
  rig.vendor.addFault({ source: 'E1', type: 'status', status: 503, times: 'always' });
  const alarms = [];
  for (let round = 0; round < 5; round += 1) {
    await rig.pollAfter(MINUTE, 'E1');
    assert.equal(rig.connection('E1').status, 'unreachable');
    alarms.push(rig.eventsOf('connection.failed').length);
  }
  assert.deepEqual(alarms, [0, 0, 1, 1, 1]);
});

test('one hung vendor holds up neither the others nor a stop', async (t) => {
  const rig = await rigFor(t, { pollMs: 20 });
  for (const source of SOURCE_CODES) await rig.importOne(source);
  rig.vendor.addFault({ source: 'E1', type: 'hang', times: 'always' });
  for (const source of SOURCE_CODES) rig.engine.watch(source);

  const fresh = ['E2', 'C1', 'C2'].flatMap((source) => rig.raise(source));
  await eventually(() => rig.events.length === 3);
  await rig.engine.stop();
  assert.deepEqual([rig.announced(), rig.errors], [idsOf(fresh), []]);
});

test('a store that cannot save shows as a problem, and the alerts come with the next poll', async (t) => {
  const rig = await rigFor(t);
  await rig.importOne('E1');
  const fresh = rig.raise('E1', 2);
  const { update } = rig.store;
  t.mock
    .method(rig.store, 'update', update)
    .mock.mockImplementationOnce(() => Promise.reject(new Error('disk full')));

  await assert.rejects(rig.pollAfter(MINUTE, 'E1'), /disk full/);
  assert.equal(rig.connection('E1').problem.kind, 'internal');
  await rig.pollAfter(MINUTE, 'E1');
  assert.deepEqual(rig.announced(), idsOf(fresh));
});
