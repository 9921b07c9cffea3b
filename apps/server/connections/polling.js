import { shareWork } from '../cluster/shareWork.js';
import { CONNECTIONS_CHANGED } from './queries.js';

/**
 * A store in which the connection is gone once its keys have changed. New keys may open another
 * account, so a poll still running on the old ones must not save its cursor over the new start.
 */
function whileKeysStand(store, id, credentialsVersion) {
  const update = (work) =>
    store.update((view, trx) => {
      async function getConnection(wanted) {
        const current = await trx
          .selectFrom('connections')
          .select('id')
          .where((row) => row.and({ id, credentialsVersion }))
          .executeTakeFirst();
        return current ? view.getConnection(wanted) : null;
      }
      return work({ ...view, getConnection });
    });
  return { read: store.read, update };
}

/** Polls this process's share of all connections, and follows their containment requests. */
export function startPolling(ctx) {
  const engines = new Map();

  const work = shareWork(ctx, 'connections', {
    async list() {
      const rows = await ctx.db
        .selectFrom('connections')
        .select(['orgId', 'id', 'credentialsVersion'])
        .orderBy('id')
        .execute();
      return rows.map((row) => `${row.orgId} ${row.id} ${row.credentialsVersion}`);
    },
    start(key) {
      const [orgId, id, version] = key.split(' ');
      const store = whileKeysStand(ctx.orgs.storeFor(orgId), id, Number(version));
      engines.set(key, ctx.orgs.engineOver(store));
      engines.get(key).watch(id);
      ctx.log.info({ connectionId: id }, 'Polling a connection');
    },
    async stop(key) {
      await engines.get(key).stop();
      engines.delete(key);
      ctx.orgs.adapters.forget(key.split(' ')[1]);
    },
  });

  const unsubscribe = ctx.bus.subscribe(CONNECTIONS_CHANGED, work.wake);
  return async () => {
    unsubscribe();
    await work.stop();
  };
}
