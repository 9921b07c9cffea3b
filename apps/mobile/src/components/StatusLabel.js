import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export const STATUS_ICONS = {
  new: 'circle-medium',
  acknowledged: 'check',
  in_progress: 'progress-clock',
  resolved: 'check-circle-outline',
  dismissed: 'close-circle-outline',
  archived: 'archive-outline',
};

const TONES = { new: 'primary', resolved: 'success' };

export function StatusLabel({ status, testID }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(themed);
  const tone = TONES[status] ?? 'muted';
  return (
    <View style={styles.label} testID={testID}>
      <Icon name={STATUS_ICONS[status]} size={16} tone={tone} />
      <Text variant="captionStrong" tone={tone}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

const themed = ({ space }) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
