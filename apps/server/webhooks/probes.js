const MAX_REMEMBERED = 500;

/**
 * Chooses the event that a down endpoint is tried with, a different one each time. A run of refused
 * events looks like an outage too, so kinds take turns until one finds the receiver willing: one
 * that failed lately, the newest untried, the oldest in the queue, and the newest untried again.
 */
export function createProbes(queue) {
  const failed = new Set();
  const probed = new Set();
  let turn = 0;

  async function retry(now, skip) {
    const [eventId] = failed;
    failed.delete(eventId);
    return eventId ? queue.one(eventId, now, skip) : [];
  }

  async function oldest(now, skip) {
    const rows = await queue.foremost(now, [...skip, ...probed]);
    if (rows.length > 0 || probed.size === 0) return rows;
    // Every event has had its turn. The last one goes again only if it is alone.
    const last = [...probed].at(-1);
    probed.clear();
    const others = await queue.foremost(now, [...skip, last]);
    return others.length > 0 ? others : queue.foremost(now, skip);
  }

  const kinds = [retry, queue.freshest, oldest, queue.freshest];

  return {
    observe({ eventId }, error) {
      if (error) {
        if (failed.size < MAX_REMEMBERED && !probed.has(eventId)) failed.add(eventId);
      } else if (failed.size > 0 || turn > 0) {
        failed.clear();
        probed.clear();
        turn = 0;
      }
    },

    /** The next probe, as a list of one row or none. */
    async choose(now, skip) {
      if (probed.size >= MAX_REMEMBERED) probed.clear();
      const preferred = await kinds[turn++ % kinds.length](now, skip);
      const rows = preferred.length > 0 ? preferred : await oldest(now, skip);
      for (const { eventId } of rows) {
        probed.add(eventId);
        failed.delete(eventId);
      }
      return rows;
    },
  };
}
