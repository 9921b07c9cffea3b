import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/EmptyState';
import { useFilters } from '~/stores/filters';
import { useLink } from '~/stores/link';

import { emptyReason } from './freshness';
import { useConnectionHealth } from './useConnectionHealth';
import { useConnectAction } from './useConnectAction';
import { useOpenCounts } from './useOpenCounts';

export function EmptyList({ view, refresh, onShowSources }) {
  const { t } = useTranslation('list');
  const link = useLink();
  const connections = useConnectionHealth();
  const showAllOpen = useFilters((state) => state.showAllOpen);
  const connect = useConnectAction();
  const { total } = useOpenCounts();

  const reason = emptyReason({
    link,
    connections,
    narrowed: view.narrowed,
    asking: view.server.asking,
  });
  const words = (part) => t(`empty.${reason}.${part}`, { count: total });
  const action = (icon, onPress, label = words('action')) => ({
    icon,
    label,
    onPress,
    testID: 'alert-list-empty-action',
  });

  const state = {
    loading: () => ({ busy: true, message: null }),
    unconfirmed: () => ({
      icon: 'cloud-off-outline',
      tone: 'warning',
      action: { ...action('refresh', refresh.run, t('retry')), busy: refresh.busy },
    }),
    noSources: () => ({
      icon: 'power-plug-outline',
      ...(connect ? { action: action('plus', connect) } : { message: words('askAdmin') }),
    }),
    filtered: () => ({ icon: 'filter-outline', action: action('filter-off', showAllOpen) }),
    incomplete: () => ({
      icon: 'shield-alert-outline',
      tone: 'warning',
      action: action('access-point', onShowSources),
    }),
    clear: () => ({ icon: 'shield-check', tone: 'success' }),
  }[reason]();

  return (
    <EmptyState
      title={words('title')}
      message={words('message')}
      {...state}
      testID="alert-list-empty"
    />
  );
}
