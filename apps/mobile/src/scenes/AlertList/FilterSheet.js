import { countChoices, filterAlerts } from '@secops/core/alerts/filter.js';
import { GROUPINGS } from '@secops/core/alerts/group.js';
import { SOURCE_CODES } from '@secops/core/alerts/ids.js';
import { searchAlerts } from '@secops/core/alerts/search.js';
import { SEVERITIES } from '@secops/core/alerts/severity.js';
import { ORDERS } from '@secops/core/alerts/sort.js';
import { STATUSES } from '@secops/core/alerts/status.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BigButton } from '~/components/BigButton';
import { Chip } from '~/components/Chip';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';
import { useAlerts } from '~/stores/alerts';
import { useConnections } from '~/stores/connections';
import { useFilters } from '~/stores/filters';
import { useSession } from '~/stores/session';
import { useThemedStyles } from '~/theme';

import { choiceLabel } from './choiceLabel';
import { SavedViews } from './SavedViews';
import { useFilter } from './useListView';

/** Each choice takes effect at once, and shows how many alerts it stands for. */
export function FilterSheet({ onClose }) {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const all = useAlerts((state) => state.all());
  const me = useSession((state) => state.profile);
  const connections = useConnections((state) => state.connections);
  const filter = useFilter();
  const { query, order, grouping, set, narrow, toggle, reset } = useFilters();

  const found = useMemo(() => searchAlerts(all, query), [all, query]);
  const counts = useMemo(() => countChoices(found, filter, me), [found, filter, me]);
  const total = useMemo(() => filterAlerts(found, filter, me).length, [found, filter, me]);

  // With one connection a source, that facet would only repeat the sources.
  const sourcesRepeat = new Set(connections.map(({ source }) => source)).size < connections.length;
  const facets = {
    severities: SEVERITIES,
    statuses: STATUSES,
    sources: SOURCE_CODES,
    ...((sourcesRepeat || filter.connectionIds.length > 0) && {
      connectionIds: connections.map(({ id }) => id),
    }),
  };

  const oneOf = (name, values, current) => (
    <Section title={t(`filters.${name}`)} role="radiogroup">
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={t(`${name}.${value}`)}
          selected={value === current}
          onPress={() => set({ [name]: value })}
          testID={`alert-list-${name}-${value}`}
        />
      ))}
    </Section>
  );

  const footer = (
    <View style={styles.footer}>
      <BigButton outlined label={t('filters.reset')} onPress={reset} style={styles.reset} />
      <BigButton
        label={t('filters.show', { count: total })}
        onPress={onClose}
        style={styles.show}
        testID="alert-list-filters-show"
      />
    </View>
  );

  return (
    <Sheet visible title={t('filters.title')} onClose={onClose} footer={footer}>
      {oneOf('grouping', GROUPINGS, grouping)}
      {oneOf('order', ORDERS, order)}
      <Section title={t('filters.assignee')}>
        <Chip
          label={t('filters.mine')}
          count={counts.mine}
          selected={filter.mine}
          onPress={() => narrow({ mine: !filter.mine })}
          testID="alert-list-filter-mine"
        />
      </Section>
      {Object.entries(facets).map(([facet, values]) => (
        <Section key={facet} title={t(`filters.${facet}`)}>
          {values.map((value) => (
            <Chip
              key={value}
              label={choiceLabel(facet, value, connections)}
              count={counts[facet][value] ?? 0}
              selected={filter[facet].includes(value)}
              onPress={() => toggle(facet, value)}
              testID={`alert-list-filter-${value}`}
            />
          ))}
        </Section>
      ))}
      <SavedViews />
    </Sheet>
  );
}

function Section({ title, role = 'group', children }) {
  const styles = useThemedStyles(themed);
  return (
    <View>
      <Text variant="captionStrong" tone="muted" heading>
        {title}
      </Text>
      <View role={role} aria-label={title} style={styles.choices}>
        {children}
      </View>
    </View>
  );
}

const themed = ({ space }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  reset: { flexGrow: 1 },
  show: { flexGrow: 3 },
});
