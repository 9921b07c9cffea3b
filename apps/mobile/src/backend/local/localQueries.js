import { useAlerts } from '~/stores/alerts';

const AUDIT_PAGE = 50;

/** The alerts on a host or resource. The list's rows are all there are, and it filters them itself. */
export const findAlerts = ({ hostId, resourceId }) =>
  useAlerts
    .getState()
    .all()
    .filter((alert) => !hostId || alert.hostIds.includes(hostId))
    .filter((alert) => !resourceId || alert.resourceId === resourceId);

const placeOf = ({ at, id }) => `${at} ${id}`;

/** Newest first. The cursor is a record's place, so records added meanwhile shift nothing. */
export function listAudit(actions, { action, result, cursor } = {}) {
  const matching = [...actions.values()]
    .filter((record) => !action || action.split(',').includes(record.action))
    .filter((record) => !result || record.result === result)
    .filter((record) => !cursor || placeOf(record) < cursor)
    .sort((a, b) => (placeOf(a) < placeOf(b) ? 1 : -1));
  const items = matching.slice(0, AUDIT_PAGE);
  return { items, nextCursor: matching.length > AUDIT_PAGE ? placeOf(items.at(-1)) : null };
}
