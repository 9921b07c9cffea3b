import { mkdirSync } from 'node:fs';
import { Registry } from 'prom-client';
import { systemClock } from '#core/clock.js';
import { appendAudit } from './audit/rows.js';
import { joinCluster } from './cluster/joinCluster.js';
import { lockDataFolder } from './cluster/lockDataFolder.js';
import { claimMeta } from './db/meta.js';
import { migrate } from './db/migrate.js';
import { openDatabase } from './db/openDatabase.js';
import { FEATURES } from './features.js';
import { newId } from './ids.js';
import { openLog } from './log.js';
import { OperatorError } from './OperatorError.js';
import { unlockVault } from './vault/masterKey.js';

function makeDataFolder(dataDir) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new OperatorError(`Cannot use the data folder ${dataDir}: ${error.message}`);
  }
}

// Anyone can sign in to a sandbox, so its data must never be served as real, nor real data by it.
async function checkKind(db, { sandbox }) {
  const kind = sandbox ? 'sandbox' : 'real';
  if ((await claimMeta(db, 'kind', kind)) === kind) return;
  throw new OperatorError(
    sandbox
      ? 'This database holds real data, so the sandbox refuses it. Give --data another folder.'
      : 'This database belongs to a sandbox. Point SECOPS_DATA_DIR at another folder.',
  );
}

/**
 * Opens and migrates the database, and builds what every feature is handed. It starts no work and
 * no listener, so commands use it too. `serving` makes this one of the database's servers.
 */
export async function openContext(settings, options = {}) {
  const { clock = systemClock, fetch = globalThis.fetch, extraFeatures = [], serving } = options;
  const log = options.log ?? openLog(settings.logLevel);
  const closers = [];
  async function close() {
    while (closers.length) await closers.pop()();
  }

  try {
    if (!settings.databaseUrl || !settings.masterKey) makeDataFolder(settings.dataDir);
    if (serving && !settings.databaseUrl) closers.push(lockDataFolder(settings.dataDir));
    const database = await openDatabase(settings, log);
    const { db, engine, write, afterCommit, snapshot } = database;
    closers.push(() => db.destroy());
    await migrate(database);
    await checkKind(db, settings);
    const { leave, ...cluster } = await joinCluster({ database, log, serving });
    closers.push(leave);

    const ctx = {
      settings,
      clock,
      fetch,
      log,
      newId,
      database,
      db,
      engine,
      write,
      afterCommit,
      snapshot,
      ...cluster,
      vault: await unlockVault(db, settings),
      audit: (trx, orgId, records) => appendAudit(trx, orgId, [records].flat(), clock.now()),
      metrics: new Registry(),
      features: [...FEATURES, ...extraFeatures],
      /** Adds a step to `close`. Steps run last first. */
      onClose: (closer) => closers.push(closer),
      close,
    };
    for (const feature of ctx.features) await feature.setup?.(ctx);
    return ctx;
  } catch (error) {
    await close();
    throw error;
  }
}
