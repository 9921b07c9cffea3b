import { useCallback, useEffect, useMemo } from 'react';

import { backend } from '~/backend/current';
import { useLoad } from '~/hooks/useLoad';
import { useOnReconnect } from '~/hooks/useOnReconnect';
import { useActions } from '~/stores/actions';
import { useAlertSummary } from '~/stores/alerts';
import { seedHosts, useHosts } from '~/stores/hosts';

// A saved copy dates from when the alert was last opened, and its row from the last sync.
function withRowState(detail, row) {
  if (Date.parse(row.updatedAt) < Date.parse(detail.alert.updatedAt)) return detail;
  const { status, assignee, severity, severityScore, severityRated, vendorSeverity } = row;
  const state = { status, assignee, severity, severityScore, severityRated, vendorSeverity };
  return { ...detail, alert: { ...detail.alert, ...state } };
}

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

  const detail = useMemo(() => {
    if (!data || error?.code === 'not_found') return null;
    return (data.stale || error) && summary ? withRowState(data, summary) : data;
  }, [data, error, summary]);
  return { detail, summary, error, reload };
}
