import { EVERYTHING, lowerBound, matches } from './filter.js';
import { createSortedRows, placeOf } from './sortedRows.js';

// Up to this many recently updated rows are sorted on the spot instead of scanning another order.
const SORT_ON_THE_SPOT = 5000;

/**
 * One source's alerts. A row is `{id, json, fields}`: the record is kept as text, so a page is a
 * join, and `shape.fieldsOf` picks out what can be filtered and sorted on.
 */
export function createAlertTable({ shape, collection, journal, clock }) {
  const rows = new Map();
  const orders = new Map();
  const lagging = new Map();

  const toRow = (record, json = JSON.stringify(record)) => ({
    id: shape.idOf(record),
    json,
    fields: shape.fieldsOf(record, clock.now()),
  });
  for (const [id, json] of journal.takeSaved(collection))
    rows.set(id, toRow(JSON.parse(json), json));

  function show(added) {
    const removed = added.map((row) => rows.get(row.id)).filter(Boolean);
    for (const row of added) {
      rows.set(row.id, row);
      lagging.delete(row.id);
    }
    for (const order of orders.values()) order.replace(removed, added);
  }

  function catchUp() {
    const due = [...lagging.values()].filter(({ dueAt }) => dueAt <= clock.now());
    if (due.length > 0) show(due.map(({ row }) => row));
  }

  /** With `lagMs`, the API keeps showing the previous version for that long. */
  function put(records, lagMs = 0) {
    const added = [
      ...new Map(records.map((record) => [shape.idOf(record), toRow(record)])).values(),
    ];
    journal.write(
      collection,
      added.map((row) => [row.id, row.json]),
    );
    if (lagMs === 0) return show(added);
    catchUp();
    for (const row of added) lagging.set(row.id, { row, dueAt: clock.now() + lagMs });
  }

  function remove(id) {
    const row = rows.get(id);
    if (!row) return false;
    journal.write(collection, [[id, null]]);
    rows.delete(id);
    lagging.delete(id);
    for (const order of orders.values()) order.replace([row], []);
    return true;
  }

  /** The record with every write applied, whether or not the API shows it yet. */
  function latest(id) {
    const row = lagging.get(id)?.row ?? rows.get(id);
    return row ? JSON.parse(row.json) : null;
  }

  function orderBy(field) {
    if (!orders.has(field)) orders.set(field, createSortedRows(field, rows.values()));
    return orders.get(field);
  }

  function candidates(filter, { field, descending }, after) {
    const since = lowerBound(filter, shape.updatedField);
    let order = orderBy(field);
    if (since > -Infinity && field !== shape.updatedField) {
      const updated = orderBy(shape.updatedField);
      if (updated.countFrom(since) <= SORT_ON_THE_SPOT) {
        order = createSortedRows(field, updated.walk({ least: since }));
      }
    }
    return order.walk({ least: lowerBound(filter, field), after, descending });
  }

  /** One page of live data. `next` is the place to go on from, or null on the last page. */
  function page({ filter = EVERYTHING, sort, after = null, skip = 0, limit }) {
    catchUp();
    const found = [];
    let skipped = 0;
    for (const row of candidates(filter, sort, after)) {
      if (!matches(filter, row.fields)) continue;
      if (skipped < skip) skipped += 1;
      else if (found.length < limit) found.push(row);
      else return { rows: found, next: placeOf(found.at(-1), sort.field) };
    }
    return { rows: found, next: null };
  }

  function count(filter) {
    if (filter === EVERYTHING) return rows.size;
    let total = 0;
    for (const row of candidates(filter, { field: shape.updatedField }, null)) {
      if (matches(filter, row.fields)) total += 1;
    }
    return total;
  }

  function visible(id) {
    catchUp();
    return rows.get(id) ?? null;
  }

  return { put, remove, latest, visible, page, count, ids: () => [...rows.keys()] };
}
