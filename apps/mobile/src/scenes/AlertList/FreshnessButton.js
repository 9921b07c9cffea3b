import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAge } from '~/components/Age';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useLink } from '~/stores/link';
import { useSession } from '~/stores/session';
import { cappedText, useAppTheme, useThemedStyles } from '~/theme';

import { isFailing, overallFreshness } from './freshness';
import { useConnectionHealth } from './useConnectionHealth';

const GROWTH = 1.3;

const LOOKS = {
  live: { icon: 'access-point' },
  polled: { icon: 'cloud-check-outline' },
  syncing: { icon: 'cloud-sync-outline' },
  none: { icon: 'power-plug-off-outline' },
  offline: { icon: 'wifi-off', warns: true },
  stale: { icon: 'cloud-alert-outline', warns: true },
  failing: { icon: 'alert', warns: true },
};

/** In the header, so that a source that is down stays in sight however far the list is scrolled. */
export function FreshnessButton({ onPress }) {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const { colors, tones, type } = useAppTheme();
  const link = useLink();
  const connections = useConnectionHealth();
  const age = useAge(link.lastSyncedAt);

  // A phone that polls for itself can be minutes behind, which "Live" would hide.
  const polling = useSession((state) => state.mode === 'personal');
  const freshness = overallFreshness({ ...link, live: link.live && !polling }, connections);
  const { icon, warns } = LOOKS[freshness];
  const count = connections.filter(isFailing).length;
  const state = freshness === 'polled' ? age : t(`freshness.${freshness}`, { count });
  const color = warns ? tones.warning.onSolid : colors.onHeader;
  const text = cappedText(type.captionStrong, GROWTH);

  return (
    <Touchable
      aria-label={t('freshness.spoken', { state })}
      onPress={onPress}
      testID="alert-list-freshness"
    >
      <View style={[styles.pill, warns && styles.warning]}>
        <Icon name={icon} size={18} color={color} />
        <Text {...text} style={[text.style, { color }]}>
          {state}
        </Text>
      </View>
    </Touchable>
  );
}

const themed = ({ space, tones }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: 16,
  },
  warning: { backgroundColor: tones.warning.solid },
});
