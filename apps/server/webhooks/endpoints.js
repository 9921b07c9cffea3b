import { isoTime } from '#core/clock.js';
import { notFound } from '../http/ApiError.js';
import { inQueueOf } from './conditions.js';
import { healthWord } from './health.js';

/** Published with an endpoint's id when it is added, changed or removed. */
export const ENDPOINT_CHANGED = 'webhooks.endpoint';

const boundTo = ({ id }) => `webhook ${id}`;
export const SEALED_TARGET = { table: 'webhookEndpoints', column: 'target', boundTo };

/** A target is `{ url, headers, secrets: [{ secret, until }] }`, the current secret first. */
export const sealTarget = (ctx, id, target) =>
  ctx.vault.seal(JSON.stringify(target), boundTo({ id }));
export const openTarget = (ctx, endpoint) =>
  JSON.parse(ctx.vault.open(endpoint.target, boundTo(endpoint)));

const parse = (row) => ({
  ...row,
  options: JSON.parse(row.options),
  health: JSON.parse(row.health),
});

export const selectEndpoints = (db) =>
  db.selectFrom('webhookEndpoints').where('state', '<>', 'deleted');

export async function listEndpoints(db, orgId) {
  const query = selectEndpoints(db).selectAll().where('orgId', '=', orgId).orderBy('id');
  return (await query.execute()).map(parse);
}

/** For the senders, which work across organisations. Null once the endpoint is deleted. */
export async function loadEndpoint(db, id) {
  const row = await selectEndpoints(db).selectAll().where('id', '=', id).executeTakeFirst();
  return row ? parse(row) : null;
}

export async function findEndpoint(db, orgId, id) {
  const endpoint = await loadEndpoint(db, id);
  if (endpoint?.orgId !== orgId) throw notFound('webhook');
  return endpoint;
}

/** Takes the endpoint's row lock, and has its sender load it again once `trx` commits. */
export async function reviseEndpoint(trx, ctx, orgId, id) {
  await trx
    .updateTable('webhookEndpoints')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
  ctx.bus.publish(ENDPOINT_CHANGED, id, trx);
  return findEndpoint(trx, orgId, id);
}

export const setEndpoint = (trx, id, fields) =>
  trx.updateTable('webhookEndpoints').set(fields).where('id', '=', id).execute();

/** Makes every retry that is waiting for its slot due now, in the order it was first queued. */
export function bringRetriesForward(trx, endpointId, now) {
  return trx
    .updateTable('webhookDeliveries')
    .set((eb) => ({ dueAt: eb.ref('queuedAt') }))
    .$call(inQueueOf(endpointId))
    .where('urgent', 'in', [0, 1])
    .where('dueAt', '>', now)
    .execute();
}

/** Forgets an endpoint's failures, retries its backlog now, and gives that a fresh 24 hours. */
export async function resumeEndpoint(trx, ctx, endpoint, health = endpoint.health) {
  const now = ctx.clock.now();
  await setEndpoint(trx, endpoint.id, {
    health: JSON.stringify({ ...health, failingSince: null, down: false, throttledUntil: null }),
    resumedAt: Math.max(now, endpoint.resumedAt + 1),
  });
  await bringRetriesForward(trx, endpoint.id, now);
}

export const timeOrNull = (ms) => (ms == null ? null : isoTime(ms));
const ifAhead = (ms, now) => (ms > now ? isoTime(ms) : null);

/** An endpoint as the API shows it: nothing of its target but the host and the header names. */
export function describeEndpoint({ options, health, ...endpoint }, now) {
  return {
    id: endpoint.id,
    ...options,
    previousSecretExpiresAt: ifAhead(options.previousSecretExpiresAt, now),
    state: endpoint.state,
    disabledReason: endpoint.disabledReason,
    health: healthWord(health, now),
    failingSince: timeOrNull(health.failingSince),
    throttledUntil: ifAhead(health.throttledUntil, now),
    lastSuccessAt: timeOrNull(health.lastSuccessAt),
    lastFailureAt: timeOrNull(health.lastFailureAt),
    lastError: health.lastError,
    createdAt: isoTime(endpoint.createdAt),
  };
}

/** Audits something done to an endpoint. `detail` must hold no URL, header value or secret. */
export function auditEndpoint(trx, ctx, endpoint, record) {
  const { orgId, id: targetId, options } = endpoint;
  return ctx.audit(trx, orgId, { targetId, targetName: options.label, ...record });
}
