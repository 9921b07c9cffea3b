import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { asPostgresAdmin } from '../testing/engines.js';
import { needsPostgres, startTestServer } from '../testing/index.js';
import { deliverThroughKills } from './testing/killRun.js';
import { manyCreated, startRig } from './testing/rig.js';

const engine = 'postgres';

async function sentBy({ ctx }) {
  const { values } = await ctx.metrics.getSingleMetric('secops_webhook_attempts_total').get();
  return values.reduce((sum, { value }) => sum + value, 0);
}

test('servers share the endpoints, and send nothing twice', needsPostgres, async (t) => {
  const rig = await startRig(t, { engine });
  const second = await startTestServer(t, { storage: rig.storage });
  const endpoints = [await rig.addEndpoint(), await rig.addEndpoint()];
  const leases = rig.ctx.db.selectFrom('leases').select('holder').where('kind', '=', 'webhook');
  await eventually(async () => (await leases.distinct().execute()).length === 2);

  await rig.emit(manyCreated(300));
  for (const endpoint of endpoints) await endpoint.shows({ backlog: 0 });
  await eventually(async () => (await sentBy(rig)) === 300 && (await sentBy(second)) === 300);

  await second.close();
  await rig.emit(manyCreated(100, 'later'));
  for (const endpoint of endpoints) {
    await endpoint.shows({ backlog: 0 });
    assert.equal(endpoint.deliveries.length, 400);
  }
});

test('outcomes survive the loss of every database connection', needsPostgres, async (t) => {
  const { addEndpoint, emit, storage, ctx, logs } = await startRig(t, {
    engine,
    expectErrors: true,
  });
  const { promise: answer, resolve: answerWith } = Promise.withResolvers();
  const endpoint = await addEndpoint({ respond: () => answer });
  await emit(manyCreated(200));
  await eventually(() => endpoint.deliveries.length > 0);

  const admit = (allow) =>
    asPostgresAdmin(`alter database ${storage.databaseName} allow_connections ${allow}`);
  await admit(false);
  await asPostgresAdmin(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${storage.databaseName}'`,
  );
  answerWith(200);
  await eventually(() => logs.some(({ msg }) => msg === 'Could not record webhook outcomes'));
  await admit(true);

  await endpoint.shows({ backlog: 0, failedCount: 0 });
  assert.equal(new Set(endpoint.deliveries.map(({ id }) => id)).size, 200);
  const audited = ctx.db.selectFrom('audit').select('id').where('action', '=', 'webhook_delivery');
  assert.equal((await audited.execute()).length, 200);
});

test('nothing is lost when each of three servers is killed in turn', needsPostgres, (t) =>
  deliverThroughKills(t, { engine, processes: 3, endpoints: 3, alerts: 900, kills: 3 }),
);
