import { SEVERITIES } from './severity.js';
import { newestFirst } from './sort.js';
import { isOpen } from './status.js';

// Above this many changes, one sort costs less than finding each its place.
const MAX_SINGLE_MOVES = 64;

/**
 * Alert summaries by id and newest first, with the open ones counted by severity.
 * A summary whose content has not changed keeps its identity, as do the list and the counts when
 * nothing has, so a poll that brings no news redraws nothing.
 */
export function createSummaryIndex() {
  const byId = new Map();
  let sorted = [];
  let counts = noCounts();

  function apply({ items = [], removed = [] }) {
    const moves = [];
    for (const item of items) {
      const before = byId.get(item.id);
      if (before && sameContent(before, item)) continue;
      byId.set(item.id, item);
      moves.push([before, item]);
    }
    for (const id of removed) {
      const before = byId.get(id);
      if (byId.delete(id)) moves.push([before, undefined]);
    }
    if (moves.length === 0) return false;

    counts = recount(counts, moves);
    sorted =
      moves.length > MAX_SINGLE_MOVES ? [...byId.values()].sort(newestFirst) : move(sorted, moves);
    return true;
  }

  function replace(items) {
    const kept = new Set(items.map((item) => item.id));
    return apply({ items, removed: [...byId.keys()].filter((id) => !kept.has(id)) });
  }

  // `apply` and `replace` say whether anything changed.
  return { apply, replace, get: (id) => byId.get(id), all: () => sorted, counts: () => counts };
}

function move(sorted, moves) {
  const next = sorted.slice();
  for (const [before, after] of moves) {
    if (before) next.splice(placeOf(next, before), 1);
    if (after) next.splice(placeOf(next, after), 0, after);
  }
  return next;
}

function placeOf(sorted, alert) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (newestFirst(sorted[middle], alert) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function noCounts() {
  const zeros = () => Object.fromEntries(SEVERITIES.map((severity) => [severity, 0]));
  return { open: zeros(), unacknowledged: zeros() };
}

function recount(counts, moves) {
  const next = { open: { ...counts.open }, unacknowledged: { ...counts.unacknowledged } };
  const add = (alert, amount) => {
    if (!alert || !isOpen(alert.status)) return;
    next.open[alert.severity] += amount;
    if (alert.status === 'new') next.unacknowledged[alert.severity] += amount;
  };
  for (const [before, after] of moves) {
    add(before, -1);
    add(after, 1);
  }
  return next;
}

function sameContent(a, b) {
  if (a === b) return true;
  const fields = Object.keys(b);
  return fields.length === Object.keys(a).length && fields.every((key) => same(a[key], b[key]));
}

function same(a, b) {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, at) => item === b[at]);
}
