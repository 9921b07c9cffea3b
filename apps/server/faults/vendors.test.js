import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { createMovableClock } from '#core/testing/movableClock.js';
import { generateRecords } from '#simulator/generate.js';
import { startFleet } from '../testing/fleet.js';
import { onEachEngine, startWithVendors, waitForOpenAlerts } from '../testing/index.js';

onEachEngine('A bad vendor', (engine) => {
  test('that is slow, flaps or sends garbage costs no alert, and holds up no other', async (t) => {
    const clock = createMovableClock();
    const { vendors, api } = await startWithVendors(t, { engine, clock });
    const { control } = vendors;
    for (const source of ['E1', 'E2']) await vendors.connect(api, source);
    control.configure('E1', { pageSize: 20 });
    control.addFault({ source: 'E2', route: 'list', type: 'delay', ms: 60_000, times: 'always' });
    for (const fault of [{ type: 'garbage' }, { type: 'drop' }, { type: 'status', status: 500 }]) {
      control.addFault({ source: 'E1', route: 'list', skip: 1, ...fault });
    }
    vendors.raise('E1', 100);
    vendors.raise('E2', 10);
    await waitForOpenAlerts(api, 100);

    control.clearFaults();
    await eventually(async () => {
      clock.advance(5000);
      return (await api.get('/alerts/counts')).body.total === 110;
    });
  });

  test('with NUL, lone surrogates or a huge record is stored and delivered, under a memory cap', async (t) => {
    const fleet = await startFleet(t, {
      engine,
      size: 1,
      nodeOptions: ['--max-old-space-size=128'],
    });
    const [odd, huge] = generateRecords('E1', 2, {
      seed: 2,
      now: Date.now(),
      title: 'a\0b\ud800c',
    });
    odd.assigned_to_name = odd.device.hostname = 'x\0\udc00';
    huge.bulk = 'y'.repeat(5_000_000);
    fleet.vendors.control.putAlerts('E1', [odd, huge]);
    await fleet.assertNothingLost(fleet.servers[0]);

    const api = fleet.apiOf(fleet.servers[0]);
    const pathOf = (record) => `/alerts/${encodeURIComponent(`E1:${record.composite_id}`)}`;
    assert.equal((await api.get(pathOf(huge))).body.rawCut, true);
    const { body } = await api.post(`${pathOf(odd)}/actions`, { action: 'ack' });
    assert.equal(body.record.result, 'ok');
    assert.match(body.alert.title, /^a.?b.?c$/);

    const flood = Array.from({ length: 20 }, () => api.post('/connections', 'z'.repeat(1_100_000)));
    for (const { value } of await Promise.allSettled(flood))
      assert.equal(value?.status ?? 413, 413);
    assert.equal((await api.get('/readyz')).status, 200);
  });
});
