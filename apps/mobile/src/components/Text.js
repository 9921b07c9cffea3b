import { Text as NativeText } from 'react-native';

import { useThemedStyles } from '~/theme';

/** `tone` is 'muted' or one of the theme's tones; `heading` gives screen readers a stop. */
export function Text({ variant = 'body', tone = 'plain', heading = false, style, ...props }) {
  const styles = useThemedStyles(themed);
  const semantics = heading ? { role: 'heading', 'aria-level': 2 } : null;
  return (
    <NativeText
      {...semantics}
      {...props}
      style={[styles.text, styles[variant], styles[tone], style]}
    />
  );
}

const themed = ({ type, colors, tones }) => ({
  // In a browser, text in a row would not otherwise shrink below its longest word.
  text: { minWidth: 0 },
  ...type,
  plain: { color: colors.onSurface },
  muted: { color: colors.onSurfaceVariant },
  ...Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, { color: tone.text }])),
});
