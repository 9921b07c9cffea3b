import { shareWork } from '../cluster/shareWork.js';
import { repeat } from '../repeat.js';
import { startDispatcher } from './dispatcher.js';
import { SEALED_TARGET } from './endpoints.js';
import { registerMetrics } from './metrics.js';
import { enqueue } from './outbox.js';
import { prune } from './retention.js';
import { MINUTE } from './retryPolicy.js';
import { routes } from './routes.js';

const PRUNE_EVERY = 10 * MINUTE;

// Only one process prunes: two could each keep a shared body for the other's sake, for ever.
function startPruner(ctx) {
  let pruner;
  return shareWork(ctx, 'webhook pruning', {
    list: () => ['all'],
    start() {
      pruner = repeat(ctx, 'Pruning webhooks', PRUNE_EVERY, (signal) => prune(ctx, signal));
    },
    stop: () => pruner.stop(),
  }).stop;
}

export const webhooks = {
  routes,
  sealedColumns: [SEALED_TARGET],
  onChange: (trx, ctx, orgId, { events = [] }) => enqueue(trx, ctx, orgId, events),
  start(ctx) {
    const stops = [startDispatcher(ctx, registerMetrics(ctx)), startPruner(ctx)];
    return () => Promise.all(stops.map((stop) => stop()));
  },
};
