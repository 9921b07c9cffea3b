import { isoTime } from '../clock.js';

export const MAX_BACKOFF_MS = 5 * 60_000;

// One dropped request should show in the app without waking an admin.
const FAILURES_BEFORE_ALARM = 3;

const STATUS_BY_KIND = { auth_failed: 'auth_failed', forbidden: 'auth_failed', throttled: null };

/** Doubles with each failure in a row; never shorter than the vendor's hint, within the cap. */
export function backoffMs({ failures, pollMs, retryAfterMs }) {
  const doubled = pollMs * 2 ** failures * (1 - Math.random() / 5);
  return Math.round(Math.min(MAX_BACKOFF_MS, Math.max(doubled, retryAfterMs ?? 0)));
}

export function healthy(now) {
  const at = isoTime(now);
  return { status: 'ok', problem: null, retryAt: null, lastCheckedAt: at, lastSyncedAt: at };
}

/** The change set for a poll that failed. It raises `connection.failed` once for each outage. */
export function failureChanges(connection, sync, error, { now, pollMs }) {
  const { kind, reason, message, retryAfterMs } = error;
  const failures = (sync.failures ?? 0) + 1;
  const status = kind in STATUS_BY_KIND ? STATUS_BY_KIND[kind] : 'unreachable';
  const wait = kind === 'throttled' ? backoffMs({ failures, pollMs, retryAfterMs }) : null;

  const health = {
    status: status ?? connection.status,
    problem: { kind, reason, message },
    retryAt: wait === null ? null : isoTime(now + wait),
    lastCheckedAt: isoTime(now),
  };
  const { sync: previous, ...visible } = connection;
  const alarm = status === 'auth_failed' || failures === FAILURES_BEFORE_ALARM;
  return {
    connections: [{ id: connection.id, ...health, sync: { ...sync, failures } }],
    events: alarm ? [{ type: 'connection.failed', connection: { ...visible, ...health } }] : [],
  };
}

/** Whether the connection may be polled now. */
export function isDue({ status, retryAt }, now) {
  if (status === 'auth_failed') return false;
  const wait = retryAt ? Date.parse(retryAt) - now : 0;
  // A longer wait than any we set means that the clock went back.
  return wait <= 0 || wait > MAX_BACKOFF_MS;
}
