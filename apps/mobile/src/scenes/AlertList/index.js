import { hasRole } from '@secops/core/triage/permissions.js';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '~/components/Screen';
import { useLink } from '~/stores/link';
import { useSession } from '~/stores/session';
import { useLargeText } from '~/theme';

import { AlertRows } from './AlertRows';
import { ArrivalsPill } from './ArrivalsPill';
import { BulkBar } from './BulkBar';
import { BulkReport } from './BulkReport';
import { EmptyList } from './EmptyList';
import { ListTop } from './ListTop';
import { SearchBar } from './SearchBar';
import { SeverityStrip } from './SeverityStrip';
import { SourcesSheet } from './SourcesSheet';
import { useArrivals } from './useArrivals';
import { useBulkAction } from './useBulkAction';
import { useListHeader } from './useListHeader';
import { useListView } from './useListView';
import { useRefresh } from './useRefresh';
import { useScrollPlace } from './useScrollPlace';
import { useSelection } from './useSelection';

export function AlertList() {
  const canSelect = useSession((state) => hasRole(state.profile?.role, 'member'));
  const loaded = useLink((state) => state.loaded);
  const largeText = useLargeText();
  const refresh = useRefresh();
  const view = useListView(refresh.count);
  const place = useScrollPlace(view.viewKey);
  const picked = useSelection(canSelect);

  // The rest of the cache and the server's answer to a search are not arrivals.
  const settled = loaded && !view.server.asking;
  const holding = settled && (place.scrolled || picked.active);
  const { shown, waiting, admit } = useArrivals(view.alerts, holding, view.viewKey);

  // An alert that a filter has since hidden is never acted on.
  const selection = { ...picked, alerts: picked.among(shown) };
  const bulk = useBulkAction(selection);

  const [showingSources, setShowingSources] = useState(false);
  const onShowSources = useCallback(() => setShowingSources(true), []);
  useListHeader({ shown, selection, canSelect, refresh, onShowSources });

  function showArrivals() {
    place.backToTop();
    admit();
  }

  // At large text sizes a pinned strip would leave no room for alerts, so it scrolls with them.
  const top = (
    <View>
      {largeText ? <SeverityStrip /> : null}
      <ListTop view={view} refresh={refresh} onShowSources={onShowSources} />
    </View>
  );

  return (
    <Screen
      scroll={false}
      footer={selection.active && <BulkBar alerts={selection.alerts} bulk={bulk} />}
      testID="alert-list"
    >
      {largeText ? null : <SeverityStrip />}
      <SearchBar />
      <View style={styles.fill}>
        <AlertRows
          key={place.listKey}
          alerts={shown}
          grouping={view.grouping}
          selection={selection}
          canSelect={canSelect}
          top={top}
          empty={
            waiting.length === 0 ? (
              <EmptyList view={view} refresh={refresh} onShowSources={onShowSources} />
            ) : null
          }
          refresh={refresh}
          onScrolled={place.setScrolled}
        />
        <ArrivalsPill alerts={waiting} onPress={showArrivals} />
      </View>
      {showingSources ? (
        <SourcesSheet refresh={refresh} onClose={() => setShowingSources(false)} />
      ) : null}
      {bulk.report ? <BulkReport report={bulk.report} onClose={bulk.closeReport} /> : null}
      {bulk.confirmation}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
