import { randomBytes } from 'node:crypto';
import { renameSync } from 'node:fs';
import { writeMeta } from '../db/meta.js';
import { createVault } from '../vault/createVault.js';
import { keyFileIn, nextKeyFileIn } from '../vault/masterKey.js';
import { writeFileAtomically } from '../writeFileAtomically.js';
import { batchesOf } from './rows.js';

async function reseal(trx, { table, column, key = ['id'], boundTo }, from, to) {
  let count = 0;
  for await (const rows of batchesOf(trx, table, key)) {
    for (const row of rows.filter((each) => each[column] !== null)) {
      await trx
        .updateTable(table)
        .set(column, to.seal(from.open(row[column], boundTo(row)), boundTo(row)))
        .where((where) => where.and(key.map((name) => where(name, '=', row[name]))))
        .execute();
      count += 1;
    }
  }
  return count;
}

/**
 * Seals every secret again in one transaction, under `newKey` or else a random one. A key that lives
 * in a file is on disk before the commit, so that a crash at any point leaves the right one there.
 */
export async function rotateKey(ctx, newKey) {
  const { masterKey, dataDir } = ctx.settings;
  const key = newKey ?? randomBytes(32);
  const vault = createVault(key);
  if (!masterKey) writeFileAtomically(nextKeyFileIn(dataDir), `${key.toString('base64')}\n`);

  let count = 0;
  await ctx.write(async (trx) => {
    for (const sealed of ctx.features.flatMap((feature) => feature.sealedColumns ?? [])) {
      count += await reseal(trx, sealed, ctx.vault, vault);
    }
    await writeMeta(trx, 'keyId', vault.keyId);
    for (const { id } of await trx.selectFrom('organisations').select('id').execute()) {
      await ctx.audit(trx, id, { action: 'master_key_rotate', detail: { keyId: vault.keyId } });
    }
  });
  if (!masterKey) renameSync(nextKeyFileIn(dataDir), keyFileIn(dataDir));
  return { count, keyId: vault.keyId };
}
