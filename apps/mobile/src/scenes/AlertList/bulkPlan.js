import { isOpen } from '@secops/core/alerts/status.js';
import { sourceOf } from '@secops/core/sources/registry.js';

export const ACKNOWLEDGE = { action: 'ack' };

export const resultingStatus = (request) => request.status ?? 'acknowledged';

function standing(alert, request) {
  const status = resultingStatus(request);
  const { actions, statuses } = sourceOf(alert.source);
  if (alert.status === status) return 'already';
  if (request.action !== 'ack') return statuses.includes(status) ? 'send' : 'unsupported';
  if (!isOpen(alert.status)) return 'closed';
  return actions.includes('ack') || statuses.includes(status) ? 'send' : 'unsupported';
}

/** Sorts a selection into the alerts to send the request for, and the rest by why not. */
export function planBulk(alerts, request) {
  const plan = { send: [], already: [], unsupported: [], closed: [] };
  for (const alert of alerts) plan[standing(alert, request)].push(alert);
  return plan;
}
