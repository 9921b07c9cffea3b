import { createProbes } from './probes.js';
import { openQueue } from './queue.js';
import { RETRY_WINDOW, SECOND } from './retryPolicy.js';

// With the concurrency limit, these bound a lane's memory whatever the size of its backlog.
const READ_AHEAD = 256;
const MAX_LEAD = 256;
const MAX_HELD = 2048;
// In case a wake-up from another process is lost.
const LONGEST_NAP = 10 * SECOND;

const DISABLED = 'The endpoint is disabled';
const EXPIRED = 'The endpoint was still down after 24 hours';

/**
 * Works through one of an endpoint's two queues: pages have their own, with its own slots. It is
 * the queue's only reader, so it claims nothing in the database and leaves no lease behind.
 */
export function startLane(ctx, courier, urgent) {
  const queue = openQueue(ctx, courier.id, urgent);
  // Every event that was read and whose outcome is not yet saved.
  const held = new Set();
  const probes = createProbes(queue);
  let ready = [];
  let inFlight = 0;
  // How many deliveries the sending thread may hold beyond those it is sending. Successes earn it.
  let lead = 0;
  let moreIsDue = false;
  let expireBefore = null;
  let stopped = false;
  let woken = false;
  let endNap = null;

  function wake() {
    woken = true;
    endNap?.();
  }

  function onSaved({ delivery, recovered }) {
    held.delete(delivery.eventId);
    if (recovered) courier.wakeAll();
    else wake();
  }

  function settle(delivery, outcome) {
    held.add(delivery.eventId);
    delivery.body = null;
    courier.record({ ...outcome, delivery, onSaved });
  }

  async function launch(delivery) {
    held.add(delivery.eventId);
    inFlight++;
    const outcome = await courier.attempt(delivery, urgent);
    inFlight--;
    if (!outcome) {
      held.delete(delivery.eventId);
      return wake();
    }
    settle(delivery, outcome);
    probes.observe(delivery, outcome.error);
    lead = outcome.error ? 0 : Math.min(MAX_LEAD, lead + 1);
    const { health } = courier.circumstances();
    // A short outage must not fail a backlog that is old for another reason.
    expireBefore = health.isLongDown(ctx.clock.now()) ? ctx.clock.now() - RETRY_WINDOW : null;
    pump();
    if (moreIsDue && ready.length < READ_AHEAD / 2) wake();
  }

  function pump() {
    const { concurrency } = courier.circumstances().endpoint.options;
    if (stopped || !courier.isFlowing()) return putBack();
    while (inFlight < concurrency + lead && ready.length > 0) launch(ready.shift());
  }

  function putBack() {
    for (const { eventId } of ready) held.delete(eventId);
    ready = [];
  }

  /** Rows read under older settings than the database now has are dropped and read again. */
  async function current(reading) {
    const rows = await reading;
    if (!(rows[0]?.revision > courier.circumstances().endpoint.revision))
      return stopped ? [] : rows;
    await courier.reload();
    return [];
  }

  async function failQueuedBefore(time, error) {
    const rows = await queue.queuedBefore(time, [...held], READ_AHEAD);
    for (const row of rows) settle(row, { state: 'failed', error });
    if (rows.length === READ_AHEAD) wake();
    return rows.length;
  }

  async function sendDue(now) {
    pump();
    if (ready.length >= READ_AHEAD / 2) return Infinity;
    const rows = await current(queue.due(now, [...held], READ_AHEAD));
    moreIsDue = rows.length === READ_AHEAD;
    for (const row of rows) {
      held.add(row.eventId);
      if (row.waits) settle(row, { state: 'waiting' });
      else ready.push(row);
    }
    pump();
    return moreIsDue ? now : queue.nextDueAt(now);
  }

  async function probe(now, { endpoint, health }) {
    if (expireBefore > endpoint.resumedAt) {
      if ((await failQueuedBefore(expireBefore, EXPIRED)) > 0) return Infinity;
      expireBefore = null;
    }
    // Someone is waiting for a page, so each gets its first try even now.
    if (urgent && inFlight < endpoint.options.concurrency) {
      const [page] = await current(queue.freshest(now, [...held]));
      if (page) {
        launch(page);
        return now;
      }
    }
    if (held.size > 0) return Infinity;
    if (now < health.nextProbeAt()) return health.nextProbeAt();
    const [delivery] = await current(probes.choose(now, [...held]));
    if (delivery) launch(delivery);
    return Infinity;
  }

  /** Does what can be done now, and says when to look again. Each saved outcome also wakes it. */
  async function step() {
    const now = ctx.clock.now();
    const { endpoint, health } = courier.circumstances();
    if (courier.isFlowing() && held.size < MAX_HELD) return sendDue(now);
    pump();
    if (held.size >= MAX_HELD) return Infinity;
    if (endpoint.state === 'disabled') {
      await courier.reload();
      if (courier.circumstances().endpoint.state === 'disabled')
        await failQueuedBefore(now, DISABLED);
    }
    if (!courier.isOpen()) return Infinity;
    return now < health.throttledUntil()
      ? health.throttledUntil()
      : probe(now, { endpoint, health });
  }

  async function nap(ms) {
    const interrupt = new AbortController();
    // With a reason, abort builds no exception.
    endNap = () => interrupt.abort('woken');
    await ctx.clock.sleep(Math.min(ms, LONGEST_NAP), interrupt.signal);
    endNap = null;
  }

  async function run() {
    while (!stopped) {
      woken = false;
      try {
        const pause = (await step()) - ctx.clock.now();
        if (!woken && pause > 0) await nap(pause);
      } catch (err) {
        ctx.log.error({ err, endpointId: courier.id }, 'Could not read a webhook queue');
        if (!stopped) await nap(SECOND);
      }
    }
  }

  const running = run();
  return {
    wake,
    isIdle: () => held.size === 0,
    async stop() {
      stopped = true;
      putBack();
      wake();
      await running;
    },
  };
}
