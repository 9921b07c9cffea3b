import { machineBehind, relatedAlerts } from '@secops/core/alerts/related.js';
import { useCallback, useMemo } from 'react';

import { backend } from '~/backend/current';
import { useAlerts } from '~/stores/alerts';

import { useLoad } from './useLoad';
import { useOnReconnect } from './useOnReconnect';

/** The alerts on a host or a resource, old ones included, and other vendors' on the same machine. */
export function useMachineAlerts({ hostId, resourceId }) {
  const read = useCallback(
    () => backend().findAlerts(hostId ? { hostId } : { resourceId }),
    [hostId, resourceId],
  );
  const { data: found, error, reload } = useLoad(read);
  useOnReconnect(reload);
  const held = useAlerts((state) => state.all());

  const groups = useMemo(() => {
    // The device's own rows are live, so they win over what the search returned.
    const others = (found ?? []).filter(({ id }) => !useAlerts.getState().get(id));
    const rows = [...held, ...others];
    return relatedAlerts(machineBehind({ hostId, resourceId }, rows), rows);
  }, [found, held, hostId, resourceId]);

  return { groups, loading: !found && !error, error, reload };
}
