import assert from 'node:assert/strict';
import { test } from 'node:test';
import { vendorStatusFor } from '../alerts/writes.js';
import { SOURCES } from '../sources/registry.js';
import { ANALYST, COLLEAGUE, DAY, MINUTE, rigFor } from '../testing/engineRig.js';
import { eventually } from '../testing/eventually.js';

const ACK = { action: 'ack' };
const writes = (rig) => rig.vendor.requests({ route: 'write' });
const kindsOn = async (rig, id) =>
  (await rig.engine.alertDetail(id)).timeline.map(({ kind, actor }) => [kind, actor]);

for (const source of ['E1', 'E2']) {
  test(`${source}: an acknowledgement reaches the vendor and outlives refreshes`, async (t) => {
    const rig = await rigFor(t);
    const alert = await rig.importOne(source);
    const { record } = await rig.engine.act(ANALYST, alert.id, ACK);
    await rig.pollAfter(DAY, source);

    const { status, acknowledgement } = rig.stored(alert.id);
    assert.deepEqual(
      [record.result, rig.atVendor(alert).status, status, acknowledgement.by],
      ['ok', 'in_progress', 'acknowledged', ANALYST.name],
    );
    assert.deepEqual(
      rig.commits.flatMap(({ actions = [] }) => actions.map(({ result }) => result)),
      ['pending', 'ok'],
    );
    assert.deepEqual(await kindsOn(rig, alert.id), [
      ['detected', null],
      ['status', ANALYST.name],
    ]);
    assert.equal(rig.events.length, 1);
  });

  test(`${source}: assigning and unassigning reach the vendor`, async (t) => {
    const rig = await rigFor(t);
    const alert = await rig.importOne(source);
    for (const assignee of ['analyst@example.com', null]) {
      const result = await rig.engine.act(ANALYST, alert.id, { action: 'assign', assignee });
      assert.deepEqual([result.alert.assignee, rig.atVendor(alert).assignee], [assignee, assignee]);
    }
  });

  test(`${source}: a comment carries the analyst's name, and a retried request posts it once`, async (t) => {
    const rig = await rigFor(t);
    const alert = await rig.importOne(source);
    const request = { action: 'comment', body: '  Checked the hash ', requestId: 'request-1' };
    const send = () => rig.engine.act(ANALYST, alert.id, request);
    const results = [...(await Promise.all([send(), send()])), await send()];

    assert.deepEqual(
      results.map(({ record }) => record.result),
      ['ok', 'ok', 'ok'],
    );
    assert.deepEqual(
      rig.atVendor(alert).vendorComments.map(({ body }) => body),
      ['First Analyst: Checked the hash'],
    );
    assert.deepEqual(await kindsOn(rig, alert.id), [
      ['detected', null],
      ['comment', ANALYST.name],
    ]);
  });

  for (const [when, result] of [
    ['after', 'ok'],
    [undefined, 'failed'],
  ]) {
    test(`${source}: an unanswered write that was ${when ? '' : 'not '}applied is read back and is ${result}`, async (t) => {
      const rig = await rigFor(t);
      const alert = await rig.importOne(source);
      rig.vendor.addFault({ source, route: 'write', type: 'drop', when });
      const { record } = await rig.engine.act(ANALYST, alert.id, {
        action: 'comment',
        body: 'Once',
      });
      assert.deepEqual([record.result, writes(rig).length], [result, 1]);
    });
  }

  test(`${source}: a 403 on a write names the permission, changes nothing and leaves polling on`, async (t) => {
    const rig = await rigFor(t);
    const alert = await rig.importOne(source);
    rig.vendor.addFault({ source, route: 'write', type: 'status', status: 403 });
    const { record } = await rig.engine.act(ANALYST, alert.id, ACK);
    assert.match(record.error, /Alerts: Write|SecurityAlert\.ReadWrite\.All/);
    assert.deepEqual(
      [record.result, rig.stored(alert.id).status, rig.connection(source).status, rig.events],
      ['failed', 'new', 'ok', []],
    );
  });
}

for (const source of ['E1', 'E2', 'C1']) {
  test(`${source}: every status can be set, and reads back the same`, async (t) => {
    const rig = await rigFor(t);
    const alert = await rig.importOne(source);
    const { statuses } = SOURCES[source];
    for (const status of [...statuses, ...statuses.toReversed()]) {
      await rig.engine.act(ANALYST, alert.id, { action: 'status', status });
      await rig.pollAfter(MINUTE, source);
      assert.deepEqual(
        [rig.stored(alert.id).status, rig.atVendor(alert).status],
        [status, vendorStatusFor(status)],
      );
    }
    assert.ok(rig.events.every(({ notify }) => !notify));
  });
}

const CLOSE = {
  E1: { action: 'status', status: 'resolved' },
  C1: { action: 'status', status: 'resolved' },
  C2: { action: 'archive' },
};

for (const [source, close] of Object.entries(CLOSE)) {
  test(`${source}: a read that began before our write does not undo it`, async (t) => {
    const rig = await rigFor(t);
    const alert = await rig.importOne(source, { ageMs: MINUTE });
    const route = source === 'C2' ? 'get' : 'list';
    rig.vendor.clearRequests();
    rig.vendor.addFault({ source, route, type: 'delay', ms: MINUTE, when: 'after' });
    const slowPoll = rig.engine.poll(source);
    await eventually(() => rig.vendor.requests({ route }).length > 0);
    await rig.clock.sleep(5);

    const { status } = (await rig.engine.act(ANALYST, alert.id, close)).alert;
    rig.clock.advance(MINUTE);
    await slowPoll;
    assert.notEqual(status, 'new');
    assert.deepEqual([rig.stored(alert.id).status, rig.events.length], [status, 1]);
  });
}

test('a write stands while the vendor lags, and is undone if it never lands', async (t) => {
  const rig = await rigFor(t);
  const alert = await rig.importOne('C2');
  rig.vendor.addFault({ source: 'C2', route: 'write', type: 'noop' });
  await rig.engine.act(ANALYST, alert.id, { action: 'archive' });
  await rig.pollAfter(MINUTE, 'C2', { sweep: true });
  assert.equal(rig.stored(alert.id).status, 'archived');

  await rig.pollAfter(5 * MINUTE, 'C2');
  assert.deepEqual([rig.stored(alert.id).status, rig.events.at(-1).notify], ['new', true]);
});

test('a dismissal that Defender for Cloud accepts and ignores is a failure', async (t) => {
  const rig = await rigFor(t);
  const alert = await rig.importOne('C1');
  rig.vendor.addFault({ source: 'C1', route: 'write', type: 'noop' });
  const result = await rig.engine.act(ANALYST, alert.id, { action: 'status', status: 'dismissed' });
  assert.match(result.record.error, /still shows Active/);
  assert.equal(result.alert.status, 'new');
});

test('two analysts on two servers end in the state that the vendor has', async (t) => {
  const rig = await rigFor(t);
  const alert = await rig.importOne('E1');
  const results = await Promise.all([
    rig.engine.act(ANALYST, alert.id, { action: 'status', status: 'dismissed' }),
    rig.startEngine().act(COLLEAGUE, alert.id, { action: 'status', status: 'in_progress' }),
  ]);
  assert.deepEqual(
    results.map((result) => result.alert.status),
    ['dismissed', 'in_progress'],
  );
  assert.equal(rig.stored(alert.id).status, rig.atVendor(alert).status);
});

test('an action cut off by a restart is settled from the vendor and never sent again', async (t) => {
  const rig = await rigFor(t);
  const alert = await rig.importOne('E1');
  rig.vendor.addFault({ source: 'E1', route: 'write', type: 'hang', when: 'after' });
  rig.engine.act(ANALYST, alert.id, ACK).catch(() => {});
  await eventually(() => rig.atVendor(alert).status === 'in_progress');
  await rig.restart();
  rig.clock.advance(3 * MINUTE);
  await rig.engine.track('E1');

  const [record] = rig.store.tables.actions.values();
  assert.deepEqual(
    [record.result, rig.stored(alert.id).status, writes(rig).length],
    ['ok', 'acknowledged', 1],
  );
});

test('a refused request sends nothing and says why', async (t) => {
  const rig = await rigFor(t);
  const [endpoint, cloud] = [await rig.importOne('E1'), await rig.importOne('C1')];
  const closed = await rig.importOne('E2', { status: 'resolved' });
  const refusals = [
    [{ ...ANALYST, role: 'viewer' }, endpoint.id, ACK, 'not_allowed'],
    [ANALYST, 'E1:absent', ACK, 'not_found'],
    [ANALYST, cloud.id, ACK, 'invalid'],
    [ANALYST, closed.id, ACK, 'conflict'],
    [ANALYST, endpoint.id, { action: 'status', status: 'archived' }, 'invalid'],
    [ANALYST, endpoint.id, { action: 'assign' }, 'invalid'],
    [ANALYST, endpoint.id, { action: 'comment', body: ' \n ' }, 'invalid'],
    [ANALYST, endpoint.id, { action: 'comment', body: 'x'.repeat(2001) }, 'invalid'],
  ];
  for (const [actor, id, request, code] of refusals)
    await assert.rejects(rig.engine.act(actor, id, request), { code });
  assert.deepEqual(writes(rig), []);
});

test('a bulk acknowledgement audits each alert, waits out a throttle and lists what failed', async (t) => {
  const rig = await rigFor(t);
  const alerts = [...rig.raise('E2', 20, { ageMs: DAY }), ...rig.raise('C1', 5, { ageMs: DAY })];
  const finding = await rig.importOne('C2');
  for (const source of ['E2', 'C1']) await rig.engine.poll(source);
  rig.vendor.addFault({ source: 'E2', route: 'write', type: 'throttle', skip: 5, times: 3 });

  const { results } = await rig.engine.actOnMany(
    ANALYST,
    [...alerts, finding].map(({ id }) => id),
    ACK,
  );
  assert.deepEqual(
    results.filter(({ ok }) => !ok).map(({ alertId }) => alertId),
    [finding.id],
  );
  assert.ok(alerts.every(({ id }) => rig.stored(id).status === 'acknowledged'));
  assert.equal(rig.store.tables.actions.size, 25);
});
