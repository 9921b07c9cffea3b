const ROW_FIELDS = [
  'id',
  'source',
  'connectionId',
  'title',
  'rule',
  'severity',
  'severityScore',
  'severityRated',
  'vendorSeverity',
  'status',
  'assignee',
  'hostId',
  'hostName',
  'resourceId',
  'resourceName',
  'user',
  'detectedAt',
  'updatedAt',
];

// One storm alert can carry hundreds of indicators; rows must stay small enough to cache them all.
const MAX_ROW_INDICATORS = 24;
const MAX_ROW_INDICATOR_LENGTH = 200;

/** The part of an Alert that a list shows, searches and links by. */
export function summarise(alert) {
  const summary = {};
  for (const field of ROW_FIELDS) summary[field] = alert[field];
  summary.hostIds = alert.hosts.map((host) => host.id);
  summary.cloudInstanceIds = alert.cloudInstanceIds;
  summary.dnsNames = alert.dnsNames;
  summary.techniques = alert.techniques.flatMap(({ id, name }) => [id, name]).filter(Boolean);
  summary.indicators = alert.indicators
    .map((indicator) => indicator.value)
    .filter((value) => value.length <= MAX_ROW_INDICATOR_LENGTH)
    .slice(0, MAX_ROW_INDICATORS);
  return summary;
}
