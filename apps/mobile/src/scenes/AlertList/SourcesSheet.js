import { revealControls } from '@secops/core/alerts/safeText.js';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BigButton } from '~/components/BigButton';
import { Icon } from '~/components/Icon';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';
import { connectionName } from '~/hooks/useConnectionName';
import { useLink } from '~/stores/link';
import { useThemedStyles } from '~/theme';

import { isCutOff, isFailing } from './freshness';
import { useConnectionHealth } from './useConnectionHealth';
import { useConnectAction } from './useConnectAction';
import { useLastSync } from './useLastSync';

const LOOKS = {
  ok: { icon: 'check-circle', tone: 'success' },
  waiting: { icon: 'progress-clock', tone: 'muted' },
  unknown: { icon: 'help-circle-outline', tone: 'muted' },
  overdue: { icon: 'clock-alert-outline', tone: 'danger' },
  throttled: { icon: 'speedometer-slow', tone: 'warning' },
  keys_missing: { icon: 'key-alert', tone: 'danger' },
  auth_failed: { icon: 'key-alert', tone: 'danger' },
  unreachable: { icon: 'cloud-off-outline', tone: 'danger' },
};

/** How fresh each connection's alerts are, and why not. */
export function SourcesSheet({ refresh, onClose }) {
  const { t } = useTranslation('list');
  const connections = useConnectionHealth();
  const connect = useConnectAction();
  const needsWork = connections.length === 0 || connections.some(isFailing);

  const footer = (
    <>
      {connect && needsWork ? (
        <BigButton
          outlined
          icon="power-plug-outline"
          label={t('freshness.fix')}
          onPress={() => {
            onClose();
            connect();
          }}
        />
      ) : null}
      <BigButton icon="refresh" label={t('refresh')} busy={refresh.busy} onPress={refresh.run} />
    </>
  );

  return (
    <Sheet visible title={t('freshness.title')} onClose={onClose} footer={footer}>
      {connections.map((connection) => (
        <ConnectionLine key={connection.id} connection={connection} />
      ))}
      {connections.length === 0 ? <Text tone="muted">{t('freshness.none')}</Text> : null}
    </Sheet>
  );
}

function ConnectionLine({ connection }) {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const { source, problem, retryAt, unreadableCount } = connection;
  const lastSync = useLastSync(connection.lastSyncedAt);
  const cutOff = useLink(isCutOff);
  // Good health on record says nothing about now, once the device is out of touch.
  const health = cutOff && !isFailing(connection) ? 'unknown' : connection.health;
  const { icon, tone } = LOOKS[health];
  const notes = [
    revealControls(problem?.message),
    lastSync,
    retryAt && t('freshness.retryAt', { time: moment(retryAt).format('LT') }),
  ];

  return (
    <View accessible style={styles.line} testID={`alert-list-source-${source}`}>
      <Icon name={icon} tone={tone} size={24} />
      <View style={styles.words}>
        <Text variant="label">{connectionName(connection)}</Text>
        <Text variant="captionStrong" tone={tone}>
          {t(`freshness.state.${health}`)}
        </Text>
        <Text variant="caption" tone="muted">
          {notes.filter(Boolean).join(' ')}
        </Text>
        {unreadableCount > 0 ? (
          <Text variant="captionStrong" tone="warning">
            {t('freshness.unreadable', { count: unreadableCount })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const themed = ({ space }) => ({
  line: { flexDirection: 'row', gap: space.m, paddingVertical: space.xs },
  words: { flex: 1 },
});
