import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/EmptyState';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';
import { useSession } from '~/stores/session';
import { useThemedStyles } from '~/theme';

import { ACTION_GROUPS, AuditFilters } from './AuditFilters';
import { AuditRow } from './AuditRow';
import { useAuditRecords } from './useAuditRecords';

const renderItem = ({ item }) => <AuditRow record={item} />;
const keyOf = (record) => record.id;

export function AuditLog() {
  const { t } = useTranslation('audit');
  const styles = useThemedStyles(themed);
  const inOrg = useSession((state) => state.mode === 'org');
  // An organisation logs every webhook delivery, which would bury what people did.
  const [filter, setFilter] = useState({ group: inOrg ? 'triage' : 'all', result: null });
  const { records, error, reload, loadMore } = useAuditRecords({
    action: ACTION_GROUPS[filter.group]?.join(),
    result: filter.result,
  });
  const refreshControl = usePullToRefresh(reload);
  const retry = { label: t('retry'), icon: 'refresh', onPress: reload };

  function placeholder() {
    if (error) {
      const words = { title: t('unloaded'), message: error.message };
      return <EmptyState icon="cloud-off-outline" {...words} action={retry} testID="audit-error" />;
    }
    if (!records) return <EmptyState busy message={t('loading')} />;
    const narrowed = filter.group !== 'all' || filter.result !== null;
    const showAll = () => setFilter({ group: 'all', result: null });
    return (
      <EmptyState
        icon="clipboard-text-clock-outline"
        title={t(narrowed ? 'noMatch' : 'empty.title')}
        message={narrowed ? null : t('empty.message')}
        action={narrowed ? { label: t('showAll'), outlined: true, onPress: showAll } : null}
        testID="audit-empty"
      />
    );
  }

  return (
    <Screen scroll={false} testID="audit-log">
      <View style={styles.top}>
        <AuditFilters filter={filter} inOrg={inOrg} onChange={setFilter} />
        {error && records?.length > 0 ? (
          <Notice tone="warning" title={t('outdated')} message={error.message} action={retry} />
        ) : null}
      </View>
      <FlashList
        key={`${filter.group} ${filter.result}`}
        data={records ?? []}
        renderItem={renderItem}
        keyExtractor={keyOf}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={placeholder()}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        tabIndex={0}
      />
    </Screen>
  );
}

const themed = ({ space }) => ({
  top: { paddingHorizontal: space.m, paddingVertical: space.xs, gap: space.xs },
  list: { paddingHorizontal: space.m, paddingBottom: space.xs },
});
