import { DAY, HOUR, MINUTE, SECOND } from './retryPolicy.js';

const DOWN_AFTER_EVENTS = 10;
const DOWN_AFTER = MINUTE;
const LONG_DOWN = HOUR;
const FIRST_PROBE = 5 * SECOND;
const PROBE_EVERY = MINUTE;
const DISABLE_AFTER = 5 * DAY;

export const UNTRIED = {
  failingSince: null,
  down: false,
  throttledUntil: null,
  lastSuccessAt: null,
  lastFailureAt: null,
  lastError: null,
};

/**
 * Tells an endpoint that is down from events that it refuses. `stored` is what `snapshot` last
 * gave; `observe` takes each finished attempt and says what follows from it.
 */
export function trackHealth(stored) {
  let { failingSince, down, throttledUntil, lastSuccessAt, lastFailureAt, lastError } = stored;
  let nextProbeAt = 0;
  const failedEvents = new Set();

  function succeeded(now) {
    const recovered = down || (failingSince !== null && now - failingSince >= DOWN_AFTER);
    lastSuccessAt = now;
    failingSince = null;
    down = false;
    failedEvents.clear();
    return { recovered, disable: null };
  }

  function failed(delivery, result, pauseMs, now) {
    lastFailureAt = now;
    lastError = result.error;
    if (pauseMs > 0) throttledUntil = Math.max(throttledUntil ?? 0, now + pauseMs);

    // An event that still fails after others got through says nothing about the endpoint.
    const overtaken = delivery.attempts > 0 && lastSuccessAt > delivery.queuedAt;
    if (!result.connected || !overtaken) {
      failingSince ??= now;
      if (!down) failedEvents.add(delivery.eventId);
      const lasting = now - failingSince >= DOWN_AFTER;
      down ||=
        failedEvents.size >= DOWN_AFTER_EVENTS ||
        (lasting && (failedEvents.size > 1 || !result.connected));
    }
    const failingFor = now - (failingSince ?? now);
    // The first probes come sooner, so that a receiver's restart costs seconds.
    nextProbeAt = now + (pauseMs || Math.min(PROBE_EVERY, Math.max(FIRST_PROBE, failingFor)));

    if (result.status === 410) return { recovered: false, disable: 'gone' };
    // On a quiet endpoint, one old failure and one blip today are not five days of failing.
    const hopeless = failingFor >= DISABLE_AFTER && now - delivery.queuedAt >= HOUR;
    return { recovered: false, disable: hopeless ? 'failing' : null };
  }

  return {
    observe: (delivery, result, pauseMs, now) =>
      result.error === null ? succeeded(now) : failed(delivery, result, pauseMs, now),
    isDown: () => down,
    isLongDown: (now) => down && now - failingSince >= LONG_DOWN,
    nextProbeAt: () => nextProbeAt,
    throttledUntil: () => throttledUntil ?? 0,
    snapshot: () => ({
      failingSince,
      down,
      throttledUntil,
      lastSuccessAt,
      lastFailureAt,
      lastError,
    }),
  };
}

/** One word for a stored snapshot. */
export function healthWord({ down, failingSince, throttledUntil, lastSuccessAt }, now) {
  if (throttledUntil > now) return 'throttled';
  if (down) return 'down';
  if (failingSince !== null) return 'failing';
  return lastSuccessAt === null ? 'untried' : 'healthy';
}
