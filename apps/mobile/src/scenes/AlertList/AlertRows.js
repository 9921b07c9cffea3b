import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { RefreshControl, View } from 'react-native';

import { AlertCard } from '~/components/AlertCard';
import { useAppTheme, useThemedStyles } from '~/theme';

import { GroupCard } from './GroupCard';
import { buildRows } from './rows';

// FlashList lays out every item it is given, so it gets rows only as the analyst nears them.
const FIRST_ROWS = 80;
const SCROLLED_FROM = 24;

// The list keeps its first visible row in place. With this one first, that is harmless at the top.
const TOP = { type: 'top', key: 'top' };
const EMPTY = { type: 'empty', key: 'empty' };

const keyOf = (row) => row.key;
const typeOf = (row) => row.type;

export function AlertRows({
  alerts,
  grouping,
  selection,
  canSelect,
  top,
  empty,
  refresh,
  onScrolled,
}) {
  const styles = useThemedStyles(themed);
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const list = useRef(null);
  const [limit, setLimit] = useState(FIRST_ROWS);
  const [expanded, setExpanded] = useState([]);
  useScrollToTop(list);

  const rows = useMemo(
    () => [
      TOP,
      ...(alerts.length > 0 ? buildRows(alerts, { grouping, expanded, limit }) : [EMPTY]),
    ],
    [alerts, grouping, expanded, limit],
  );

  const { ids, toggle } = selection;
  const select = useCallback((alert) => toggle([alert]), [toggle]);
  const open = useCallback(
    (alert) => navigation.navigate('AlertDetail', { alertId: alert.id }),
    [navigation],
  );
  const fold = (id) =>
    setExpanded(expanded.includes(id) ? expanded.filter((one) => one !== id) : [...expanded, id]);

  function renderItem({ item: row }) {
    if (row === TOP) return top;
    if (row === EMPTY) return empty;
    const { alert, group } = row;
    return (
      <View style={[styles.row, row.nested && styles.nested]}>
        {group ? (
          <GroupCard
            group={group}
            open={row.open}
            selectedIds={ids}
            onPress={() => (ids ? toggle(group.alerts) : fold(group.id))}
            onLongPress={canSelect ? () => toggle(group.alerts) : undefined}
          />
        ) : (
          <AlertCard
            alert={alert}
            selected={ids?.has(alert.id)}
            onPress={ids ? select : open}
            onLongPress={canSelect ? select : undefined}
            testID="alert-list-row"
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      onEndReached={() => rows.length > limit && setLimit(limit * 2)}
      onEndReachedThreshold={3}
      onScroll={({ nativeEvent }) => onScrolled(nativeEvent.contentOffset.y > SCROLLED_FROM)}
      refreshControl={
        <RefreshControl
          refreshing={refresh.busy}
          onRefresh={refresh.run}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      keyboardShouldPersistTaps="handled"
      testID="alert-list-rows"
    />
  );
}

const themed = ({ space }) => ({
  row: { paddingHorizontal: space.m, paddingBottom: space.s },
  nested: { paddingLeft: space.m + space.l },
});
