import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useAppTheme, useLargeText } from '~/theme';

// Icons up to this size sit in a line of text, and grow with it.
const INLINE_SIZE = 20;
const INLINE_GROWTH = 1.5;

/** Decoration only: whatever holds an icon carries the words. */
export function Icon({ name, size = 20, color, tone, style }) {
  const { colors, tones } = useAppTheme();
  const ink = color ?? tones[tone]?.text ?? colors.onSurfaceVariant;
  const grown = useLargeText() && size <= INLINE_SIZE ? size * INLINE_GROWTH : size;
  return <MaterialDesignIcons aria-hidden name={name} size={grown} color={ink} style={style} />;
}
