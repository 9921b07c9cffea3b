import { splitId } from '@secops/core/alerts/ids.js';
import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContainmentLabel, containmentOf } from '~/components/ContainmentLabel';
import { FactLine } from '~/components/FactLine';
import { Text } from '~/components/Text';
import { ContainmentNote } from '~/containers/ContainmentNote';
import { useWatchedHost } from '~/hooks/useWatchedHost';
import { openScreen } from '~/navigation/links';
import { useLargeText, useThemedStyles } from '~/theme';

/** One of the alert's hosts, with its containment as it is now rather than when the alert fired. */
export function HostLine({ listed, connectionId }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const stacked = useLargeText();
  const { host } = useWatchedHost(connectionId, listed.id);
  const name = listed.hostname ?? host?.hostname ?? splitId(listed.id).nativeId;

  return (
    <>
      <FactLine
        label={t('facts.host')}
        onPress={() => openScreen('HostDetail', { hostId: listed.id, connectionId })}
        testID="alert-detail-host"
      >
        <View style={[styles.value, !stacked && styles.toTheRight]}>
          <Text variant="label" tone="primary" style={[styles.name, !stacked && styles.right]}>
            {revealControls(name)}
          </Text>
          {host && containmentOf(host) !== 'normal' ? (
            <ContainmentLabel host={host} testID="alert-detail-containment" />
          ) : null}
        </View>
      </FactLine>
      <ContainmentNote host={host} />
    </>
  );
}

const themed = ({ space }) => ({
  value: { maxWidth: '100%', alignItems: 'flex-start', gap: space.xs },
  toTheRight: { alignItems: 'flex-end' },
  name: { maxWidth: '100%' },
  right: { textAlign: 'right' },
});
