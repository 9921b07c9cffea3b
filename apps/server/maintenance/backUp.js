import { closeSync, existsSync, fsyncSync, linkSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openDatabase, sqliteFileIn } from '../db/openDatabase.js';
import { OperatorError } from '../OperatorError.js';
import { firstChangeNumber } from '../store/changeCounter.js';
import { copyDatabase } from './copyDatabase.js';

async function writeCopy(ctx, dataDir) {
  const { sqlite } = ctx.database;
  if (sqlite) {
    closeSync(openSync(sqliteFileIn(dataDir), 'wx', 0o600));
    sqlite.prepare('vacuum into ?').run(sqliteFileIn(dataDir));
  }
  const copy = await openDatabase({ dataDir }, ctx.log);
  try {
    if (!sqlite) await copyDatabase(ctx.database, copy);
    // After a restore, phones that had seen later changes must reload, not carry on.
    const first = firstChangeNumber(ctx.clock.now());
    await copy.db
      .updateTable('changeCounters')
      .set({ latest: first, forgotten: first })
      .where('latest', '<', first)
      .execute();
  } finally {
    await copy.db.destroy();
  }
}

/** Writes one moment of either engine to a SQLite file, while servers keep running. */
export async function backUp(ctx, file) {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  const draftDir = mkdtempSync(join(dirname(file), '.backup-'));
  try {
    await writeCopy(ctx, draftDir);
    linkSync(sqliteFileIn(draftDir), file);
    const written = openSync(file, 'r+');
    fsyncSync(written);
    closeSync(written);
  } finally {
    rmSync(draftDir, { recursive: true, force: true });
  }
}
