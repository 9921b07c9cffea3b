import { createSummaryIndex } from '@secops/core/alerts/summaryIndex.js';
import { create } from 'zustand';

const index = createSummaryIndex();

/** The list rows that the device holds. `revision` moves only when one of them really changes. */
export const useAlerts = create((set) => {
  const publish = (changed) => changed && set(({ revision }) => ({ revision: revision + 1 }));
  return {
    revision: 0,
    /** Newest first. The array is never changed in place. */
    all: index.all,
    get: index.get,
    /** `{open, unacknowledged}`, each by severity. */
    counts: index.counts,
    apply: (changes) => publish(index.apply(changes)),
    replace: (items) => publish(index.replace(items)),
  };
});

export const useAlertSummary = (id) => useAlerts((state) => state.get(id));
