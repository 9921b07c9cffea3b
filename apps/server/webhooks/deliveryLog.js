import { sql } from 'kysely';
import { isoTime } from '#core/clock.js';
import { notFound } from '../http/ApiError.js';
import { decodeCursor, toPage } from '../http/cursor.js';
import { ofType } from './conditions.js';
import { listEndpoints, timeOrNull } from './endpoints.js';
import { deliveryIdOf } from './outcomes.js';
import { eventHeaders } from './sender.js';

export const DELIVERY_STATES = ['pending', 'delivered', 'failed'];

const ALERT_EVENTS = ['alert.created', 'alert.updated', 'page.created'];
const ORDER = ['createdAt', 'eventId', 'endpointId'];
const HIDDEN = '[hidden]';

const newestFirst = (query) => ORDER.reduce((sorted, key) => sorted.orderBy(key, 'desc'), query);

function describeDelivery(row, { options }) {
  return {
    id: deliveryIdOf(row.eventId, row.endpointId),
    endpointId: row.endpointId,
    endpointLabel: options.label,
    eventId: row.eventId,
    eventType: row.eventType,
    alertId: ALERT_EVENTS.includes(row.eventType) ? row.subjectId : null,
    sequence: row.sequence,
    state: row.state,
    attemptCount: row.attempts,
    lastStatus: row.lastStatus ?? null,
    lastError: row.lastError,
    createdAt: isoTime(row.createdAt),
    nextAttemptAt: timeOrNull(row.dueAt),
    finishedAt: timeOrNull(row.finishedAt),
  };
}

const withLastStatus = (query) =>
  query.selectAll('d').select(
    sql`(select status from webhook_attempts a where a.event_id = d.event_id
         and a.endpoint_id = d.endpoint_id and a.number = d.attempts)`.as('lastStatus'),
  );

function matching(db, { eventType, from, to }, after) {
  const time = (iso) => Date.parse(iso);
  return db
    .selectFrom('webhookDeliveries')
    .selectAll()
    .$if(Boolean(eventType), ofType(eventType))
    .$if(Boolean(from), (query) => query.where('createdAt', '>=', time(from)))
    .$if(Boolean(to), (query) => query.where('createdAt', '<=', time(to)))
    .$if(Boolean(after), (query) =>
      query
        .where(sql`(created_at, event_id) <= (${after[0]}, ${after[1]})`)
        .where((eb) => eb.or([eb('eventId', '<>', after[1]), eb('endpointId', '<', after[2])])),
    );
}

/** A page of an organisation's deliveries, newest first. */
export async function listDeliveries(db, orgId, filter) {
  const { endpointId, state, alertId, eventId, limit } = filter;
  const after = decodeCursor(filter.cursor, ['number', 'string', 'string']);
  const all = await listEndpoints(db, orgId);
  const endpoints = new Map(
    all.filter(({ id }) => !endpointId || id === endpointId).map((one) => [one.id, one]),
  );
  if (endpoints.size === 0) return { items: [], nextCursor: null };
  const states = state ? [state] : DELIVERY_STATES;
  const base = matching(db, filter, after);

  // The index is ordered within one endpoint and state, so a page is merged from the head of each.
  const heads = [...endpoints.keys()].flatMap((id) =>
    states.map((one) => base.where('endpointId', '=', id).where('state', '=', one)),
  );
  const few = base
    .$if(Boolean(alertId), (query) => query.where('subjectId', '=', alertId))
    .$if(Boolean(eventId), (query) => query.where('eventId', '=', eventId))
    .where(sql`endpoint_id || ''`, 'in', [...endpoints.keys()])
    .where(sql`state || ''`, 'in', states);
  const parts = (alertId || eventId ? [few] : heads).map(
    (part) => sql`select * from ${newestFirst(part).limit(limit + 1)} as part`,
  );
  const merged = db
    .selectFrom(sql`(${sql.join(parts, sql` union all `)})`.as('merged'))
    .selectAll();
  const page = db.selectFrom(
    newestFirst(merged)
      .limit(limit + 1)
      .as('d'),
  );

  const found = await newestFirst(withLastStatus(page)).execute();
  const { rows, nextCursor } = toPage(found, limit, (row) => ORDER.map((key) => row[key]));
  return {
    items: rows.map((row) => describeDelivery(row, endpoints.get(row.endpointId))),
    nextCursor,
  };
}

/** A delivery's row and its endpoint, by the id that the API shows. */
export async function findDelivery(db, orgId, id) {
  const [eventId] = id.split('-');
  const endpoints = await listEndpoints(db, orgId);
  const endpoint = endpoints.find((one) => deliveryIdOf(eventId, one.id) === id);
  const row =
    endpoint &&
    (await withLastStatus(db.selectFrom('webhookDeliveries as d'))
      .where('eventId', '=', eventId)
      .where('endpointId', '=', endpoint.id)
      .executeTakeFirst());
  if (!row) throw notFound('delivery');
  return { row, endpoint };
}

/** A delivery with its request and each attempt's response. */
export function readDelivery(ctx, orgId, id) {
  return ctx.snapshot(async (trx) => {
    const { row, endpoint } = await findDelivery(trx, orgId, id);
    const { body } = await trx
      .selectFrom('webhookBodies')
      .select('body')
      .where('eventId', '=', row.eventId)
      .where('variant', '=', row.variant)
      .executeTakeFirstOrThrow();
    const attempts = await trx
      .selectFrom('webhookAttempts')
      .select(['number', 'at', 'durationMs', 'status', 'error', 'response'])
      .where('eventId', '=', row.eventId)
      .where('endpointId', '=', endpoint.id)
      .orderBy('number')
      .execute();

    const { host, headerNames } = endpoint.options;
    const headers = eventHeaders(row, attempts.at(-1)?.at ?? row.createdAt);
    for (const name of ['webhook-signature', ...headerNames]) headers[name] = HIDDEN;
    return {
      ...describeDelivery(row, endpoint),
      request: { method: 'POST', host, headers, body },
      attempts: attempts.map((attempt) => ({ ...attempt, at: isoTime(attempt.at) })),
    };
  });
}
