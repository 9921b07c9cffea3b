import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

// raw is left out because Defender for Cloud renumbers it on every call.
function contentOf(alert) {
  const { raw, rawCut, updatedAt, connectionId, ...content } = alert;
  return JSON.stringify(content);
}

export const hasSameContent = (one, other) => contentOf(one) === contentOf(other);

/** Lets a poll pass over an unchanged record without loading the stored alert. */
export function fingerprintOf(alert) {
  return bytesToHex(sha256(utf8ToBytes(alert.updatedAt + contentOf(alert)))).slice(0, 20);
}
