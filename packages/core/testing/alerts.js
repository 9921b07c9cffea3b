import { rateSeverity } from '../alerts/severity.js';

/** A valid Alert. `score` sets the three severity fields, and `host` the three host fields. */
export function makeAlert({ source = 'E1', nativeId = 'a1', score = 55, host, ...fields } = {}) {
  const hosts = host ? [{ id: `${source}:${host}`, hostname: host, os: 'Windows 11' }] : [];
  return {
    id: `${source}:${nativeId}`,
    source,
    nativeId,
    connectionId: null,
    title: `Alert ${nativeId}`,
    description: null,
    rule: null,
    ...rateSeverity(score),
    vendorSeverity: null,
    status: 'new',
    vendorStatus: null,
    acknowledgement: null,
    assignee: null,
    hostId: hosts[0]?.id ?? null,
    hostName: host ?? null,
    hosts,
    resourceId: null,
    resourceName: null,
    resourceType: null,
    cloudInstanceIds: [],
    dnsNames: [],
    user: null,
    outcome: null,
    outcomeText: null,
    processChain: [],
    tactics: [],
    techniques: [],
    indicators: [],
    remediation: [],
    facts: [],
    occurrenceCount: 1,
    vendorComments: [],
    detectedAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    deepLink: null,
    raw: { id: nativeId },
    rawCut: false,
    ...fields,
  };
}

export function makeHost({ source = 'E1', nativeId = 'ws-1', ...fields } = {}) {
  return {
    id: `${source}:${nativeId}`,
    source,
    nativeId,
    connectionId: null,
    hostname: nativeId,
    os: 'Windows 11',
    role: null,
    containment: 'normal',
    containmentUncertain: false,
    containmentNote: null,
    lastSeenAt: null,
    ...fields,
  };
}
