import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { alertSchema } from '#core/alerts/schema.js';
import { eventually } from '#core/testing/eventually.js';
import { addOrganisation, onEachEngine } from '../testing/index.js';
import { DAY } from './retryPolicy.js';
import { createdReply, deliveryDetailReply } from './schemas.js';
import { created, manyCreated, referenceAccepts, startRig, updated } from './testing/rig.js';

const ajv = addFormats(new Ajv({ allowUnionTypes: true }));
const assertFits = (schema, value) => assert.ok(ajv.validate(schema, value), ajv.errorsText());

onEachEngine('managing endpoints', (engine) => {
  test('a URL is enough, and the secret is shown once', async (t) => {
    const { api } = await startRig(t, { engine });
    const { status, body } = await api.post('/webhooks', { url: 'https://siem.example.com/in' });
    assert.equal(status, 201);
    assertFits(createdReply, body);
    const { secret, ...shown } = body;
    assert.match(secret, /^whsec_.{44}$/);
    assert.partialDeepStrictEqual(shown, { label: 'siem.example.com', events: ['alert.created'] });
    assert.deepEqual((await api.get('/webhooks')).body.items, [shown]);

    await api.patch(`/webhooks/${body.id}`, { minSeverity: 'high' });
    const edited = await api.patch(`/webhooks/${body.id}`, { label: 'SIEM' });
    assert.deepEqual(edited.body, { ...shown, minSeverity: 'high', label: 'SIEM' });
  });

  test('bad input is refused with its reason', async (t) => {
    const { api } = await startRig(t, { engine, env: { SECOPS_WEBHOOK_ALLOW: '' } });
    const url = 'https://siem.example.com/';
    const { id } = (await api.post('/webhooks', { url, headers: { 'x-key': 'k' } })).body;
    for (const [input, reason] of [
      [{ url: 'siem' }, /full address/],
      [{ url: 'http://siem.example.com/' }, /must use https/],
      [{ url: 'https://127.0.0.1/' }, /private or reserved/],
      [{ url: 'https://a:b@siem.example.com/' }, /Authorization header/],
      [{ url, headers: { 'Webhook-Id': 'x' } }, /webhook-id is set by the server/],
      [{ url, headers: { 'x-a': 'b\r\nx-c: d' } }, /headers/],
      [{ url, events: [] }, /events/],
      [{ url, connectionIds: ['con_typo'] }, /not a connection/],
    ]) {
      for (const reply of [
        await api.post('/webhooks', input),
        await api.patch(`/webhooks/${id}`, input),
      ]) {
        assert.equal(reply.status, 400);
        assert.match(reply.body.error.message, reason);
      }
    }
    const moved = await api.patch(`/webhooks/${id}`, { url: 'https://other.example.com/' });
    assert.match(moved.body.error.message, /Enter them again/);
    const leap = await api.get('/webhooks/deliveries?from=2016-12-31T23:59:60Z');
    assert.equal(leap.status, 400);
  });

  test("members are refused, and another organisation's admin finds nothing", async (t) => {
    const rig = await startRig(t, { engine });
    const endpoint = await rig.addEndpoint();
    const other = await addOrganisation(rig, 'Other');
    const stranger = other.admin.api;
    await rig.emit(created());
    const [delivery] = await endpoint.log();

    const routes = rig.routes.filter(
      ({ url, method }) => /webhooks|deliveries/.test(url) && method !== 'HEAD',
    );
    assert.equal(routes.length, 14);
    for (const { method, url } of routes) {
      const id = url.startsWith('/alerts')
        ? 'E1%3Aa1'
        : url.includes('deliveries')
          ? delivery.id
          : endpoint.id;
      const call = (api) => api[method.toLowerCase()](url.replace(':id', id));
      assert.equal((await call(rig.org.member.api)).status, 403, url);
      if (method === 'POST' && url === '/webhooks') continue;
      const { status, body } = await call(stranger);
      assert.ok(status === 404 || body.items.length === 0, `${method} ${url}`);
    }
  });

  test('URL, header values and secret reach no table, log or reply in the clear', async (t) => {
    const { addEndpoint, emit, api, ctx, logs } = await startRig(t, { engine });
    const endpoint = await addEndpoint({
      path: 'hook/hush-in-path',
      headers: { authorization: 'Bearer hush-in-header' },
      respond: (_body, response) => response.writeHead(404).end(`Cannot POST ${response.req.url}`),
    });
    await emit(created());
    await endpoint.shows({ health: 'failing' });
    await api.patch(endpoint.route, { url: `${endpoint.url}-2` });
    const replies = [await api.post(`${endpoint.route}/test`), await endpoint.read()];
    const tables = await ctx.db.introspection.getTables();
    const rows = await Promise.all(
      tables.map(({ name }) => ctx.db.selectFrom(name).selectAll().execute()),
    );
    const everything = JSON.stringify([rows, logs, replies]);
    assert.match(everything, /Cannot POST/);
    assert.doesNotMatch(everything, /hush-in|whsec_/);
  });

  test('rotation signs with both secrets for 24 hours, or cuts over at once', async (t) => {
    const { addEndpoint, emit, api, clock } = await startRig(t, { engine });
    const endpoint = await addEndpoint();
    const { secrets, deliveries } = endpoint;
    const rotate = async (body) =>
      secrets.push((await api.post(`${endpoint.route}/rotate`, body)).body.secret);
    async function signers() {
      const count = deliveries.length;
      await emit(created({ nativeId: `a${count}` }));
      const delivery = await eventually(() => deliveries[count]);
      return secrets.map((secret) => referenceAccepts(secret, delivery));
    }

    assert.deepEqual(await signers(), [true]);
    await rotate();
    clock.advance(0.9 * DAY);
    assert.deepEqual(await signers(), [true, true]);
    clock.advance(0.1 * DAY);
    assert.deepEqual(await signers(), [false, true]);
    await rotate();
    await rotate({ immediate: true });
    assert.deepEqual(await signers(), [false, false, false, true]);
  });

  test('a test event shows its answer, and a good one releases the backlog', async (t) => {
    const { addEndpoint, emit, api } = await startRig(t, { engine });
    const respond = (_body, response) =>
      response.writeHead(429, { 'retry-after': '900' }).end('Later');
    const endpoint = await addEndpoint({ respond, concurrency: 1, headers: { 'x-key': 'k' } });
    await emit(manyCreated(3));
    await endpoint.shows({ health: 'throttled' });

    const refused = (await api.post(`${endpoint.route}/test`)).body;
    assertFits(deliveryDetailReply, refused);
    assertFits(alertSchema, JSON.parse(refused.request.body));
    assert.partialDeepStrictEqual(refused, {
      state: 'failed',
      request: { headers: { 'webhook-event-type': 'webhook.test', 'x-key': '[hidden]' } },
      attempts: [{ status: 429, response: 'Later' }],
    });
    endpoint.respond = () => 200;
    assert.equal((await api.post(`${endpoint.route}/test`)).body.state, 'delivered');
    await endpoint.shows({ backlog: 0, failedCount: 0, health: 'healthy' });
  });

  test('mending the URL sends the backlog there at once', async (t) => {
    const { addEndpoint, emit, api } = await startRig(t, { engine });
    const respond = (_body, response) =>
      response.writeHead(response.req.url === '/new' ? 200 : 429, { 'retry-after': '900' }).end();
    const endpoint = await addEndpoint({ respond });
    await emit(manyCreated(5));
    await endpoint.shows({ last24h: { failed: 5 } });
    await api.patch(endpoint.route, { url: `${endpoint.url}new` });
    await endpoint.shows({ backlog: 0, health: 'healthy' });
  });

  test('backfill sends open alerts as they now stand, within the filters', async (t) => {
    const { addEndpoint, emit, api } = await startRig(t, { engine });
    await emit(manyCreated(250), created({ nativeId: 'low', score: 20 }));
    await emit(
      updated({ nativeId: 'a0', status: 'resolved' }),
      updated({ nativeId: 'a1', title: 'Now' }),
    );
    const endpoint = await addEndpoint({ minSeverity: 'medium' });
    assert.deepEqual((await api.post(`${endpoint.route}/backfill`)).body, { queued: 249 });
    await endpoint.shows({ backlog: 0 });
    assert.equal(endpoint.deliveries.length, 249);
    assert.equal(endpoint.bodies().find(({ id }) => id === 'E1:a1').title, 'Now');
  });

  test('deleting an endpoint ends its deliveries, and says how many were left', async (t) => {
    const { addEndpoint, emit, api, audit, clock } = await startRig(t, { engine });
    const endpoint = await addEndpoint({ respond: () => 500 });
    const witness = await addEndpoint();
    await emit(created());
    await endpoint.shows({ health: 'failing' });
    assert.equal((await api.delete(endpoint.route)).status, 204);
    const before = endpoint.deliveries.length;
    clock.advance(60_000);
    await emit(created({ nativeId: 'later' }));
    await witness.shows({ last24h: { succeeded: 2 } });
    assert.equal(endpoint.deliveries.length, before);
    assert.equal((await api.get(endpoint.route)).status, 404);
    assert.equal((await audit('webhook_delete'))[0].detail.undelivered, 1);
  });
});
