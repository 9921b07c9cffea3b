import { ActivityIndicator } from 'react-native';

import { useAppTheme, useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function BigButton({
  label,
  icon,
  tone = 'primary',
  outlined = false,
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useThemedStyles(themed);
  const { solid, onSolid, text } = useAppTheme().tones[tone];
  const ink = outlined ? text : onSolid;
  const fill = outlined ? { borderColor: text } : { borderColor: solid, backgroundColor: solid };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, fill, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : null}
      {icon && !busy ? <Icon name={icon} size={22} color={ink} /> : null}
      <Text variant="label" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const themed = ({ radius, space }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
