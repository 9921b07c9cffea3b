import { LIMITS } from '../limits.js';

// Stricter than a URL parser on purpose: with no user info, port, backslash or control character,
// every browser agrees on which host this is.
const HTTPS_URL = /^https:\/\/([a-z0-9.-]+)(?::443)?(?:[/?#][ -[\]-~\u00a0-\uffff]*)?$/i;

/** The lower-case host of a plain https URL, else null. */
export function httpsHostOf(url, longest = LIMITS.linkLength) {
  if (typeof url !== 'string' || url.length > longest) return null;
  return HTTPS_URL.exec(url)?.[1].toLowerCase() ?? null;
}

/** A test for https URLs whose host matches `hosts`. */
export const linkTest = (hosts) => (url) => hosts.test(httpsHostOf(url) ?? '');
