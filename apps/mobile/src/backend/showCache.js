import { systemClock } from '@secops/core/clock.js';
import { i18n } from '~/i18n';
import { useAlerts } from '~/stores/alerts';
import { showConnections } from '~/stores/connections';
import { useLink } from '~/stores/link';

// Long enough for the first rows to be drawn before the rest compete for the thread.
const HEAD_START_MS = 250;

/** Shows a cache's first rows. Resolves when it is time to load the others. */
export async function showHead(head, connections) {
  if (!head) return;
  const { items, openCounts, lastSyncedAt, truncated } = head;
  showConnections(connections);
  useAlerts.getState().replace(items);
  useLink.setState({ openCounts, lastSyncedAt, truncated });
  if (items.length > 0) await systemClock.sleep(HEAD_START_MS);
}

export function showRows({ items, removed }) {
  if (items.length + removed.length > 0) useAlerts.getState().apply({ items, removed });
}

export const storageProblem = () => ({ kind: 'storage', message: i18n.t('link:storage') });
