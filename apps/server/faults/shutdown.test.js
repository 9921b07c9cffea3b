import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { startFleet } from '../testing/fleet.js';
import { onEachEngine } from '../testing/index.js';

onEachEngine('SIGTERM under load', (engine) => {
  test('finishes the action in flight, exits cleanly and loses nothing', async (t) => {
    const fleet = await startFleet(t, { engine, size: 1 });
    const {
      vendors,
      receiver,
      servers: [server],
    } = fleet;
    vendors.raise('E1', 1000);
    await eventually(() => receiver.deliveries.length > 0);

    const { id } = JSON.parse(receiver.deliveries[0].body);
    vendors.control.addFault({ type: 'delay', route: 'write', ms: 500 });
    const acting = fleet
      .apiOf(server)
      .post(`/alerts/${encodeURIComponent(id)}/actions`, { action: 'ack' });
    await eventually(() => vendors.control.requests({ route: 'write' }).length > 0);
    server.stop('SIGINT');
    const { code, stderr } = await server.stop('SIGTERM');
    assert.equal(code, 0, stderr);
    assert.doesNotMatch(stderr, /"level":"error"/);
    assert.equal((await acting).body.record.result, 'ok');
    await fleet.assertNothingLost(await fleet.spawn());
  });
});
