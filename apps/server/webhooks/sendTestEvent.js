import { isoTime } from '#core/clock.js';
import { assembleAlert } from '#core/sources/records/assemble.js';
import { insertMany } from '../db/insertMany.js';
import { createAddressGuard } from './addressGuard.js';
import { findEndpoint, openTarget, resumeEndpoint, reviseEndpoint } from './endpoints.js';
import { rowsOf } from './outbox.js';
import { deliveryIdOf, saveOutcomes } from './outcomes.js';
import { createSender } from './sender.js';

// Harmless to act on: the lowest severity, and no host or resource.
const sampleAlert = (now) =>
  assembleAlert(
    'E1',
    'webhook-test',
    { test: true },
    {
      title: 'Test event from Security Operations Alerts',
      description: 'An admin sent this to check the webhook. It is not a detection.',
      score: 0,
      detectedAt: isoTime(now),
      cloudInstanceIds: [],
      dnsNames: [],
      processChain: [],
      tactics: [],
      techniques: [],
      indicators: [],
      facts: [],
    },
  );

/**
 * Sends a sample alert once, past the queue, the filters and any pause, and logs it like any other
 * delivery. If it gets through, the endpoint's backlog follows at once. Returns the delivery's id.
 */
export async function sendTestEvent(ctx, actor, id) {
  const endpoint = await findEndpoint(ctx.db, actor.orgId, id);
  const at = ctx.clock.now();
  const event = {
    type: 'webhook.test',
    alert: sampleAlert(at),
    sequence: null,
    endpoints: [endpoint],
  };
  const { bodies, deliveries } = rowsOf(ctx, event, at);
  const delivery = { ...deliveries[0], attempts: 0 };

  const sender = createSender({
    target: openTarget(ctx, endpoint),
    guard: createAddressGuard(ctx.settings.webhookAllow),
    timeoutMs: ctx.settings.webhookTimeoutSeconds * 1000,
  });
  const result = await sender.send({ ...delivery, body: bodies[0].body }, at);
  await sender.destroy();

  const { error } = result;
  await ctx.write(async (trx) => {
    const current = await reviseEndpoint(trx, ctx, actor.orgId, id);
    await insertMany(trx, 'webhookBodies', bodies);
    await insertMany(trx, 'webhookDeliveries', deliveries);
    await saveOutcomes(trx, ctx, current, [
      { delivery, actor, attempt: result, error, state: error ? 'failed' : 'delivered' },
    ]);
    if (!error) await resumeEndpoint(trx, ctx, current, { ...current.health, lastSuccessAt: at });
  });
  return deliveryIdOf(delivery.eventId, id);
}
