import { TextInput, View } from 'react-native';

import { useAppTheme, useThemedStyles } from '~/theme';

import { Text } from './Text';

/** A text input with its label above, and its error or hint below. */
export function Field({ label, error, hint, mono = false, style, testID, ...props }) {
  const styles = useThemedStyles(themed);
  const { colors, dark } = useAppTheme();
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[
          styles.input,
          mono && styles.mono,
          props.multiline && styles.multiline,
          error && styles.invalid,
        ]}
        testID={testID}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="caption" tone="danger" testID={testID && `${testID}-error`}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const themed = ({ colors, space, tones, type }) => ({
  field: { gap: space.xs },
  // No line height: iOS would push a single line off centre.
  input: {
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    fontFamily: type.body.fontFamily,
    fontSize: type.heading.fontSize,
    color: colors.onSurface,
    backgroundColor: colors.surface,
    borderRadius: space.s,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  mono: { fontFamily: type.mono.fontFamily },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  invalid: { borderColor: tones.danger.text },
});
