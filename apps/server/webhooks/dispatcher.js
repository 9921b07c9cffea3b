import { shareWork } from '../cluster/shareWork.js';
import { startCourier } from './courier.js';
import { ENDPOINT_CHANGED, selectEndpoints } from './endpoints.js';
import { QUEUED } from './outbox.js';
import { createRecorder } from './recorder.js';
import { createSenderThread } from './senderThread.js';

/**
 * Runs a courier for each endpoint that this process holds. One holder for each endpoint is what
 * makes its concurrency limit, its pauses and the order of its events true across processes.
 */
export function startDispatcher(ctx, onOutcomes) {
  const senderThread = createSenderThread(ctx);
  const recorder = createRecorder(ctx, onOutcomes);
  const couriers = new Map();

  // An endpoint that cannot be started is tried again each round, and must not stop the others.
  async function tend(id, revision) {
    try {
      if (couriers.get(id)) await couriers.get(id).catchUp(revision);
      else couriers.set(id, await startCourier(ctx, { senderThread, recorder }, id));
    } catch (err) {
      ctx.log.error({ err, endpointId: id }, 'Could not load a webhook endpoint');
    }
  }

  const sharing = shareWork(ctx, 'webhook', {
    async list() {
      const rows = await selectEndpoints(ctx.db).select(['id', 'revision']).execute();
      for (const { id, revision } of rows) if (couriers.has(id)) await tend(id, revision);
      return rows.map(({ id }) => id);
    },
    start(id) {
      couriers.set(id, null);
      return tend(id);
    },
    async stop(id) {
      const courier = couriers.get(id);
      couriers.delete(id);
      await courier?.stop();
    },
  });

  const subscriptions = [
    ctx.bus.subscribe(QUEUED, ({ endpointIds, urgent }) => {
      for (const id of endpointIds) couriers.get(id)?.wake(urgent);
    }),
    ctx.bus.subscribe(ENDPOINT_CHANGED, sharing.wake),
    ctx.bus.subscribe('reconnected', () => couriers.forEach((courier) => courier?.wakeAll())),
  ];

  return async () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    await sharing.stop();
    await Promise.all([senderThread.stop(), recorder.stop()]);
  };
}
