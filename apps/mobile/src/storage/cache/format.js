import { KEYS, memberOf } from '../keys';
import { keyValue } from '../keyValue';

export const CACHE_FORMAT = 1;

export const FORMAT_KEY = memberOf(KEYS.cache, 'format');

/**
 * `MIGRATIONS[n]` rewrites a cache of format n as format n + 1. It runs again if the app dies
 * before it finishes, so it must accept its own output.
 */
const MIGRATIONS = {};

/** Brings the stored cache to `target`. False if there is none to read, or no way to. */
export async function upgradeCache(target = CACHE_FORMAT, migrations = MIGRATIONS) {
  let format = await keyValue.get(FORMAT_KEY);
  while (format !== target && migrations[format]) {
    await migrations[format]();
    format += 1;
    await keyValue.set(FORMAT_KEY, format);
  }
  if (format !== target) await keyValue.erase([KEYS.cache]);
  return format === target;
}
