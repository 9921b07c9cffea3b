import { useMinute } from '~/components/Age';
import { useConnections } from '~/stores/connections';
import { useLink } from '~/stores/link';

import { healthOf } from './freshness';

/** The session's connections, each with its `health`. */
export function useConnectionHealth() {
  const connections = useConnections((state) => state.connections);
  const stale = useLink((state) => state.stale);
  const now = useMinute();
  // An old sync time in a cache says nothing about the connection.
  return connections.map((one) => ({ ...one, health: healthOf(one, stale ? null : now) }));
}
