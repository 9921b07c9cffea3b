import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useThemedStyles } from '~/theme';

const LOOKS = {
  ok: { icon: 'check-circle', tone: 'success' },
  waiting: { icon: 'progress-clock', tone: 'muted' },
  throttled: { icon: 'progress-clock', tone: 'warning' },
};
const FAILING = { icon: 'alert-circle', tone: 'danger' };

export function ConnectionRow({ connection, onPress }) {
  const { t } = useTranslation('personal');
  const styles = useThemedStyles(themed);
  const { label, region, health, problem } = connection;
  const { icon, tone } = LOOKS[health] ?? FAILING;
  return (
    <Touchable onPress={onPress} style={styles.row} testID="connections-row">
      <Icon name={icon} size={24} tone={tone} />
      <View style={styles.words}>
        <Text variant="label">{[label, region].filter(Boolean).join(' · ')}</Text>
        <Text variant="captionStrong" tone={tone}>
          {health === 'ok' ? t('connections.connected') : t(`list:freshness.state.${health}`)}
        </Text>
        {problem ? <Text variant="caption">{revealControls(problem.message)}</Text> : null}
      </View>
      <Icon name="chevron-right" size={24} />
    </Touchable>
  );
}

const themed = ({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
