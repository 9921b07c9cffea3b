import { DEFAULT_FILTER, differences } from '@secops/core/alerts/filter.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '~/components/Chip';
import { useConnections } from '~/stores/connections';
import { useFilters } from '~/stores/filters';
import { useThemedStyles } from '~/theme';

import { choiceLabel } from './choiceLabel';
import { useFilter } from './useListView';

/** The saved views, then the filters in force, each a tap from removal. */
export const ViewChips = memo(function ViewChips() {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const connections = useConnections((state) => state.connections);
  const filter = useFilter();
  const { views, openView, narrow, reset, ...now } = useFilters();

  // The strip already shows the chosen severities.
  const facets = differences(filter).filter((facet) => facet !== 'severities');
  if (facets.length + views.length === 0) return null;

  function describe(facet) {
    if (facet === 'mine') return t('filters.mine');
    const labels = filter[facet].map((value) => choiceLabel(facet, value, connections));
    return labels.join(', ') || t('filters.anyStatus');
  }

  const isShowing = (view) =>
    differences(view.filter, now.filter).length === 0 &&
    ['order', 'grouping', 'query'].every((part) => view[part] === now[part]);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {views.map((view) => (
        <Chip
          key={view.name}
          icon="bookmark-outline"
          label={view.name}
          selected={isShowing(view)}
          onPress={() => (isShowing(view) ? reset() : openView(view))}
        />
      ))}
      {facets.map((facet) => (
        <Chip
          key={facet}
          icon="close"
          label={describe(facet)}
          aria-label={t('filters.remove', { name: describe(facet) })}
          onPress={() => narrow({ [facet]: DEFAULT_FILTER[facet] })}
        />
      ))}
    </ScrollView>
  );
});

const themed = ({ space }) => ({ chips: { gap: 6, paddingHorizontal: space.m } });
