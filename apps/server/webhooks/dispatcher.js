import { shareWork } from '../cluster/shareWork.js';
import { createAddressGuard } from './addressGuard.js';
import { startCourier } from './courier.js';
import { ENDPOINT_CHANGED, selectEndpoints } from './endpoints.js';
import { QUEUED } from './outbox.js';
import { createRecorder } from './recorder.js';

/**
 * Runs a courier for each endpoint that this process holds. One holder for each endpoint is what
 * makes its concurrency limit, its pauses and the order of its events true across processes.
 */
export function startDispatcher(ctx, onOutcomes) {
  const guard = createAddressGuard(ctx.settings.webhookAllow);
  const recorder = createRecorder(ctx, onOutcomes);
  const couriers = new Map();

  const sharing = shareWork(ctx, 'webhook', {
    async list() {
      const rows = await selectEndpoints(ctx.db).select(['id', 'revision']).execute();
      await Promise.all(rows.map(({ id, revision }) => couriers.get(id)?.catchUp(revision)));
      return rows.map(({ id }) => id);
    },
    async start(id) {
      couriers.set(id, await startCourier(ctx, { guard, recorder }, id));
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
    await recorder.stop();
  };
}
