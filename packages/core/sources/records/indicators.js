import { LIMITS } from '../limits.js';
import { clip } from './text.js';

const HASH_TYPES = new Map([
  [64, 'sha256'],
  [40, 'sha1'],
  [32, 'md5'],
]);
const IP = /^(\d{1,3}(\.\d{1,3}){3}|[0-9a-f]*:[0-9a-f:.]+)$/;
// Every machine has these, so they would relate unrelated alerts.
const LOOPBACK_OR_UNSET = /^(127\.|[0.:]+$|::1$)/;

/** A lower-case hex digest of a known length; null for anything else, all zeros included. */
export function readHash(text) {
  if (!text || !HASH_TYPES.has(text.length)) return null;
  return /^[0-9a-f]+$/i.test(text) && /[^0]/.test(text) ? text.toLowerCase() : null;
}

/** Collects indicators in one spelling each, so that alerts which share one can be matched. */
export class Indicators {
  constructor() {
    this.list = [];
    this.seen = new Set();
  }

  /** `type` is one of the Alert's indicator types, or `hash` to go by the digest's length. */
  add(type, text) {
    if (!text || this.list.length >= LIMITS.indicators) return;
    const value = spell(type, text);
    if (!value || this.seen.has(value)) return;
    this.seen.add(value);
    this.list.push({ type: type === 'hash' ? HASH_TYPES.get(value.length) : type, value });
  }

  addAll(type, texts) {
    for (const text of texts) this.add(type, text);
  }

  /** For a value that the vendor gave no usable type. */
  addUntyped(text) {
    if (text) this.add(guessType(text), text);
  }
}

function spell(type, text) {
  if (type === 'hash') return readHash(text);
  const value = clip(text, LIMITS.valueLength);
  if (type === 'domain' || type === 'email') return value.toLowerCase().replace(/\.$/, '');
  if (type !== 'ip') return type ? value : null;
  const address = value.toLowerCase();
  return IP.test(address) && !LOOPBACK_OR_UNSET.test(address) ? address : null;
}

function guessType(text) {
  if (readHash(text)) return 'hash';
  if (IP.test(text.toLowerCase())) return 'ip';
  if (/^[a-z]+:\/\//i.test(text)) return 'url';
  if (/^(HK[A-Z_]+|\\REGISTRY)\\/i.test(text)) return 'registry';
  if (/[\\/]|\.(exe|dll|sys|ps1|bat|vbs|js)$/i.test(text)) return 'file';
  return /^([a-z0-9-]+\.)+[a-z]{2,}$/i.test(text) ? 'domain' : null;
}
