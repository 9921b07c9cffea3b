import { revealControls } from '@secops/core/alerts/safeText.js';
import { isPending } from '@secops/core/triage/containmentRules.js';

import { onSession } from '~/backend/lifecycle';
import { toast } from '~/components/toast';
import { i18n } from '~/i18n';
import { useHosts } from '~/stores/hosts';

const t = i18n.getFixedT(null, 'acting');

const HOST_TONES = { contained: 'success', normal: 'success', failed: 'danger' };

export const failureTitle = ({ action, inDoubt }) =>
  inDoubt ? t('inDoubt', { action: t(`common:action.${action}`) }) : t(`failed.${action}`);

export function announceSuccess({ action, status, assignee }) {
  const key = action === 'assign' && !assignee ? 'unassign' : action;
  const words = { status: status && t(`common:status.${status}`), name: revealControls(assignee) };
  toast(t(`done.${key}`, words), 'success');
}

/** The hosts whose isolation or release this user is waiting for, on whatever screen. */
const awaited = new Map();

function announceHost(action, host) {
  const state = host.containment;
  const name = revealControls(host.hostname);
  const opposite = state === (action === 'isolate' ? 'normal' : 'contained');
  // Ending where it began is a failure, though the state on its own looks like success.
  const outcome = opposite ? 'failed' : state;
  toast(t(`hostNews.${outcome}`, { name, context: action }), HOST_TONES[outcome] ?? 'neutral');
}

export function announceContainment(action, hostId) {
  const host = useHosts.getState().hosts[hostId];
  if (!host) return;
  announceHost(action, host);
  if (isPending(host)) awaited.set(hostId, action);
}

useHosts.subscribe(({ hosts }) => {
  for (const [hostId, action] of awaited) {
    const host = hosts[hostId];
    if (!host || isPending(host)) continue;
    awaited.delete(hostId);
    announceHost(action, host);
  }
});

onSession({ stop: () => awaited.clear() });
