import { View } from 'react-native';

import { Text } from '~/components/Text';
import { useAppTheme, useThemedStyles } from '~/theme';

/** One item of a card, read as a whole: a name, an optional badge, and lines beneath. */
export function Entry({ name, badge, lines, testID }) {
  const styles = useThemedStyles(themed);
  const { tones } = useAppTheme();
  return (
    <View accessible style={styles.entry} testID={testID}>
      <View style={styles.top}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        {badge ? (
          <View style={[styles.badge, { backgroundColor: tones[badge.tone].soft }]}>
            <Text variant="captionStrong" tone={badge.tone}>
              {badge.label}
            </Text>
          </View>
        ) : null}
      </View>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="caption" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
}

const themed = ({ colors, space }) => ({
  entry: { gap: 2, paddingTop: space.s, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  name: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: space.s,
  },
});
