import { defenderCloud } from './defenderCloud/index.js';
import { defenderEndpoint } from './defenderEndpoint/index.js';
import { falcon } from './falcon/index.js';
import { guardDuty } from './guardDuty/index.js';

/** Everything that the product knows about a vendor, by source code. */
export const SOURCES = Object.fromEntries(
  [falcon, defenderEndpoint, defenderCloud, guardDuty].map((source) => [source.code, source]),
);

export function sourceOf(code) {
  if (!Object.hasOwn(SOURCES, code)) {
    throw new RangeError(`Unknown source "${code}": use ${Object.keys(SOURCES).join(', ')}.`);
  }
  return SOURCES[code];
}
