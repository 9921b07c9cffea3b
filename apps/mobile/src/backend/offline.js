import { ActionError } from '@secops/core/triage/ActionError.js';
import { i18n } from '~/i18n';
import { useLink } from '~/stores/link';

export const isOnline = () => useLink.getState().online;

/** Writes are never queued: one sent minutes later could isolate a host that has been cleared. */
export function refuseIfOffline() {
  if (!isOnline()) throw new ActionError('offline', i18n.t('link:offlineWrite'));
}
