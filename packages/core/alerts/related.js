// Alerts are linked here, never merged: each keeps its own id, status and actions.
// Everything in this file works on list rows (see summary.js).
import { isOpen } from './status.js';

/** Strongest first. Only `dns` is a guess. */
const LINKS = ['host', 'resource', 'instance', 'dns'];

const EC2_INSTANCE = /^i-[0-9a-f]+$/;

// Short names and addresses are reused all over an estate, so they link nothing.
const isFullDnsName = (name) =>
  /^[^.:]+(\.[^.:]+)+$/.test(name) && !/^[\d.]+$/.test(name) && !name.startsWith('localhost.');

function onlyEc2Instance({ cloudInstanceIds, hostIds }) {
  const single = cloudInstanceIds.length === 1 && hostIds.length <= 1;
  return single && EC2_INSTANCE.test(cloudInstanceIds[0]) ? cloudInstanceIds[0] : null;
}

// EC2 derives private DNS names from addresses, which repeat from one VPC to the next.
function areOtherInstances(one, other) {
  const ids = [onlyEc2Instance(one), onlyEc2Instance(other)];
  return ids.every(Boolean) && ids[0] !== ids[1];
}

const overlaps = (ours, theirs) => ours.some((value) => theirs.includes(value));

function linkBetween(subject, alert) {
  if (overlaps(subject.hostIds, alert.hostIds)) return 'host';
  if (subject.resourceId && subject.resourceId === alert.resourceId) return 'resource';
  if (overlaps(subject.cloudInstanceIds, alert.cloudInstanceIds)) return 'instance';
  if (overlaps(subject.dnsNames, alert.dnsNames) && !areOtherInstances(subject, alert))
    return 'dns';
  return null;
}

function openThenNewest(one, other) {
  return (
    isOpen(other.status) - isOpen(one.status) ||
    Date.parse(other.detectedAt) - Date.parse(one.detectedAt)
  );
}

/**
 * The other alerts about the subject's machine or resource, as `[{link, alerts}]`. Each alert
 * appears once, under its strongest link. The subject is a list row or a `machineBehind` result.
 */
export function relatedAlerts(subject, rows) {
  const identity = { ...subject, dnsNames: subject.dnsNames.filter(isFullDnsName) };
  const groups = LINKS.map((link) => ({ link, alerts: [] }));
  for (const row of rows) {
    const link = row.id === subject.id ? null : linkBetween(identity, row);
    if (link) groups[LINKS.indexOf(link)].alerts.push(row);
  }
  for (const group of groups) group.alerts.sort(openThenNewest);
  return groups.filter((group) => group.alerts.length > 0);
}

/** What the alerts on a host or a resource say about which machine it is. */
export function machineBehind({ hostId = null, resourceId = null }, rows) {
  // A key or a bucket is no machine, though its alerts may name one that used it.
  const isAboutIt = (row) =>
    hostId
      ? row.hostIds[0] === hostId
      : row.resourceId === resourceId && row.cloudInstanceIds.includes(resourceId.toLowerCase());
  // An alert that spans machines does not say which name belongs to which.
  const witnesses = rows.filter((row) => row.hostIds.length <= 1 && isAboutIt(row));
  const gather = (field) => [...new Set(witnesses.flatMap((row) => row[field]))];
  return {
    hostIds: hostId ? [hostId] : [],
    resourceId,
    cloudInstanceIds: gather('cloudInstanceIds'),
    dnsNames: gather('dnsNames'),
  };
}

/** For each of an Alert's indicators, in order, the other alerts that carry the same value. */
export function alertsSharingIndicators(alert, rows) {
  const keys = alert.indicators.map(({ value }) => value.toLowerCase());
  const sharers = new Map(keys.map((key) => [key, []]));
  for (const row of rows) {
    if (row.id === alert.id) continue;
    for (const value of row.indicators) {
      const found = sharers.get(value.toLowerCase());
      if (found && found[found.length - 1] !== row) found.push(row);
    }
  }
  for (const found of sharers.values()) found.sort(openThenNewest);
  return keys.map((key) => sharers.get(key));
}
