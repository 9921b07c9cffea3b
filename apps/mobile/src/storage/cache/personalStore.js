import { ledgerEntry } from '@secops/core/alerts/changes.js';
import { isUrgent } from '@secops/core/alerts/severity.js';
import { isOpen } from '@secops/core/alerts/status.js';
import { summarise } from '@secops/core/alerts/summary.js';
import { createMemoryStore, newConnection } from '@secops/core/store/memoryStore.js';
import { openDeviceCache } from './deviceCache';
import { PERSONAL_LIMITS } from './limits';
import { recordText } from './recordText';
import { createRowTable, manageRows } from './rows';
import { createTable } from './table';

// A page of an import touches nearly every shard, so pages are saved several at a time. That is
// safe because the change that ends a poll, and moves its cursor, is never held back.
const PAGE_SIZE = 50;
const MAX_UNSAVED_ALERTS = 2_000;

const TIMELINE_CODEC = {
  encode: (timeline) => [...timeline.values()],
  decode: (entries) => new Map(entries.map((entry) => [entry.id, entry])),
};

// In the order they are saved. The ledger says what has been seen and the connections hold the
// cursors, so a crash before those two replays the poll.
const layOut = ({ timelines, hosts, actions, ledger, connections }) => ({
  notices: createTable(8),
  rows: createRowTable(),
  timelines: createTable(32, { map: timelines, ...TIMELINE_CODEC }),
  hosts: createTable(4, { map: hosts }),
  actions: createTable(32, { map: actions }),
  ledger: createTable(128, { map: ledger }),
  connections: createTable(1, { map: connections }),
});

/**
 * Core's Store on the device: the memory store, saved after each change, with whole alerts kept on
 * disk only. Nothing but `readHead` may be called before `load`.
 *
 * `onCommit(changes, {items, removed})` hears of each change and the rows that it moved.
 * `onSaved(error)` hears how each save ended. A failed save fails no update: the analyst still sees
 * the alert, and the cursor on disk stays behind it.
 */
export async function openPersonalStore({ limits = PERSONAL_LIMITS, onCommit, onSaved } = {}) {
  const memory = createMemoryStore({ onCommit: commit });
  const { alerts: arrivals, ledger, hosts, actions, connections } = memory.tables;
  const tables = layOut(memory.tables);
  const cache = await openDeviceCache(tables, { ahead: ['notices'] });
  let rows;
  let missingRows = false;
  let unsavedAlerts = 0;

  function readAgainOnNextSweep(id) {
    const entry = ledger.get(id);
    if (entry?.open && entry.fingerprint) tables.ledger.set(id, { ...entry, fingerprint: null });
  }

  function checkForMissingRows() {
    missingRows = false;
    for (const { id, open, connectionId } of ledger.values()) {
      if (!open || !connectionId || rows.get(id)) continue;
      missingRows = true;
      readAgainOnNextSweep(id);
    }
  }

  async function getAlerts(ids) {
    const held = ids.filter((id) => rows.get(id));
    const found = new Map();
    for (const [index, record] of (await cache.readRecords(held)).entries()) {
      if (record?.alert?.id === held[index]) found.set(held[index], record);
      else readAgainOnNextSweep(held[index]);
    }
    return found;
  }

  function keepAlerts() {
    const changed = [];
    for (const record of arrivals.values()) {
      const text = recordText(record);
      const summary = summarise(record.alert);
      cache.putRecord(summary.id, text);
      if (rows.put(summary, text.length)) changed.push(summary);
    }
    arrivals.clear();
    return changed;
  }

  function dropAlertsOf(connectionId) {
    tables.connections.touch(connectionId);
    tables.hosts.touchAll();
    tables.ledger.touchAll();
    const dropped = rows.all().filter((summary) => summary.connectionId === connectionId);
    for (const { id } of dropped) rows.remove(id);
    return dropped;
  }

  function trimAudit() {
    if (actions.size <= limits.actions) return;
    const settled = [...actions.values()].filter(({ result }) => result !== 'pending');
    settled.sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
    for (const { id } of settled.slice(limits.actions * 0.9)) tables.actions.delete(id);
  }

  async function commit(changes) {
    for (const { alertId } of changes.timeline ?? []) tables.timelines.touch(alertId);
    for (const { host } of changes.hosts ?? []) tables.hosts.touch(host.id);
    for (const name of ['actions', 'ledger', 'connections']) {
      for (const { id } of changes[name] ?? []) tables[name].touch(id);
    }
    for (const { notify, alert } of changes.events ?? []) {
      if (notify && isUrgent(alert)) tables.notices.set(alert.id, Date.now());
    }

    const changed = keepAlerts();
    const dropped = changes.removeConnection ? dropAlertsOf(changes.removeConnection) : [];
    const evicted = rows.evict();
    for (const { id, status } of evicted) if (!isOpen(status)) tables.timelines.delete(id);
    const removed = [...dropped, ...evicted].map(({ id }) => id);
    for (const id of removed) cache.removeRecord(id);
    if (missingRows || removed.length > 0) checkForMissingRows();
    trimAudit();

    onCommit?.(changes, { items: changed.filter(({ id }) => rows.get(id)), removed });
    const pageSize = changes.alerts?.length ?? 0;
    unsavedAlerts += pageSize;
    if (pageSize >= PAGE_SIZE && unsavedAlerts < MAX_UNSAVED_ALERTS) return;
    unsavedAlerts = 0;
    await save();
  }

  const save = () =>
    cache
      .save(() => ({ ...rows.head(), truncated: missingRows }))
      .then(
        () => onSaved?.(null),
        (error) => onSaved?.(error),
      );

  const withRecords = (work) => (view) => work({ ...view, getAlerts });
  const update = (work) => memory.update(withRecords(work));

  return {
    tables: { connections, actions, hosts },
    read: (work) => memory.read(withRecords(work)),
    update,
    readHead: () => cache.readHead('connections'),
    summaries: () => rows.all(),

    /** Some open alerts were evicted or lost, and come back with the next sweep if they fit. */
    isTruncated: () => missingRows,

    async load() {
      const damaged = await cache.load();
      rows = manageRows(tables.rows, limits);
      for (const summary of damaged.includes('ledger') ? rows.all() : []) {
        if (!ledger.has(summary.id)) tables.ledger.set(summary.id, ledgerEntry(summary, null));
      }
      checkForMissingRows();
    },

    addConnection: (fields) =>
      update(() => {
        connections.set(fields.id, newConnection(fields));
        return { connections: [fields] };
      }),

    /** Urgent alerts that nobody has been told of yet, and the way to say that they have been. */
    takeNotices() {
      const taken = [...tables.notices.map];
      const alerts = taken.map(([id]) => rows.get(id)).filter((row) => row && isOpen(row.status));
      const confirm = () =>
        update(() => {
          const told = taken.filter(([id, at]) => tables.notices.map.get(id) === at);
          for (const [id] of told) tables.notices.delete(id);
          return told.length > 0 ? {} : null;
        });
      return { alerts, confirm };
    },
  };
}
