import { searchText } from '#core/alerts/search.js';
import { SEVERITIES } from '#core/alerts/severity.js';
import { isOpen } from '#core/alerts/status.js';
import { summarise } from '#core/alerts/summary.js';

/** Higher is more severe, so that every sort key descends. */
export const severityRank = (severity) => SEVERITIES.length - SEVERITIES.indexOf(severity);
export const severityOfRank = (rank) => SEVERITIES[SEVERITIES.length - rank];

/** A resource id as it is indexed. PostgreSQL caps an index entry, and ids differ at the end. */
export const resourceKey = (resourceId) => resourceId?.slice(-800);

export function toListRow(orgId, alert, { changeNumber, now }) {
  const summary = summarise(alert);
  const otherHostIds = summary.hostIds.slice(1);
  return {
    orgId,
    id: alert.id,
    connectionId: alert.connectionId,
    source: alert.source,
    severityRank: severityRank(alert.severity),
    status: alert.status,
    assignee: alert.assignee?.toLowerCase(),
    hostId: alert.hostId,
    otherHostIds: otherHostIds.length > 0 ? `\n${otherHostIds.join('\n')}\n` : null,
    resourceId: resourceKey(alert.resourceId),
    detectedAt: Date.parse(alert.detectedAt),
    closedAt: isOpen(alert.status) ? null : now,
    changeNumber,
    searchText: searchText(summary),
    summary: JSON.stringify(summary),
  };
}
