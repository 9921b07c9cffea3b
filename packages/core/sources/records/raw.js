import { LIMITS } from '../limits.js';
import { clip, storable } from './text.js';

// Tried in turn until the record fits. The last one always does.
const CUTS = [
  { length: Infinity, items: Infinity, keys: Infinity, depth: LIMITS.rawDepth },
  { length: 32_768, items: 500, keys: 500, depth: LIMITS.rawDepth },
  { length: 4096, items: 50, keys: 200, depth: 12 },
  { length: 1024, items: 10, keys: 150, depth: 6 },
  { length: 1024, items: 3, keys: 100, depth: 3 },
  { length: 1024, items: 0, keys: 100, depth: 1 },
];
const SCALAR_LENGTH = 8;
const PUNCTUATION = 3;

/**
 * The record as it can be stored: itself in the usual case, else a cleaned or smaller copy.
 * The top-level `id` outlives every cut, because Defender for Cloud's writes are addressed by it.
 */
export function fitRaw(record) {
  if (sizeOf(record, LIMITS.rawDepth) <= LIMITS.rawLength) return { raw: record, rawCut: false };
  let copy;
  for (const cut of CUTS) {
    copy = copyWithin(record, cut);
    if (sizeOf(copy.raw, LIMITS.rawDepth) <= LIMITS.rawLength) break;
  }
  const idKey = Object.keys(record).find((key) => key.toLowerCase() === 'id');
  if (typeof record[idKey] === 'string') {
    copy.raw[idKey] = storable(clip(record[idKey], LIMITS.valueLength));
  }
  return copy;
}

/** Roughly the length of the value as JSON; Infinity if it is too deep or holds unstorable text. */
function sizeOf(value, depthLeft) {
  if (typeof value === 'string') return sizeOfText(value);
  if (typeof value !== 'object' || value === null) return SCALAR_LENGTH;
  if (depthLeft === 0) return Infinity;
  let size = PUNCTUATION;
  if (Array.isArray(value)) {
    for (let index = 0; index < value.length && size <= LIMITS.rawLength; index++) {
      size += sizeOf(value[index], depthLeft - 1);
    }
    return size;
  }
  for (const key in value) {
    size += sizeOfText(key) + sizeOf(value[key], depthLeft - 1);
    if (size > LIMITS.rawLength) break;
  }
  return size;
}

const sizeOfText = (text) => (storable(text) === text ? text.length + PUNCTUATION : Infinity);

function copyWithin(record, cut) {
  let rawCut = false;

  function firstOf(items, count) {
    rawCut ||= items.length > count;
    return items.slice(0, count);
  }

  function copy(value, depthLeft) {
    if (typeof value === 'string') {
      rawCut ||= value.length > cut.length;
      return storable(clip(value, cut.length));
    }
    if (typeof value !== 'object' || value === null) return value;
    if (depthLeft === 0) {
      rawCut = true;
      return '…';
    }
    if (Array.isArray(value)) {
      return firstOf(value, cut.items).map((item) => copy(item, depthLeft - 1));
    }
    return Object.fromEntries(
      firstOf(Object.keys(value), cut.keys).map((key) => [
        copy(key),
        copy(value[key], depthLeft - 1),
      ]),
    );
  }

  const raw = copy(record, cut.depth);
  return { raw, rawCut };
}
