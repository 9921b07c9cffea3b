import assert from 'node:assert/strict';
import { eventually } from '#core/testing/eventually.js';
import { startReceiver } from '../webhooks/receiver.js';
import { cleanUp } from './cleanUp.js';
import { apiClient } from './client.js';
import { createStorage } from './engines.js';
import { addOrganisation } from './people.js';
import { spawnServer } from './processes.js';
import { openTestContext } from './startTestServer.js';
import { readAll, startVendors } from './vendors.js';

/**
 * Real server processes on one database, with Falcon connected and a webhook receiver.
 * `respond` is the receiver's; `route(storage)` may give the servers another way to the database.
 */
export async function startFleet(
  t,
  { engine, size, respond, route = (storage) => storage, ...options },
) {
  const vendors = await startVendors(t);
  const receiver = await startReceiver({ keep: Infinity, respond });
  cleanUp(t, receiver.close);
  const storage = await createStorage(t, engine);
  const reached = await route(storage);
  const settings = { containmentPollMs: 100 };
  const spawn = () =>
    spawnServer(t, { storage: reached, simulatorUrl: vendors.url, settings, ...options });
  // All at once on an empty database, so they race to migrate it and to make the master key.
  const servers = await Promise.all(Array.from({ length: size }, spawn));

  const { ctx } = await openTestContext(t, { storage, expectErrors: true });
  const { token } = (await addOrganisation({ ctx })).admin;
  const apiOf = (server) => apiClient(server.url, token);
  receiver.trust((await apiOf(servers[0]).post('/webhooks', { url: receiver.url })).body.secret);
  await vendors.connect(apiOf(servers[0]), 'E1');

  /** Every alert at the vendor is stored, and was delivered, signed, under exactly one id. */
  async function assertNothingLost(server) {
    const expected = vendors.control.listAlerts('E1').map((record) => `E1:${record.composite_id}`);
    const deliveryIds = () => new Set(receiver.deliveries.map(({ id }) => id));
    await eventually(() => deliveryIds().size >= expected.length, { timeoutMs: 90_000 });
    const delivered = new Set(receiver.deliveries.map(({ body }) => JSON.parse(body).id));
    const stored = await readAll(apiOf(server), '/alerts?view=summary&limit=500');
    assert.deepEqual(new Set(stored.map(({ id }) => id)), new Set(expected));
    assert.deepEqual(delivered, new Set(expected));
    assert.equal(deliveryIds().size, expected.length);
    assert.ok(receiver.deliveries.every(({ verified }) => verified));
  }

  return { vendors, receiver, storage, ctx, servers, spawn, token, apiOf, assertNothingLost };
}
