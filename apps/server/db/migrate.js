import { Migrator } from 'kysely/migration';
import { OperatorError } from '../OperatorError.js';
import { MIGRATIONS } from './migrations/index.js';

export const MIGRATION_TABLES = {
  migrationTableName: 'secops_migrations',
  migrationLockTableName: 'secops_migrations_lock',
};

/** Brings the database up to date in one transaction, under a lock that other processes wait for. */
export async function migrate({ db, engine }) {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (trx) => up(trx, engine) }]),
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider, ...MIGRATION_TABLES }).migrateToLatest();
  if (!error) return;

  const applied = await db
    .selectFrom(MIGRATION_TABLES.migrationTableName)
    .select('name')
    .execute()
    .catch(() => []);
  const unknown = applied.find(({ name }) => !(name in MIGRATIONS));
  throw new OperatorError(
    unknown
      ? `The database is from a newer release (it has migration ${unknown.name}). Upgrade secops-alerts.`
      : `Cannot update the database: ${error.message}`,
  );
}
