import { View } from 'react-native';

import { useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** One option of several: a radio button, or a checkbox when `multiple`. */
export function ChoiceRow({ label, hint, icon, count, selected, multiple, style, ...props }) {
  const styles = useThemedStyles(themed);
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable role={role} aria-checked={Boolean(selected)} style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} size={22} /> : null}
      <View style={styles.words}>
        <Text variant={selected ? 'label' : 'body'}>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {count == null ? null : <Text tone="muted">{count}</Text>}
      <Icon name={MARKS[role][selected ? 1 : 0]} size={24} tone={selected ? 'primary' : 'muted'} />
    </Touchable>
  );
}

const themed = ({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.xs },
  words: { flex: 1 },
});
