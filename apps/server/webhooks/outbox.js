import { isAtLeast, pagingSeverity } from '#core/alerts/severity.js';
import { insertMany } from '../db/insertMany.js';
import { among } from './conditions.js';
import { listEndpoints } from './endpoints.js';
import { render, variantOf } from './formats/render.js';

/** Published with `{ endpointIds, urgent }` once there is more in those endpoints' queues. */
export const QUEUED = 'webhooks.queued';

const subjectOf = ({ alert, host, connection }) => alert ?? host ?? connection;

/** Whether an endpoint's filters let an event through, whatever its type. */
export function passesFilters({ minSeverity, sources, connectionIds }, event) {
  const { source, connectionId } = subjectOf(event);
  return (
    (sources.length === 0 || sources.includes(source)) &&
    (connectionIds.length === 0 || connectionIds.includes(event.connection?.id ?? connectionId)) &&
    (!event.alert || isAtLeast(pagingSeverity(event.alert), minSeverity))
  );
}

/** Map of subject id to the sequence number of its latest event, where that is stored. */
export async function latestSequences(trx, ctx, orgId, subjectIds) {
  if (subjectIds.length === 0) return new Map();
  const rows = await trx
    .selectFrom('webhookSequences')
    .select(['subjectId', 'sequence'])
    .where('orgId', '=', orgId)
    .where(among(ctx, 'subjectId', subjectIds))
    .execute();
  return new Map(rows.map(({ subjectId, sequence }) => [subjectId, sequence]));
}

// An alert's creation is always 1, so the commonest event costs no counter. Pages have no number.
async function numberEvents(trx, ctx, orgId, events) {
  const isCounted = ({ type }) => type !== 'alert.created' && type !== 'page.created';
  const subjectIds = events.filter(isCounted).map((event) => subjectOf(event).id);
  const latest = await latestSequences(trx, ctx, orgId, subjectIds);
  const numbered = events.map((event) => {
    if (!isCounted(event)) return { ...event, sequence: event.page ? null : 1 };
    const { id } = subjectOf(event);
    latest.set(id, (latest.get(id) ?? (event.alert ? 1 : 0)) + 1);
    return { ...event, sequence: latest.get(id) };
  });
  const counters = [...latest].map(([subjectId, sequence]) => ({ orgId, subjectId, sequence }));
  await insertMany(trx, 'webhookSequences', counters, { key: ['orgId', 'subjectId'] });
  return numbered;
}

/** The body rows and delivery rows of one event. Each variant is rendered once. */
export function rowsOf(ctx, { endpoints, ...event }, now) {
  const id = ctx.newId('evt');
  const bodies = new Map();
  const deliveries = endpoints.map(({ id: endpointId, orgId, options }) => {
    const variant = variantOf(options);
    if (!bodies.has(variant)) {
      const body = render({ id, ...event }, options, ctx.settings.publicUrl);
      bodies.set(variant, { eventId: id, variant, orgId, body });
    }
    return {
      eventId: id,
      endpointId,
      orgId,
      eventType: event.type,
      variant,
      subjectId: subjectOf(event).id,
      sequence: event.sequence,
      urgent: event.page ? 1 : 0,
      state: 'pending',
      createdAt: now,
      queuedAt: now,
      dueAt: now,
    };
  });
  return { bodies: [...bodies.values()], deliveries };
}

/** Stores events that already have their `sequence` and `endpoints`, and wakes the senders. */
export async function storeEvents(trx, ctx, events) {
  const now = ctx.clock.now();
  const rows = events.map((event) => rowsOf(ctx, event, now));
  const deliveries = rows.flatMap((one) => one.deliveries);
  await insertMany(
    trx,
    'webhookBodies',
    rows.flatMap((one) => one.bodies),
  );
  await insertMany(trx, 'webhookDeliveries', deliveries);
  for (const [urgent, queued] of Map.groupBy(deliveries, (delivery) => delivery.urgent)) {
    const endpointIds = [...new Set(queued.map(({ endpointId }) => endpointId))];
    ctx.bus.publish(QUEUED, { endpointIds, urgent }, trx);
  }
}

/**
 * Queues events for every endpoint that wants them, inside the transaction that makes them true.
 * An event is `{ type }` with its `alert`, `host` or `connection`; a page has `page` and `alert`.
 * Except for pages, `trx` must hold the organisation's lock, which keeps the numbering in order.
 */
export async function enqueue(trx, ctx, orgId, events) {
  if (events.length === 0) return;
  const all = await listEndpoints(trx, orgId);
  const wantedBy = (event) =>
    all.filter(
      ({ options }) => options.events.includes(event.type) && passesFilters(options, event),
    );
  const wanted = events
    .map((event) => ({ ...event, endpoints: wantedBy(event) }))
    .filter(({ endpoints }) => endpoints.length > 0);
  await storeEvents(trx, ctx, await numberEvents(trx, ctx, orgId, wanted));
}
