import { isUrgent, pagingSeverity, SEVERITIES } from '@secops/core/alerts/severity.js';
import { randomUUID } from 'expo-crypto';

import { reportFailure } from '~/backend/lifecycle';
import { useAlerts } from '~/stores/alerts';
import { fileMessage } from '~/stores/inbox';

const MAX_SINGLES = 3;
const DEMO_EARLIER = 2;
const DEMO_DELAY_MS = 45_000;

const rank = (alert) => SEVERITIES.indexOf(pagingSeverity(alert));
const worstFirst = (alerts) => [...alerts].sort((a, b) => rank(a) - rank(b));

// An alert offered twice rings once, and one that is reopened later rings again.
const messageFor = (alert, count = 1) => ({
  id: `${alert.id} ${alert.updatedAt} ${pagingSeverity(alert)} ${count}`,
  kind: count > 1 ? 'bundle' : 'alert',
  alertId: alert.id,
  title: alert.title.slice(0, 300),
  severity: pagingSeverity(alert),
  count,
});

const testWith = (receive) => () => receive({ id: randomUUID(), kind: 'test', severity: 'high' });

/** Announces what the phone's own polling finds, a storm as one message. */
export function createPersonalTransport({ backend, receive }) {
  const stop = backend.onNotify(async (found) => {
    const alerts = worstFirst(found);
    if (alerts.length > MAX_SINGLES) await receive(messageFor(alerts[0], alerts.length));
    else for (const alert of alerts.reverse()) await receive(messageFor(alert));
  });
  return { collect: backend.pollOnce, sendTest: testWith(receive), stop };
}

/** Two pages are already waiting, and the worst alert pages a little later. */
export function createDemoTransport({ receive }) {
  const fresh = useAlerts.getState().all();
  const [worst, ...others] = worstFirst(
    fresh.filter((alert) => alert.status === 'new' && isUrgent(alert)),
  );
  for (const alert of others.slice(0, DEMO_EARLIER).reverse()) {
    fileMessage({ ...messageFor(alert), shown: true }).catch(reportFailure);
  }
  const timer = setTimeout(
    () => worst && receive(messageFor(worst)).catch(reportFailure),
    DEMO_DELAY_MS,
  );
  return { sendTest: testWith(receive), stop: () => clearTimeout(timer) };
}
