import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { auditEndpoint, bringRetriesForward, ENDPOINT_CHANGED, setEndpoint } from './endpoints.js';
import { saveOutcomes, WEBHOOKS_ACTOR } from './outcomes.js';

const GATHER_MS = 50;
const MAX_BATCH = 1000;
const RETRY_MS = 1000;

const DISABLED_BECAUSE = {
  gone: 'The receiver answered 410 Gone',
  failing: 'Every delivery failed for five days',
};

async function saveForEndpoint(trx, ctx, outcomes) {
  const { endpoint, health } = outcomes.at(-1).circumstances;
  // Attempts made before an admin mended or resumed the endpoint say nothing about it now.
  const stored = await trx
    .updateTable('webhookEndpoints')
    .set({
      health: sql`case when resumed_at = ${endpoint.resumedAt}
        then ${JSON.stringify(health.snapshot())} else health end`,
    })
    .where('id', '=', endpoint.id)
    .returning(['state', 'resumedAt', 'revision'])
    .executeTakeFirst();
  if (!stored) return;
  await saveOutcomes(trx, ctx, endpoint, outcomes);

  const current = outcomes.filter(
    (one) => one.circumstances.endpoint.resumedAt === stored.resumedAt,
  );
  if (current.some(({ recovered }) => recovered)) {
    await bringRetriesForward(trx, endpoint.id, ctx.clock.now());
  }
  const disabledReason = current.find(({ disable }) => disable)?.disable;
  if (disabledReason && ['enabled', 'paused'].includes(stored.state)) {
    const revision = stored.revision + 1;
    await setEndpoint(trx, endpoint.id, { state: 'disabled', disabledReason, revision });
    await auditEndpoint(trx, ctx, endpoint, {
      actor: WEBHOOKS_ACTOR,
      action: 'webhook_disable',
      detail: { reason: DISABLED_BECAUSE[disabledReason] },
    });
    ctx.bus.publish(ENDPOINT_CHANGED, endpoint.id, trx);
  }
}

/**
 * Commits the outcomes of all endpoints in groups, so that many share one sync to disk. Nothing is
 * written before an attempt: a delivery stays pending until its outcome is committed, and a crash
 * in between only sends it again. `outcome.onSaved()` is called after the commit.
 */
export function createRecorder(ctx, onCommit) {
  const unsaved = [];
  let saving = null;
  let stopped = false;

  async function commit(batch) {
    const byEndpoint = Map.groupBy(batch, ({ circumstances }) => circumstances.endpoint.id);
    await ctx.write(async (trx) => {
      for (const id of [...byEndpoint.keys()].sort()) {
        await saveForEndpoint(trx, ctx, byEndpoint.get(id));
      }
    });
    unsaved.splice(0, batch.length);
    for (const outcome of batch) outcome.onSaved(outcome);
    onCommit(batch);
  }

  async function saveAll() {
    while (unsaved.length > 0) {
      await delay(unsaved.length < MAX_BATCH ? GATHER_MS : 0);
      try {
        await commit(unsaved.slice(0, MAX_BATCH));
      } catch (err) {
        ctx.log.error({ err }, 'Could not record webhook outcomes');
        if (stopped) break;
        await delay(RETRY_MS);
      }
    }
    saving = null;
  }

  return {
    record(outcome) {
      unsaved.push(outcome);
      saving ??= saveAll();
    },
    /** Outcomes that still cannot be saved are given up, and their deliveries sent again. */
    async stop() {
      stopped = true;
      await saving;
    },
  };
}
