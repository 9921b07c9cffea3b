import { isoTime } from '#core/clock.js';
import { ofType } from './conditions.js';
import { timeOrNull } from './endpoints.js';
import { HOUR } from './retryPolicy.js';

const hourOf = (ms) => ms - (ms % HOUR);

const inState = (db, endpointId, state) =>
  db
    .selectFrom('webhookDeliveries')
    .where('endpointId', '=', endpointId)
    .where('state', '=', state);

export function backlogOf(db, endpointId) {
  return inState(db, endpointId, 'pending')
    .select(({ fn }) => [fn.countAll().as('backlog'), fn.min('createdAt').as('oldestPendingAt')])
    .executeTakeFirst();
}

/** Attempts in each of the last `hours` clock hours, oldest first, the empty ones included. */
export async function hourlyAttempts(db, endpointId, hours, now) {
  const first = hourOf(now) - (hours - 1) * HOUR;
  const rows = await db
    .selectFrom('webhookHours')
    .select(['hour', 'succeeded', 'failed'])
    .where('endpointId', '=', endpointId)
    .where('hour', '>=', first)
    .execute();
  const byHour = new Map(rows.map((row) => [row.hour, row]));
  return Array.from({ length: hours }, (_, index) => {
    const hour = first + index * HOUR;
    return { succeeded: 0, failed: 0, ...byHour.get(hour), hour: isoTime(hour) };
  });
}

/** The backlog and the recent record of an endpoint, as the API shows them. */
export async function figuresOf(db, endpointId, now) {
  const { backlog, oldestPendingAt } = await backlogOf(db, endpointId);
  const count = async (query) =>
    (await query.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst()).count;
  // A failed test lost no event. Subtracting those lets each count read an index alone.
  const failed = inState(db, endpointId, 'failed');
  const failedCount = (await count(failed)) - (await count(failed.$call(ofType('webhook.test'))));
  const hours = await hourlyAttempts(db, endpointId, 24, now);
  const total = (key) => hours.reduce((sum, hour) => sum + hour[key], 0);
  return {
    backlog,
    oldestPendingAt: timeOrNull(oldestPendingAt),
    failedCount,
    last24h: { succeeded: total('succeeded'), failed: total('failed') },
  };
}

export function countAttempts(trx, { id: endpointId, orgId }, now, { succeeded, failed }) {
  return trx
    .insertInto('webhookHours')
    .values({ endpointId, hour: hourOf(now), orgId, succeeded, failed })
    .onConflict((conflict) =>
      conflict.columns(['endpointId', 'hour']).doUpdateSet((eb) => ({
        succeeded: eb('webhookHours.succeeded', '+', succeeded),
        failed: eb('webhookHours.failed', '+', failed),
      })),
    )
    .execute();
}
