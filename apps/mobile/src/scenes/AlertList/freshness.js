// Polling can stop without a word, as when the server's disk is too full to record the failure.
const OVERDUE_MS = 20 * 60_000;

/** A connection's state in one word. It can be overdue only when `now` is given. */
export function healthOf({ status, problem, lastSyncedAt }, now) {
  if (problem?.reason === 'keys_missing') return 'keys_missing';
  if (status === 'auth_failed') return 'auth_failed';
  if (problem?.kind === 'throttled') return 'throttled';
  if (status === 'unreachable' || problem) return 'unreachable';
  if (!lastSyncedAt) return 'waiting';
  return now !== null && now - Date.parse(lastSyncedAt) > OVERDUE_MS ? 'overdue' : 'ok';
}

export const isFailing = ({ health }) => health !== 'ok' && health !== 'waiting';

/** Whether the device has lost touch. A full disk is a problem too, but the list is still true. */
export const isCutOff = ({ online, stale, problem }) => !online || (stale && problem !== null);

/** The list's trustworthiness in one word: offline, stale, failing, syncing, none, live or polled. */
export function overallFreshness(link, connections) {
  if (!link.online) return 'offline';
  if (isCutOff(link)) return 'stale';
  if (connections.some(isFailing)) return 'failing';
  if (link.stale || connections.some(({ health }) => health === 'waiting')) return 'syncing';
  if (connections.length === 0) return 'none';
  return link.live ? 'live' : 'polled';
}

/** Why the list is empty. It is 'clear' only when every source has just said so. */
export function emptyReason({ link, connections, narrowed, asking }) {
  const freshness = overallFreshness(link, connections);
  const cutOff = isCutOff(link);
  if (asking || (!link.loaded && !cutOff)) return 'loading';
  if (freshness === 'none') return 'noSources';
  if (narrowed && link.loaded) return 'filtered';
  if (cutOff) return 'unconfirmed';
  if (freshness === 'syncing') return 'loading';
  const unreadable = connections.some((connection) => connection.unreadableCount > 0);
  return freshness === 'failing' || unreadable || link.truncated ? 'incomplete' : 'clear';
}
