import { ActivityIndicator, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useAppTheme, useLargeText, useThemedStyles } from '~/theme';

export function ModeCard({ icon, tone, title, description, busy, ...props }) {
  const styles = useThemedStyles(themed);
  const { solid, onSolid } = useAppTheme().tones[tone];
  const stacked = useLargeText();
  return (
    <Touchable aria-busy={busy} style={[styles.card, !stacked && styles.inLine]} {...props}>
      <View aria-hidden style={[styles.tile, { backgroundColor: solid }]}>
        {busy ? (
          <ActivityIndicator color={onSolid} />
        ) : (
          <Icon name={icon} size={28} color={onSolid} />
        )}
      </View>
      <View style={!stacked && styles.fill}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      </View>
      {stacked ? null : <Icon name="chevron-right" size={24} />}
    </Touchable>
  );
}

const themed = ({ colors, radius, space }) => ({
  card: {
    minHeight: 88,
    gap: space.m,
    padding: space.m,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  inLine: { flexDirection: 'row', alignItems: 'center' },
  tile: {
    width: 52,
    height: 52,
    borderRadius: radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { flex: 1 },
});
