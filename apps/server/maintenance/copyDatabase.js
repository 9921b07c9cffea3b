import { insertMany } from '../db/insertMany.js';
import { migrate, MIGRATION_TABLES } from '../db/migrate.js';
import { OperatorError } from '../OperatorError.js';
import { batchesOf } from './rows.js';

const NOT_DATA = ['leases', ...Object.values(MIGRATION_TABLES)];

/** `{ table, key }` for each table of data, in the order made, which puts parents first. */
export function listTables(sqlite) {
  const column = (query, ...values) => sqlite.prepare(query).pluck().all(values);
  return column(`select name from sqlite_schema where type = 'table' order by rowid`)
    .filter((table) => !NOT_DATA.includes(table) && !table.startsWith('sqlite_'))
    .map((table) => ({
      table,
      key: column('select name from pragma_table_info(?) where pk > 0 order by pk', table),
    }));
}

/** Copies one moment of `from` into the empty `to`, all or nothing. One of the two is SQLite. */
export async function copyDatabase(from, to) {
  await migrate(to);
  const tables = listTables(from.sqlite ?? to.sqlite);
  let copied = 0;
  await to.write(async (target) => {
    if (await target.selectFrom('organisations').select('id').executeTakeFirst()) {
      throw new OperatorError('The target database already holds an organisation.');
    }
    // A server that was only tried against the target has left its stamps there.
    for (const { table } of tables.toReversed()) {
      if (table !== 'audit') await target.deleteFrom(table).execute();
    }
    await from.snapshot(async (source) => {
      for (const { table, key } of tables) {
        for await (const rows of batchesOf(source.withoutPlugins(), table, key)) {
          await insertMany(target, table, rows);
          copied += rows.length;
        }
      }
    });
  });
  return copied;
}
