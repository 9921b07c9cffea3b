import pLimit from 'p-limit';
import { systemClock } from './clock.js';
import { createPoller } from './sync/poller.js';
import { ActionError } from './triage/ActionError.js';
import { settleRecord } from './triage/records.js';
import { createTriage } from './triage/triage.js';

const MAX_IDLE_REST_MS = 60_000;

/**
 * Sync and triage over one store: the same code for the server, Personal mode and the demo.
 * importDays limits how far back the first import reads closed alerts; null reads them all.
 */
export function createEngine({
  store: openStore,
  adapterFor,
  newId,
  onError,
  pollMs,
  clock = systemClock,
  sweepMs = 5 * 60_000,
  importDays = null,
  containmentPollMs = 15_000,
}) {
  const store = closable(openStore);
  const parts = { store, adapterFor, clock, newId, pollMs, sweepMs, importDays };
  const triage = createTriage(parts);
  const pollers = new Map();
  const watchers = new Map();

  function poll(connectionId, options) {
    if (!pollers.has(connectionId)) {
      pollers.set(connectionId, { run: createPoller(parts, connectionId), inTurn: pLimit(1) });
    }
    const { run, inTurn } = pollers.get(connectionId);
    return inTurn(run, options);
  }

  async function repeat(signal, intervalMs, step) {
    while (!signal.aborted) {
      let pause = intervalMs;
      try {
        pause = Math.max(pause, (await step()) ?? 0);
      } catch (error) {
        if (!signal.aborted) onError(error);
      }
      await clock.sleep(pause, signal);
    }
  }

  function watch(connectionId) {
    if (watchers.has(connectionId)) return;
    const watcher = new AbortController();
    const { signal } = watcher;
    watchers.set(connectionId, watcher);

    repeat(signal, containmentPollMs, () => triage.track(connectionId));
    repeat(signal, pollMs, async () => {
      const startedAt = clock.now();
      const { quiet } = await poll(connectionId, { signal });
      // A source that can only list everything must not be re-read back to back for nothing.
      return quiet ? Math.min(2 * (clock.now() - startedAt), MAX_IDLE_REST_MS) : 0;
    });
  }

  async function unwatch(connectionId) {
    watchers.get(connectionId)?.abort();
    watchers.delete(connectionId);
    pollers.delete(connectionId);
    await store.idle();
  }

  /** Removes a connection with its alerts, and ends the actions that still waited on it. */
  async function disconnect(connectionId, { actions = [] } = {}) {
    await unwatch(connectionId);
    await store.update(async (view) => {
      const waiting = await view.listPendingActions(connectionId);
      const error = 'The connection was removed before the vendor confirmed.';
      const ended = waiting.map((record) => settleRecord(record, error));
      return { removeConnection: connectionId, actions: [...ended, ...actions] };
    });
  }

  async function stop() {
    store.close();
    await Promise.all([...watchers.keys()].map(unwatch));
    await store.idle();
  }

  return { ...triage, poll, watch, unwatch, disconnect, stop };
}

// Stopping cannot wait for a hung vendor, so late work is turned away at the store instead.
function closable(store) {
  const running = new Set();
  let closed = false;

  const guard = (method) => async (work) => {
    if (closed) throw new ActionError('conflict', 'The action was interrupted by a shutdown.');
    const call = store[method](work);
    running.add(call);
    try {
      return await call;
    } finally {
      running.delete(call);
    }
  };

  return {
    read: guard('read'),
    update: guard('update'),
    close: () => (closed = true),
    idle: () => Promise.allSettled(running),
  };
}
