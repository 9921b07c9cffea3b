import { isOpen } from '@secops/core/alerts/status.js';
import { useAlerts } from '~/stores/alerts';

const FIND_LIMIT = 200;
const AUDIT_PAGE = 50;

const listed = (value) => String(value).split(',');

const STATUS_GROUPS = { all: () => true, open: isOpen, closed: (status) => !isOpen(status) };

const MATCHERS = {
  status: (alert, wanted) =>
    STATUS_GROUPS[wanted]?.(alert.status) ?? listed(wanted).includes(alert.status),
  severity: (alert, wanted) => listed(wanted).includes(alert.severity),
  source: (alert, wanted) => listed(wanted).includes(alert.source),
  connectionId: (alert, wanted) => listed(wanted).includes(alert.connectionId),
  assignee: (alert, wanted) => alert.assignee?.toLowerCase() === wanted.toLowerCase(),
  hostId: (alert, wanted) => alert.hostIds.includes(wanted),
  resourceId: (alert, wanted) => alert.resourceId === wanted,
  q: (alert, wanted) =>
    [
      alert.title,
      alert.hostName,
      alert.user,
      alert.resourceName,
      alert.techniques,
      alert.indicators,
    ]
      .join('\n')
      .toLowerCase()
      .includes(wanted.trim().toLowerCase()),
};

/** The server's alert query, answered from the rows on the device, which are all there are. */
export function findAlerts({ limit = FIND_LIMIT, ...query }) {
  const tests = Object.entries(query).filter(([name, wanted]) => MATCHERS[name] && wanted?.length);
  return useAlerts
    .getState()
    .all()
    .filter((alert) => tests.every(([name, wanted]) => MATCHERS[name](alert, wanted)))
    .slice(0, limit);
}

const placeOf = ({ at, id }) => `${at} ${id}`;

/** Newest first. The cursor is a record's place, so records added meanwhile shift nothing. */
export function listAudit(actions, { action, result, cursor } = {}) {
  const matching = [...actions.values()]
    .filter((record) => !action || listed(action).includes(record.action))
    .filter((record) => !result || record.result === result)
    .filter((record) => !cursor || placeOf(record) < cursor)
    .sort((a, b) => (placeOf(a) < placeOf(b) ? 1 : -1));
  const items = matching.slice(0, AUDIT_PAGE);
  return { items, nextCursor: matching.length > AUDIT_PAGE ? placeOf(items.at(-1)) : null };
}
