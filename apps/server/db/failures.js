const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100|ENOSPC)$/;
const UNREACHABLE = /^(57P0[123]|53300|08...|SQLITE_BUSY|ECONNREFUSED|ECONNRESET|EPIPE|ENOTFOUND)$/;
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when|Client has encountered)/;

/** `{ code, message }` when the database is out of space or out of reach; null for other errors. */
export function explainDatabaseFailure(error) {
  if (DISK_FULL.test(error?.code)) {
    return { code: 'disk_full', message: 'The database cannot be written: its disk is full.' };
  }
  if (UNREACHABLE.test(error?.code) || LOST_CONNECTION.test(error?.message)) {
    return { code: 'database_unavailable', message: 'The database is not answering. Try again.' };
  }
  return null;
}
