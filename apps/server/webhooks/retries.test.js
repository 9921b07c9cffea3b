import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { onEachEngine } from '../testing/index.js';
import { DAY, HOUR, MINUTE } from './retryPolicy.js';
import { created, manyCreated, startRig } from './testing/rig.js';

const refuse = () => 500;
const arrivals = ({ deliveries }) => deliveries.map(({ receivedAt }) => Date.parse(receivedAt));
const distinct = (values) => new Set(values).size;
const attemptsOf = (log) => log.reduce((sum, { attemptCount }) => sum + attemptCount, 0);

/** Waits until the endpoint is seen as down and every request made so far is recorded. */
async function untilDown(endpoint) {
  await endpoint.shows({ health: 'down' });
  await eventually(async () => attemptsOf(await endpoint.log()) === endpoint.deliveries.length);
}

/** Moves the clock on and waits for the probe that follows to be recorded. */
async function probeAfter(ms, clock, endpoint) {
  const before = endpoint.deliveries.length;
  clock.advance(ms);
  await eventually(() => endpoint.deliveries.length > before);
  await untilDown(endpoint);
}

onEachEngine('retries', (engine) => {
  test('one id and body are retried for 24 hours, then failed, kept and replayed', async (t) => {
    const { addEndpoint, emit, clock, api, audit } = await startRig(t, { engine });
    const endpoint = await addEndpoint({
      respond: (_body, response) => response.writeHead(500).end('Oops'),
    });
    await emit(created());
    await api.patch(endpoint.route, { format: 'chat' });
    const delivery = await eventually(async () => {
      const [row] = await endpoint.log();
      clock.advance(Math.max(0, Date.parse(row.nextAttemptAt ?? row.createdAt) - clock.now()));
      return row.state === 'failed' && row;
    });

    const { deliveries } = endpoint;
    assert.equal(deliveries.length, 11);
    assert.equal(distinct(deliveries.map(({ id, body }) => id + body)), 1);
    assert.equal(distinct(deliveries.map(({ headers }) => headers['webhook-signature'])), 11);
    assert.equal(
      Math.floor((arrivals(endpoint).at(-1) - Date.parse(delivery.createdAt)) / HOUR),
      24,
    );
    const { attempts } = (await api.get(`/webhooks/deliveries/${delivery.id}`)).body;
    assert.equal(attempts.length, 11);
    assert.partialDeepStrictEqual(attempts[10], { number: 11, status: 500, response: 'Oops' });

    endpoint.respond = () => 200;
    await api.post(`/webhooks/deliveries/${delivery.id}/replay`);
    await endpoint.shows({ backlog: 0, failedCount: 0 });
    assert.equal(distinct(deliveries.map(({ id, body }) => id + body)), 1);
    const results = (await audit('webhook_delivery')).map(({ result, error }) => [result, error]);
    assert.deepEqual(results, [
      ['ok', null],
      ['failed', 'The receiver answered 500'],
    ]);
  });

  for (const status of [429, 503]) {
    test(`${status} pauses the whole endpoint for its Retry-After`, async (t) => {
      const { addEndpoint, emit, clock } = await startRig(t, { engine });
      const respond = (_body, response) =>
        response.writeHead(status, { 'retry-after': '600' }).end();
      const endpoint = await addEndpoint({ respond, concurrency: 1 });
      const witness = await addEndpoint();
      await emit(manyCreated(5));
      await endpoint.shows({ health: 'throttled' });
      endpoint.respond = () => 200;

      clock.advance(5 * MINUTE);
      await emit(created({ nativeId: 'meanwhile' }));
      await witness.shows({ backlog: 0 });
      assert.equal(endpoint.deliveries.length, 1);
      clock.advance(5 * MINUTE);
      await endpoint.shows({ backlog: 0, health: 'healthy' });
    });
  }

  test('a dead endpoint gets one probe a minute, and its backlog once it answers', async (t) => {
    const { addEndpoint, emit, clock } = await startRig(t, { engine });
    const endpoint = await addEndpoint({ respond: refuse, concurrency: 1 });
    await emit(manyCreated(200));
    await untilDown(endpoint);
    await probeAfter(HOUR, clock, endpoint);
    const before = endpoint.deliveries.length;
    assert.ok(before < 20, `${before} requests`);

    for (let minute = 0; minute < 8; minute++) await probeAfter(MINUTE, clock, endpoint);
    const probes = endpoint.deliveries.slice(before);
    assert.equal(probes.length, 8);
    assert.equal(distinct(probes.map(({ id }) => id)), 8);

    endpoint.respond = () => 200;
    clock.advance(MINUTE);
    await endpoint.shows({ backlog: 0, failedCount: 0, health: 'healthy' });
  });

  test('a success brings forward a retry that was hours away', async (t) => {
    const { addEndpoint, emit, clock } = await startRig(t, { engine });
    const endpoint = await addEndpoint({ respond: refuse });
    await emit(created());
    await eventually(async () => {
      const wait = Date.parse((await endpoint.log())[0].nextAttemptAt) - clock.now();
      return wait > 3 * HOUR || clock.advance(Math.max(0, wait));
    });
    endpoint.respond = () => 200;
    await emit(created({ nativeId: 'later' }));
    await endpoint.shows({ backlog: 0, failedCount: 0 });
  });

  test('a run of events that are always refused does not keep a good one out', async (t) => {
    const { addEndpoint, emit, clock } = await startRig(t, { engine });
    const endpoint = await addEndpoint({
      concurrency: 1,
      respond: ({ id }) => (id === 'E1:good' ? 200 : 400),
    });
    await emit(manyCreated(100));
    await untilDown(endpoint);
    clock.advance(1);
    await emit(created({ nativeId: 'good' }));
    const before = endpoint.deliveries.length;
    await eventually(async () => {
      clock.advance(5000);
      return (await endpoint.log('state=delivered')).length === 1;
    });
    assert.ok(endpoint.bodies().findIndex(({ id }) => id === 'E1:good') - before <= 1);
  });

  test('a receiver that refuses every first try is not taken for dead for long', async (t) => {
    const { addEndpoint, emit, clock } = await startRig(t, { engine });
    const seen = new Set();
    const endpoint = await addEndpoint({
      concurrency: 1,
      respond: ({ id }) => (seen.has(id) ? 200 : seen.add(id) && 500),
    });
    await emit(manyCreated(300));
    await untilDown(endpoint);
    const before = endpoint.deliveries.length;
    await eventually(async () => {
      clock.advance(1000);
      return (await endpoint.log('state=delivered')).length > 0;
    });
    const early = endpoint.deliveries.slice(0, before + 1).map(({ id }) => id);
    assert.ok(distinct(early) < early.length, 'the first probe is a retry');
  });

  test("a dead endpoint's backlog fails at 24 hours, and five days disable it", async (t) => {
    const { addEndpoint, emit, clock, audit } = await startRig(t, { engine });
    const endpoint = await addEndpoint({ respond: refuse, concurrency: 1 });
    await emit(manyCreated(300));
    await untilDown(endpoint);
    await probeAfter(23 * HOUR, clock, endpoint);
    await endpoint.shows({ backlog: 300 });
    await probeAfter(HOUR, clock, endpoint);
    await endpoint.shows({ backlog: 0, failedCount: 300, state: 'enabled' });
    assert.ok(endpoint.deliveries.length < 20);
    assert.equal((await audit('webhook_delivery')).filter(({ error }) => error).length, 300);

    clock.advance(3.5 * DAY);
    await emit(created({ nativeId: 'late' }));
    await eventually(async () => (await endpoint.log('state=pending'))[0].attemptCount > 0);
    assert.equal((await endpoint.read()).state, 'enabled');
    clock.advance(0.5 * DAY);
    await endpoint.shows({ state: 'disabled', disabledReason: 'failing', failedCount: 301 });
  });

  test('410 disables an endpoint, whose events are kept for replay', async (t) => {
    const { addEndpoint, emit, api, audit, clock } = await startRig(t, { engine });
    const endpoint = await addEndpoint({ respond: () => 410, concurrency: 1 });
    await emit(manyCreated(3));
    await endpoint.shows({ state: 'disabled', disabledReason: 'gone' });
    clock.advance(HOUR);
    const middle = new Date(clock.now()).toISOString();
    await emit(manyCreated(2, 'later'));
    await endpoint.shows({ backlog: 0, failedCount: 5 });
    assert.equal(endpoint.deliveries.length, 1);
    assert.equal((await audit('webhook_disable')).length, 1);
    const replay = async (range) => (await api.post(`${endpoint.route}/replay`, range)).body;
    assert.equal((await replay()).error.code, 'endpoint_disabled');

    endpoint.respond = () => 200;
    await api.patch(endpoint.route, { state: 'enabled' });
    assert.deepEqual(await replay({ from: middle }), { queued: 2 });
    await endpoint.shows({ backlog: 0, failedCount: 3, disabledReason: null });
    assert.deepEqual(await replay(), { queued: 3 });
    await endpoint.shows({ backlog: 0, failedCount: 0, last24h: { succeeded: 5 } });
  });

  test('a pause keeps events, and does not use up their 24 hours', async (t) => {
    const { addEndpoint, emit, api, clock } = await startRig(t, { engine });
    const endpoint = await addEndpoint({ respond: refuse });
    const witness = await addEndpoint();
    await api.patch(endpoint.route, { state: 'paused' });
    await emit(created());
    await witness.shows({ backlog: 0 });
    clock.advance(2 * DAY);
    await endpoint.shows({ state: 'paused', backlog: 1, health: 'untried' });

    await api.patch(endpoint.route, { state: 'enabled' });
    await endpoint.shows({ health: 'failing', backlog: 1, failedCount: 0 });
  });
});
