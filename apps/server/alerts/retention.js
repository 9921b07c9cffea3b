import { repeat } from '../repeat.js';
import { forgetChangesUpTo } from '../store/changeCounter.js';

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;
const BATCH = 200;

// A phone that has been away for longer reloads its list.
const REMOVALS_KEPT_MS = 30 * DAY_MS;

const highestNumber = (rows) => Math.max(...rows.map((row) => row.changeNumber));

// The ledger stays, so an alert that the vendor lists again is not taken for a new one.
async function pruneClosedAlerts(trx, orgId, before) {
  const rows = await trx
    .selectFrom('alerts')
    .select(['id', 'changeNumber'])
    .where('orgId', '=', orgId)
    .where('closedAt', '<', before)
    .limit(BATCH)
    .execute();
  if (rows.length === 0) return 0;
  const ids = rows.map((row) => row.id);
  for (const [table, column] of Object.entries({
    alerts: 'id',
    alertBodies: 'id',
    timeline: 'alertId',
  })) {
    await trx.deleteFrom(table).where('orgId', '=', orgId).where(column, 'in', ids).execute();
  }
  await forgetChangesUpTo(trx, orgId, highestNumber(rows));
  return rows.length;
}

async function pruneRemovals(trx, orgId, before) {
  const rows = await trx
    .deleteFrom('alertRemovals')
    .where('orgId', '=', orgId)
    .where('at', '<', before)
    .returning('changeNumber')
    .execute();
  if (rows.length > 0) await forgetChangesUpTo(trx, orgId, highestNumber(rows));
}

/** Each hour, deletes the alerts that have been closed and unchanged for the retention period. */
export function startRetention(ctx) {
  const { retentionDays } = ctx.settings;
  return repeat(ctx, 'Pruning closed alerts', HOUR_MS, async (signal) => {
    const now = ctx.clock.now();
    for (const { id } of await ctx.db.selectFrom('organisations').select('id').execute()) {
      const store = ctx.orgs.storeFor(id);
      await store.update((view, trx) => pruneRemovals(trx, id, now - REMOVALS_KEPT_MS));
      for (let more = retentionDays > 0; more && !signal.aborted;) {
        await store.update(async (view, trx) => {
          more = (await pruneClosedAlerts(trx, id, now - retentionDays * DAY_MS)) === BATCH;
        });
      }
    }
  }).stop;
}
