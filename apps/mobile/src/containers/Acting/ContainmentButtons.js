import { isPending } from '@secops/core/triage/containmentRules.js';
import { containmentActions } from '@secops/core/triage/permissions.js';
import { CONTAINMENT_ACTIONS } from '@secops/core/triage/requests.js';
import { useTranslation } from 'react-i18next';

import { BigButton } from '~/components/BigButton';
import { useRole } from '~/hooks/useRole';
import { useActions } from '~/stores/actions';
import { useHosts } from '~/stores/hosts';

export const CONTAINMENT_LOOKS = {
  isolate: { icon: 'lan-disconnect', tone: 'danger' },
  release: { icon: 'lan-connect', tone: 'success' },
};

const ACTION_UNDER_WAY = { containing: 'isolate', releasing: 'release' };

// Waiting for the vendor would hide Isolate when it is needed most. The confirmation reads afresh.
const UNREAD = { containment: 'normal' };

/**
 * Isolate and Release, each where it applies to one of `hosts`. While a request is under way its
 * button stays in place and says so. `onPress(action, hosts)` gets the hosts it applies to.
 */
export function ContainmentButtons({ hosts, onPress, style }) {
  const { t } = useTranslation('acting');
  const role = useRole();
  const known = useHosts((state) => state.hosts);
  const running = useActions((state) => state.running);

  const stateOf = ({ id }) => known[id] ?? UNREAD;
  const underWay = (host) =>
    running[host.id] ?? (isPending(stateOf(host)) && ACTION_UNDER_WAY[stateOf(host).containment]);

  return CONTAINMENT_ACTIONS.map((action) => {
    const eligible = hosts.filter(
      (host) => !underWay(host) && containmentActions(role, stateOf(host)).includes(action),
    );
    const busy = eligible.length === 0;
    if (busy && !hosts.some((host) => underWay(host) === action)) return null;
    return (
      <BigButton
        key={action}
        {...CONTAINMENT_LOOKS[action]}
        label={t(busy ? `${action}.busy` : `common:action.${action}`)}
        busy={busy}
        onPress={() => onPress(action, eligible)}
        style={style}
        testID={`action-${action}`}
      />
    );
  });
}
