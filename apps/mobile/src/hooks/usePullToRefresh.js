import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from '~/theme';

/** A `refreshControl` that spins for as long as `refresh` runs. */
export function usePullToRefresh(refresh) {
  const { colors } = useAppTheme();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
