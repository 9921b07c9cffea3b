import { SEVERITIES } from '@secops/core/alerts/severity.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { SEVERITY_ICONS } from '~/components/SeverityChip';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useFilters } from '~/stores/filters';
import { useLink } from '~/stores/link';
import { useAppTheme, useLargeText, useThemedStyles } from '~/theme';

import { useOpenCounts } from './useOpenCounts';

/** Counts every open alert, whatever the filter, so that no filter can bury a critical one. */
export const SeverityStrip = memo(function SeverityStrip() {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const large = useLargeText();
  const { open, unacknowledged, total } = useOpenCounts();
  const known = useLink((state) => state.loaded) || total > 0;
  const chosen = useFilters((state) => state.filter.severities);
  const tiles = (
    <View role="group" aria-label={t('strip.label')} style={styles.strip}>
      {SEVERITIES.map((severity) => (
        <Tile
          key={severity}
          severity={severity}
          open={known ? open[severity] : null}
          fresh={unacknowledged[severity]}
          selected={chosen.includes(severity)}
        />
      ))}
    </View>
  );
  if (!large) return tiles;
  return (
    <ScrollView horizontal contentContainerStyle={styles.scroller}>
      {tiles}
    </ScrollView>
  );
});

const Tile = memo(function Tile({ severity, open, fresh, selected }) {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const large = useLargeText();
  const theme = useAppTheme();
  const tone = theme.severity[severity];

  const alarming = severity === 'critical' && fresh > 0;
  const quiet = { color: alarming ? tone.onSolid : theme.colors.onSurfaceVariant };
  const loud = alarming || !open ? quiet : { color: tone.text };
  const short = (count) =>
    count < 1000 ? count : t('strip.thousands', { amount: Math.floor(count / 1000) });
  const word = t(`severity.${severity}`);
  const total = open === null ? '–' : short(open);
  const news = open !== null ? t('strip.new', { amount: short(fresh) }) : null;

  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={[`${total} ${word}`, news].filter(Boolean).join(', ')}
      onPress={() => useFilters.getState().toggle('severities', severity)}
      style={[
        styles.tile,
        large && styles.wideTile,
        selected && { backgroundColor: tone.soft },
        alarming && { backgroundColor: tone.solid, borderColor: tone.solid },
        selected && styles.selected,
      ]}
      testID={`alert-list-strip-${severity}`}
    >
      <View style={styles.figure}>
        <Icon name={SEVERITY_ICONS[severity]} size={16} color={loud.color} />
        <Text variant="heading" style={loud}>
          {total}
        </Text>
      </View>
      <Text variant="micro" style={alarming && quiet}>
        {word}
      </Text>
      {news ? (
        <Text variant="micro" style={quiet}>
          {news}
        </Text>
      ) : null}
      {selected ? (
        <View style={styles.tick}>
          <Icon name="check-bold" size={12} color={theme.colors.surface} />
        </View>
      ) : null}
    </Touchable>
  );
});

const themed = ({ colors, space }) => ({
  strip: { flexDirection: 'row', gap: 6, paddingHorizontal: space.m, paddingTop: space.s },
  scroller: { paddingBottom: space.s },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 62,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: 'auto', paddingHorizontal: 6 },
  selected: { borderColor: colors.onSurface },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  tick: {
    position: 'absolute',
    top: -6,
    right: -5,
    padding: 3,
    borderRadius: 9,
    backgroundColor: colors.onSurface,
  },
});
