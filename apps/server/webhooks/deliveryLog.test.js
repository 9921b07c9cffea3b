import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { onEachEngine } from '../testing/index.js';
import { DAY, HOUR } from './retryPolicy.js';
import { created, manyCreated, startRig, updated } from './testing/rig.js';

onEachEngine('seeing deliveries', (engine) => {
  test('the log pages through every endpoint and state, and filters', async (t) => {
    const { addEndpoint, emit, api, clock } = await startRig(t, { engine });
    const working = await addEndpoint({ events: ['alert.created', 'alert.updated'] });
    const paused = await addEndpoint({ label: 'Paused' });
    await api.patch(paused.route, { state: 'paused' });
    await emit(manyCreated(10));
    await working.shows({ backlog: 0 });
    clock.advance(2 * HOUR);
    const middle = new Date(clock.now() - HOUR).toISOString();
    await emit(updated({ nativeId: 'a3' }));
    await working.shows({ backlog: 0 });

    const list = async (query) => (await api.get(`/webhooks/deliveries?${query}`)).body;
    const { items: all } = await list('');
    assert.equal(all.length, 21);
    assert.partialDeepStrictEqual(all[0], {
      eventType: 'alert.updated',
      sequence: 2,
      lastStatus: 204,
    });
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await list(`limit=4&cursor=${cursor}`);
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    assert.deepEqual(paged, all);

    for (const [query, count] of Object.entries({
      'state=pending': 10,
      [`endpointId=${working.id}`]: 11,
      'eventType=alert.updated': 1,
      'eventType=alert.created&state=delivered': 10,
      [`eventId=${all[5].eventId}`]: 2,
      [`from=${middle}`]: 1,
      [`to=${middle}`]: 20,
      'alertId=E1:a3&state=delivered': 2,
    })) {
      assert.equal((await list(query)).items.length, count, query);
    }
    const ofAlert = (await api.get('/alerts/E1%3Aa3/deliveries')).body.items;
    assert.deepEqual(
      ofAlert,
      all.filter(({ alertId }) => alertId === 'E1:a3'),
    );
    const hours = (await api.get(`${working.route}/stats?hours=6`)).body.items;
    assert.equal(hours.length, 6);
    assert.deepEqual(
      hours
        .map(({ succeeded }) => succeeded)
        .filter(Boolean)
        .at(-1),
      1,
    );
  });

  test('metrics give the backlog and its age', async (t) => {
    const { addEndpoint, emit, api, clock, ctx } = await startRig(t, { engine });
    const [paused, working] = [await addEndpoint(), await addEndpoint()];
    await api.patch(paused.route, { state: 'paused' });
    await emit(manyCreated(3));
    await working.shows({ backlog: 0 });
    clock.advance(HOUR);

    const text = await ctx.metrics.metrics();
    const value = (name, label) =>
      Number(text.match(`secops_webhook_${name}{.*${label}"} (.*)`)[1]);
    assert.deepEqual([value('backlog', paused.id), value('backlog', working.id)], [3, 0]);
    assert.equal(Math.floor(value('oldest_pending_seconds', paused.id) / 3600), 1);
    assert.equal(value('oldest_pending_seconds', working.id), 0);
    assert.equal(value('attempts_total', 'ok'), 3);
  });

  test('pruning takes finished deliveries, and leaves pending ones and the audit', async (t) => {
    const env = { SECOPS_WEBHOOK_RETENTION_DAYS: '2' };
    const { addEndpoint, emit, api, clock, ctx, audit } = await startRig(t, { engine, env });
    const events = ['alert.created', 'alert.updated'];
    const [working, paused] = [
      await addEndpoint({ events }),
      await addEndpoint({ sources: ['C2'] }),
    ];
    const deleted = await addEndpoint({ format: 'chat' });
    for (const { route } of [paused, deleted]) await api.patch(route, { state: 'paused' });
    await emit(manyCreated(600), created({ source: 'C2' }), updated({ nativeId: 'a0' }));
    await working.shows({ backlog: 0 });
    await api.delete(deleted.route);

    const sizes = () =>
      Promise.all(
        ['webhookDeliveries', 'webhookAttempts', 'webhookBodies', 'webhookEndpoints'].map(
          async (table) => (await ctx.db.selectFrom(table).select('orgId').execute()).length,
        ),
      );
    const untilSizes = (expected) =>
      eventually(
        async () => {
          clock.advance(10 * 60_000);
          assert.deepEqual(await sizes(), expected);
          return true;
        },
        { everyMs: 250 },
      );
    await untilSizes([603, 602, 602, 2]);
    clock.advance(2 * DAY);
    await untilSizes([1, 0, 1, 2]);
    assert.equal((await audit('webhook_delivery')).length, 500);

    await api.patch(paused.route, { state: 'enabled' });
    await emit(updated({ nativeId: 'a0' }));
    for (const endpoint of [paused, working]) await endpoint.shows({ backlog: 0 });
    assert.equal(paused.bodies()[0].id, 'C2:a1');
    assert.equal(working.deliveries.at(-1).headers['webhook-sequence'], '3');
  });
});
