import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { copyFileSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import {
  apiClient,
  createStorage,
  needsPostgres,
  onEachEngine,
  openTestContext,
  runCli,
  startTestServer,
  startWithVendors,
  waitForOpenAlerts,
} from '../testing/index.js';
import { startReceiver } from '../webhooks/receiver.js';
import { listTables } from './copyDatabase.js';

const newKey = () => randomBytes(32).toString('base64');
const keyFile = ({ dataDir }) => join(dataDir, 'master.key');

async function populate(t, options) {
  const world = await startWithVendors(t, options);
  const { vendors, api, org } = world;
  const receiver = await startReceiver();
  t.after(receiver.close);
  receiver.trust((await api.post('/webhooks', { url: receiver.url })).body.secret);
  vendors.raise('E1', 520);
  await vendors.connect(api, 'E1');
  const { items } = (await api.get('/alerts?limit=500')).body;

  /** Proves that the alerts, the session, the vendor's keys and the webhook secret all survived. */
  async function checkServes(storage, env) {
    const server = await startTestServer(t, { storage, env, simulatorUrl: vendors.url });
    const again = apiClient(server.url, org.admin.token);
    assert.deepEqual((await again.get('/alerts?limit=500')).body.items, items);
    vendors.raise('E1', 1);
    await waitForOpenAlerts(again, 521);
    await eventually(() => receiver.deliveries.length > 0);
    assert.deepEqual(
      receiver.deliveries.map(({ verified }) => verified),
      [true],
    );
  }
  return { ...world, storage: world.server.storage, checkServes };
}

async function succeed(t, args, env) {
  const { code, stderr } = await runCli(t, args, { env });
  assert.equal(code, 0, stderr);
}

onEachEngine('Maintenance commands', (engine) => {
  test('a backup of a running server restores whole, and makes phones reload', async (t) => {
    const { server, api, storage, checkServes } = await populate(t, { engine });
    const restored = await createStorage(t);
    const file = join(restored.dataDir, 'secops.db');
    const { changeNumber } = (await api.get('/alerts?limit=1')).body;
    await succeed(t, ['backup', file], storage.env);
    assert.equal(statSync(file).mode & 0o777, 0o600);
    await server.close();

    copyFileSync(keyFile(storage), keyFile(restored));
    const { ctx } = await openTestContext(t, { storage: restored });
    const { forgotten } = await ctx.db.selectFrom('changeCounters').selectAll().executeTakeFirst();
    assert.ok(forgotten > changeNumber);
    await checkServes(restored);
  });

  test('rotating the key waits for servers to stop, and retires the old key', async (t) => {
    const [old, next] = [{ SECOPS_MASTER_KEY: newKey() }, { SECOPS_MASTER_KEY: newKey() }];
    const { server, storage, checkServes } = await populate(t, { engine, env: old });
    const env = { ...storage.env, ...old, SECOPS_NEW_MASTER_KEY: next.SECOPS_MASTER_KEY };
    assert.match((await runCli(t, ['rotate-key'], { env })).stderr, /already running/);
    await server.close();
    await succeed(t, ['rotate-key'], env);
    await assert.rejects(startTestServer(t, { storage, env: old }), /Wrong master key/);
    await checkServes(storage, next);
  });
});

test('a rotation cut short after its commit is finished at the next start', async (t) => {
  const { server, storage, checkServes } = await populate(t);
  await server.close();
  const old = readFileSync(keyFile(storage), 'utf8');
  await succeed(t, ['rotate-key'], storage.env);
  assert.notEqual(readFileSync(keyFile(storage), 'utf8'), old);
  renameSync(keyFile(storage), `${keyFile(storage)}.next`);
  writeFileSync(keyFile(storage), old);
  await checkServes(storage);
});

test('moving to PostgreSQL copies every row of every table, once', needsPostgres, async (t) => {
  const { server, storage, checkServes } = await populate(t);
  await server.close();
  const env = { ...(await createStorage(t, 'postgres')).env, ...storage.env };
  await succeed(t, ['move-to-postgres'], env);
  assert.match((await runCli(t, ['move-to-postgres'], { env })).stderr, /already holds/);

  const { ctx: from } = await openTestContext(t, { storage });
  const { ctx: to } = await openTestContext(t, { storage: { env } });
  for (const { table } of listTables(from.database.sqlite)) {
    const rowsIn = async ({ db }) =>
      (await db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
    assert.deepEqual(await rowsIn(to), await rowsIn(from), table);
  }
  await checkServes({ env });
});
