import { randomUUID } from 'node:crypto';

let lastTick = 0;

/**
 * An id such as con_0hq3v8k2m1a4f09c2b7e51. Ids from one process sort in the order they were made,
 * which keeps index writes on a few pages and orders rows that share a millisecond.
 */
export function newId(prefix) {
  lastTick = Math.max(lastTick + 1, Date.now() * 1000);
  return `${prefix}_${lastTick.toString(36).padStart(11, '0')}${randomUUID().slice(-12)}`;
}
