import { SEVERITIES } from '@secops/core/alerts/severity.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  return (
    <View role="group" aria-label={t('strip.label')} style={[styles.strip, large && styles.wrap]}>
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
  const spoken = t(fresh ? 'strip.spokenNew' : 'strip.spoken', { severity: word, open, fresh });

  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={open === null ? word : spoken}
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
          {open === null ? '–' : short(open)}
        </Text>
      </View>
      <Text variant="micro" style={alarming && quiet}>
        {word}
      </Text>
      {fresh > 0 ? (
        <Text variant="micro" style={quiet}>
          {t('strip.new', { amount: short(fresh) })}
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
  wrap: { flexWrap: 'wrap', paddingBottom: space.s },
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
  wideTile: { flexBasis: '30%' },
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
