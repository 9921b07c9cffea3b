import { isAtLeast } from './severity.js';

// A group never spans sources: two vendors' "web-01" may be different machines.
const GROUPERS = {
  host: {
    key: (alert) => alert.hostId ?? alert.resourceId ?? alert.hostName,
    label: (alert) => alert.hostName ?? alert.resourceName ?? alert.resourceId ?? alert.hostId,
  },
  rule: {
    key: (alert) => alert.rule ?? alert.title,
    label: (alert) => alert.rule ?? alert.title,
  },
};

export const GROUPINGS = ['none', ...Object.keys(GROUPERS)];

/**
 * Gathers alerts into `{id, label, source, alerts, worst, unacknowledged, detectedAt}`, each group
 * where its first alert stood. An alert with nothing to be grouped by is a group of one.
 */
export function groupAlerts(alerts, grouping) {
  const { key, label } = GROUPERS[grouping];
  const groups = [];
  const bySource = {};
  for (const alert of alerts) {
    const known = (bySource[alert.source] ??= new Map());
    const shared = key(alert) ?? alert.id;
    let group = known.get(shared);
    if (!group) {
      group = {
        id: `${grouping}:${alert.source}:${shared}`,
        label: label(alert),
        source: alert.source,
        alerts: [],
        worst: alert,
        unacknowledged: 0,
        detectedAt: alert.detectedAt,
      };
      known.set(shared, group);
      groups.push(group);
    }
    group.alerts.push(alert);
    if (alert.status === 'new') group.unacknowledged += 1;
    if (!isAtLeast(group.worst.severity, alert.severity)) group.worst = alert;
    if (alert.detectedAt > group.detectedAt) group.detectedAt = alert.detectedAt;
  }
  return groups;
}
