// Replay and backfill. Both work in batches, so that neither holds the database for long.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { isOpen } from '#core/alerts/status.js';
import { lockOrganisation } from '../db/lockOrganisation.js';
import { ApiError, conflict } from '../http/ApiError.js';
import { among, ofEvents, unindexed } from './conditions.js';
import { findDelivery } from './deliveryLog.js';
import { auditEndpoint, findEndpoint } from './endpoints.js';
import { latestSequences, passesFilters, QUEUED, storeEvents } from './outbox.js';

const REPLAY_BATCH = 1000;
const BACKFILL_BATCH = 200;

function refuseIfDisabled({ state }) {
  if (state !== 'disabled') return;
  throw new ApiError(409, 'endpoint_disabled', 'This webhook is disabled. Enable it first.');
}

function wake(trx, ctx, endpointId) {
  for (const urgent of [0, 1]) ctx.bus.publish(QUEUED, { endpointIds: [endpointId], urgent }, trx);
}

async function requeue(trx, ctx, endpointId, eventIds, state) {
  const now = ctx.clock.now();
  const { numUpdatedRows } = await trx
    .updateTable('webhookDeliveries')
    .set({ state: 'pending', step: 0, refusals: 0, queuedAt: now, dueAt: now, finishedAt: null })
    .$call(ofEvents(ctx, endpointId, eventIds))
    .where(unindexed('state', state))
    .executeTakeFirst();
  wake(trx, ctx, endpointId);
  return Number(numUpdatedRows);
}

/** Sends one delivery again, now, with the same id and bytes. */
export function replayDelivery(ctx, actor, id) {
  return ctx.write(async (trx) => {
    const { row, endpoint } = await findDelivery(trx, actor.orgId, id);
    refuseIfDisabled(endpoint);
    await requeue(trx, ctx, endpoint.id, [row.eventId], row.state);
    const detail = { deliveryId: id };
    await auditEndpoint(trx, ctx, endpoint, { actor, action: 'webhook_replay', detail });
  });
}

/** Queues again every failed delivery whose event is in the range. Returns how many. */
export async function replayFailed(ctx, actor, id, { from, to }) {
  const endpoint = await findEndpoint(ctx.db, actor.orgId, id);
  refuseIfDisabled(endpoint);
  await auditEndpoint(ctx.db, ctx, endpoint, {
    actor,
    action: 'webhook_replay',
    detail: { from, to },
  });

  const until = to ? Date.parse(to) : ctx.clock.now();
  let last = { createdAt: from ? Date.parse(from) : 0, eventId: '' };
  let queued = 0;
  for (;;) {
    const rows = await ctx.db
      .selectFrom('webhookDeliveries')
      .select(['createdAt', 'eventId', 'eventType'])
      .where('endpointId', '=', id)
      .where('state', '=', 'failed')
      .where(sql`(created_at, event_id) > (${last.createdAt}, ${last.eventId})`)
      .where('createdAt', '<=', until)
      .orderBy('createdAt')
      .orderBy('eventId')
      .limit(REPLAY_BATCH)
      .execute();
    if (rows.length === 0) return queued;
    last = rows.at(-1);
    const real = rows.filter(({ eventType }) => eventType !== 'webhook.test');
    const eventIds = real.map(({ eventId }) => eventId);
    queued += await ctx.write((trx) => requeue(trx, ctx, id, eventIds, 'failed'));
    await yieldToRequests();
  }
}

const openAlerts = (db, orgId) =>
  db.selectFrom('alerts').select('id').where('orgId', '=', orgId).where('closedAt', 'is', null);

async function queueAlerts(trx, ctx, endpoint, ids) {
  const { orgId } = endpoint;
  // Under the lock, each alert and its sequence number are of one moment.
  await lockOrganisation(trx, ctx, orgId);
  const sequences = await latestSequences(trx, ctx, orgId, ids);
  const rows = await trx
    .selectFrom('alertBodies')
    .select(['id', 'body'])
    .where('orgId', '=', orgId)
    .where(among(ctx, 'id', ids))
    .execute();
  const events = rows
    .map(({ id, body }) => ({
      type: 'alert.created',
      alert: JSON.parse(body),
      sequence: sequences.get(id) ?? 1,
      endpoints: [endpoint],
    }))
    .filter((event) => isOpen(event.alert.status) && passesFilters(endpoint.options, event));
  await storeEvents(trx, ctx, events);
  return events.length;
}

/** Queues `alert.created` for each open alert that passes the filters. Returns how many. */
export async function backfill(ctx, actor, id) {
  const endpoint = await findEndpoint(ctx.db, actor.orgId, id);
  refuseIfDisabled(endpoint);
  if (!endpoint.options.events.includes('alert.created')) {
    throw conflict('This webhook does not take alert.created events. Add them first.');
  }
  await auditEndpoint(ctx.db, ctx, endpoint, { actor, action: 'webhook_backfill' });

  const rows = await openAlerts(ctx.db, actor.orgId).orderBy('detectedAt').execute();
  let queued = 0;
  for (let start = 0; start < rows.length; start += BACKFILL_BATCH) {
    const ids = rows.slice(start, start + BACKFILL_BATCH).map((row) => row.id);
    queued += await ctx.write((trx) => queueAlerts(trx, ctx, endpoint, ids));
    await yieldToRequests();
  }
  return queued;
}
