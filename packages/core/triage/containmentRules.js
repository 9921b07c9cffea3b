import { timelineEntry } from '../alerts/timeline.js';
import { isoTime } from '../clock.js';
import { sourceOf } from '../sources/registry.js';
import { settleRecord } from './records.js';

/**
 * A stored host is `{ host, tracking }`. Tracking follows one request until its true end is known:
 * `{ record, ref, overdue }`, with the vendor's id for the request in ref.
 */

export const CONFIRM_WITHIN_MS = 5 * 60_000;

export const PATHS = {
  isolate: { pending: 'containing', done: 'contained', verb: 'isolated' },
  release: { pending: 'releasing', done: 'normal', verb: 'released' },
};

export const isPending = ({ containment }) => ['containing', 'releasing'].includes(containment);

export const hasReached = (host, action) =>
  host.containment === PATHS[action].done && !host.containmentUncertain;

export const inState = (host, containment, containmentNote = null) => ({
  ...host,
  containment,
  containmentUncertain: false,
  containmentNote,
});

/** The change set that stores a host, and announces it if its containment moved. */
export function hostChanges(before, host, tracking) {
  const moved = before && before.containment !== host.containment;
  return {
    hosts: [{ host, tracking }],
    events: moved ? [{ type: 'host.containment_changed', host }] : [],
  };
}

/** The same, with the request's ActionRecord and a line on the timeline of the alert it came from. */
export function requestChanges(before, host, tracking, record, now) {
  const { alertId, reason } = record.detail;
  const entry = timelineEntry(alertId, record.action, isoTime(now), {
    id: `${record.id}:${record.result}`,
    actor: record.actor,
    from: host.hostname,
    to: host.containment,
    body: record.error ?? (record.result === 'pending' ? reason : null),
    syncedToSource: !record.error,
  });
  return {
    ...hostChanges(before, host, tracking),
    actions: [record],
    timeline: alertId ? [entry] : [],
  };
}

export function failureChanges({ host }, record, message, now, tracking = null) {
  return requestChanges(
    host,
    inState(host, 'failed', message),
    tracking,
    settleRecord(record, message),
    now,
  );
}

/**
 * The change set after asking the vendor about a tracked host.
 * seen: `{ host, failure }`; either is missing when the vendor did not say.
 */
export function progressChanges(stored, seen, now) {
  const { host: before, tracking } = stored;
  const { record } = tracking;

  if (seen.host && hasReached(seen.host, record.action)) {
    // The first record stays failed, as it was reported; the trail gains the late success.
    const late = {
      id: `${record.id}:late`,
      at: isoTime(now),
      detail: { ...record.detail, late: true },
    };
    const done = settleRecord(tracking.overdue ? { ...record, ...late } : record);
    return requestChanges(before, seen.host, null, done, now);
  }
  if (tracking.overdue) {
    return seen.host && !isPending(seen.host) ? hostChanges(before, seen.host, null) : null;
  }
  if (seen.failure) return failureChanges(stored, record, seen.failure, now);
  if (now - Date.parse(record.at) < CONFIRM_WITHIN_MS) return null;

  const message =
    `${sourceOf(before.source).name} did not confirm within 5 minutes. ` +
    `${before.hostname} may still be ${PATHS[record.action].verb} when it next connects, ` +
    'and is checked until that is known.';
  return failureChanges(stored, record, message, now, { ...tracking, overdue: true });
}
