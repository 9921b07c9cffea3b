import { useAlerts } from '~/stores/alerts';
import { useLink } from '~/stores/link';

/** Open alerts by severity, whatever the filter. While a cache is still loading, its own tally. */
export function useOpenCounts() {
  const counts = useAlerts((state) => state.counts());
  const open = useLink((state) => state.openCounts) ?? counts.open;
  const total = Object.values(open).reduce((sum, count) => sum + count, 0);
  return { open, unacknowledged: counts.unacknowledged, total };
}
