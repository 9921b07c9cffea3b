import { SEVERITIES } from './severity.js';

export const ORDERS = ['newest', 'severity'];

/** A total order, so that alerts which share a time never swap places between refreshes. */
export function newestFirst(a, b) {
  if (a.detectedAt !== b.detectedAt) return a.detectedAt < b.detectedAt ? 1 : -1;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}

/**
 * Puts alerts that are already newest first into `order`, in one pass. Severity goes by band:
 * scores from different vendors are not comparable within one.
 */
export function inOrder(alerts, order) {
  if (order === 'newest') return alerts;
  const bands = Object.fromEntries(SEVERITIES.map((severity) => [severity, []]));
  for (const alert of alerts) bands[alert.severity].push(alert);
  return [].concat(...Object.values(bands));
}
