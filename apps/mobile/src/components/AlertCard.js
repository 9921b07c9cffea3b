import { revealControls } from '@secops/core/alerts/safeText.js';
import { pagingSeverity } from '@secops/core/alerts/severity.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLargeText, useThemedStyles } from '~/theme';

import { useAge } from './Age';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';
import { SeverityChip } from './SeverityChip';
import { StatusLabel } from './StatusLabel';
import { Text } from './Text';

/** An alert as a list row. Giving `selected` turns it into a checkbox. */
export const AlertCard = memo(function AlertCard({
  alert,
  selected,
  onPress,
  onLongPress,
  testID,
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(themed);
  const large = useLargeText();
  const age = useAge(alert.detectedAt);

  const { shortName } = sourceOf(alert.source);
  const title = revealControls(alert.title);
  const place = revealControls(
    alert.hostName ?? alert.resourceName ?? alert.resourceId ?? alert.user,
  );
  const assignee = revealControls(alert.assignee?.replace(/(.)@.*/, '$1') ?? null);
  // A vendor's band can be above ours, and then it is the vendor's word that woke the analyst.
  const vendorBand = pagingSeverity(alert);
  const source =
    vendorBand === alert.severity
      ? shortName
      : t('card.vendorSeverity', { source: shortName, word: t(`severity.${vendorBand}`) });

  // The words on the card in the order they are drawn, so that voice control finds what is seen.
  const sentence = [
    t(`severity.${alert.severityRated ? alert.severity : 'unrated'}`),
    source,
    age,
    title,
    place,
    t(`status.${alert.status}`),
    assignee && t('card.assigned', { name: assignee }),
  ];

  return (
    <RowFrame
      label={sentence.filter(Boolean).join(', ')}
      selected={selected}
      alarming={alert.severity === 'critical' && alert.status === 'new'}
      onPress={() => onPress(alert)}
      onLongPress={onLongPress && (() => onLongPress(alert))}
      testID={testID ?? 'alert-card'}
    >
      <View style={[styles.line, large && styles.wrapped]}>
        <SeverityChip severity={alert.severity} rated={alert.severityRated} />
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={large ? 2 : 1}
          style={large ? styles.shrink : styles.fill}
        >
          {source}
        </Text>
        <Text variant="caption" tone="muted">
          {age}
        </Text>
      </View>
      <Text variant={alert.status === 'new' ? 'label' : 'body'} numberOfLines={large ? 4 : 2}>
        {title}
      </Text>
      {/* With an assignee the line may wrap, so that the host is not squeezed out. */}
      <View style={large ? null : [styles.line, assignee && styles.wrapped]}>
        <View style={[styles.detail, styles.place]}>
          {place ? <Detail icon={placeIcon(alert)} text={place} lines={large ? 2 : 1} /> : null}
        </View>
        <View style={[large ? null : styles.line, assignee && styles.shrink]}>
          <StatusLabel status={alert.status} />
          {assignee ? (
            <View style={[styles.detail, styles.shrink]}>
              <Detail icon="account-circle" text={assignee} lines={1} />
            </View>
          ) : null}
        </View>
      </View>
    </RowFrame>
  );
});

function placeIcon({ hostName, resourceName, resourceId }) {
  if (hostName) return 'monitor';
  return resourceName || resourceId ? 'cloud-outline' : 'account-outline';
}

function Detail({ icon, text, lines }) {
  const styles = useThemedStyles(themed);
  return (
    <>
      <Icon name={icon} size={15} />
      <Text variant="caption" tone="muted" numberOfLines={lines} style={styles.shrink}>
        {text}
      </Text>
    </>
  );
}

const themed = ({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.s },
  wrapped: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  place: { flexGrow: 1, flexShrink: 1 },
});
