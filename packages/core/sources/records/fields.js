import { LIMITS } from '../limits.js';
import { clip, storable } from './text.js';
import { readTime } from './time.js';

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Non-blank, storable, bounded text, or null. */
export function readText(value) {
  if (typeof value === 'string') return storable(clip(value.trim(), LIMITS.proseLength)) || null;
  if (Number.isFinite(value)) return String(value);
  // Exports and log pipelines wrap single values in a list.
  return Array.isArray(value) && typeof value[0] === 'string' ? readText(value[0]) : null;
}

/**
 * Reads one object of a vendor record without trusting it: keys match in any case, and a value
 * that is missing, null or of the wrong type reads as null or empty instead of throwing.
 */
class Fields {
  constructor(object) {
    this.object = object;
    this.keys = null;
  }

  get exists() {
    return this !== NOTHING;
  }

  value(key) {
    const exact = this.object[key];
    if (exact !== undefined) return exact;
    this.keys ??= Object.keys(this.object);
    // Most misses are fields that are simply absent, so rule keys out before changing any case.
    const initial = key.charCodeAt(0) | 32;
    for (const other of this.keys) {
      if (other.length !== key.length || (other.charCodeAt(0) | 32) !== initial) continue;
      if (other.toLowerCase() === key.toLowerCase()) return this.object[other];
    }
    return undefined;
  }

  /** The first of `keys` that holds text. */
  text(...keys) {
    for (const key of keys) {
      const text = readText(this.value(key));
      if (text !== null) return text;
    }
    return null;
  }

  /** The first of `keys` that holds a time. */
  time(...keys) {
    for (const key of keys) {
      const time = readTime(this.value(key));
      if (time !== null) return time;
    }
    return null;
  }

  number(key) {
    const number = Number(this.text(key) ?? NaN);
    return Number.isFinite(number) ? number : null;
  }

  flag(key) {
    const value = this.value(key);
    if (typeof value === 'boolean') return value;
    const word = readText(value)?.toLowerCase();
    return word === 'true' || word === 'false' ? word === 'true' : null;
  }

  /** A single value counts as a list of one. */
  list(key) {
    const value = this.value(key);
    if (!Array.isArray(value)) return value == null ? [] : [value];
    return value.length > LIMITS.itemsRead ? value.slice(0, LIMITS.itemsRead) : value;
  }

  texts(key) {
    return this.list(key).map(readText).filter(Boolean);
  }

  block(key) {
    const value = this.value(key);
    return fieldsOf(Array.isArray(value) ? value[0] : value);
  }

  blocks(key) {
    return this.list(key).filter(isObject).map(fieldsOf);
  }

  /** Every `[key, text]` pair whose value is text, a number or a boolean. */
  textEntries() {
    return Object.entries(this.object)
      .slice(0, LIMITS.itemsRead)
      .map(([key, value]) => [
        readText(key),
        typeof value === 'boolean' ? String(value) : readText(value),
      ])
      .filter(([key, text]) => key && text);
  }
}

export const NOTHING = new Fields({});

export const fieldsOf = (value) => (isObject(value) ? new Fields(value) : NOTHING);
