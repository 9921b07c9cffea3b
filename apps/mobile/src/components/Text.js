import { Text as NativeText } from 'react-native';

import { useThemedStyles } from '~/theme';

/** `tone` is 'muted' or one of the theme's tones; `heading` gives screen readers a stop. */
export function Text({ variant = 'body', tone = 'plain', heading = false, style, ...props }) {
  const styles = useThemedStyles(themed);
  const semantics = heading ? { role: 'heading', 'aria-level': 2 } : null;
  return <NativeText {...semantics} {...props} style={[styles[variant], styles[tone], style]} />;
}

const themed = ({ type, colors, tones }) => ({
  ...type,
  plain: { color: colors.onSurface },
  muted: { color: colors.onSurfaceVariant },
  ...Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, { color: tone.text }])),
});
