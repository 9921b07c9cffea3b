import { invalid } from './ApiError.js';

const CHECKS = { number: Number.isSafeInteger, string: (value) => typeof value === 'string' };

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** The values of a cursor, which must be of these types ('number' or 'string'). Null for none. */
export function decodeCursor(cursor, types) {
  if (!cursor) return null;
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    const fits = types.every((type, index) => CHECKS[type](values[index]));
    if (fits && Array.isArray(values) && values.length === types.length) return values;
  } catch {
    // Refused below, like any other cursor that this list did not give out.
  }
  throw invalid('cursor is not one that this list gave out.');
}

/** Splits `limit + 1` rows into a page and the cursor that `keyOf` makes from its last row. */
export function toPage(rows, limit, keyOf) {
  const nextCursor = rows.length > limit ? encodeCursor(keyOf(rows[limit - 1])) : null;
  return { rows: rows.slice(0, limit), nextCursor };
}
