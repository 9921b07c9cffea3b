import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useAppTheme, useLargeText, useThemedStyles } from '~/theme';

import { when } from './when';

const LOOKS = {
  on: { tone: 'success', icon: 'bell-ring' },
  fallback: { tone: 'warning', icon: 'bell-alert' },
  off: { tone: 'neutral', icon: 'bell-sleep' },
};

/** The end of the run of blocks that has begun: one that starts as another ends is the same duty. */
function endOfDuty(mine) {
  return mine.reduce(
    (end, { startsAt, endsAt }) => (startsAt <= end && endsAt > end ? endsAt : end),
    mine[0].endsAt,
  );
}

function describe({ onCall, mine, groups }, t) {
  if (onCall) return { duty: 'on', detail: t('duty.until', { when: when(endOfDuty(mine)) }) };
  // With nobody on call, a group pages all its members: "off call" would be a false promise.
  const uncovered = groups.filter(
    (group) => group.isMember && group.onCall.length === 0 && group.sources.length > 0,
  );
  if (uncovered.length > 0) {
    const names = uncovered.map(({ name }) => name).join(', ');
    return { duty: 'fallback', detail: t('duty.uncovered', { names }) };
  }
  const next = mine[0] && t('duty.next', { when: when(mine[0].startsAt) });
  return { duty: 'off', detail: next ?? t('duty.nothingPlanned') };
}

export function MyDuty({ schedule }) {
  const { t } = useTranslation('onCall');
  const styles = useThemedStyles(themed);
  const { duty, detail } = describe(schedule, t);
  const { tone, icon } = LOOKS[duty];
  const { tones, dark } = useAppTheme();
  const { solid, onSolid, soft, text } = tones[tone];
  // The dark theme's solid fills are too bright for a block this size at night.
  const [fill, ink] = dark ? [soft, text] : [solid, onSolid];
  const large = useLargeText();
  return (
    <View accessible style={[styles.banner, { backgroundColor: fill }]} testID="on-call-duty">
      {large ? null : <Icon name={icon} size={36} color={ink} />}
      <View style={styles.fill}>
        <Text variant="title" style={{ color: ink }}>
          {t(`duty.${duty}`)}
        </Text>
        <Text style={{ color: ink }}>{detail}</Text>
      </View>
    </View>
  );
}

const themed = ({ radius, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    padding: space.l,
    borderRadius: radius,
  },
  fill: { flex: 1 },
});
