import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppTheme, useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  normal: { icon: 'lan-connect', tone: 'neutral' },
  containing: { icon: 'progress-clock', tone: 'warning' },
  contained: { icon: 'lan-disconnect', tone: 'danger' },
  releasing: { icon: 'progress-clock', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  uncertain: { icon: 'help-circle-outline', tone: 'warning' },
};

export const containmentOf = (host) => (host.containmentUncertain ? 'uncertain' : host.containment);

export function ContainmentLabel({ host, testID }) {
  const { t } = useTranslation('acting');
  const styles = useThemedStyles(themed);
  const state = containmentOf(host);
  const { icon, tone } = LOOKS[state];
  const { soft } = useAppTheme().tones[tone];
  return (
    <View style={[styles.label, { backgroundColor: soft }]}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="captionStrong" tone={tone} style={styles.words} testID={testID}>
        {t(`containment.${state}`)}
      </Text>
    </View>
  );
}

const themed = ({ space }) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: 6,
  },
  words: { flexShrink: 1 },
});
