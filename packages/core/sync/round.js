import { healthy } from './health.js';
import { ingestChanges, vanishChanges } from './ingest.js';

const DAY_MS = 24 * 60 * 60_000;

// Small commits keep an embedded database from stalling requests during a storm.
const COMMIT_SIZE = 200;
const REFETCH_SIZE = 500;

// The Date header counts whole seconds.
const VENDOR_CLOCK_STEP_MS = 1000;

const UNREADABLE_KEPT = 500;
const UNREADABLE_KEPT_MS = 7 * DAY_MS;

export class RoundAbandoned extends Error {}

function* slices(list, size) {
  for (let start = 0; start < list.length; start += size) yield list.slice(start, start + size);
}

/**
 * One conversation with a vendor about one connection. `sync` is the state that outlives it:
 *   identified, imported, importStartedAt  progress of the first, silent import of this account
 *   cursor, deepCursor                     vendor time at which the last listing of each depth began
 *   size                                   about how many alerts the account holds
 *   sweptAt, failures, unreadable
 */
export function startRound({ store, clock, adapter, connectionId, sync, signal }) {
  const unreadable = new Map(sync.unreadable);
  let accountKeys = [];
  let changed = false;

  const commit = (build) =>
    store.update(async (view) => {
      if (signal?.aborted || !(await view.getConnection(connectionId))) throw new RoundAbandoned();
      return build(view);
    });

  const readAccountKeys = async () => {
    accountKeys = (await adapter.accountKeys()).map((key) => `account:${key}`);
  };

  /** An account seen before gets no silent import: what arrived meanwhile is new. */
  async function identify() {
    await readAccountKeys();
    const known = await store.read((view) => view.getLedger(accountKeys));
    Object.assign(sync, { identified: true, imported: known.size > 0 });
  }

  // An import can take long, or fail for hours, and what is raised meanwhile must still page.
  function isBacklog(alert, vendorTime) {
    if (sync.imported) return false;
    const raisedAt = Date.parse(alert.detectedAt) - VENDOR_CLOCK_STEP_MS;
    return !(sync.importStartedAt && raisedAt > sync.importStartedAt && raisedAt <= vendorTime);
  }

  async function ingest(alerts, { readAt, vendorTime = Infinity }) {
    const read = { connectionId, readAt, isBacklog: (alert) => isBacklog(alert, vendorTime) };
    for (const slice of slices(alerts, COMMIT_SIZE)) {
      await commit(async (view) => {
        const changes = await ingestChanges(view, slice, { ...read, now: clock.now() });
        if (changes.ledger.length === 0) return null;
        changed ||= changes.alerts.length > 0;
        if (sync.size === 0 && changes.alerts.length > 0) sync.needsAccountKeys = true;
        if (sync.size != null) {
          sync.size += changes.events.filter(({ type }) => type === 'alert.created').length;
        }
        return sync.imported
          ? changes
          : { ...changes, connections: [{ id: connectionId, sync: { ...sync } }] };
      });
      await clock.sleep(0);
    }
  }

  /** Lists and stores; returns the ids listed and the vendor time up to which the list is whole. */
  async function list(since) {
    const readAt = clock.now();
    const ids = new Set();
    let startedAt;
    let newest = null;
    if (since === null) unreadable.clear();

    for await (const page of adapter.listAlerts(since)) {
      if (startedAt === undefined) startedAt = page.vendorTime ?? null;
      if (!sync.imported) sync.importStartedAt ??= startedAt;
      for (const { key } of page.unreadable) unreadable.set(key, readAt);
      for (const { id, updatedAt } of page.alerts) {
        ids.add(id);
        if (newest === null || updatedAt > newest) newest = updatedAt;
      }
      await ingest(page.alerts, { readAt, vendorTime: page.vendorTime ?? Infinity });
    }

    if (since === null) sync.size = ids.size;
    // The device's clock only ever pulls the cursor back, so a wrong one cannot skip alerts.
    const cursor = startedAt ?? (newest && Math.min(Date.parse(newest), readAt));
    return { ids, cursor: cursor ?? null };
  }

  /** Reads again every alert on which the vendor's list of ids and the ledger disagree. */
  async function reconcile(vendorIds, { areOpen }) {
    const watched = await store.read((view) => view.listWatchedLedger(connectionId));
    const settled = new Set();
    const doubtful = new Set();
    for (const { id, open, fingerprint } of watched) {
      const agrees = vendorIds.has(id) && (!areOpen || (open && fingerprint));
      (agrees ? settled : doubtful).add(id);
    }

    const unexpected = areOpen ? [...vendorIds].filter((id) => !settled.has(id)) : [];
    for (const slice of slices(unexpected, REFETCH_SIZE)) {
      const ledger = await store.read((view) => view.getLedger(slice));
      for (const id of slice) {
        if ((ledger.get(id)?.connectionId ?? connectionId) === connectionId) doubtful.add(id);
      }
    }
    for (const slice of slices([...doubtful], REFETCH_SIZE)) await refetch(slice, vendorIds);
  }

  async function refetch(ids, vendorIds) {
    const stored = await store.read((view) => view.getAlerts(ids));
    const readAt = clock.now();
    const alerts = await adapter.getAlerts(
      ids.map((id) => ({ id, raw: stored.get(id)?.alert.raw })),
    );
    await ingest(alerts, { readAt });

    const found = new Set(alerts.map((alert) => alert.id));
    const gone = ids.filter((id) => !found.has(id) && !vendorIds.has(id));
    if (gone.length > 0)
      await commit((view) => vanishChanges(view, gone, { now: clock.now(), readAt }));
  }

  /** Saves the cursors, last of all, and marks the connection healthy. */
  async function finish(progress) {
    const { needsAccountKeys, importStartedAt, ...kept } = sync;
    // An empty Falcon tenant cannot be told from another until it has an alert.
    if (needsAccountKeys || (!sync.imported && accountKeys.length === 0)) await readAccountKeys();

    const now = clock.now();
    const recent = [...unreadable].filter(([, at]) => now - at < UNREADABLE_KEPT_MS);
    const next = {
      ...kept,
      ...progress,
      imported: true,
      failures: 0,
      unreadable: recent.slice(-UNREADABLE_KEPT),
    };
    await commit(() => ({
      ledger: [...new Set(accountKeys)].map(accountEntry),
      connections: [
        { id: connectionId, ...healthy(now), unreadableCount: recent.length, sync: next },
      ],
    }));
    return { quiet: !changed };
  }

  return { identify, list, reconcile, finish };
}

const accountEntry = (id) => ({
  id,
  connectionId: null,
  fingerprint: 'account',
  open: false,
  urgent: false,
});
