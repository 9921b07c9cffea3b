import { sql } from 'kysely';

/** Runs SQL statements in order. */
export async function runAll(db, statements) {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** The type of an id column: compared by bytes, which is faster and the same on both engines. */
export const idType = (engine) => (engine === 'postgres' ? 'text collate "C"' : 'text');
