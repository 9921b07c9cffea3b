import { sql } from 'kysely';

/**
 * Holds the organisation's lock until `trx` ends. Take it before any other write, so that locks are
 * always taken in one order. On SQLite every write transaction already runs alone.
 */
export async function lockOrganisation(trx, { engine }, orgId) {
  if (engine !== 'postgres') return;
  await sql`select 1 from organisations where id = ${orgId} for no key update`.execute(trx);
}
