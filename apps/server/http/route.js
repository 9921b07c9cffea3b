import { idParams } from './schemas.js';

/** A route's options: the least role that may call it, what it does, and its schemas. */
export const route = (access, summary, schema = {}) => ({
  config: { access, replies: { '2xx': { description: 'Done' } } },
  schema: { summary, ...schema },
});

/** The same, for a path that ends in `:id`. */
export const routeById = (access, summary, schema = {}) =>
  route(access, summary, { params: idParams, ...schema });

/** A list that is short enough to send whole. */
export const wholeList = (items) => ({ items, nextCursor: null });
