import { CompiledQuery, SqliteAdapter } from 'kysely';

// Few sizes, so that few statements are ever prepared.
const BATCH_SIZES = [128, 32, 8, 1];

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const quoted = (name) => `"${snakeCase(name)}"`;

function conflictClause(columns, { key, update, where }) {
  if (!key) return '';
  const updated = update ?? columns.filter((column) => !key.includes(column));
  const set = updated.map((column) => `${quoted(column)} = excluded.${quoted(column)}`);
  const action = set.length ? `update set ${set}${where ? ` where ${where}` : ''}` : 'nothing';
  return ` on conflict (${key.map(quoted)}) do ${action}`;
}

function placeholders(width, count, numbered) {
  let next = 0;
  const row = () => `(${Array.from({ length: width }, () => (numbered ? `$${++next}` : '?'))})`;
  return Array.from({ length: count }, row).join();
}

const valueLists = new Map();

/**
 * Inserts any number of rows, which must all have the first row's keys. It skips the query builder,
 * which costs more per value than SQLite does.
 *
 * With `key` (the columns of a unique index) a row that exists is updated: in the columns named by
 * `update` (all others by default; none for insert-or-ignore), and only if the SQL `where` holds.
 */
export async function insertMany(db, table, rows, conflict = {}) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const numbered = !(db.getExecutor().adapter instanceof SqliteAdapter);
  const head = `insert into ${quoted(table)} (${columns.map(quoted)}) values `;
  const tail = conflictClause(columns, conflict);

  for (let start = 0; start < rows.length;) {
    const left = rows.length - start;
    // On PostgreSQL a round trip costs more than parsing a statement.
    const count = numbered ? Math.min(left, 500) : BATCH_SIZES.find((size) => size <= left);
    const parameters = [];
    for (const row of rows.slice(start, start + count)) {
      for (const column of columns) parameters.push(row[column] ?? null);
    }
    const shape = `${columns.length} ${count} ${numbered}`;
    if (!valueLists.has(shape))
      valueLists.set(shape, placeholders(columns.length, count, numbered));
    await db.executeQuery(CompiledQuery.raw(head + valueLists.get(shape) + tail, parameters));
    start += count;
  }
}
