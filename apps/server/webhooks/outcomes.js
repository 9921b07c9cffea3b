// An outcome is `{ delivery, state }` and, as they apply: `attempt` (what the sender gave, with its
// `at`), `error`, and the `dueAt`, `step` and `refusals` of a delivery that is still pending.
import { sql } from 'kysely';
import { insertMany } from '../db/insertMany.js';
import { among, ofEvents, inQueueOf, unindexed } from './conditions.js';
import { mustWait } from './queue.js';
import { REFUSALS_BEFORE_OVERTAKING } from './retryPolicy.js';
import { countAttempts } from './statistics.js';

export const WEBHOOKS_ACTOR = 'Webhooks';

export const deliveryIdOf = (eventId, endpointId) => `${eventId}-${endpointId}`;

const eventIdOf = ({ delivery }) => delivery.eventId;

const updatePending = (trx, ctx, endpointId, outcomes) =>
  trx
    .updateTable('webhookDeliveries as d')
    .$call(ofEvents(ctx, endpointId, outcomes.map(eventIdOf)))
    .where(unindexed('state', 'pending'));

async function saveAttempts(trx, endpoint, outcomes, now) {
  const rows = outcomes
    .filter(({ attempt }) => attempt)
    .map(({ delivery, attempt }) => ({
      eventId: delivery.eventId,
      endpointId: endpoint.id,
      number: delivery.attempts + 1,
      orgId: endpoint.orgId,
      at: attempt.at,
      durationMs: attempt.durationMs,
      status: attempt.status,
      error: attempt.error,
      response: attempt.response,
    }));
  if (rows.length === 0) return;
  await insertMany(trx, 'webhookAttempts', rows, { key: ['eventId', 'endpointId', 'number'] });
  const failed = rows.filter(({ error }) => error).length;
  await countAttempts(trx, endpoint, now, { succeeded: rows.length - failed, failed });
}

const attemptsAfter = ({ delivery, attempt }) => delivery.attempts + (attempt ? 1 : 0);

function auditRecordOf(endpoint, outcome) {
  const { delivery, attempt, state, error } = outcome;
  const { eventId, eventType } = delivery;
  return {
    id: outcome.auditId,
    actor: outcome.actor ?? WEBHOOKS_ACTOR,
    action: 'webhook_delivery',
    targetId: delivery.subjectId,
    targetName: endpoint.options.label,
    result: state === 'delivered' ? 'ok' : 'failed',
    error,
    detail: {
      endpointId: endpoint.id,
      deliveryId: deliveryIdOf(eventId, endpoint.id),
      eventId,
      eventType,
      attempts: attemptsAfter(outcome),
      status: attempt?.status ?? null,
    },
  };
}

async function saveFinished(trx, ctx, endpoint, finished, now) {
  const alike = (outcome) => `${attemptsAfter(outcome)} ${outcome.error}`;
  for (const group of Map.groupBy(finished, alike).values()) {
    const [{ state, error: lastError }] = group;
    await updatePending(trx, ctx, endpoint.id, group)
      .set({ state, lastError, attempts: attemptsAfter(group[0]), dueAt: null, finishedAt: now })
      .execute();
  }
  // The id stays with the outcome, so a commit that is repeated in doubt is audited once.
  for (const outcome of finished) outcome.auditId ??= ctx.newId('aud');
  await ctx.audit(
    trx,
    endpoint.orgId,
    finished.map((outcome) => auditRecordOf(endpoint, outcome)),
  );
}

/** Puts the first waiting event of each of these subjects back in the queue. */
async function releaseNext(trx, ctx, endpointId, subjectIds) {
  const waiting = trx
    .selectFrom('webhookDeliveries')
    .$call(inQueueOf(endpointId))
    .where('urgent', '=', 0)
    .where('dueAt', 'is', null);
  if (!(await waiting.select('eventId').limit(1).executeTakeFirst())) return;

  const rows = await trx
    .selectFrom('webhookDeliveries')
    .select(['eventId', 'subjectId'])
    .where(among(ctx, 'subjectId', subjectIds))
    .where(unindexed('endpointId', endpointId))
    .where(unindexed('state', 'pending'))
    .where('dueAt', 'is', null)
    .orderBy('sequence', 'desc')
    .execute();
  const firstOfEach = new Map(rows.map(({ subjectId, eventId }) => [subjectId, eventId]));
  await trx
    .updateTable('webhookDeliveries')
    .set({ dueAt: sql.ref('queuedAt') })
    .$call(ofEvents(ctx, endpointId, [...firstOfEach.values()]))
    .execute();
}

/** Writes outcomes with their attempts and audit rows. `trx` holds the endpoint's row lock. */
export async function saveOutcomes(trx, ctx, endpoint, outcomes) {
  const now = ctx.clock.now();
  const byState = Object.groupBy(outcomes, ({ state }) => state);
  const { delivered = [], failed = [], pending = [], waiting = [] } = byState;

  await saveAttempts(trx, endpoint, outcomes, now);
  await saveFinished(trx, ctx, endpoint, [...delivered, ...failed], now);
  for (const outcome of pending) {
    const { dueAt, step, refusals, error: lastError } = outcome;
    await updatePending(trx, ctx, endpoint.id, [outcome])
      .set({ dueAt, step, refusals, lastError, attempts: attemptsAfter(outcome) })
      .execute();
  }
  // Checked again here, since the earlier event may have finished after the queue was read.
  if (waiting.length > 0) {
    await updatePending(trx, ctx, endpoint.id, waiting)
      .set({ dueAt: null })
      .where(mustWait(now))
      .execute();
  }

  const overtakable = pending.filter(({ refusals }) => refusals >= REFUSALS_BEFORE_OVERTAKING);
  const subjectIds = [...delivered, ...failed, ...overtakable].map((one) => one.delivery.subjectId);
  await releaseNext(trx, ctx, endpoint.id, subjectIds);
}
