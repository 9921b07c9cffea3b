import { SourceError } from '../sources/SourceError.js';
import { failureChanges, isDue } from './health.js';
import { RoundAbandoned, startRound } from './round.js';

// A record can become listable minutes after the time it carries.
const DEEP_OVERLAP_MS = 10 * 60_000;
const SHALLOW_OVERLAP_MS = 2000;
// The list of open ids cannot reveal an alert that came late and was closed before we saw it.
const SWEEP_OVERLAP_MS = 3 * 60 * 60_000;

// Re-reading rests this many times as long as it took, so a storm is not downloaded every poll.
const REST_FACTOR = 10;

// Up to this size, listing everything is the cheapest way to find changes that moved no time.
const SMALL_ACCOUNT = 1000;

const NOT_SAVED = {
  kind: 'internal',
  reason: null,
  message: 'Alerts could not be saved. They are fetched again on the next poll.',
};

/**
 * Polls one connection at three depths: what changed since the last poll; the same with a wide
 * overlap, for late arrivals; and a sweep of every open alert, for changes that move no time.
 */
export function createPoller(
  { store, adapterFor, clock, pollMs, sweepMs, importDays },
  connectionId,
) {
  const restUntil = { deep: 0, sweep: 0 };
  const loadConnection = () => store.read((view) => view.getConnection(connectionId));

  async function restAfter(depth, work) {
    const startedAt = clock.now();
    const result = await work();
    const rest = Math.min((clock.now() - startedAt) * REST_FACTOR, DEEP_OVERLAP_MS / 2);
    restUntil[depth] = clock.now() + rest;
    return result;
  }

  function isRested(depth) {
    const wait = restUntil[depth] - clock.now();
    return wait <= 0 || wait > DEEP_OVERLAP_MS;
  }

  async function listEverything(round) {
    const { ids, cursor } = await round.list(null);
    await round.reconcile(ids, { areOpen: false });
    return { cursor, deepCursor: cursor, sweptAt: clock.now() };
  }

  async function listDeep(round, sync, overlapMs) {
    const from = sync.deepCursor ?? clock.now() - importDays * 24 * 60 * 60_000;
    const cursor = (await round.list(from - overlapMs)).cursor ?? sync.deepCursor;
    return { cursor, deepCursor: cursor };
  }

  async function listRecent(round, sync) {
    if (sync.cursor == null || isRested('deep')) {
      return restAfter('deep', () => listDeep(round, sync, DEEP_OVERLAP_MS));
    }
    const { cursor } = await round.list(sync.cursor - SHALLOW_OVERLAP_MS);
    return { cursor: cursor ?? sync.cursor };
  }

  async function sweepOpen(round, adapter, sync) {
    const cursors = await listDeep(round, sync, SWEEP_OVERLAP_MS);
    await round.reconcile(new Set(await adapter.listOpenIds()), { areOpen: true });
    return { ...cursors, sweptAt: clock.now() };
  }

  async function converse(round, adapter, sync, forced) {
    if (!sync.identified) await round.identify();
    const sweptLately = Math.abs(clock.now() - (sync.sweptAt ?? -Infinity)) < sweepMs;
    const sweep = forced || !sync.imported || (!sweptLately && isRested('sweep'));

    const isSmall = sync.size <= SMALL_ACCOUNT;
    const wantsEverything = sync.deepCursor == null || sync.size === 0 || (sweep && isSmall);
    if (adapter.listsEverything || (importDays === null && wantsEverything)) {
      return round.finish(await restAfter('sweep', () => listEverything(round)));
    }

    const progress = sweep
      ? await restAfter('sweep', () => sweepOpen(round, adapter, sync))
      : await listRecent(round, sync);
    return round.finish(progress);
  }

  async function recordFailure(adapter, sync, error) {
    const connection = await loadConnection();
    // The keys were replaced while this poll was still using the old ones.
    if (!connection || (adapter && adapter !== (await adapterFor(connection)))) return;
    await store.update(() => failureChanges(connection, sync, error, { now: clock.now(), pollMs }));
  }

  return async function poll({ sweep = false, signal } = {}) {
    const connection = await loadConnection();
    if (!connection || !isDue(connection, clock.now())) return { quiet: false };

    // New keys may open another account, unless they were only waiting out a throttle.
    const hasNewKeys = connection.status === 'untested' && !connection.retryAt;
    const sync = hasNewKeys ? {} : { ...connection.sync };
    let adapter;
    try {
      adapter = await adapterFor(connection);
      const round = startRound({ store, clock, adapter, connectionId, sync, signal });
      return await converse(round, adapter, sync, sweep);
    } catch (error) {
      if (error instanceof RoundAbandoned || signal?.aborted) return { quiet: false };
      if (error instanceof SourceError) {
        await recordFailure(adapter, sync, error);
        return { quiet: false };
      }
      // The store itself may be what failed, and its error is the one worth raising.
      await recordFailure(adapter, sync, NOT_SAVED).catch(() => {});
      throw error;
    }
  };
}
