import { revealControls } from '@secops/core/alerts/safeText.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/Card';
import { Field } from '~/components/Field';
import { Icon } from '~/components/Icon';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { Unfolding } from '~/components/Unfolding';
import { VendorText } from '~/components/VendorText';
import { useThemedStyles } from '~/theme';

import { listRawFields, searchRawFields } from './rawFieldList';

/** The vendor's record. Nothing of it is walked or drawn until it is opened. */
export function RawFields({ raw, cut }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const [open, setOpen] = useState(false);
  return (
    <Card style={!open && styles.closed}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
        testID="raw-toggle"
      >
        <Text variant="heading" style={styles.title}>
          {t('raw.title')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={24} />
      </Touchable>
      {open && cut ? <Notice tone="warning" message={t('raw.cut')} /> : null}
      {open ? <FieldSearch raw={raw} /> : null}
    </Card>
  );
}

function FieldSearch({ raw }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const fields = useMemo(() => listRawFields(raw), [raw]);
  const found = useMemo(() => searchRawFields(fields, query), [fields, query]);

  return (
    <>
      <Field
        label={t('raw.search')}
        hint={t(found.length > 0 ? 'raw.count' : 'raw.none', { count: found.length })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        testID="raw-search"
      />
      <View style={styles.results}>
        <Unfolding
          key={query}
          items={found}
          first={25}
          step={50}
          testID="raw-more"
          renderItem={({ path, value }, index) => (
            <View key={index} style={styles.field} testID="raw-field">
              <Text variant="caption" tone="muted" selectable>
                {revealControls(path)}
              </Text>
              <VendorText variant="mono" limit={240}>
                {value}
              </VendorText>
            </View>
          )}
        />
      </View>
    </>
  );
}

const themed = ({ colors, space }) => ({
  closed: { paddingVertical: space.xs },
  toggle: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  // Without a floor the page would shrink as results narrow, and move the box being typed in.
  results: { minHeight: 320 },
  field: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
});
