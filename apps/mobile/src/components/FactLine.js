import { View } from 'react-native';

import { useLargeText, useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label and its value. A fact with no value draws nothing; one with `onPress` is a link. */
export function FactLine({ label, value, mono = false, onPress, testID, children }) {
  const styles = useThemedStyles(themed);
  const stacked = useLargeText();
  if (children == null && (value == null || value === '')) return null;

  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={styles.line} testID={testID} {...(onPress ? { onPress } : { accessible: true })}>
      <View style={stacked ? styles.stacked : styles.sideBySide}>
        <Text tone="muted" style={!stacked && styles.label}>
          {label}
        </Text>
        <View style={!stacked && styles.value}>
          {children ?? (
            <Text
              variant={mono ? 'mono' : 'label'}
              tone={onPress ? 'primary' : 'plain'}
              selectable={!onPress}
              style={!stacked && styles.valueText}
            >
              {value}
            </Text>
          )}
        </View>
      </View>
      {onPress ? <Icon name="chevron-right" tone="primary" /> : null}
    </Frame>
  );
}

const themed = ({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: 2 },
  sideBySide: { flex: 1, flexDirection: 'row', gap: space.m },
  stacked: { flex: 1 },
  label: { maxWidth: '45%' },
  value: { flex: 1, alignItems: 'flex-end' },
  valueText: { maxWidth: '100%', textAlign: 'right' },
});
