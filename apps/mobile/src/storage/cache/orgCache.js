import { isOpen } from '@secops/core/alerts/status.js';
import { openDeviceCache } from './deviceCache';
import { MAX_VALUE_SIZE, ORG_LIMITS } from './limits';
import { recordText } from './recordText';
import { createRowTable, manageRows } from './rows';
import { createTable } from './table';

const NEVER_SYNCED = { changeNumber: null, lastSyncedAt: null, truncated: false, connections: [] };

/** The phone's copy of an organisation's alerts. Only `readHead` may be called before `load`. */
export async function openOrgCache(limits = ORG_LIMITS) {
  const tables = { rows: createRowTable(), details: createTable(1), state: createTable(1) };
  const cache = await openDeviceCache(tables);
  let rows;

  const state = () => tables.state.map.get('sync') ?? NEVER_SYNCED;
  const setState = (fields) => tables.state.set('sync', { ...state(), ...fields });

  function forgetDetail(id) {
    if (tables.details.map.has(id)) cache.removeRecord(id);
    tables.details.delete(id);
  }

  /** Returns what a list must be told: the rows that differ and the ids that are gone. */
  function apply({ items, removed = [] }) {
    const changed = items.filter((summary) => rows.put(summary));
    for (const id of removed) {
      rows.remove(id);
      forgetDetail(id);
    }
    const evicted = rows.evict();
    if (evicted.some((summary) => isOpen(summary.status))) setState({ truncated: true });
    return {
      items: changed.filter(({ id }) => rows.get(id)),
      removed: [...removed, ...evicted.map(({ id }) => id)],
    };
  }

  return {
    limits,
    async readHead() {
      const head = await cache.readHead('state');
      return head && { ...head, ...state() };
    },
    state,
    setState,
    apply,
    summaries: () => rows.all(),
    isFull: (share) => rows.isFull(share),

    async load() {
      const damaged = await cache.load();
      rows = manageRows(tables.rows, limits);
      if (damaged.includes('rows')) setState({ changeNumber: null });
    },

    replace(items) {
      const kept = new Set(items.map(({ id }) => id));
      const removed = rows.all().flatMap(({ id }) => (kept.has(id) ? [] : id));
      return apply({ items, removed });
    },

    async readDetail(id) {
      const [detail] = await cache.readRecords([id]);
      return detail?.alert?.id === id ? detail : null;
    },

    keepDetail(detail) {
      const text = recordText(detail);
      if (text.length > MAX_VALUE_SIZE) return;
      cache.putRecord(detail.alert.id, text);
      tables.details.set(detail.alert.id, Date.now());
      const newestFirst = [...tables.details.map].reverse().sort((a, b) => b[1] - a[1]);
      for (const [id] of newestFirst.slice(limits.details)) forgetDetail(id);
    },

    forgetDetail,

    save: () => cache.save(rows.head),
  };
}
