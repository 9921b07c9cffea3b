import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useAppTheme } from '~/theme';

/** Decoration only: whatever holds an icon carries the words. */
export function Icon({ name, size = 20, color, tone, style }) {
  const { colors, tones } = useAppTheme();
  const ink = color ?? tones[tone]?.text ?? colors.onSurfaceVariant;
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={ink} style={style} />;
}
