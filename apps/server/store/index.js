import { createEngine } from '#core/engine.js';
import { createAdapterCache } from '../connections/adapters.js';
import { explainDatabaseFailure } from '../db/failures.js';
import { startCounter } from './changeCounter.js';
import { createSqlStore } from './sqlStore.js';

function oncePerKey(make) {
  const made = new Map();
  const get = (key) => made.get(key) ?? made.set(key, make(key)).get(key);
  return { get, made };
}

/** Adds `ctx.orgs`: each organisation's store, and the engine that acts on it. */
export const storeFeature = {
  setup(ctx) {
    const { pollSeconds, importDays, sweepMs, containmentPollMs } = ctx.settings;
    const adapters = createAdapterCache(ctx);

    const engineOver = (store) =>
      createEngine({
        store,
        adapterFor: adapters.adapterFor,
        clock: ctx.clock,
        newId: () => ctx.newId('act'),
        onError: (err) =>
          ctx.log.error({ err }, explainDatabaseFailure(err)?.message ?? 'A poll failed'),
        pollMs: pollSeconds * 1000,
        importDays,
        sweepMs,
        containmentPollMs,
      });

    const stores = oncePerKey((orgId) => createSqlStore(ctx, orgId));
    const engines = oncePerKey((orgId) => engineOver(stores.get(orgId)));
    ctx.orgs = { storeFor: stores.get, engineFor: engines.get, engineOver, adapters };
    ctx.onClose(() => Promise.all([...engines.made.values()].map((engine) => engine.stop())));
  },

  onOrganisationCreated: (trx, ctx, orgId) => startCounter(trx, orgId, ctx.clock.now()),
};
