import { differences, filterAlerts, withKnownConnections } from '@secops/core/alerts/filter.js';
import { searchAlerts } from '@secops/core/alerts/search.js';
import { inOrder, newestFirst } from '@secops/core/alerts/sort.js';
import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAlerts } from '~/stores/alerts';
import { useConnections } from '~/stores/connections';
import { useFilters } from '~/stores/filters';
import { useSession } from '~/stores/session';

import { useServerMatches } from './useServerMatches';

/** The stored filter, less any connection that no longer exists. */
export function useFilter() {
  const stored = useFilters((state) => state.filter);
  const ids = useConnections(useShallow(({ connections }) => connections.map(({ id }) => id)));
  return useMemo(() => withKnownConnections(stored, ids), [stored, ids]);
}

/** The alerts that pass the filter and the search, in the chosen order. */
export function useListView(refreshes) {
  const onDevice = useAlerts((state) => state.all());
  const me = useSession((state) => state.profile);
  const filter = useFilter();
  const order = useFilters((state) => state.order);
  const grouping = useFilters((state) => state.grouping);
  // The field shows each key at once; the list follows.
  const query = useDeferredValue(useFilters((state) => state.query));

  const narrowed = query.trim() !== '' || differences(filter).length > 0;
  const server = useServerMatches({ filter, query, order, narrowed }, refreshes);

  const filtered = useMemo(() => filterAlerts(onDevice, filter, me), [onDevice, filter, me]);
  const alerts = useMemo(() => {
    const found = searchAlerts(filtered, query);
    // The device's own copy is the one that stays live.
    const more = server.alerts.filter(({ id }) => !useAlerts.getState().get(id));
    return inOrder(more.length > 0 ? found.concat(more).sort(newestFirst) : found, order);
  }, [filtered, query, server.alerts, order]);

  const viewKey = JSON.stringify([filter, order, grouping, query]);
  return { alerts, grouping, narrowed, server, viewKey };
}
