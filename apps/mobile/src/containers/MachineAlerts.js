import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/EmptyState';
import { Notice } from '~/components/Notice';

import { RelatedAlerts } from './RelatedAlerts';

/** Shows what `useMachineAlerts` found, and says so when that may not be all. */
export function MachineAlerts({ groups, loading, error, reload }) {
  const { t } = useTranslation('detail');
  return (
    <>
      <RelatedAlerts groups={groups} first={5} />
      {error ? (
        <Notice
          tone="neutral"
          message={t('related.partial')}
          action={{ label: t('retry'), onPress: reload }}
        />
      ) : null}
      {groups.length === 0 && !error ? (
        <EmptyState
          busy={loading}
          icon="shield-check-outline"
          message={t(loading ? 'loading' : 'related.none')}
        />
      ) : null}
    </>
  );
}
