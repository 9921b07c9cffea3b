import { View } from 'react-native';

import { useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  ok: { icon: 'check-circle', tone: 'success' },
  pending: { icon: 'progress-clock', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export function ResultLabel({ result, label }) {
  const styles = useThemedStyles(themed);
  const { icon, tone } = LOOKS[result];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const themed = ({ space }) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
