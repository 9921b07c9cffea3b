import { revealControls } from '@secops/core/alerts/safeText.js';

import { Notice } from '~/components/Notice';
import { useActions } from '~/stores/actions';

/** Why a host's containment is failed or uncertain, unless the action bar already says so. */
export function ContainmentNote({ host }) {
  const alreadyShown = useActions((state) => state.failures[host?.id]?.message);
  if (!host?.containmentNote || host.containmentNote === alreadyShown) return null;
  return (
    <Notice
      tone={host.containment === 'failed' ? 'danger' : 'warning'}
      message={revealControls(host.containmentNote)}
      testID="containment-note"
    />
  );
}
