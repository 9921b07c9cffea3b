import { revealControls } from '@secops/core/alerts/safeText.js';
import { hasReached, isPending } from '@secops/core/triage/containmentRules.js';

import { onSession } from '~/backend/lifecycle';
import { toast } from '~/components/toast';
import { i18n } from '~/i18n';
import { dismissFailure, recordFailure, useActions } from '~/stores/actions';
import { useHosts } from '~/stores/hosts';

const t = i18n.getFixedT(null, 'acting');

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
  const name = revealControls(host.hostname);
  if (isPending(host) || hasReached(host, action)) {
    toast(t(`hostNews.${host.containment}`, { name }), isPending(host) ? 'neutral' : 'success');
    return;
  }
  // The next read of the host replaces its failed state, so the failure is kept apart from it.
  const news = t('hostNews.failed', { name, context: action });
  recordFailure(host.id, action, host.containmentNote ?? news);
  toast(news, 'danger');
}

export function announceContainment(action, hostId) {
  const host = useHosts.getState().hosts[hostId];
  if (!host) return;
  announceHost(action, host);
  if (isPending(host)) awaited.set(hostId, action);
}

function followHost(host) {
  const action = awaited.get(host.id);
  const failure = useActions.getState().failures[host.id];
  if (action && !isPending(host)) {
    awaited.delete(host.id);
    announceHost(action, host);
  } else if (failure && hasReached(host, failure.action)) {
    // A sleeping host has obeyed after all.
    dismissFailure(host.id);
    announceHost(failure.action, host);
  }
}

useHosts.subscribe((now, before) => {
  for (const host of Object.values(now.hosts)) {
    if (host.containment !== before.hosts[host.id]?.containment) followHost(host);
  }
});

onSession({ stop: () => awaited.clear() });
