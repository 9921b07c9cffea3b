import { splitId } from '@secops/core/alerts/ids.js';
import { revealControls } from '@secops/core/alerts/safeText.js';
import { hasRole } from '@secops/core/triage/permissions.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/Card';
import { ContainmentLabel } from '~/components/ContainmentLabel';
import { EmptyState } from '~/components/EmptyState';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { TapGuard } from '~/components/TapGuard';
import { Text } from '~/components/Text';
import { ContainmentButtons, FailureNotice, useActionRunner } from '~/containers/Acting';
import { ContainmentNote } from '~/containers/ContainmentNote';
import { HostFacts } from '~/containers/HostFacts';
import { MachineAlerts } from '~/containers/MachineAlerts';
import { StaleNotice } from '~/containers/StaleNotice';
import { useMachineAlerts } from '~/hooks/useMachineAlerts';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';
import { useRole } from '~/hooks/useRole';
import { useWatchedHost } from '~/hooks/useWatchedHost';
import { useAlerts } from '~/stores/alerts';
import { useLink } from '~/stores/link';
import { useThemedStyles } from '~/theme';

export function HostDetail({ route }) {
  const { hostId } = route.params;
  const row = useAlerts((state) => state.all().find(({ hostIds }) => hostIds.includes(hostId)));
  const connectionId = route.params.connectionId ?? row?.connectionId;
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const runner = useActionRunner();
  const mayAct = hasRole(useRole(), 'member');
  const online = useLink((state) => state.online);
  const { host, fresh, settled, error, reload } = useWatchedHost(connectionId, hostId);
  const alerts = useMachineAlerts({ hostId });
  const listedName = row?.hostId === hostId ? row.hostName : null;
  const refresh = () => Promise.all([reload(), alerts.reload()]);
  const refreshControl = usePullToRefresh(refresh);

  const footer = host && mayAct && (
    <>
      <FailureNotice targets={[hostId]} />
      <TapGuard layout={`${host.containment} ${!runner.confirmation}`} style={styles.buttons}>
        <ContainmentButtons
          hosts={[host]}
          onPress={(action, hosts) =>
            runner.contain(action, { hosts, connectionId: host.connectionId })
          }
        />
      </TapGuard>
    </>
  );

  return (
    <Screen footer={footer} refreshControl={refreshControl} testID="host-detail">
      {host && (!online || (settled && !fresh)) ? <StaleNotice onRetry={refresh} /> : null}
      <Card>
        <Text variant="title" heading selectable testID="host-detail-name">
          {revealControls(host?.hostname ?? listedName ?? splitId(hostId).nativeId)}
        </Text>
        {host ? (
          <>
            <View style={styles.state}>
              <ContainmentLabel host={host} testID="host-detail-containment" />
            </View>
            <ContainmentNote host={host} />
            <HostFacts host={host} connectionId={host.connectionId} />
          </>
        ) : null}
        {!host && error ? (
          <Notice
            tone="danger"
            title={t('host.unread')}
            message={revealControls(error.message)}
            action={{ label: t('retry'), onPress: refresh }}
            testID="host-detail-error"
          />
        ) : null}
        {!host && !error ? <EmptyState busy message={t('acting:host.reading')} /> : null}
      </Card>
      <MachineAlerts {...alerts} />
      {runner.confirmation}
    </Screen>
  );
}

const themed = ({ space }) => ({
  state: { flexDirection: 'row' },
  buttons: { gap: space.s },
});
