import { isoTime } from '../../clock.js';
import { queryString } from '../http/urls.js';
import { readRecordsInTurns } from '../listing/page.js';
import { timesOf, walkListing } from '../listing/walk.js';
import { READ_ALERTS } from './client.js';
import { normalise } from './normalise.js';

// Graph silently clamps anything larger, and a clamped page would pass for the last.
const PAGE_SIZE = 1000;

// Without this the list has every Defender product, and repeats Defender for Cloud's alerts.
const ENDPOINT_ONLY = "serviceSource eq 'microsoftDefenderForEndpoint'";

export const ALERTS_PATH = '/v1.0/security/alerts_v2';

export function alertsQuery({ from, condition, size }) {
  const changed = from != null && `lastUpdateDateTime ge ${isoTime(from)}`;
  return `${ALERTS_PATH}?${queryString({
    $filter: [ENDPOINT_ONLY, changed, condition].filter(Boolean).join(' and '),
    $orderby: 'lastUpdateDateTime asc',
    $top: size,
  })}`;
}

/**
 * Graph's links count records to skip. That fails when deep, and loses a record whenever an earlier
 * one is updated and moves to the end. So each page is a new query from the last page's time, and
 * links are followed only through a run of alerts that share one time.
 */
export function listAlerts(transport, graph, { since = null, condition }) {
  // The update times seen on pages whose link was followed, and where the first such query began.
  const skippedOver = new Map();
  let linkedFrom = null;
  let slipped = false;
  let ordered = true;
  let probing = false;

  async function readPage({ bound, token, size }) {
    const from = bound || since;
    const top = probing ? Math.ceil(size / 2) : size;
    const target = token ?? alertsQuery({ from, condition, size: top });
    const { records, next, vendorTime } = await graph.list(target, READ_ALERTS);
    const page = { ...(await readRecordsInTurns(normalise, records)), vendorTime };
    const times = timesOf(page.alerts, 'updatedAt');
    const latest = times[times.length - 1];

    // The order is not documented. If it is ever ignored, only the links can be trusted.
    ordered &&= times.every((time, index) => index === 0 || time >= times[index - 1]);
    slipped ||= page.alerts.some(
      ({ id, updatedAt }) => (skippedOver.get(id) ?? updatedAt) !== updatedAt,
    );
    // A query's full first page may lack its link. A page that a link led to is believed.
    const hasMore = Boolean(next) || (!token && records.length >= top);
    const advanced = ordered && latest > Math.max(from ?? 0, times[0]);
    // If such a page is all one time, only a smaller one shows whether links are given at all.
    probing = hasMore && !next && !advanced;

    if (next && !advanced) {
      linkedFrom ??= (ordered && latest) || from || 0;
      for (const { id, updatedAt } of page.alerts) skippedOver.set(id, updatedAt);
      return { ...page, next, bound: ordered ? latest : (since ?? 0) };
    }
    if (hasMore) return { ...page, again: true, bound: ordered ? latest : (since ?? 0) };
    if (!slipped) return page;

    // A record that a link skipped over has moved, so the link skipped one too many.
    const rewound = { ...page, again: true, bound: linkedFrom };
    [linkedFrom, slipped] = [null, false];
    skippedOver.clear();
    return rewound;
  }

  return walkListing(transport, { pageSize: PAGE_SIZE, readPage });
}
