import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { createMovableClock } from '#core/testing/movableClock.js';
import { listTables } from '../maintenance/copyDatabase.js';
import { apiClient, createStorage, openTestContext, startTestServer } from '../testing/index.js';
import { sqliteFileIn } from './openDatabase.js';

const FIXTURES = new URL('./testing/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FIXTURES), 'utf8');

const schemaOf = (sqlite) => sqlite.prepare('select name, sql from sqlite_schema order by 1').all();
const countRows = (sqlite, tables) =>
  tables.map(({ table }) => [
    table,
    sqlite.prepare(`select count(*) from "${table}"`).pluck().get(),
  ]);

for (const file of readdirSync(FIXTURES).filter((name) => name.endsWith('.sql'))) {
  test(`a database of ${file} opens whole`, async (t) => {
    const { madeAt, env, token, replies } = JSON.parse(read(file.replace(/sql$/, 'json')));
    const storage = await createStorage(t);
    const old = new Database(sqliteFileIn(storage.dataDir)).exec(`begin; ${read(file)} commit`);
    const tables = listTables(old);
    const counts = countRows(old, tables);
    old.close();

    const { ctx } = await openTestContext(t, { storage, env });
    const { ctx: fresh } = await openTestContext(t);
    // This fails if a released migration was edited, where a new one should have been added.
    assert.deepEqual(schemaOf(ctx.database.sqlite), schemaOf(fresh.database.sqlite));
    assert.deepEqual(countRows(ctx.database.sqlite, tables), counts);
    for (const { table, column, boundTo } of ctx.features.flatMap(
      (each) => each.sealedColumns ?? [],
    )) {
      const rows = await ctx.db
        .selectFrom(table)
        .selectAll()
        .where(column, 'is not', null)
        .execute();
      for (const row of rows) assert.ok(ctx.vault.open(row[column], boundTo(row)));
    }

    const { url } = await startTestServer(t, { storage, env, clock: createMovableClock(madeAt) });
    for (const [path, expected] of Object.entries(replies)) {
      const { status, body } = await apiClient(url, token).get(path);
      assert.equal(status, 200);
      assert.partialDeepStrictEqual(body, expected);
    }
  });
}
