// Pieces that route schemas are built from.
import { LIMITS } from '../limits.js';

/** An object with these properties and no others. */
export const object = (properties, required = []) => ({
  type: 'object',
  properties,
  required,
  additionalProperties: false,
});

export const idSchema = { type: 'string', minLength: 1, maxLength: LIMITS.idLength };
export const idParams = object({ id: idSchema }, ['id']);

export const pageQuery = {
  limit: { type: 'integer', minimum: 1, maximum: LIMITS.pageSize, default: 100 },
  cursor: { type: 'string', maxLength: 4 * LIMITS.idLength, description: 'A nextCursor' },
};

export const pageOf = (items, more = {}) =>
  object({ items: { type: 'array', items }, nextCursor: { type: ['string', 'null'] }, ...more });
