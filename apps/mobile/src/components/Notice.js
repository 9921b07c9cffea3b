import { View } from 'react-native';

import { useAppTheme, useLargeText, useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message that stays in the page, with at most one thing to do about it. */
export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
  action,
  testID,
  style,
  children,
}) {
  const styles = useThemedStyles(themed);
  const { soft } = useAppTheme().tones[tone];
  const stacked = useLargeText();
  const body = message ?? children;
  return (
    <View
      style={[styles.notice, stacked && styles.stacked, { backgroundColor: soft }, style]}
      testID={testID}
    >
      <View style={[styles.message, !stacked && styles.fill]}>
        <Icon name={icon ?? ICONS[tone]} tone={tone} />
        <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.fill}>
          {title ? (
            <Text variant="captionStrong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {body ? <Text variant="caption">{body}</Text> : null}
        </View>
      </View>
      {action ? (
        <Touchable
          onPress={action.onPress}
          disabled={action.busy}
          style={styles.action}
          testID={action.testID}
        >
          <Text variant="captionStrong" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const themed = ({ radius, space }) => ({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: radius },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  fill: { flex: 1 },
  action: { paddingHorizontal: space.m },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
