import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import { systemClock } from '../../clock.js';
import { UnreadableRecord } from '../records/assemble.js';
import { fitRaw } from '../records/raw.js';

const digest = (text) => bytesToHex(sha256(utf8ToBytes(text))).slice(0, 24);

/** Identifies a vendor account in the ledger without putting any part of a credential there. */
export const accountKey = (source, ...parts) =>
  `${source}:${digest(parts.join('\n').toLowerCase())}`;

// Defender for Cloud renumbers these on every call.
const withoutNumbering = (key, value) => (key === '$id' || key === '$ref' ? undefined : value);

/** Normalises a page, setting aside each record that cannot be read and keeping the rest. */
export function readRecords(normalise, records) {
  const alerts = [];
  const unreadable = [];
  for (const record of records) {
    try {
      alerts.push(normalise(record));
    } catch (error) {
      unreadable.push({
        reason: error instanceof UnreadableRecord ? error.message : 'the record could not be read',
        key: digest(JSON.stringify(fitRaw({ record }).raw, withoutNumbering)),
      });
    }
  }
  return { alerts, unreadable };
}

export function inBatches(items, size) {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, at) => items.slice(at * size, (at + 1) * size));
}

const RECORDS_A_TURN = 100;

/** `readRecords` for a listing's large pages, letting requests and touches run in between. */
export async function readRecordsInTurns(normalise, records) {
  const page = { alerts: [], unreadable: [] };
  for (const [turn, batch] of inBatches(records, RECORDS_A_TURN).entries()) {
    if (turn > 0) await systemClock.sleep(0);
    const { alerts, unreadable } = readRecords(normalise, batch);
    page.alerts.push(...alerts);
    page.unreadable.push(...unreadable);
  }
  return page;
}

const CALLS_AT_ONCE = 4;

/** Maps a few items at a time, and starts no more once one has failed. */
export function mapFew(items, call) {
  const limit = pLimit(CALLS_AT_ONCE);
  return limit.map(items, (item) =>
    call(item).catch((error) => {
      limit.clearQueue();
      throw error;
    }),
  );
}
