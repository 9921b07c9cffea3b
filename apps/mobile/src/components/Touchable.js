import { Platform, Pressable } from 'react-native';

import { useThemedStyles } from '~/theme';

/** The base of everything that can be tapped: big enough for a thumb, and it shows the press. */
export function Touchable({ style, disabled, ...props }) {
  const styles = useThemedStyles(themed);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...(Platform.OS === 'web' && !disabled && spaceKeyFor(props))}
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

// react-native-web lets the space bar press only a button, not a checkbox, radio button or tab.
function spaceKeyFor({ role = 'button', onPress }) {
  if (role === 'button') return null;
  return {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

const themed = ({ target }) => ({
  target: { minHeight: target, minWidth: target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
