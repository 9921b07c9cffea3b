import { View } from 'react-native';

import { useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small choice, or a plain button when `selected` is left out. The target is taller than it looks. */
export function Chip({ label, icon, count, selected, role = 'checkbox', style, ...props }) {
  const styles = useThemedStyles(themed);
  const tone = selected ? 'primary' : 'plain';
  const mark = selected ? 'check' : icon;
  const semantics = selected === undefined ? null : { role, 'aria-checked': selected };
  return (
    <Touchable {...semantics} style={[styles.target, style]} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {mark ? <Icon name={mark} size={16} tone={tone} /> : null}
        <Text variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </Text>
        {count == null ? null : (
          <Text variant="caption" tone="muted">
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const themed = ({ colors, space, tones }) => ({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: space.s,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.primary.text, backgroundColor: tones.primary.soft },
  label: { flexShrink: 1 },
});
