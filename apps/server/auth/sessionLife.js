const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

// A phone that is signed out gets no pages, so the app's sessions last while it is in use.
const APP = { idleMs: 30 * DAY_MS, longestMs: 180 * DAY_MS };
const LIVES = { phone: APP, web: APP, portal: { idleMs: 12 * HOUR_MS, longestMs: 12 * HOUR_MS } };

export const SESSION_PREFIX = 'sos';
export const clientSchema = { enum: Object.keys(LIVES), default: 'phone' };

/** When a session that was last used at `now` ends. */
export function sessionExpiry({ client, createdAt }, now) {
  const { idleMs, longestMs } = LIVES[client];
  return Math.min(now + idleMs, createdAt + longestMs);
}
