import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { eventually } from '#core/testing/eventually.js';
import { onEachEngine } from '../testing/index.js';
import { created, manyCreated, startRig, updated } from './testing/rig.js';

const events = ['alert.created', 'alert.updated'];
const sequencesOf = (endpoint, id) =>
  endpoint.deliveries
    .filter(({ body }) => JSON.parse(body).id === id)
    .map(({ headers }) => Number(headers['webhook-sequence']));

onEachEngine('order', (engine) => {
  test("an alert's events are numbered, and each waits for the answer to the last", async (t) => {
    const { addEndpoint, emit } = await startRig(t, { engine });
    const answering = new Set();
    let overlaps = 0;
    const endpoint = await addEndpoint({
      events,
      async respond({ id, occurrenceCount }) {
        if (answering.has(id)) overlaps++;
        answering.add(id);
        await delay(occurrenceCount % 2 ? 30 : 0);
        answering.delete(id);
        return 200;
      },
    });
    const alerts = manyCreated(20).map(({ alert }) => alert);
    await emit(manyCreated(20));
    for (let occurrenceCount = 2; occurrenceCount <= 6; occurrenceCount++) {
      await emit(alerts.map(({ nativeId }) => updated({ nativeId, occurrenceCount })));
    }
    await endpoint.shows({ backlog: 0 });
    assert.equal(overlaps, 0);
    for (const { id } of alerts) assert.deepEqual(sequencesOf(endpoint, id), [1, 2, 3, 4, 5, 6]);
  });

  test('a refused event holds back its own alert for three tries, and no other', async (t) => {
    const { addEndpoint, emit, clock } = await startRig(t, { engine });
    const endpoint = await addEndpoint({
      events,
      respond: ({ id, status }) => (id === 'E1:a1' && status === 'new' ? 422 : 200),
    });
    await emit(created());
    await emit(updated({ status: 'in_progress' }));
    await emit(updated({ status: 'resolved' }), manyCreated(30, 'other'));
    await endpoint.shows({ backlog: 3, last24h: { succeeded: 30 } });

    await eventually(async () => {
      const pending = await endpoint.log('state=pending');
      const first = pending.find(({ sequence }) => sequence === 1);
      if (first.attemptCount < 3)
        clock.advance(Math.max(0, Date.parse(first.nextAttemptAt) - clock.now()));
      return pending.length === 1;
    });
    assert.deepEqual(sequencesOf(endpoint, 'E1:a1'), [1, 1, 1, 2, 3]);
    assert.equal((await endpoint.read()).health, 'healthy');
  });

  test('an outage does not count as refusal, so the order survives it', async (t) => {
    const { addEndpoint, emit, clock } = await startRig(t, { engine });
    const endpoint = await addEndpoint({ events });
    await endpoint.stopListening();
    await emit(created());
    await emit(updated({ status: 'resolved' }));
    await eventually(async () => {
      clock.advance(60_000);
      return (await endpoint.log()).some(({ attemptCount }) => attemptCount >= 5);
    });
    assert.equal((await endpoint.log()).find(({ sequence }) => sequence === 2).attemptCount, 0);

    await endpoint.listenAgain();
    await eventually(async () => {
      clock.advance(10_000);
      return (await endpoint.read()).backlog === 0;
    });
    assert.deepEqual(sequencesOf(endpoint, 'E1:a1'), [1, 2]);
  });
});
