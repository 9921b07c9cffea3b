import { View } from 'react-native';

import { useThemedStyles } from '~/theme';

import { Text } from './Text';

export function Card({ title, style, children, ...props }) {
  const styles = useThemedStyles(themed);
  return (
    <View style={[styles.card, style]} {...props}>
      {title ? (
        <Text variant="heading" heading>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const themed = ({ colors, radius, space }) => ({
  card: {
    padding: space.m,
    gap: space.s,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
});
