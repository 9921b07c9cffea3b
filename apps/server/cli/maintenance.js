import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { openContext } from '../context.js';
import { openDatabase, sqliteFileIn } from '../db/openDatabase.js';
import { backUp } from '../maintenance/backUp.js';
import { copyDatabase } from '../maintenance/copyDatabase.js';
import { rotateKey } from '../maintenance/rotateKey.js';
import { OperatorError } from '../OperatorError.js';
import { parseSetting, readSettings } from '../settings.js';
import { key32 } from '../settingTypes.js';
import { keyFileIn } from '../vault/masterKey.js';

/** Runs `work` on an existing database and prints what it returns. `alone` refuses live servers. */
async function onDatabase(settings, { alone }, work) {
  const file = sqliteFileIn(settings.dataDir);
  if (!settings.databaseUrl && !existsSync(file)) {
    throw new OperatorError(`There is no database at ${file}. Check SECOPS_DATA_DIR.`);
  }
  const ctx = await openContext(settings, { serving: alone });
  try {
    if (alone && (await ctx.liveProcesses()).length > 1) {
      throw new OperatorError('A server is already running on this database. Stop it first.');
    }
    console.log(await work(ctx));
  } finally {
    await ctx.close();
  }
}

export function backup(file) {
  return onDatabase(readSettings(), { alone: false }, async (ctx) => {
    await backUp(ctx, resolve(file));
    return `Wrote ${file}. It needs master key ${ctx.vault.keyId}, which is not in it.`;
  });
}

export function rotateMasterKey() {
  const settings = readSettings();
  const given = process.env.SECOPS_NEW_MASTER_KEY?.trim();
  if (settings.masterKey && !given) {
    throw new OperatorError(
      'Set SECOPS_NEW_MASTER_KEY to the key that replaces SECOPS_MASTER_KEY.',
    );
  }
  const newKey = given ? parseSetting('SECOPS_NEW_MASTER_KEY', key32, given) : null;
  return onDatabase(settings, { alone: true }, async (ctx) => {
    const { count, keyId } = await rotateKey(ctx, newKey);
    const next = settings.masterKey
      ? 'Set SECOPS_MASTER_KEY to the new key.'
      : `It is in ${keyFileIn(settings.dataDir)}.`;
    return `Sealed ${count} secrets with key ${keyId}. ${next} Older backups need the old key.`;
  });
}

export function moveToPostgres() {
  const settings = readSettings();
  if (!settings.databaseUrl) {
    throw new OperatorError('Set SECOPS_DATABASE_URL to the empty PostgreSQL database to move to.');
  }
  return onDatabase({ ...settings, databaseUrl: null }, { alone: true }, async (ctx) => {
    const target = await openDatabase(settings, ctx.log);
    try {
      const count = await copyDatabase(ctx.database, target);
      return `Copied ${count} rows. Start the server with SECOPS_DATABASE_URL and the same master key.`;
    } finally {
      await target.db.destroy();
    }
  });
}
