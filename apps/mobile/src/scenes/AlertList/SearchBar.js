import { differences } from '@secops/core/alerts/filter.js';
import { prepareSearch } from '@secops/core/alerts/search.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { IconAction } from '~/components/IconAction';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useAlerts } from '~/stores/alerts';
import { useFilters } from '~/stores/filters';
import { useAppTheme, useLargeText, useThemedStyles } from '~/theme';

import { FilterSheet } from './FilterSheet';
import { useFilter } from './useListView';

const MAX_QUERY_LENGTH = 200;

export const SearchBar = memo(function SearchBar() {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const { colors, dark } = useAppTheme();
  const large = useLargeText();
  const query = useFilters((state) => state.query);
  const set = useFilters((state) => state.set);
  const filtersOn = differences(useFilter()).length;
  const [choosing, setChoosing] = useState(false);

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Icon name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t(large ? 'search.placeholderShort' : 'search.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          value={query}
          onChangeText={(text) => set({ query: text })}
          onFocus={() => prepareSearch(useAlerts.getState().all())}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxLength={MAX_QUERY_LENGTH}
          style={styles.input}
          testID="alert-list-search"
        />
        {query ? (
          <IconAction icon="close" label={t('search.clear')} onPress={() => set({ query: '' })} />
        ) : null}
      </View>
      <Touchable
        aria-label={t('filters.open', { count: filtersOn })}
        onPress={() => setChoosing(true)}
        style={[styles.button, filtersOn > 0 && styles.buttonOn]}
        testID="alert-list-filters"
      >
        <Icon name="tune-variant" tone="primary" />
        {filtersOn > 0 ? (
          <Text variant="label" tone="primary">
            {filtersOn}
          </Text>
        ) : null}
      </Touchable>
      {choosing ? <FilterSheet onClose={() => setChoosing(false)} /> : null}
    </View>
  );
});

const themed = ({ colors, space, target, tones, type }) => {
  const box = {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  };
  return {
    bar: { flexDirection: 'row', gap: 6, paddingHorizontal: space.m, paddingVertical: 6 },
    field: { ...box, flex: 1, paddingLeft: space.m },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: target,
      paddingHorizontal: space.s,
      paddingVertical: 0,
      fontFamily: type.body.fontFamily,
      fontSize: type.body.fontSize,
      color: colors.onSurface,
    },
    button: { ...box, minWidth: 62, gap: space.xs, paddingHorizontal: space.s },
    buttonOn: { borderColor: tones.primary.text, backgroundColor: tones.primary.soft },
  };
};
