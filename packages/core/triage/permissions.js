import { isOpen } from '../alerts/status.js';
import { sourceOf } from '../sources/registry.js';

/** Least powerful first. */
export const ROLES = ['viewer', 'member', 'admin'];

export const hasRole = (role, minimum) => ROLES.indexOf(role) >= ROLES.indexOf(minimum);

const hasHost = (alert) => alert.hostId != null;
const MAKES_SENSE = {
  ack: (alert) => isOpen(alert.status) && alert.status !== 'acknowledged',
  archive: (alert) => alert.status !== 'archived',
  unarchive: (alert) => alert.status === 'archived',
  isolate: hasHost,
  release: hasHost,
};

export function allowedActions(role, alert) {
  if (!hasRole(role, 'member')) return [];
  return sourceOf(alert.source).actions.filter((action) => MAKES_SENSE[action]?.(alert) ?? true);
}

export function allowedStatuses(alert) {
  return sourceOf(alert.source).statuses.filter((status) => status !== alert.status);
}

const CONTAINMENT_CHOICES = {
  normal: ['isolate'],
  contained: ['release'],
  containing: [],
  releasing: [],
  failed: ['isolate', 'release'],
};

export function containmentActions(role, host) {
  if (!hasRole(role, 'member')) return [];
  return CONTAINMENT_CHOICES[host.containmentUncertain ? 'failed' : host.containment];
}

/** Whether the request needs a confirmation and a device check. */
export function isDestructive({ action, status }, { bulk = false } = {}) {
  if (action === 'status') return bulk && !isOpen(status);
  return ['isolate', 'release', 'archive'].includes(action);
}
