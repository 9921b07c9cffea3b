// What the simulator reads from each vendor's records. Injected records can lack anything but an
// id, so nothing here trusts a field's presence or type. A missing time counts as time of arrival.

const text = (value) => (typeof value === 'string' && value !== '' ? value : null);
const number = (value) => (value == null || Number.isNaN(Number(value)) ? null : Number(value));
const list = (value) => (Array.isArray(value) ? value : []);
const capitalise = (value) => text(value)?.replace(/^./, (first) => first.toUpperCase());

function time(value, fallback) {
  const ms = typeof value === 'string' ? Date.parse(value) : NaN;
  return Number.isNaN(ms) ? fallback : ms;
}

const falcon = {
  idField: 'composite_id',
  updatedField: 'updated_timestamp',
  idOf: (alert) => text(alert.composite_id),
  fieldsOf: (alert, now) => ({
    composite_id: alert.composite_id,
    aggregate_id: text(alert.aggregate_id),
    agent_id: text(alert.agent_id),
    cid: text(alert.cid),
    product: text(alert.product),
    type: text(alert.type),
    status: text(alert.status)?.toLowerCase() ?? 'new',
    severity: number(alert.severity),
    tags: list(alert.tags),
    assigned_to_name: text(alert.assigned_to_name),
    show_in_ui: String(alert.show_in_ui) !== 'false',
    timestamp: time(alert.timestamp, now),
    created_timestamp: time(alert.created_timestamp, now),
    updated_timestamp: time(alert.updated_timestamp, now),
  }),
  hostIdField: 'device_id',
  hostsOf(alert) {
    const ids = [alert.device?.device_id, alert.agent_id, alert.source_endpoint_sensor_id];
    return ids.filter(text).map((id) => ({
      cid: alert.cid,
      hostname: alert.host_name ?? alert.source_endpoint_host_name ?? list(alert.host_names)[0],
      ...(id === (text(alert.device?.device_id) ?? alert.agent_id) && alert.device),
      device_id: id,
      // The alert's copy is a snapshot from the time of detection.
      status: 'normal',
    }));
  },
};

const defenderEndpoint = {
  idField: 'id',
  updatedField: 'lastUpdateDateTime',
  idOf: (alert) => text(alert.id),
  fieldsOf: (alert, now) => ({
    assignedTo: text(alert.assignedTo),
    classification: text(alert.classification),
    determination: text(alert.determination),
    severity: text(alert.severity) ?? 'unknown',
    status: text(alert.status) ?? 'new',
    serviceSource: text(alert.serviceSource) ?? 'microsoftDefenderForEndpoint',
    createdDateTime: time(alert.createdDateTime, now),
    lastUpdateDateTime: time(alert.lastUpdateDateTime, now),
  }),
  hostIdField: 'id',
  hostsOf: (alert) =>
    list(alert.evidence)
      .filter((item) => text(item?.mdeDeviceId))
      // Files and processes carry the id too, but the device item describes the machine.
      .sort((a, b) => Boolean(b.deviceDnsName) - Boolean(a.deviceDnsName))
      .map((item) => ({
        id: item.mdeDeviceId,
        computerDnsName: item.deviceDnsName ?? item.hostName ?? null,
        osPlatform: item.osPlatform ?? 'Other',
        version: item.version ?? null,
        osBuild: item.osBuild ?? null,
        firstSeen: item.firstSeenDateTime ?? alert.createdDateTime ?? null,
        lastSeen: alert.lastActivityDateTime ?? alert.createdDateTime ?? null,
        lastIpAddress: item.lastIpAddress ?? null,
        lastExternalIpAddress: item.lastExternalIpAddress ?? null,
        healthStatus: capitalise(item.healthStatus) ?? 'Active',
        riskScore: capitalise(item.riskScore) ?? 'None',
        onboardingStatus: 'Onboarded',
        mergedIntoMachineId: null,
        machineTags: list(item.tags),
        vmMetadata: item.vmMetadata ?? null,
      })),
};

const idSegment = (alert, pattern) => text(alert.id)?.match(pattern)?.[1] ?? null;
const nameInId = (alert) => idSegment(alert, /\/alerts\/([^/]+)$/i);

const defenderCloud = {
  idField: 'name',
  updatedField: 'startTimeUtc',
  idOf: (alert) => text(alert.name) ?? nameInId(alert),
  fieldsOf: (alert, now) => ({
    nameInId: nameInId(alert),
    location: idSegment(alert, /\/locations\/([^/]+)/i)?.toLowerCase() ?? 'centralus',
    resourceGroup: idSegment(alert, /\/resourceGroups\/([^/]+)/i)?.toLowerCase() ?? null,
    startTimeUtc: time(alert.properties?.startTimeUtc, now),
  }),
  hostsOf: () => [],
};

const guardDuty = {
  idField: 'id',
  updatedField: 'updatedAt',
  idOf: (finding) => text(finding.id),
  fieldsOf: (finding, now) => ({
    id: finding.id,
    type: text(finding.type),
    accountId: text(finding.accountId),
    region: text(finding.region),
    severity: number(finding.severity),
    'resource.resourceType': text(finding.resource?.resourceType),
    'resource.instanceDetails.instanceId': text(finding.resource?.instanceDetails?.instanceId),
    'service.archived': String(String(finding.service?.archived) === 'true'),
    createdAt: time(finding.createdAt, now),
    updatedAt: time(finding.updatedAt, now),
  }),
  hostsOf: () => [],
};

export const SHAPES = { E1: falcon, E2: defenderEndpoint, C1: defenderCloud, C2: guardDuty };
