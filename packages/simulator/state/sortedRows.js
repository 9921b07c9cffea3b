const SPLICE_UP_TO = 64;

/** A row's place in the order of `field`. The id breaks ties, so a page token is never ambiguous. */
export const placeOf = (row, field) => [row.fields[field] ?? 0, row.id];

function compareToPlace(row, field, value, id) {
  const own = row.fields[field] ?? 0;
  if (own !== value) return own < value ? -1 : 1;
  if (row.id === id) return 0;
  return row.id < id ? -1 : 1;
}

/** Rows kept in ascending order of one field. */
export function createSortedRows(field, initial) {
  const compare = (a, b) => compareToPlace(a, field, b.fields[field] ?? 0, b.id);
  let rows = [...initial].sort(compare);

  function countBefore([value, id], { orAt = false } = {}) {
    let low = 0;
    let high = rows.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const side = compareToPlace(rows[middle], field, value, id);
      if (side < 0 || (orAt && side === 0)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function replace(removed, added) {
    if (removed.length + added.length > SPLICE_UP_TO) {
      // The engine's merge sort is close to linear on one long sorted run and a short tail.
      const gone = new Set(removed);
      const kept = gone.size > 0 ? rows.filter((row) => !gone.has(row)) : rows;
      rows = kept.concat(added).sort(compare);
      return;
    }
    for (const row of removed) rows.splice(countBefore(placeOf(row, field)), 1);
    for (const row of added) rows.splice(countBefore(placeOf(row, field)), 0, row);
  }

  const startOf = (least) => (least === -Infinity ? 0 : countBefore([least, '']));

  /** Yields the rows whose value is at least `least` and that come after the place `after`. */
  function* walk({ least = -Infinity, after = null, descending = false }) {
    const start = startOf(least);
    if (descending) {
      for (let i = (after ? countBefore(after) : rows.length) - 1; i >= start; i -= 1)
        yield rows[i];
    } else {
      const first = Math.max(start, after ? countBefore(after, { orAt: true }) : 0);
      for (let i = first; i < rows.length; i += 1) yield rows[i];
    }
  }

  return { replace, walk, countFrom: (least) => rows.length - startOf(least) };
}
