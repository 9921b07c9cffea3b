import { sql } from 'kysely';
import { among, inQueueOf } from './conditions.js';
import { REFUSALS_BEFORE_OVERTAKING } from './retryPolicy.js';

const COLUMNS = ['d.eventId', 'eventType', 'subjectId', 'sequence', 'queuedAt'];
const PROGRESS = ['attempts', 'step', 'refusals'];

/**
 * True for a delivery `d` that must wait for an earlier event of its subject. Even one that may be
 * overtaken goes first when it is due anyway, which keeps the order when a backlog drains.
 */
export const mustWait = (now) => sql`d.sequence > 1 and exists (
  select 1 from webhook_deliveries earlier
  where earlier.subject_id = d.subject_id and earlier.endpoint_id = d.endpoint_id
    and earlier.state || '' = 'pending' and earlier.sequence < d.sequence
    and (earlier.refusals < ${sql.lit(REFUSALS_BEFORE_OVERTAKING)} or earlier.due_at <= ${now}))`;

/** Reads one of an endpoint's two queues. `skip` lists event ids that the caller already holds. */
export function openQueue(ctx, endpointId, urgent) {
  const pending = () =>
    ctx.db
      .selectFrom('webhookDeliveries as d')
      .$call(inQueueOf(endpointId))
      .where('urgent', '=', urgent);
  const except = (skip) => pending().where((eb) => eb.not(among(ctx, 'd.eventId', skip)));

  // The revision rides along, so that nothing goes out under settings older than its commit.
  const sendable = (skip) =>
    except(skip).select([
      ...COLUMNS,
      ...PROGRESS,
      sql`(select body from webhook_bodies b
           where b.event_id = d.event_id and b.variant = d.variant)`.as('body'),
      sql`(select revision from webhook_endpoints where id = ${endpointId})`.as('revision'),
    ]);

  const first = (now, skip) =>
    sendable(skip)
      .where(sql`(${mustWait(now)}) is not true`)
      .limit(1);

  return {
    due: (now, skip, limit) =>
      sendable(skip)
        .select(sql`${mustWait(now)}`.as('waits'))
        .where('dueAt', '<=', now)
        .orderBy('dueAt')
        .orderBy('d.eventId')
        .limit(limit)
        .execute(),

    async nextDueAt(now) {
      const next = pending().select('dueAt').where('dueAt', '>', now).orderBy('dueAt').limit(1);
      return (await next.executeTakeFirst())?.dueAt ?? Infinity;
    },

    /** The newest delivery that was never tried. */
    freshest: (now, skip) =>
      first(now, skip)
        .where('dueAt', '<=', now)
        .where('attempts', '=', 0)
        .orderBy('dueAt', 'desc')
        .execute(),

    /** The delivery whose turn is next, due or not. */
    foremost: (now, skip) =>
      first(now, skip).where('dueAt', 'is not', null).orderBy('dueAt').execute(),

    one: (eventId, now, skip) => first(now, skip).where('d.eventId', '=', eventId).execute(),

    /** Deliveries that have been queued since `time` or longer, without their bodies. */
    queuedBefore: (time, skip, limit) =>
      except(skip)
        .select([...COLUMNS, ...PROGRESS])
        .where('state', '=', 'pending')
        .where('createdAt', '<=', time)
        .where('queuedAt', '<=', time)
        .orderBy('createdAt')
        .limit(limit)
        .execute(),
  };
}
