import { relatedAlerts } from '@secops/core/alerts/related.js';
import { summarise } from '@secops/core/alerts/summary.js';
import { useMemo } from 'react';

import { RelatedAlerts } from '~/containers/RelatedAlerts';
import { useAlerts } from '~/stores/alerts';

export function Related({ alert }) {
  const rows = useAlerts((state) => state.all());
  const groups = useMemo(() => relatedAlerts(summarise(alert), rows), [alert, rows]);
  return <RelatedAlerts groups={groups} first={2} others />;
}
