import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';
import { useServerData } from '~/hooks/useServerData';
import { useSession } from '~/stores/session';

import { MyDuty } from './MyDuty';
import { Outdated } from './Outdated';
import { Routing } from './Routing';
import { MyBlocks, OnCallNow } from './Schedule';
import { WebhookHealth } from './WebhookHealth';

export function OnCall() {
  const { t } = useTranslation('onCall');
  const isAdmin = useSession((state) => state.profile?.role === 'admin');
  const schedule = useServerData('oncall');
  const [pulls, setPulls] = useState(0);
  const refreshControl = usePullToRefresh(() => {
    setPulls(pulls + 1);
    return schedule.reload();
  });

  if (!schedule.data) {
    const retry = { label: t('retry'), icon: 'refresh', onPress: schedule.reload };
    return (
      <Screen testID="on-call-screen">
        {schedule.error ? (
          <EmptyState
            icon="cloud-off-outline"
            tone="warning"
            title={t('notLoaded')}
            message={schedule.error.message}
            action={{ ...retry, testID: 'on-call-retry' }}
          />
        ) : (
          <EmptyState busy message={t('loading')} />
        )}
      </Screen>
    );
  }

  return (
    <Screen refreshControl={refreshControl} testID="on-call-screen">
      <Outdated of={schedule} />
      <MyDuty schedule={schedule.data} />
      <OnCallNow groups={schedule.data.groups} />
      <MyBlocks blocks={schedule.data.mine} />
      {isAdmin ? (
        // A new key makes these load again with each pull.
        <Fragment key={pulls}>
          <Routing />
          <WebhookHealth />
        </Fragment>
      ) : null}
    </Screen>
  );
}
