import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { splitId } from '../alerts/ids.js';
import { ANALYST, COLLEAGUE, MINUTE, rigFor } from '../testing/engineRig.js';

async function hostRig(t, source) {
  const rig = await rigFor(t);
  const alert = await rig.importOne(source);
  const { hostId } = alert;
  const ask = (action, fields, actor = ANALYST) =>
    rig.engine.act(actor, alert.id, { action, hostId, ...fields });
  return Object.assign(rig, {
    alert,
    ask,
    nativeId: splitId(hostId).nativeId,
    host: () => rig.store.tables.hosts.get(hostId).host,
    results: () => [...rig.store.tables.actions.values()].map(({ result }) => result),
    sent: () => rig.vendor.requests({ route: 'contain' }).length,
    trackAfter(ms) {
      rig.clock.advance(ms);
      return rig.engine.track(source);
    },
  });
}

for (const source of ['E1', 'E2']) {
  describe(source, () => {
    test('a host goes through containing to contained, and back the mirror way', async (t) => {
      const rig = await hostRig(t, source);
      for (const action of ['isolate', 'release']) {
        assert.equal((await rig.ask(action)).record.result, 'pending');
        await rig.trackAfter(15_000);
      }
      const states = rig.eventsOf('host.containment_changed').map(({ host }) => host.containment);
      assert.deepEqual(states, ['containing', 'contained', 'releasing', 'normal']);
      assert.deepEqual(rig.results(), ['ok', 'ok']);
    });

    test('a double tap, a retry and a second analyst send one request', async (t) => {
      const rig = await hostRig(t, source);
      const once = { requestId: 'request-1' };
      await Promise.all([
        rig.ask('isolate', once),
        rig.ask('isolate', once),
        rig.ask('isolate', {}, COLLEAGUE),
      ]);
      await rig.trackAfter(15_000);
      await rig.ask('isolate', once);
      await rig.ask('isolate');
      assert.deepEqual([rig.sent(), rig.host().containment], [1, 'contained']);
    });

    test('only the confirmed host is isolated', async (t) => {
      const rig = await hostRig(t, source);
      await assert.rejects(rig.ask('isolate', { hostId: undefined }), { code: 'invalid' });
      await assert.rejects(rig.ask('isolate', { hostId: `${source}:another` }), {
        code: 'conflict',
      });
      await assert.rejects(rig.ask('isolate', { hostname: 'another-name' }), { code: 'conflict' });
      await assert.rejects(rig.ask('isolate', {}, { ...ANALYST, role: 'viewer' }), {
        code: 'not_allowed',
      });
      assert.equal(rig.sent(), 0);
    });

    test('a release waits until the isolation has finished', async (t) => {
      const rig = await hostRig(t, source);
      await rig.ask('isolate');
      await assert.rejects(rig.ask('release'), { code: 'conflict' });
      assert.equal(rig.sent(), 1);
    });

    test('a refusal fails the host and the record, and the next read shows the true state', async (t) => {
      const rig = await hostRig(t, source);
      rig.vendor.addFault({ source, route: 'contain', type: 'status', status: 403 });
      const { record, host } = await rig.ask('isolate');
      assert.deepEqual([record.result, host.containment], ['failed', 'failed']);
      assert.match(record.error, /Hosts: Write|Machine\.Isolate/);
      assert.equal((await rig.engine.readHost(source, host.id)).host.containment, 'normal');
    });

    test('an unanswered request is followed, never resent', async (t) => {
      const rig = await hostRig(t, source);
      rig.vendor.addFault({ source, route: 'contain', type: 'drop', when: 'after' });
      await rig.ask('isolate');
      await rig.trackAfter(15_000);
      assert.deepEqual(
        [rig.sent(), rig.host().containment, rig.results()],
        [1, 'contained', ['ok']],
      );
    });

    test('an offline host fails after five minutes, and is read on across a restart', async (t) => {
      const rig = await hostRig(t, source);
      rig.vendor.setHostOnline(source, rig.nativeId, false);
      await rig.ask('isolate');
      await rig.trackAfter(4 * MINUTE);
      assert.equal(rig.host().containment, 'containing');
      await rig.trackAfter(MINUTE);
      assert.deepEqual([rig.host().containment, rig.results()], ['failed', ['failed']]);
      assert.match(rig.host().containmentNote, /may still be isolated/);

      await rig.restart();
      rig.vendor.setHostOnline(source, rig.nativeId, true);
      await rig.trackAfter(2 * MINUTE);
      assert.deepEqual(
        [rig.host().containment, rig.results(), rig.sent()],
        ['contained', ['failed', 'ok'], 1],
      );
    });

    test('a host isolated in the console is shown so, and can be released without its alert', async (t) => {
      const rig = await hostRig(t, source);
      rig.vendor.setHostContained(source, rig.nativeId, true);
      const { host } = await rig.engine.readHost(source, rig.alert.hostId);
      assert.equal(host.containment, 'contained');
      await rig.engine.actOnHost(ANALYST, host.id, { action: 'release' });
      await rig.trackAfter(15_000);
      assert.equal(rig.host().containment, 'normal');
    });

    test('a host that cannot be read is not isolated blind', async (t) => {
      const rig = await hostRig(t, source);
      rig.vendor.addFault({ source, route: 'host', type: 'status', status: 500, times: 'always' });
      assert.deepEqual([(await rig.ask('isolate')).record.result, rig.sent()], ['failed', 0]);
    });

    test('removing the connection ends a pending request', async (t) => {
      const rig = await hostRig(t, source);
      await rig.ask('isolate');
      await rig.engine.disconnect(source);
      assert.deepEqual(rig.results(), ['failed']);
    });
  });
}

test('a machine action that Defender fails ends the request at once', async (t) => {
  const rig = await hostRig(t, 'E2');
  rig.vendor.configure('E2', { machineActionOutcome: 'Failed' });
  await rig.ask('isolate');
  await rig.trackAfter(15_000);
  assert.deepEqual([rig.host().containment, rig.results()], ['failed', ['failed']]);
});

test('Defender is not asked to release while an overdue isolation is still queued', async (t) => {
  const rig = await hostRig(t, 'E2');
  rig.vendor.setHostOnline('E2', rig.nativeId, false);
  await rig.ask('isolate');
  await rig.trackAfter(6 * MINUTE);
  await assert.rejects(rig.ask('release'), { code: 'conflict' });
  assert.equal(rig.sent(), 1);
});
