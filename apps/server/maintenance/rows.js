import { sql } from 'kysely';

const BATCH = 500;

/** Every row of a table, a batch at a time, in the order of its `key` columns. */
export async function* batchesOf(db, table, key) {
  const inOrder = key.reduce((query, column) => query.orderBy(column), db.selectFrom(table));
  const all = inOrder.selectAll().limit(BATCH);
  let rows = await all.execute();
  while (rows.length > 0) {
    yield rows;
    const last = key.map((column) => rows.at(-1)[column]);
    rows = await all.where(sql`(${sql.join(key.map(sql.ref))}) > (${sql.join(last)})`).execute();
  }
}
