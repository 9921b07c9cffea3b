import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BigButton } from '~/components/BigButton';
import { Field } from '~/components/Field';
import { Icon } from '~/components/Icon';
import { IconAction } from '~/components/IconAction';
import { Text } from '~/components/Text';
import { toast } from '~/components/toast';
import { MAX_VIEW_NAME_LENGTH, useFilters } from '~/stores/filters';
import { useThemedStyles } from '~/theme';

/** Saves the current filter, search, order and grouping under a name, and deletes saved ones. */
export function SavedViews() {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const { views, saveView, deleteView } = useFilters();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);

  function save() {
    const name = typed.trim();
    setError(name ? null : t('views.nameMissing'));
    if (!name) return;
    saveView(name);
    setTyped('');
    toast(t('views.saved', { name }), 'success');
  }

  return (
    <View style={styles.section}>
      <Text variant="heading" heading>
        {t('views.title')}
      </Text>
      {views.map(({ name }) => (
        <View key={name} style={styles.view}>
          <Icon name="bookmark-outline" />
          <Text style={styles.name}>{name}</Text>
          <IconAction
            icon="trash-can-outline"
            label={t('views.delete', { name })}
            onPress={() => deleteView(name)}
          />
        </View>
      ))}
      <Field
        label={t('views.name')}
        placeholder={t('views.placeholder')}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={save}
        enterKeyHint="done"
        maxLength={MAX_VIEW_NAME_LENGTH}
        testID="alert-list-view-name"
      />
      <BigButton
        outlined
        icon="bookmark-plus-outline"
        label={t('save')}
        onPress={save}
        testID="alert-list-view-save"
      />
    </View>
  );
}

const themed = ({ colors, space }) => ({
  section: {
    gap: space.s,
    marginTop: space.xs,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  view: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { flex: 1 },
});
