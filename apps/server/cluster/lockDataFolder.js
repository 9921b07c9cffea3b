import { join } from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../OperatorError.js';

/**
 * Takes a file lock that the system frees however the process ends, and returns its release.
 * Node has no such call, so the lock is an open SQLite transaction on an empty file.
 */
export function lockDataFolder(dataDir) {
  let lock;
  try {
    // Long enough for a process that was just killed to be gone.
    lock = new Database(join(dataDir, 'server.lock'), { timeout: 1000 });
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
    return () => lock.close();
  } catch (error) {
    lock?.close();
    throw new OperatorError(
      error.code === 'SQLITE_BUSY'
        ? `A server is already running on ${dataDir}. Stop it first.`
        : `Cannot use the data folder ${dataDir}: ${error.message}`,
    );
  }
}
