import { isAtLeast, SEVERITIES } from '@secops/core/alerts/severity.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/Icon';
import { speak } from '~/components/screenReader';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useAppTheme, useThemedStyles } from '~/theme';

const URGENT = SEVERITIES.filter((severity) => isAtLeast(severity, 'high'));

/** Alerts that wait above the list. It names the worst of them, so that waiting hides nothing. */
export function ArrivalsPill({ alerts, onPress }) {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const theme = useAppTheme();

  const count = alerts.length;
  const countOf = (severity) => alerts.filter((alert) => alert.severity === severity).length;
  const worst = URGENT.find(countOf);
  const { solid, onSolid } = theme.severity[worst] ?? theme.tones.primary;
  const words = worst
    ? t('arrivals.urgent', { count, urgent: countOf(worst), severity: t(`severity.${worst}`) })
    : t('arrivals.plain', { count });

  useEffect(() => {
    if (count > 0) speak(words);
  }, [count, words]);

  return (
    <View role="status" style={styles.layer}>
      {count > 0 ? (
        <Touchable
          onPress={onPress}
          style={[styles.pill, { backgroundColor: solid }]}
          testID="alert-list-arrivals"
        >
          <Icon name="arrow-up" color={onSolid} />
          <Text variant="label" style={[styles.words, { color: onSolid }]}>
            {words}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const themed = ({ colors, space, target }) => ({
  layer: { position: 'absolute', top: space.xs, alignSelf: 'center', maxWidth: '90%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.l,
    borderRadius: target / 2,
    boxShadow: `0 2px 8px ${colors.backdrop}`,
  },
  words: { flexShrink: 1 },
});
