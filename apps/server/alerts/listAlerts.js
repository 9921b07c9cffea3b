import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { decodeCursor, toPage } from '../http/cursor.js';
import { severityOfRank } from '../store/alertRows.js';
import { readCounter } from '../store/changeCounter.js';
import { readFilter } from './filters.js';

const SORT_KEYS = { newest: ['detectedAt', 'id'], severity: ['severityRank', 'detectedAt', 'id'] };

// SQLite runs on the event loop, so history is searched this many rows at a time.
const SCAN_ROWS = 2000;

const compare = (columns, operator, values) =>
  sql`(${sql.join(columns.map(sql.ref))}) ${sql.raw(operator)} (${sql.join(values)})`;

async function readPart(db, part, { columns, from, count, isAbandoned }) {
  const keyOf = (row) => columns.map((column) => row[column]);
  const inOrder = columns.reduce(
    (query, column) => query.orderBy(column, 'desc'),
    part.scope(db.selectFrom('alerts')).select(columns),
  );
  const found = [];
  for (let start = from; ;) {
    const rest = start ? inOrder.where(compare(columns, '<', start)) : inOrder;
    const last = part.mayScanHistory && (await rest.limit(1).offset(SCAN_ROWS).executeTakeFirst());
    const stretch = last ? rest.where(compare(columns, '>=', keyOf(last))) : rest;
    const matches = part.narrow(stretch).select('summary');
    found.push(...(await matches.limit(count - found.length).execute()));
    if (!last || found.length === count || isAbandoned()) return found;
    start = keyOf(last);
    await nextTurn();
  }
}

function mergeParts(parts, columns) {
  if (parts.length === 1) return parts[0];
  // An alert that closed between the two reads is in both.
  const rows = [...new Map(parts.flat().map((row) => [row.id, row])).values()];
  return rows.sort((a, b) => {
    const column = columns.find((name) => a[name] !== b[name]);
    if (column !== 'id') return b[column] - a[column];
    return Buffer.compare(Buffer.from(b.id), Buffer.from(a.id));
  });
}

async function readBodies(db, orgId, ids) {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('alertBodies')
    .select(['id', 'body'])
    .where('orgId', '=', orgId)
    .where('id', 'in', ids)
    .execute();
  const bodies = new Map(rows.map(({ id, body }) => [id, body]));
  return ids.map((id) => bodies.get(id)).filter(Boolean);
}

/** One page of alerts, with each item still the JSON text that it is stored as. */
export async function listAlerts({ db, engine }, orgId, query, isAbandoned = () => false) {
  const { order, limit, view } = query;
  const columns = SORT_KEYS[order];
  const types = columns.map((column) => (column === 'id' ? 'string' : 'number'));
  const range = { columns, from: decodeCursor(query.cursor, types), count: limit + 1, isAbandoned };
  const filter = readFilter(engine, orgId, query);

  // Read first: whatever the page misses then comes after this number.
  const { latest: changeNumber } = await readCounter(db, orgId);
  const parts = [];
  for (const part of filter) parts.push(await readPart(db, part, range));
  const { rows, nextCursor } = toPage(mergeParts(parts, columns), limit, (row) =>
    columns.map((column) => row[column]),
  );

  const ids = rows.map(({ id }) => id);
  const items = view === 'full' ? await readBodies(db, orgId, ids) : rows.map((row) => row.summary);
  return { items, nextCursor, changeNumber };
}

/** How many open alerts match, in all and by each facet. */
export async function countOpenAlerts({ db, engine }, orgId, query) {
  const [{ scope, narrow }] = readFilter(engine, orgId, { ...query, status: 'open' });
  const facets = ['severityRank', 'status', 'source', 'connectionId'];
  const groups = await narrow(scope(db.selectFrom('alerts')))
    .select([...facets, db.fn.countAll().as('count')])
    .groupBy(facets)
    .execute();

  const counts = { total: 0, severity: {}, status: {}, source: {}, connectionId: {} };
  for (const { count, severityRank, ...group } of groups) {
    counts.total += count;
    const values = { severity: severityOfRank(severityRank), ...group };
    for (const [facet, value] of Object.entries(values)) {
      counts[facet][value] = (counts[facet][value] ?? 0) + count;
    }
  }
  return counts;
}

export const readAlertJson = async (db, orgId, id) => (await readBodies(db, orgId, [id]))[0];
