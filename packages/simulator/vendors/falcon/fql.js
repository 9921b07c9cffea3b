import { EVERYTHING, FilterError, parseFilter, parseUtcTime } from '../../state/filter.js';
import { refusal } from './envelope.js';

const COMPARISONS = { '>': 'gt', '>=': 'ge', '<': 'lt', '<=': 'le' };

/** Parses Falcon's query language. `types` maps each filterable field to text, number, flag or time. */
export function parseFql(text, types) {
  if (text == null || text === '') return EVERYTHING;
  try {
    if (typeof text !== 'string') throw new FilterError('the filter is not a string');
    return parseFilter(text, { and: /\+/y, or: /,/y, readTerm: (take) => readTerm(take, types) });
  } catch (error) {
    throw error instanceof FilterError ? refusal(400, `invalid filter: ${error.message}`) : error;
  }
}

function readTerm(take, types) {
  const [, field, sign] = take(/([\w.]+):(>=|<=|>|<|!)?/y) ?? [];
  if (!Object.hasOwn(types, field)) throw new FilterError(`unknown property ${field ?? ''}`);
  const type = types[field];

  if (COMPARISONS[sign]) {
    if (!['number', 'time'].includes(type)) throw new FilterError(`${field} has no order`);
    return { field, op: COMPARISONS[sign], value: readValue(take, type) };
  }
  if (take(/'\*'/y)) return { field, op: sign ? 'in' : 'notIn', value: [null] };

  const isList = take(/\[/y);
  const value = [readValue(take, type)];
  while (isList && take(/,/y)) value.push(readValue(take, type));
  if (isList && !take(/\]/y)) throw new FilterError('a list is not closed');
  return { field, op: sign ? 'notIn' : 'in', value };
}

function readValue(take, type) {
  const pattern = { number: /(\d+)/y, flag: /(true|false)/y }[type] ?? /'((?:[^'\\]|\\.)*)'/y;
  const literal = take(pattern)?.[1];
  if (literal == null) throw new FilterError(`expected a ${type} value`);
  if (type === 'time') return parseUtcTime(literal);
  return type === 'text' ? literal.replace(/\\(.)/g, '$1') : JSON.parse(literal);
}
