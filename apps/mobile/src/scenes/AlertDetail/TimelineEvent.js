import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clockTime } from '~/components/clockTime';
import { Icon } from '~/components/Icon';
import { STATUS_ICONS } from '~/components/StatusLabel';
import { Text } from '~/components/Text';
import { useThemedStyles } from '~/theme';

import { GUTTER } from './CommentBubble';

const ICONS = {
  detected: 'radar',
  assign: 'account-arrow-left-outline',
  severity: 'swap-vertical',
  isolate: 'lan-disconnect',
  release: 'lan-connect',
  vanished: 'ghost-outline',
};

function sentence({ kind, from, to }, source, t) {
  switch (kind) {
    case 'status':
      return t('timeline.status', { status: t(`common:status.${to}`) });
    case 'severity':
      return t('timeline.severity', {
        from: t(`common:severity.${from}`),
        to: t(`common:severity.${to}`),
      });
    case 'assign':
      return to ? t('acting:done.assign', { name: to }) : t('acting:done.unassign');
    case 'isolate':
    case 'release':
      return t(`acting:hostNews.${to}`, { name: from, context: kind });
    default:
      return t(`timeline.${kind}`, { source });
  }
}

/** Anything on the timeline that is not a comment. An entry without an actor came from the vendor. */
export function TimelineEvent({ entry, source }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const tone = entry.to === 'failed' ? 'danger' : 'plain';
  const who = entry.actor ?? t('timeline.atVendor', { source });
  const icon = entry.kind === 'status' ? STATUS_ICONS[entry.to] : ICONS[entry.kind];

  return (
    <View accessible style={styles.row} testID="timeline-event">
      <View style={styles.gutter}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
      <View style={styles.words}>
        <Text variant="captionStrong" tone={tone}>
          {revealControls(sentence(entry, source, t))}
        </Text>
        {entry.body ? <Text variant="caption">{revealControls(entry.body)}</Text> : null}
        <Text variant="caption" tone="muted">
          {entry.kind === 'detected' ? null : `${revealControls(who)} · `}
          {clockTime(entry.at)}
        </Text>
      </View>
    </View>
  );
}

const themed = ({ space }) => ({
  row: { flexDirection: 'row', gap: space.s },
  gutter: { width: GUTTER, alignItems: 'center' },
  words: { flex: 1 },
});
