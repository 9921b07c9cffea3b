import { useCallback, useEffect } from 'react';

import { backend } from '~/backend/current';
import { useLoad } from '~/hooks/useLoad';
import { useOnReconnect } from '~/hooks/useOnReconnect';
import { useActions } from '~/stores/actions';
import { useAlertSummary } from '~/stores/alerts';
import { seedHosts, useHosts } from '~/stores/hosts';

/** An alert with its timeline, kept current. `summary` is its list row, if the device holds one. */
export function useAlertDetail(alertId) {
  const read = useCallback(async () => {
    const detail = await backend().getAlertDetail(alertId);
    seedHosts(detail.hosts);
    return detail;
  }, [alertId]);
  const { data, error, reload } = useLoad(read);
  const summary = useAlertSummary(alertId);

  useOnReconnect(reload);
  useEffect(() => backend().onAlertChange(alertId, reload), [alertId, reload]);

  // A comment or a containment step adds to the timeline without always changing the alert.
  useEffect(
    () =>
      useActions.subscribe((now, before) => {
        if (before.running[alertId] && !now.running[alertId]) reload();
      }),
    [alertId, reload],
  );
  const hosts = data?.alert.hosts;
  useEffect(
    () =>
      useHosts.subscribe((now, before) => {
        const moved = ({ id }) =>
          now.hosts[id] &&
          now.hosts[id].containment !== (before.hosts[id]?.containment ?? 'normal');
        if (hosts?.some(moved)) reload();
      }),
    [hosts, reload],
  );

  const detail = error?.code === 'not_found' ? null : data;
  return { detail, summary, error, reload };
}
