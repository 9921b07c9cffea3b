import assert from 'node:assert/strict';
import { Webhook } from 'standardwebhooks';
import { eventually } from '#core/testing/eventually.js';
import { generateRecords } from '#simulator/generate.js';
import { startSimulator } from '#simulator/index.js';
import {
  addOrganisation,
  apiClient,
  cleanUp,
  openTestContext,
  spawnServer,
} from '../../testing/index.js';
import { startReceiver } from '../receiver.js';

const PATIENT = { timeoutMs: 120_000 };

/** Fails the first try of one event in ten, by an error or by dropping the connection. */
async function addFlakyEndpoint(t, api) {
  const seen = new Map();
  const accepted = new Set();
  const faults = [];
  const receiver = await startReceiver({
    keep: 0,
    respond({ id, body, headers }, response) {
      let alertId;
      try {
        alertId = webhook.verify(body, headers).id;
      } catch (error) {
        return faults.push(error.message) && 401;
      }
      const first = seen.get(alertId);
      if (first && (first.id !== id || first.body !== body)) faults.push(`${alertId} changed`);
      seen.set(alertId, { id, body });
      if (!first && seen.size % 10 === 0) return seen.size % 20 === 0 ? 500 : response.destroy();
      accepted.add(alertId);
      return 200;
    },
  });
  cleanUp(t, receiver.close);
  const webhook = new Webhook((await api.post('/webhooks', { url: receiver.url })).body.secret);
  return { seen, accepted, faults };
}

/**
 * Raises alerts at the simulated vendor in `kills` waves. During each, while alerts are being
 * stored and sent, one of the server processes is killed with SIGKILL and started again.
 * Asserts that every endpoint got every alert, under one id and body, and that each is audited.
 */
export async function deliverThroughKills(t, { engine, processes, endpoints, alerts, kills }) {
  const simulator = await startSimulator();
  cleanUp(t, simulator.close);
  const { ctx, storage } = await openTestContext(t, { engine });
  const start = () => spawnServer(t, { storage, simulatorUrl: simulator.url });
  const servers = await Promise.all(Array.from({ length: processes }, start));

  const { admin } = await addOrganisation({ ctx });
  const api = apiClient(servers[0].url, admin.token);
  await api.post('/connections', { source: 'E1', credentials: simulator.credentials.E1 });
  await eventually(async () => (await api.get('/connections')).body.items[0].lastSyncedAt);
  const receivers = [];
  while (receivers.length < endpoints) receivers.push(await addFlakyEndpoint(t, api));

  const wave = alerts / kills;
  for (let round = 0; round < kills; round++) {
    const first = round * wave;
    simulator.control.putAlerts('E1', generateRecords('E1', wave, { first }));
    // Each kill comes at a different point of its wave.
    const point = first + 1 + (wave * round) / kills;
    await eventually(() => receivers[0].seen.size >= point, { ...PATIENT, everyMs: 1 });
    await servers[round % processes].kill();
    servers[round % processes] = await start();
  }

  const count = async (query) =>
    (await query.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst()).count;
  const delivered = ctx.db.selectFrom('webhookDeliveries').where('state', '=', 'delivered');
  await eventually(async () => (await count(delivered)) === alerts * endpoints, PATIENT);
  for (const { seen, accepted, faults } of receivers) {
    assert.deepEqual(faults, []);
    assert.equal(accepted.size, alerts);
    assert.equal(new Set([...seen.values()].map(({ id }) => id)).size, alerts);
  }
  const audited = ctx.db.selectFrom('audit').where('action', '=', 'webhook_delivery');
  assert.equal(await count(audited), alerts * endpoints);
}
