import { join } from 'node:path';
import { CamelCasePlugin, Kysely, sql } from 'kysely';
import { OperatorError } from '../OperatorError.js';
import { explainDatabaseFailure } from './failures.js';
import { connectPostgres } from './postgres.js';
import { connectSqlite } from './sqlite.js';

const DISK_FAILURE_SHOWN_MS = 60_000;

export const sqliteFileIn = (dataDir) => join(dataDir, 'secops.db');

/** Connects to PostgreSQL if there is a `databaseUrl`, else to the SQLite file in `dataDir`. */
export async function openDatabase({ databaseUrl, dataDir }, log) {
  let db;
  try {
    const { dialect, ...connection } = databaseUrl
      ? connectPostgres(databaseUrl, log)
      : connectSqlite(sqliteFileIn(dataDir));
    db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
    await sql`select 1`.execute(db);
    return { ...connection, db, ...transactions(db, connection.engine, log) };
  } catch (error) {
    await db?.destroy();
    const name = databaseUrl ? 'the PostgreSQL database' : sqliteFileIn(dataDir);
    throw new OperatorError(`Cannot open ${name}: ${error.message || error.code}`);
  }
}

// SQLite has one connection, so inside a transaction use only its `trx`: `db` would wait for ever.
function transactions(db, engine, log) {
  const waiting = new WeakMap();
  const readOnly = db.transaction().setAccessMode('read only');
  const snapshots =
    engine === 'postgres' ? readOnly.setIsolationLevel('repeatable read') : readOnly;

  let diskFull = null;

  function noteFailure(error) {
    const failure = explainDatabaseFailure(error);
    if (failure?.code === 'disk_full') diskFull = { ...failure, at: Date.now() };
    throw error;
  }

  return {
    // Small writes can still fit on a full disk, so one that succeeds does not clear this.
    recentDiskFailure: () => (Date.now() - diskFull?.at < DISK_FAILURE_SHOWN_MS ? diskFull : null),

    /** A write transaction. It resolves once the commit is on disk. */
    async write(work) {
      const callbacks = [];
      const result = await db
        .transaction()
        .execute((trx) => {
          waiting.set(trx, callbacks);
          return work(trx);
        })
        .catch(noteFailure);
      for (const callback of callbacks) {
        try {
          callback();
        } catch (err) {
          log.error({ err }, 'A step after a commit failed');
        }
      }
      return result;
    },

    /** Calls back once `trx` has committed, and never if it rolls back. Outside one, calls now. */
    afterCommit(trx, callback) {
      if (waiting.has(trx)) waiting.get(trx).push(callback);
      else callback();
    },

    /** Several reads that see one moment. */
    snapshot: (work) => snapshots.execute(work),
  };
}
