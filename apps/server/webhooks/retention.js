import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { among, ofEvents } from './conditions.js';
import { DELIVERY_STATES } from './deliveryLog.js';
import { DAY } from './retryPolicy.js';

export const CHART_DAYS = 30;
const BATCH = 500;

/** Removes one batch of deliveries, with their attempts and the bodies that no other one needs. */
async function pruneBatch(trx, ctx, endpointId, state, before) {
  const old = (query) =>
    before === null
      ? query
      : query.where('createdAt', '<', before).where('finishedAt', '<', before);
  const rows = await trx
    .selectFrom('webhookDeliveries')
    .select('eventId')
    .where('endpointId', '=', endpointId)
    .where('state', '=', state)
    .$call(old)
    .orderBy('createdAt')
    .limit(BATCH)
    .execute();
  const eventIdsOf = (found) => found.map(({ eventId }) => eventId);
  if (rows.length === 0) return 0;

  // The age is tested again, because a replay may have revived one since the read.
  const removed = await trx
    .deleteFrom('webhookDeliveries')
    .$call(ofEvents(ctx, endpointId, eventIdsOf(rows)))
    .$call(old)
    .returning('eventId')
    .execute();
  const eventIds = eventIdsOf(removed);
  await trx
    .deleteFrom('webhookAttempts')
    .$call(ofEvents(ctx, endpointId, eventIds))
    .execute();
  await trx
    .deleteFrom('webhookBodies as b')
    .where(among(ctx, 'eventId', eventIds))
    .where(
      sql`not exists (select 1 from webhook_deliveries d
          where d.event_id = b.event_id and d.variant = b.variant)`,
    )
    .execute();
  return rows.length;
}

/** Prunes finished deliveries past their time, and all that is left of deleted endpoints. */
export async function prune(ctx, signal) {
  const now = ctx.clock.now();
  const endpoints = await ctx.db.selectFrom('webhookEndpoints').select(['id', 'state']).execute();
  for (const { id, state: endpointState } of endpoints) {
    const deleted = endpointState === 'deleted';
    const before = deleted ? null : now - ctx.settings.webhookRetentionDays * DAY;
    for (const state of DELIVERY_STATES.filter((one) => deleted || one !== 'pending')) {
      while ((await ctx.write((trx) => pruneBatch(trx, ctx, id, state, before))) === BATCH) {
        await yieldToRequests();
        if (signal.aborted) return;
      }
    }
    await ctx.write(async (trx) => {
      const hours = trx.deleteFrom('webhookHours').where('endpointId', '=', id);
      await (deleted ? hours : hours.where('hour', '<', now - CHART_DAYS * DAY)).execute();
      if (deleted) await trx.deleteFrom('webhookEndpoints').where('id', '=', id).execute();
    });
  }
}
