import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clockTime } from '~/components/clockTime';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { VendorText } from '~/components/VendorText';
import { useSession } from '~/stores/session';
import { cappedText, useAppTheme, useThemedStyles } from '~/theme';

/** The width of the timeline's left column, which initials and event icons share. */
export const GUTTER = 28;

export function CommentBubble({ entry, source }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const { type } = useAppTheme();
  const mine = useSession((state) => state.profile?.displayName === entry.actor);
  const author = revealControls(entry.actor) ?? source;
  const { style: initialSize, ...initialCap } = cappedText(type.captionStrong, 1.2);

  return (
    <View style={styles.row} testID="timeline-comment">
      <View aria-hidden style={[styles.disc, mine && styles.ownDisc]}>
        <Text style={[initialSize, mine ? styles.ownInitial : styles.initial]} {...initialCap}>
          {[...author][0].toUpperCase()}
        </Text>
      </View>
      <View style={[styles.bubble, mine && styles.ownBubble]}>
        <Text variant="captionStrong" tone={mine ? 'primary' : 'plain'}>
          {mine ? t('acting:assign.me', { name: author }) : author}
        </Text>
        <VendorText limit={500}>{entry.body}</VendorText>
        <Text variant="caption" tone="muted" style={styles.time}>
          {clockTime(entry.at)}
        </Text>
      </View>
    </View>
  );
}

export function DraftBubble({ text, onPress }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  return (
    <Touchable onPress={onPress} style={styles.draft} testID="timeline-draft">
      <Text variant="captionStrong" tone="warning">
        {t('timeline.draft')}
      </Text>
      <Text numberOfLines={2}>{text}</Text>
    </Touchable>
  );
}

const themed = ({ colors, radius, space, tones }) => {
  const shape = { paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radius };
  return {
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
    disc: {
      width: GUTTER,
      height: GUTTER,
      borderRadius: GUTTER,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: tones.neutral.solid,
    },
    ownDisc: { backgroundColor: tones.primary.solid },
    initial: { color: tones.neutral.onSolid },
    ownInitial: { color: tones.primary.onSolid },
    bubble: {
      ...shape,
      flex: 1,
      borderTopLeftRadius: space.xs,
      backgroundColor: colors.surfaceVariant,
    },
    ownBubble: { backgroundColor: tones.primary.soft },
    time: { textAlign: 'right' },
    draft: {
      ...shape,
      marginLeft: GUTTER + space.s,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
    },
  };
};
