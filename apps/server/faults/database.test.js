import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { sql } from 'kysely';
import { eventually } from '#core/testing/eventually.js';
import { startFleet } from '../testing/fleet.js';
import {
  cleanUp,
  connectSocket,
  needsPostgres,
  onEachEngine,
  startWithVendors,
  waitForOpenAlerts,
} from '../testing/index.js';

/** A relay to PostgreSQL that, while `down`, does what a restart does: cuts and refuses everyone. */
function createRelay(t) {
  const links = new Set();
  const relay = { down: false, cut: () => links.forEach((link) => link.destroy()) };
  relay.route = async (storage) => {
    const url = new URL(storage.env.SECOPS_DATABASE_URL);
    const { hostname, port } = url;
    const server = createServer((client) => {
      if (relay.down) return client.resetAndDestroy();
      const upstream = connect(port || 5432, hostname);
      for (const [from, to] of [
        [client, upstream],
        [upstream, client],
      ]) {
        links.add(from.setNoDelay());
        from
          .on('error', () => {})
          .on('close', () => to.destroy())
          .pipe(to);
      }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    cleanUp(t, () => server.close());
    url.host = `127.0.0.1:${server.address().port}`;
    return { env: { ...storage.env, SECOPS_DATABASE_URL: url.href } };
  };
  return relay;
}

test('two servers ride out the loss of PostgreSQL in a storm', needsPostgres, async (t) => {
  const relay = createRelay(t);
  const fleet = await startFleet(t, { engine: 'postgres', size: 2, route: relay.route });
  const { vendors, servers, receiver, token, apiOf } = fleet;
  const sockets = await Promise.all(servers.map(({ url }) => connectSocket(t, url, token)));
  vendors.raise('E1', 600);
  await eventually(() => receiver.deliveries.length > 0);

  relay.down = true;
  relay.cut();
  vendors.raise('E1', 50);
  for (const api of servers.map(apiOf)) {
    assert.equal((await api.get('/healthz')).status, 200);
    assert.equal((await api.get('/readyz')).status, 503);
    assert.equal((await api.get('/alerts')).body.error.code, 'database_unavailable');
  }
  relay.down = false;

  await fleet.assertNothingLost(servers[1]);
  const { changeNumber } = (await apiOf(servers[0]).get('/alerts?limit=1')).body;
  for (const socket of sockets) {
    await eventually(() =>
      socket.received('alerts').some((sent) => sent.changeNumber === changeNumber),
    );
  }
  for (const server of servers) assert.equal((await server.stop()).code, 0);
});

// SQLite really runs out of pages. PostgreSQL is made to raise the error that a full disk gives.
const DISKS = {
  sqlite: { fill: 'pragma max_page_count = 1', free: 'pragma max_page_count = 1000000' },
  postgres: {
    fill: `create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
           create trigger no_room before insert on alert_bodies execute function no_room()`,
    free: 'drop function no_room cascade',
  },
};

onEachEngine('A full disk', (engine) => {
  test('holds the cursor, says so, and loses nothing once there is room', async (t) => {
    const { vendors, server, org, api } = await startWithVendors(t, { engine, expectErrors: true });
    const { id } = await vendors.connect(api, 'E1');
    const store = server.ctx.orgs.storeFor(org.id);
    const cursor = async () => (await store.read((view) => view.getConnection(id))).sync.cursor;
    const complaints = () => server.logs.filter(({ msg }) => /disk is full/.test(msg)).length;

    await sql.raw(DISKS[engine].fill).execute(server.ctx.db);
    vendors.raise('E1', 100);
    await eventually(() => complaints() > 0);
    const held = await cursor();
    await eventually(() => complaints() > 2);
    assert.equal(await cursor(), held);
    assert.equal((await api.get('/alerts/counts')).body.total, 0);
    assert.equal((await api.get('/readyz')).body.error.code, 'disk_full');

    await sql.raw(DISKS[engine].free).execute(server.ctx.db);
    await waitForOpenAlerts(api, 100);
  });
});
