import { createContext, useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '~/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Lets a coloured bar set the colour of the icon buttons inside it. */
export const IconInk = createContext(null);

export function IconAction({ icon, label, color, busy = false, disabled, style, ...props }) {
  const { colors } = useAppTheme();
  const inherited = useContext(IconInk);
  const ink = color ?? inherited ?? colors.onSurfaceVariant;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.centred, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon name={icon} size={24} color={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
