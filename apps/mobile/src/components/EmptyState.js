import { ActivityIndicator, View } from 'react-native';

import { useAppTheme, useThemedStyles } from '~/theme';

import { BigButton } from './BigButton';
import { Icon } from './Icon';
import { Text } from './Text';

/** Stands in for content that is loading, absent or unreachable, and says what to do next. */
export function EmptyState({ icon, tone = 'primary', title, message, busy, action, testID }) {
  const styles = useThemedStyles(themed);
  const { soft, text } = useAppTheme().tones[tone];
  return (
    <View style={styles.frame} testID={testID}>
      <View aria-hidden style={[styles.disc, { backgroundColor: soft }]}>
        {busy ? (
          <ActivityIndicator size="large" color={text} />
        ) : (
          <Icon name={icon ?? 'information-outline'} size={40} color={text} />
        )}
      </View>
      {title ? (
        <Text variant="title" heading style={styles.centred}>
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text tone="muted" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {action ? <BigButton {...action} style={styles.action} /> : null}
    </View>
  );
}

const themed = ({ space }) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
  },
  disc: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.s,
  },
  centred: { maxWidth: '100%', textAlign: 'center' },
  action: { alignSelf: 'stretch', marginTop: space.l },
});
