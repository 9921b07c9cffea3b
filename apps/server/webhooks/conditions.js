// Pieces of SQL that the webhook queries share.
import { sql } from 'kysely';

/** Narrows to an endpoint's pending deliveries, in the words that only the queue's index matches. */
export const inQueueOf = (endpointId) => (query) =>
  query.where('endpointId', '=', endpointId).where('finishedAt', 'is', null);

/** `column in values`, bound as one value so that the statement is prepared once. */
export function among({ engine }, column, values) {
  return engine === 'postgres'
    ? sql`${sql.ref(column)} = any(${values}::text[])`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * The same test as `column = value`, hidden from the query planner. Neither engine has statistics
 * for a backlog that has just arrived, and would scan an endpoint's index in place of a key.
 */
export const unindexed = (column, value) => sql`${sql.ref(column)} || '' = ${value}`;

/** Narrows a query on deliveries to these events of one endpoint, found by primary key. */
export const ofEvents = (ctx, endpointId, eventIds) => (query) =>
  query.where(among(ctx, 'eventId', eventIds)).where(unindexed('endpointId', endpointId));

/** Narrows to one type of event. The rarer types have an index, which needs its own words. */
export const ofType = (eventType) => (query) =>
  query
    .where('eventType', '=', eventType)
    .$if(eventType !== 'alert.created', (rare) =>
      rare.where('eventType', '<>', sql.lit('alert.created')),
    );
