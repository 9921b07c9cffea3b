import { revealControls } from '@secops/core/alerts/safeText.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Age, useAge } from '~/components/Age';
import { Icon } from '~/components/Icon';
import { RowFrame } from '~/components/RowFrame';
import { SeverityChip } from '~/components/SeverityChip';
import { Text } from '~/components/Text';
import { useLargeText, useThemedStyles } from '~/theme';

function selectionState(alerts, ids) {
  if (!ids) return undefined;
  const count = alerts.filter(({ id }) => ids.has(id)).length;
  return count > 0 && (count === alerts.length || 'mixed');
}

/** Many alerts as one row, wearing the severity of the worst. */
export function GroupCard({ group, open, selectedIds, ...props }) {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const large = useLargeText();
  const { alerts, worst, unacknowledged, detectedAt } = group;

  const label = revealControls(group.label);
  const source = sourceOf(group.source).shortName;
  const fresh = unacknowledged ? t('group.new', { count: unacknowledged }) : t('group.noneNew');
  const size = t('count', { count: alerts.length });
  const severity = t(`severity.${worst.severityRated ? worst.severity : 'unrated'}`);
  const sentence = [severity, source, useAge(detectedAt), label, size, fresh].join(', ');

  return (
    <>
      <RowFrame
        label={sentence}
        selected={selectionState(alerts, selectedIds)}
        alarming={worst.severity === 'critical' && unacknowledged > 0}
        aria-expanded={selectedIds ? undefined : open}
        testID="alert-list-group"
        {...props}
      >
        <View style={styles.line}>
          <SeverityChip severity={worst.severity} rated={worst.severityRated} />
          <Text variant="caption" tone="muted" style={styles.grow}>
            {source}
          </Text>
          <Age at={detectedAt} />
        </View>
        <Text variant="label" numberOfLines={large ? 4 : 2}>
          {label}
        </Text>
        <View style={styles.line}>
          <Icon name="layers-triple-outline" size={16} />
          <Text variant="captionStrong" style={styles.grow}>
            {size}
          </Text>
          <Text variant="captionStrong" tone={unacknowledged ? 'primary' : 'muted'}>
            {fresh}
          </Text>
          {selectedIds ? null : <Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        </View>
      </RowFrame>
      {open ? null : <View style={styles.pile} />}
    </>
  );
}

const themed = ({ colors, radius, space }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  grow: { flexGrow: 1 },
  pile: {
    height: 6,
    marginHorizontal: space.m,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outlineVariant,
    borderBottomLeftRadius: radius,
    borderBottomRightRadius: radius,
    backgroundColor: colors.surfaceVariant,
  },
});
