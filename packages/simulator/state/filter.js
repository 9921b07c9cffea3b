// Every vendor's filter syntax is parsed into one tree: `{all: [...]}`, `{any: [...]}` or
// `{field, op, value}`, tested against the searchable fields of a record.

const isAmong = (held, wanted) =>
  Array.isArray(held) ? held.some((item) => wanted.includes(item)) : wanted.includes(held ?? null);

const OPERATORS = {
  in: isAmong,
  notIn: (held, wanted) => !isAmong(held, wanted),
  gt: (held, limit) => held != null && held > limit,
  ge: (held, limit) => held != null && held >= limit,
  lt: (held, limit) => held != null && held < limit,
  le: (held, limit) => held != null && held <= limit,
};

export const EVERYTHING = { all: [] };

export class FilterError extends Error {}

export function matches(filter, fields) {
  if (filter.all) return filter.all.every((part) => matches(part, fields));
  if (filter.any) return filter.any.some((part) => matches(part, fields));
  return OPERATORS[filter.op](fields[filter.field], filter.value);
}

/** The value of `field` below which nothing can match. */
export function lowerBound(filter, field) {
  const boundsOf = (parts) => parts.map((part) => lowerBound(part, field));
  if (filter.all) return Math.max(...boundsOf(filter.all));
  if (filter.any) return Math.min(...boundsOf(filter.any));
  return filter.field === field && ['gt', 'ge'].includes(filter.op) ? filter.value : -Infinity;
}

/**
 * Parses terms joined by AND and OR and grouped by brackets. `syntax` holds sticky patterns for the
 * two joiners and `readTerm(take)`, where `take(pattern)` consumes a match or returns null.
 */
export function parseFilter(text, syntax) {
  let at = 0;
  function take(pattern) {
    while (text[at] === ' ') at += 1;
    pattern.lastIndex = at;
    const match = pattern.exec(text);
    if (match) at = pattern.lastIndex;
    return match;
  }
  function readJoined(joiner, read) {
    const parts = [read()];
    while (take(joiner)) parts.push(read());
    return parts;
  }
  const readAny = () => ({ any: readJoined(syntax.or, readAll) });
  const readAll = () => ({ all: readJoined(syntax.and, readGroup) });
  function readGroup() {
    if (!take(/\(/y)) return syntax.readTerm(take);
    const inner = readAny();
    if (!take(/\)/y)) throw new FilterError('a bracket is not closed');
    return inner;
  }

  const filter = readAny();
  if (!take(/$/y)) throw new FilterError(`syntax error at position ${at}`);
  return filter;
}

export function parseUtcTime(text) {
  const ms = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?Z$/.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(ms)) throw new FilterError(`${text} is not a UTC time`);
  return ms;
}
