import { SEVERITIES, pagingSeverity } from '@secops/core/alerts/severity.js';
import { newestFirst } from '@secops/core/alerts/sort.js';
import { isOpen } from '@secops/core/alerts/status.js';
import { createTable } from './table';

const HEAD_ROWS = 20;

// Evicting a little extra keeps a full cache from sorting itself on every change.
const AFTER_EVICTION = 0.9;

export const createRowTable = () =>
  createTable(128, { decode: (row) => (row.summary.id && Number.isFinite(row.size) ? row : null) });

const isOpenRow = (row) => isOpen(row.summary.status);
const band = (row) => SEVERITIES.indexOf(row.summary.severity);
const pagingBand = (row) => SEVERITIES.indexOf(pagingSeverity(row.summary));

const byAge = (a, b) => newestFirst(a.summary, b.summary);
const worstFirst = (a, b) => band(a) - band(b) || byAge(a, b);
const leastNeededFirst = (a, b) => pagingBand(b) - pagingBand(a) || byAge(b, a);

function firstOf(rows, order) {
  const best = [];
  for (const row of rows) {
    if (best.length === HEAD_ROWS && order(row, best[HEAD_ROWS - 1]) >= 0) continue;
    best.push(row);
    best.sort(order).splice(HEAD_ROWS);
  }
  return best;
}

/** The list rows of a cache, held inside `limits`. Call it once `table` is loaded. */
export function manageRows(table, limits) {
  const used = { rows: 0, closedRows: 0, size: 0 };
  let head = null;
  const isOver = (measure, share = 1) => used[measure] > limits[measure] * share;
  const isFull = (share) => isOver('rows', share) || isOver('size', share);

  function tally(row, sign) {
    head = null;
    used.rows += sign;
    used.size += sign * row.size;
    if (!isOpenRow(row)) used.closedRows += sign;
  }
  for (const row of table.map.values()) tally(row, 1);

  function remove(id) {
    if (table.map.has(id)) tally(table.map.get(id), -1);
    table.delete(id);
  }

  function evictWhile(isTooMuch, candidates) {
    const evicted = [];
    for (const { summary } of candidates) {
      if (!isTooMuch()) break;
      remove(summary.id);
      evicted.push(summary);
    }
    return evicted;
  }

  return {
    get: (id) => table.map.get(id)?.summary,
    all: () => [...table.map.values()].map((row) => row.summary),
    isFull,
    remove,

    /** True if the row differs from the one held. `recordSize` is what else the alert takes up. */
    put(summary, recordSize = 0) {
      const before = table.map.get(summary.id);
      const text = JSON.stringify(summary);
      const size = text.length + recordSize;
      const same = before !== undefined && JSON.stringify(before.summary) === text;
      if (same && before.size === size) return false;

      // Closing an alert does not move every vendor's timestamp, and one just closed must stay.
      const touchedAt = before ? Date.now() : Date.parse(summary.updatedAt);
      if (before) tally(before, -1);
      table.set(summary.id, { summary: same ? before.summary : summary, size, touchedAt });
      tally(table.map.get(summary.id), 1);
      return !same;
    },

    /** Drops closed alerts, oldest first, then the least severe open ones. Returns their rows. */
    evict() {
      const full = isFull();
      if (!full && !isOver('closedRows')) return [];
      const rows = [...table.map.values()];
      const closed = evictWhile(
        () => isOver('closedRows', AFTER_EVICTION) || (full && isFull(AFTER_EVICTION)),
        rows.filter((row) => !isOpenRow(row)).sort((a, b) => a.touchedAt - b.touchedAt),
      );
      if (!isFull()) return closed;
      return closed.concat(evictWhile(isFull, rows.filter(isOpenRow).sort(leastNeededFirst)));
    },

    /** What the first screen needs in either order, small enough to read at once. */
    head() {
      if (head) return head;
      const open = [...table.map.values()].filter(isOpenRow);
      const openCounts = Object.fromEntries(SEVERITIES.map((severity) => [severity, 0]));
      for (const { summary } of open) openCounts[summary.severity] += 1;
      const first = new Set([...firstOf(open, byAge), ...firstOf(open, worstFirst)]);
      head = { items: [...first].map((row) => row.summary), openCounts };
      return head;
    },
  };
}
