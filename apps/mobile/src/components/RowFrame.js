import { View } from 'react-native';

import { useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MARKS = {
  true: 'checkbox-marked',
  false: 'checkbox-blank-outline',
  mixed: 'minus-box',
};

/** The card around a list row, read as its `label`. `selected` is true, false, 'mixed' or left out. */
export function RowFrame({ label, selected, alarming, children, ...props }) {
  const styles = useThemedStyles(themed);
  const selecting = selected !== undefined;
  return (
    <Touchable
      aria-label={label}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      style={[styles.frame, alarming && styles.alarming, selected && styles.selected]}
      {...props}
    >
      {selecting ? (
        <Icon name={MARKS[selected]} size={24} tone={selected ? 'primary' : 'muted'} />
      ) : null}
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const themed = ({ colors, radius, severity, space, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  alarming: { borderColor: severity.critical.solid },
  selected: { borderColor: tones.primary.text, backgroundColor: tones.primary.soft },
  content: { flex: 1, gap: space.xs },
});
