import { closeSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { withoutNul } from './parameters.js';

const CACHED_STATEMENTS = 500;

/** The part of a better-sqlite3 database that Kysely uses, preparing each statement once. */
function cachingStatements(database) {
  const statements = new Map();
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size >= CACHED_STATEMENTS) statements.delete(statements.keys().next().value);
        const statement = database.prepare(text);
        statements.set(text, {
          reader: statement.reader,
          all: (parameters) => statement.all(withoutNul(parameters)),
          run: (parameters) => statement.run(withoutNul(parameters)),
        });
      }
      return statements.get(text);
    },
    close: () => database.close(),
  };
}

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction that reads and then writes fails at once beside a second writer.
  async beginTransaction(connection, { accessMode }) {
    const begin = accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

// Lets the migrator hold the write lock from its check to its last statement.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function connectSqlite(file) {
  // SQLite gives its journal files the mode of the database file.
  closeSync(openSync(file, 'a', 0o600));
  const database = new Database(file, { timeout: 15_000 });
  try {
    // An alert fits in one such page. It takes effect only on a new file.
    database.pragma('page_size = 16384');
    database.pragma('journal_mode = WAL');
    // With the default, nearly every commit in a storm also pays for a checkpoint.
    database.pragma('wal_autocheckpoint = 3000');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('journal_size_limit = 67108864');
  } catch (error) {
    database.close();
    throw error;
  }
  const config = { database: cachingStatements(database) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
  return { engine: 'sqlite', dialect, sqlite: database };
}
