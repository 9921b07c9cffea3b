import { isPending } from '@secops/core/triage/containmentRules.js';
import { useCallback, useEffect } from 'react';

import { readHost, useHosts } from '~/stores/hosts';
import { useLink } from '~/stores/link';

import { useLoad } from './useLoad';
import { useOnReconnect } from './useOnReconnect';

const PENDING_CHECK_MS = 15_000;

/**
 * Reads a host from its vendor, then follows it. `settled` turns true once that read has ended,
 * and `fresh` once it has succeeded. Until then `host` is the last copy known, or null.
 */
export function useWatchedHost(connectionId, hostId) {
  const read = useCallback(() => readHost(connectionId, hostId), [connectionId, hostId]);
  const { data, error, reload } = useLoad(read);
  const host = useHosts((state) => state.hosts[hostId] ?? null);
  useOnReconnect(reload);

  const live = useLink((state) => state.live);
  const mustAsk = !live && host !== null && isPending(host);
  useEffect(() => {
    if (!mustAsk) return undefined;
    const timer = setInterval(reload, PENDING_CHECK_MS);
    return () => clearInterval(timer);
  }, [mustAsk, reload]);

  const fresh = Boolean(data) && !data.stale && !error;
  return { host, fresh, settled: Boolean(data || error), error, reload };
}
