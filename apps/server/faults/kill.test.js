import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { startFleet } from '../testing/fleet.js';
import { connectSocket, needsPostgres } from '../testing/index.js';

const pollingLines = (server) => server.output.stderr.match(/Polling a connection/g)?.length ?? 0;

async function findPoller(servers) {
  await eventually(() => servers.some(pollingLines));
  const pollers = servers.filter(pollingLines);
  assert.equal(pollers.length, 1);
  return pollers[0];
}

test(
  'kill -9 of the poller among three, in ingest and in containment, loses nothing',
  needsPostgres,
  async (t) => {
    const fleet = await startFleet(t, { engine: 'postgres', size: 3 });
    const { vendors, servers, receiver, token, apiOf } = fleet;
    const { control } = vendors;
    const first = await findPoller(servers);
    const others = servers.filter((server) => server !== first);
    const sockets = await Promise.all(others.map(({ url }) => connectSocket(t, url, token)));

    // The third page hangs, so the kill lands with part of the listing stored and no cursor saved.
    control.configure('E1', { pageSize: 100, containmentDelayMs: 0 });
    vendors.raise('E1', 500);
    control.addFault({ type: 'hang', route: 'list', skip: 2 });
    await eventually(() => receiver.deliveries.length > 0);
    assert.ok((await apiOf(first).get('/alerts/counts')).body.total < 500);
    await first.kill();
    control.clearFaults();
    await fleet.assertNothingLost(others[0]);
    const { items, changeNumber } = (await apiOf(others[0]).get('/alerts?limit=1')).body;
    for (const socket of sockets) {
      await eventually(() => socket.received('alerts').at(-1).changeNumber === changeNumber);
    }

    const second = await findPoller(others);
    const last = others.find((server) => server !== second);
    const [{ id, hostId }] = items;
    control.setHostOnline('E1', hostId.slice(3), false);
    await apiOf(second).post(`/alerts/${encodeURIComponent(id)}/actions`, {
      action: 'isolate',
      hostId,
    });
    await second.kill();
    control.setHostOnline('E1', hostId.slice(3), true);
    const trail = async () => (await apiOf(last).get('/audit?action=isolate')).body.items;
    await eventually(async () => (await trail())[0].result === 'ok');
    assert.equal(control.requests({ route: 'contain' }).length, 1);
  },
);

test(
  'kill -9 of the sender among three, with deliveries in flight, loses nothing',
  needsPostgres,
  async (t) => {
    const gate = Promise.withResolvers();
    const fleet = await startFleet(t, { engine: 'postgres', size: 3, respond: () => gate.promise });
    const { vendors, servers, receiver, ctx, apiOf } = fleet;
    vendors.raise('E1', 300);
    await eventually(() => receiver.deliveries.length > 0);

    const lease = ctx.db.selectFrom('leases').select('holder').where('key', 'like', 'whk%');
    const { holder } = await lease.executeTakeFirstOrThrow();
    const sender = servers.find(({ output }) => output.stderr.includes(`"processId":"${holder}"`));
    await sender.kill();
    // None of these was answered, so each must come again.
    receiver.deliveries.length = 0;
    gate.resolve(204);
    const survivor = servers.find((server) => server !== sender);
    await fleet.assertNothingLost(survivor);
    await eventually(
      async () => (await apiOf(survivor).get('/webhooks')).body.items[0].backlog === 0,
    );
  },
);
