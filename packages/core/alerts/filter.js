import { OPEN_STATUSES } from './status.js';

/** Values within a facet add up and facets narrow each other. An empty facet lets everything in. */
export const DEFAULT_FILTER = {
  severities: [],
  sources: [],
  connectionIds: [],
  statuses: OPEN_STATUSES,
  mine: false,
};

const FACET_FIELDS = {
  severities: 'severity',
  sources: 'source',
  connectionIds: 'connectionId',
  statuses: 'status',
};
const FACETS = Object.keys(FACET_FIELDS);

/** Vendors hold an assignee as an e-mail address or as a name, in any case. */
function assignedTo(me) {
  const names = [me?.email, me?.displayName].filter(Boolean).map((name) => name.toLowerCase());
  return ({ assignee }) => assignee != null && names.includes(assignee.toLowerCase());
}

export function filterAlerts(alerts, filter, me) {
  const { severities, sources, connectionIds, statuses, mine } = filter;
  const isMine = assignedTo(me);
  // Spelled out, since this runs over every alert on each change.
  return alerts.filter(
    (alert) =>
      allows(statuses, alert.status) &&
      allows(severities, alert.severity) &&
      allows(sources, alert.source) &&
      allows(connectionIds, alert.connectionId) &&
      (!mine || isMine(alert)),
  );
}

const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);

/**
 * For each choice, how many alerts it stands for under the rest of the filter:
 * `{severities: {high: 3, …}, sources, connectionIds, statuses, mine: 2}`.
 */
export function countChoices(alerts, filter, me) {
  const counts = { mine: filterAlerts(alerts, { ...filter, mine: true }, me).length };
  for (const [facet, field] of Object.entries(FACET_FIELDS)) {
    const tally = (counts[facet] = {});
    for (const alert of filterAlerts(alerts, { ...filter, [facet]: [] }, me)) {
      tally[alert[field]] = (tally[alert[field]] ?? 0) + 1;
    }
  }
  return counts;
}

export function toggleChoice(filter, facet, value) {
  const chosen = filter[facet];
  const next = chosen.includes(value) ? chosen.filter((one) => one !== value) : [...chosen, value];
  return { ...filter, [facet]: next };
}

/** The facets, and 'mine', in which a filter differs from another. */
export function differences(filter, other = DEFAULT_FILTER) {
  const sameSet = (a, b) => a.length === b.length && a.every((value) => b.includes(value));
  const facets = FACETS.filter((facet) => !sameSet(filter[facet], other[facet]));
  return filter.mine === other.mine ? facets : [...facets, 'mine'];
}

/** A remembered filter may name a connection that is gone, which would hide everything unseen. */
export function withKnownConnections(filter, knownIds) {
  const known = filter.connectionIds.filter((id) => knownIds.includes(id));
  return known.length === filter.connectionIds.length
    ? filter
    : { ...filter, connectionIds: known };
}
