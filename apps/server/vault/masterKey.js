import { randomBytes } from 'node:crypto';
import { readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { claimMeta, readMeta } from '../db/meta.js';
import { OperatorError } from '../OperatorError.js';
import { parseSetting } from '../settings.js';
import { key32 } from '../settingTypes.js';
import { writeFileAtomically } from '../writeFileAtomically.js';
import { createVault } from './createVault.js';

export const keyFileIn = (dataDir) => join(dataDir, 'master.key');
export const nextKeyFileIn = (dataDir) => join(dataDir, 'master.key.next');

function readKeyFile(file) {
  let text;
  try {
    text = readFileSync(file, 'utf8');
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw new OperatorError(`Cannot read the master key file: ${error.message}`);
  }
  return parseSetting(`The master key in ${file}`, key32, text.trim());
}

function keyFromFile(dataDir, wantedKeyId) {
  const file = keyFileIn(dataDir);
  // A rotation that was cut short after its commit left the right key in the other file.
  const next = readKeyFile(nextKeyFileIn(dataDir));
  if (next && createVault(next).keyId === wantedKeyId) renameSync(nextKeyFileIn(dataDir), file);

  const key = readKeyFile(file);
  if (key) return key;
  if (wantedKeyId) {
    throw new OperatorError(
      `The database needs its master key. Set SECOPS_MASTER_KEY, or restore ${file}.`,
    );
  }
  writeFileAtomically(file, `${randomBytes(32).toString('base64')}\n`, { replace: false });
  return readKeyFile(file);
}

/** The vault for this database. A new database takes the key it is first opened with. */
export async function unlockVault(db, { masterKey, dataDir }) {
  const vault = createVault(masterKey ?? keyFromFile(dataDir, await readMeta(db, 'keyId')));
  const wanted = await claimMeta(db, 'keyId', vault.keyId);
  if (wanted !== vault.keyId) {
    const place = masterKey ? 'SECOPS_MASTER_KEY' : keyFileIn(dataDir);
    throw new OperatorError(
      `Wrong master key: the database needs key ${wanted}, and ${place} holds key ${vault.keyId}.`,
    );
  }
  return vault;
}
