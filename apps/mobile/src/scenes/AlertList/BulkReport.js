import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BigButton } from '~/components/BigButton';
import { Notice } from '~/components/Notice';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';
import { useThemedStyles } from '~/theme';

const MAX_REASONS = 20;
const MAX_NAMED = 20;

function byReason(failures) {
  const reasons = new Map();
  for (const { alert, reason } of failures) {
    if (!reasons.has(reason)) reasons.set(reason, []);
    reasons.get(reason).push(alert);
  }
  return [...reasons];
}

/** Which alerts a bulk action left unchanged, and why. */
export function BulkReport({ report: { done, failures }, onClose }) {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const reasons = byReason(failures).slice(0, MAX_REASONS);
  const named = reasons.reduce((sum, [, alerts]) => sum + Math.min(alerts.length, MAX_NAMED), 0);

  return (
    <Sheet
      visible
      title={t('bulk.failed', { count: failures.length })}
      onClose={onClose}
      footer={<BigButton label={t('done')} onPress={onClose} />}
      testID="alert-list-bulk-report"
    >
      {done ? <Notice tone="success" title={done} /> : null}
      <Text tone="muted">{t('bulk.stillSelected')}</Text>
      {reasons.map(([reason, alerts]) => (
        <View key={reason} style={styles.reason}>
          <Text variant="label" tone="danger">
            {revealControls(reason)}
          </Text>
          {alerts.slice(0, MAX_NAMED).map(({ id, title, hostName, resourceName }) => (
            <Text key={id} variant="caption" numberOfLines={2}>
              {revealControls([hostName ?? resourceName, title].filter(Boolean).join(' · '))}
            </Text>
          ))}
        </View>
      ))}
      {named < failures.length ? (
        <Text tone="muted">{t('bulk.more', { count: failures.length - named })}</Text>
      ) : null}
    </Sheet>
  );
}

const themed = ({ colors, space }) => ({
  reason: {
    gap: space.s,
    paddingTop: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
});
