import { createHash } from 'node:crypto';

const UNREADABLE_RECORD = '{"note":"a record with no id"}';

const digest = (value) => createHash('sha1').update(JSON.stringify(value)).digest('base64url');

/**
 * One page of alerts as `{rows, nextToken, total}`. A token is good only for the filter and sort it
 * was given for; otherwise, or if a fault says so, what `badToken()` returns is thrown.
 */
export function readPage(request, world, { filter, sort, limit, skip, token, counted, badToken }) {
  const table = world.alerts[request.source];
  const query = digest([request.source, filter, sort]);
  const place = token ? world.tokens.open(token) : null;
  if (token && (place?.query !== query || request.takeFault('expiredToken'))) throw badToken();

  const size = Math.min(limit, request.settings.pageSize ?? limit);
  const { rows, next } = table.page({ filter, sort, skip, after: place?.after, limit: size });
  // Counting is the one step that reads every match, so later pages reuse the first count.
  const total = counted ? (place?.total ?? table.count(filter)) : undefined;
  if (token && request.takeFault('repeatToken')) return { rows, total, nextToken: token };
  return { rows, total, nextToken: next && world.tokens.seal({ query, after: next, total }) };
}

/** The records of a reply as JSON text, led by an unreadable one if a fault says so. */
export const withUnreadable = (request, records) =>
  request.takeFault('unreadable') ? [UNREADABLE_RECORD, ...records] : records;

/** Applies a write that came through a vendor's API, unless a fault swallows it. */
export function writeAlerts(request, world, records) {
  if (!request.takeFault('noop'))
    world.alerts[request.source].put(records, request.settings.readLagMs);
}
