import { Pressable } from 'react-native';

import { useThemedStyles } from '~/theme';

/** The base of everything that can be tapped: big enough for a thumb, and it shows the press. */
export function Touchable({ style, disabled, ...props }) {
  const styles = useThemedStyles(themed);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const themed = ({ target }) => ({
  target: { minHeight: target, minWidth: target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
