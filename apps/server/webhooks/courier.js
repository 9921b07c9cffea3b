import { setTimeout as delay } from 'node:timers/promises';
import { loadEndpoint, openTarget } from './endpoints.js';
import { trackHealth } from './health.js';
import { startLane } from './lane.js';
import { nextAttemptAt, pauseFor, RETRY_WINDOW } from './retryPolicy.js';

// How long requests in flight get to finish at a stop. The rest are sent again later.
const GRACE_MS = 3000;
const GRACE_CHECK_MS = 10;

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
export async function startCourier(ctx, { senderThread, recorder }, id) {
  const channel = senderThread.openChannel();
  // Replaced whole on a reload, so that an attempt is judged under the settings it was sent with.
  let circumstances = null;
  let disabling = null;
  let abandoned = false;

  function adopt(endpoint) {
    const previous = circumstances;
    const sameRun = previous?.endpoint.resumedAt === endpoint.resumedAt;
    const health = sameRun ? previous.health : trackHealth(endpoint.health);
    const { concurrency } = endpoint.options;
    channel.configure({ target: openTarget(ctx, endpoint), concurrency });
    circumstances = { endpoint, health };
  }

  async function reload() {
    const endpoint = await loadEndpoint(ctx.db, id);
    const known = circumstances.endpoint;
    if (abandoned || endpoint?.revision <= known.revision) return;
    adopt(endpoint ?? { ...known, state: 'deleted', revision: Infinity });
    wakeAll();
  }

  /** Sends once and gives the outcome, or null if the delivery came back unsent. */
  async function attempt(delivery, urgent) {
    const sentUnder = circumstances;
    const { endpoint, health } = sentUnder;
    const wasProbe = health.isDown();
    const result = await channel.send(delivery, urgent, ctx.clock.now());
    if (!result || abandoned) return null;

    const now = ctx.clock.now();
    const { error } = result;
    const pauseMs = pauseFor(result, now);
    const { recovered, disable } = health.observe(delivery, result, pauseMs, now);
    if (disable && health === circumstances.health) disabling = health;
    const next = error
      ? afterFailure(delivery, result, { endpoint, wasProbe, pauseMs, now })
      : { state: 'delivered' };
    return { circumstances: sentUnder, attempt: result, error, recovered, disable, ...next };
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
      channel.recall();
      const deadline = Date.now() + GRACE_MS;
      while (Date.now() < deadline && !lanes.every((lane) => lane.isIdle())) {
        await delay(GRACE_CHECK_MS);
      }
      abandoned = true;
      channel.close();
    },
  };
}
