import { isoTime } from '../../clock.js';

const ISO = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d))?$/i;
// What vendors nearly always send, on days that every month has: it needs no trip through Date.
const PLAIN_UTC =
  /^20\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3,9}Z$/;
const DIGITS = /^\d+(\.\d+)?$/;

// Outside these lie placeholders such as 0 and 0001-01-01, not times at which anything happened.
const EARLIEST = Date.UTC(1990, 0, 1);
const LATEST = Date.UTC(9000, 0, 1);

/** Stands in when a record has no readable time; the engine puts the time of first sight there. */
export const NO_TIME = isoTime(0);

/** ISO text with any number of fraction digits, or epoch digits, as ISO UTC with milliseconds. */
export function readTime(value) {
  if (typeof value === 'string' && PLAIN_UTC.test(value)) return `${value.slice(0, 23)}Z`;
  const ms = toMilliseconds(value);
  return ms >= EARLIEST && ms < LATEST ? isoTime(ms) : null;
}

function toMilliseconds(value) {
  if (typeof value === 'number') return fromEpoch(value);
  if (typeof value !== 'string') return NaN;
  const match = ISO.exec(value.trim());
  if (!match) return DIGITS.test(value) ? fromEpoch(Number(value)) : NaN;
  const [, day, time, fraction = '', hours, minutes] = match;
  const zone = hours ? `${hours}:${minutes}` : 'Z';
  return Date.parse(`${day}T${time}.${fraction.slice(0, 3).padEnd(3, '0')}${zone}`);
}

// The size tells the unit: seconds, milliseconds, microseconds or nanoseconds.
function fromEpoch(count) {
  if (count < 1e11) return Math.round(count * 1000);
  if (count < 1e14) return count;
  return count / (count < 1e17 ? 1e3 : 1e6);
}
