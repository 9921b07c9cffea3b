import { EVERYTHING, FilterError, parseFilter, parseUtcTime } from '../../state/filter.js';

/**
 * Parses `$filter`. `types` maps each filterable property to 'text', 'time' or its enum members.
 * Throws what `invalid(message)` returns.
 */
export function parseODataFilter(text, types, invalid) {
  if (text == null) return EVERYTHING;
  try {
    return parseFilter(text, {
      and: /and\b/y,
      or: /or\b/y,
      readTerm: (take) => readTerm(take, types),
    });
  } catch (error) {
    throw error instanceof FilterError ? invalid(`Invalid filter clause: ${error.message}`) : error;
  }
}

function readTerm(take, types) {
  const [, field, op] = take(/(\w+) +(eq|ne|gt|ge|lt|le|in)\b/y) ?? [];
  if (!field) throw new FilterError('expected a property and an operator');
  if (!Object.hasOwn(types, field)) throw new FilterError(`${field} is not filterable`);
  const type = types[field];

  if (op === 'in') {
    if (!take(/\(/y)) throw new FilterError('expected a list');
    const value = [readValue(take, type)];
    while (take(/,/y)) value.push(readValue(take, type));
    if (!take(/\)/y)) throw new FilterError('a list is not closed');
    return { field, op, value };
  }
  const value = readValue(take, type);
  if (op === 'eq' || op === 'ne')
    return { field, op: op === 'eq' ? 'in' : 'notIn', value: [value] };
  if (type !== 'time') throw new FilterError(`${field} has no order`);
  return { field, op, value };
}

function readValue(take, type) {
  if (type === 'time') return parseUtcTime(take(/[^\s)]*/y)[0]);
  if (take(/null\b/y)) return null;
  const value = take(/'((?:[^']|'')*)'/y)?.[1].replaceAll("''", "'");
  if (value == null) throw new FilterError('expected a value in single quotes');
  if (Array.isArray(type) && !type.includes(value)) {
    throw new FilterError(`'${value}' is not a valid enumeration constant`);
  }
  return value;
}

/** Reads `$top` or `$skip`. */
export function countOption(query, name, least, invalid) {
  const text = query.get(name);
  if (text == null) return null;
  if (!/^\d+$/.test(text) || Number(text) < least) throw invalid(`Invalid value for ${name}.`);
  return Number(text);
}

/** The request's own URL with `changes` applied to its query; a null value removes an option. */
export function linkWith({ host, path, query }, changes) {
  const options = Object.entries({ ...Object.fromEntries(query), ...changes })
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `https://${host}${path}?${options.join('&')}`;
}
