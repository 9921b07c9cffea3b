import { ORDERS } from '@secops/core/alerts/sort.js';
import { isOpen } from '@secops/core/alerts/status.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useFilters } from '~/stores/filters';
import { useThemedStyles } from '~/theme';

import { ListNotices } from './ListNotices';
import { useOpenCounts } from './useOpenCounts';
import { ViewChips } from './ViewChips';

/** What scrolls away above the rows. */
export function ListTop({ view, refresh, onShowSources }) {
  return (
    <View>
      <ListNotices server={view.server} refresh={refresh} onShowSources={onShowSources} />
      <ViewChips />
      {view.alerts.length > 0 ? <Tally alerts={view.alerts} narrowed={view.narrowed} /> : null}
    </View>
  );
}

function Tally({ alerts, narrowed }) {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const order = useFilters((state) => state.order);
  const other = ORDERS.find((one) => one !== order);
  const { total } = useOpenCounts();
  const hidden = narrowed ? total - alerts.filter(({ status }) => isOpen(status)).length : 0;
  const words = [
    narrowed ? t('count', { count: alerts.length }) : t('countOpen', { count: total }),
    hidden > 0 && t('hidden', { count: hidden }),
  ];

  return (
    <View style={styles.tally}>
      <Text variant="caption" tone="muted" style={styles.words} testID="alert-list-count">
        {words.filter(Boolean).join(' · ')}
      </Text>
      <Touchable
        aria-label={t('switchOrder', { current: t(`order.${order}`), other: t(`order.${other}`) })}
        onPress={() => useFilters.getState().set({ order: other })}
        style={styles.order}
        testID="alert-list-order"
      >
        <Icon name="swap-vertical" size={18} tone="primary" />
        <Text variant="captionStrong" tone="primary">
          {t(`order.${order}`)}
        </Text>
      </Touchable>
    </View>
  );
}

const themed = ({ space }) => ({
  tally: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
    paddingHorizontal: space.l,
  },
  words: { flexShrink: 1 },
  order: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
