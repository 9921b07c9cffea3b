import { groupAlerts } from '@secops/core/alerts/group.js';

const alertRow = (alert) => ({ type: 'alert', key: alert.id, alert });

/** The first `limit` rows of the list, with the alerts of each `expanded` group beneath it. */
export function buildRows(alerts, { grouping, expanded, limit }) {
  if (grouping === 'none') return alerts.slice(0, limit).map(alertRow);

  const rows = [];
  for (const group of groupAlerts(alerts, grouping)) {
    if (rows.length >= limit) break;
    if (group.alerts.length === 1) {
      rows.push(alertRow(group.alerts[0]));
      continue;
    }
    const open = expanded.includes(group.id);
    rows.push({ type: 'group', key: group.id, group, open });
    for (const alert of open ? group.alerts.slice(0, limit - rows.length) : []) {
      rows.push({ ...alertRow(alert), nested: true });
    }
  }
  return rows;
}
