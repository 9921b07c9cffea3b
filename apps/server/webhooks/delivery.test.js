import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { makeAlert, makeHost } from '#core/testing/alerts.js';
import { eventually } from '#core/testing/eventually.js';
import { apiClient, onEachEngine, spawnServer } from '../testing/index.js';
import { enqueue } from './outbox.js';
import { makeCertificate, opensslMissing } from './testing/certificate.js';
import { created, manyCreated, startRig, updated } from './testing/rig.js';

const idsOf = (endpoint) =>
  endpoint
    .bodies()
    .map(({ id }) => id)
    .sort();

onEachEngine('delivering', (engine) => {
  test('a new alert reaches every endpoint as exactly the Alert, and is audited', async (t) => {
    const { addEndpoint, emit, audit } = await startRig(t, { engine });
    const endpoints = [await addEndpoint(), await addEndpoint()];
    const event = created({ title: 'NUL \0, lone \ud800, 監視' });
    await emit(event, updated({ nativeId: 'not-subscribed' }));

    for (const endpoint of endpoints) {
      await endpoint.shows({ backlog: 0, health: 'healthy', last24h: { succeeded: 1, failed: 0 } });
      assert.deepEqual(endpoint.bodies(), [event.alert]);
      assert.equal(endpoint.deliveries[0].type, 'alert.created');
    }
    const records = await audit('webhook_delivery');
    assert.equal(records.length, 2);
    assert.partialDeepStrictEqual(records[0], {
      targetId: 'E1:a1',
      result: 'ok',
      detail: { eventId: endpoints[0].deliveries[0].id, attempts: 1, status: 204 },
    });
  });

  test('a storm goes over https, each event once', { skip: opensslMissing }, async (t) => {
    const tls = makeCertificate();
    const { addEndpoint, emit, api, org, storage, close } = await startRig(t, { engine });
    const endpoint = await addEndpoint({ tls, concurrency: 8 });
    await api.patch(endpoint.route, { state: 'paused' });
    await emit(manyCreated(1200));
    await close();

    const authority = join(storage.dataDir, 'authority.pem');
    writeFileSync(authority, tls.cert);
    const { url } = await spawnServer(t, { storage, env: { NODE_EXTRA_CA_CERTS: authority } });
    const trusting = apiClient(url, org.admin.token);
    await trusting.patch(endpoint.route, { state: 'enabled' });
    await eventually(async () => (await trusting.get(endpoint.route)).body.backlog === 0);
    assert.equal(endpoint.deliveries.length, 1200);
    assert.equal(new Set(idsOf(endpoint)).size, 1200);
  });

  test('an event whose transaction rolls back is never sent', async (t) => {
    const { addEndpoint, emit, ctx, org } = await startRig(t, { engine });
    const endpoint = await addEndpoint();
    const failing = ctx.write(async (trx) => {
      await enqueue(trx, ctx, org.id, [created({ nativeId: 'lost' })]);
      throw new Error('rolled back');
    });
    await assert.rejects(failing, /rolled back/);
    await emit(created());
    await endpoint.shows({ backlog: 0 });
    assert.deepEqual(idsOf(endpoint), ['E1:a1']);
  });

  test('filters, formats and extra headers apply to each endpoint alone', async (t) => {
    const { addEndpoint, emit, ctx, org } = await startRig(t, { engine });
    const row = { id: 'con_1', orgId: org.id, source: 'E2', credentials: '', createdAt: 0 };
    const state = JSON.stringify({ status: 'auth_failed' });
    await ctx.db
      .insertInto('connections')
      .values({ ...row, credentialsVersion: 1, state })
      .execute();
    const severe = await addEndpoint({ minSeverity: 'high', headers: { 'X-Token': 'abc' } });
    const cloud = await addEndpoint({ sources: ['C1', 'C2'], includeRaw: false });
    const tenant = await addEndpoint({ connectionIds: ['con_1'], format: 'ocsf' });
    const chat = await addEndpoint({ minSeverity: 'critical', format: 'chat' });
    await emit(
      created({ nativeId: 'high-at-vendor', score: 60, vendorSeverity: 'High' }),
      created({ source: 'C2', nativeId: 'critical', score: 95 }),
      created({ source: 'E2', nativeId: 'medium', connectionId: 'con_1' }),
    );
    for (const endpoint of [severe, cloud, tenant, chat]) await endpoint.shows({ backlog: 0 });

    assert.deepEqual(idsOf(severe), ['C2:critical', 'E1:high-at-vendor']);
    assert.equal(severe.deliveries[0].headers['x-token'], 'abc');
    assert.deepEqual(idsOf(cloud), ['C2:critical']);
    assert.equal('raw' in cloud.bodies()[0], false);
    assert.equal(cloud.deliveries[0].headers['x-token'], undefined);
    assert.deepEqual(
      tenant.bodies().map((body) => body.finding_info.uid),
      ['E2:medium'],
    );
    assert.deepEqual(chat.bodies().map(Object.keys), [['text']]);
  });

  test('connection and containment events go only to endpoints that opt in', async (t) => {
    const { addEndpoint, emit } = await startRig(t, { engine });
    const plain = await addEndpoint();
    const events = ['connection.failed', 'host.containment_changed'];
    const keen = await addEndpoint({ events, minSeverity: 'critical' });
    const connection = { id: 'con_1', source: 'E1', label: 'Falcon', status: 'auth_failed' };
    const sent = [
      { type: 'connection.failed', connection },
      { type: 'host.containment_changed', host: makeHost({ containment: 'contained' }) },
    ];
    await emit(sent);
    await keen.shows({ backlog: 0 });
    assert.deepEqual(new Set(keen.bodies()), new Set(sent));
    assert.deepEqual(await plain.log(), []);
  });

  test('a hung endpoint stays within its limit and delays no other', async (t) => {
    const env = { SECOPS_WEBHOOK_TIMEOUT_SECONDS: '120' };
    const { addEndpoint, emit } = await startRig(t, { engine, env });
    const hung = await addEndpoint({ respond: () => {}, concurrency: 3 });
    const working = await addEndpoint();
    await emit(manyCreated(300));
    await working.shows({ backlog: 0 });
    await eventually(() => hung.deliveries.length >= 3);
    assert.equal(hung.deliveries.length, 3);
    assert.equal((await hung.read()).backlog, 300);
  });

  test('a busy endpoint that asks for a pause gets nothing more', async (t) => {
    const { addEndpoint, emit } = await startRig(t, { engine });
    const endpoint = await addEndpoint({
      concurrency: 1,
      respond: (_body, response) =>
        response
          .writeHead(endpoint.deliveries.length > 100 ? 429 : 200, { 'retry-after': '900' })
          .end(),
    });
    const witness = await addEndpoint({ concurrency: 1 });
    await emit(manyCreated(400));
    await witness.shows({ backlog: 0 });
    await endpoint.shows({ health: 'throttled', backlog: 300 });
    assert.equal(endpoint.deliveries.length, 101);
  });

  test('a page passes a backlog that fills every slot', async (t) => {
    const env = { SECOPS_WEBHOOK_TIMEOUT_SECONDS: '120' };
    const { addEndpoint, emit, ctx, org } = await startRig(t, { engine, env });
    const endpoint = await addEndpoint({
      events: ['alert.created', 'page.created'],
      concurrency: 1,
      respond: ({ page }) => page && 204,
    });
    await emit(manyCreated(50));
    await eventually(() => endpoint.deliveries.length === 1);

    const page = { id: 'pag_1', reason: 'new', recipients: [] };
    const event = { type: 'page.created', page, alert: makeAlert({ nativeId: 'a0' }) };
    await ctx.write((trx) => enqueue(trx, ctx, org.id, [event]));
    await eventually(async () => (await endpoint.log('state=delivered')).length === 1);
    assert.deepEqual(endpoint.bodies().slice(1), [event]);
  });
});
