import { setTimeout as delay } from 'node:timers/promises';
import { loadEndpoint, openTarget } from './endpoints.js';
import { trackHealth } from './health.js';
import { startLane } from './lane.js';
import { nextAttemptAt, pauseFor, RETRY_WINDOW } from './retryPolicy.js';
import { createSender } from './sender.js';

// How long requests in flight get to finish at a stop. The rest are sent again later.
const GRACE_MS = 3000;
const GRACE_CHECK_MS = 10;

export const senderFor = (ctx, guard, endpoint) =>
  createSender({
    target: openTarget(ctx, endpoint),
    guard,
    timeoutMs: ctx.settings.webhookTimeoutSeconds * 1000,
  });

function afterFailure(delivery, attempt, { endpoint, wasProbe, pauseMs, now }) {
  // Time spent paused does not count against a delivery's 24 hours.
  const deadline = Math.max(delivery.queuedAt, endpoint.resumedAt) + RETRY_WINDOW;
  const dueAt = nextAttemptAt({ step: delivery.step, deadline, startedAt: attempt.at, now });
  return {
    state: dueAt === null ? 'failed' : 'pending',
    // A receiver that names a time is taken at its word.
    dueAt: pauseMs > 0 && delivery.step === 0 ? now + pauseMs : dueAt,
    step: delivery.step + (wasProbe ? 0 : 1),
    refusals: delivery.refusals + (attempt.connected && pauseMs === 0 ? 1 : 0),
  };
}

/** Delivers to one endpoint, in the one process that holds it. Null if it has been deleted. */
export async function startCourier(ctx, { guard, recorder }, id) {
  const retiring = new Set();
  // Replaced whole on a reload, so that an attempt is judged under the settings it was sent with.
  let circumstances = null;
  let disabling = null;
  let abandoned = false;

  function adopt(endpoint) {
    const previous = circumstances;
    const sameRun = previous?.endpoint.resumedAt === endpoint.resumedAt;
    const health = sameRun ? previous.health : trackHealth(endpoint.health);
    circumstances = { endpoint, health, sender: senderFor(ctx, guard, endpoint) };
    if (!previous) return;
    const forget = () => retiring.delete(previous.sender);
    retiring.add(previous.sender);
    previous.sender.close().then(forget, forget);
  }

  async function reload() {
    const endpoint = await loadEndpoint(ctx.db, id);
    const known = circumstances.endpoint;
    if (!endpoint) Object.assign(known, { state: 'deleted', revision: Infinity });
    else if (endpoint.revision > known.revision && !abandoned) adopt(endpoint);
    else return;
    wakeAll();
  }

  /** Sends once and gives the outcome, or null if the courier stopped first. */
  async function attempt(delivery) {
    const sentUnder = circumstances;
    const { endpoint, health, sender } = sentUnder;
    const wasProbe = health.isDown();
    const at = ctx.clock.now();
    const result = await sender.send(delivery, at);
    if (abandoned) return null;

    const now = ctx.clock.now();
    const { error } = result;
    const pauseMs = pauseFor(result, now);
    const { recovered, disable } = health.observe(delivery, result, pauseMs, now);
    if (disable && health === circumstances.health) disabling = health;
    const made = { ...result, at };
    const next = error
      ? afterFailure(delivery, made, { endpoint, wasProbe, pauseMs, now })
      : { state: 'delivered' };
    return { circumstances: sentUnder, attempt: made, error, recovered, disable, ...next };
  }

  const isOpen = () =>
    circumstances.endpoint.state === 'enabled' && disabling !== circumstances.health;

  function isFlowing() {
    const { health } = circumstances;
    return isOpen() && !health.isDown() && health.throttledUntil() <= ctx.clock.now();
  }

  function wakeAll() {
    for (const lane of lanes) lane.wake();
  }

  const first = await loadEndpoint(ctx.db, id);
  if (!first) return null;
  adopt(first);
  const courier = {
    id,
    circumstances: () => circumstances,
    record: (outcome) => recorder.record({ circumstances, ...outcome }),
    attempt,
    isOpen,
    isFlowing,
    reload,
    wakeAll,
  };
  const lanes = [0, 1].map((urgent) => startLane(ctx, courier, urgent));

  return {
    catchUp: (revision) => revision > circumstances.endpoint.revision && reload(),
    wakeAll,
    wake: (urgent) => lanes[urgent].wake(),
    async stop() {
      await Promise.all(lanes.map((lane) => lane.stop()));
      const deadline = Date.now() + GRACE_MS;
      while (Date.now() < deadline && !lanes.every((lane) => lane.isIdle())) {
        await delay(GRACE_CHECK_MS);
      }
      abandoned = true;
      await Promise.all([circumstances.sender, ...retiring].map((sender) => sender.destroy()));
    },
  };
}
