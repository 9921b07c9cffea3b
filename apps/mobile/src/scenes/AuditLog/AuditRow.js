import { revealControls } from '@secops/core/alerts/safeText.js';
import { ACTIONS, CONTAINMENT_ACTIONS } from '@secops/core/triage/requests.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/Card';
import { clockTime } from '~/components/clockTime';
import { ResultLabel } from '~/components/ResultLabel';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { openAlert, openScreen } from '~/navigation/links';
import { useThemedStyles } from '~/theme';

// The server logs more kinds of action than the app performs: "webhook_create" reads "Webhook create".
const spellOut = (action) => action[0].toUpperCase() + action.slice(1).replaceAll('_', ' ');

function openerFor({ action, targetId, detail }) {
  if (!targetId || !ACTIONS.includes(action)) return null;
  return CONTAINMENT_ACTIONS.includes(action)
    ? () => openScreen('HostDetail', { hostId: targetId, connectionId: detail?.connectionId })
    : () => openAlert(targetId);
}

/** What was asked for: the new status, the assignee, the comment or the reason. */
function particulars({ action, detail }, t) {
  const value = detail?.write?.value;
  if (action === 'status' && value) return t('to', { value: t(`common:status.${value}`) });
  if (action === 'assign' && detail?.write) return t('to', { value: value ?? t('nobody') });
  return action === 'comment' ? value : detail?.reason;
}

export function AuditRow({ record }) {
  const { t } = useTranslation('audit');
  const styles = useThemedStyles(themed);
  const { action, result, error } = record;
  const target = record.targetName ?? record.targetId;
  const asked = particulars(record, t);
  const onPress = openerFor(record);
  const Frame = onPress ? Touchable : View;

  return (
    <Frame
      {...(onPress ? { onPress } : { accessible: true })}
      style={styles.row}
      testID="audit-row"
    >
      <Card style={styles.card}>
        <View style={styles.top}>
          <Text variant="label">{t(`action.${action}`, spellOut(action))}</Text>
          <ResultLabel result={result} label={t(`result.${result}`)} />
        </View>
        {target ? <Text numberOfLines={2}>{revealControls(target)}</Text> : null}
        {asked ? (
          <Text variant="caption" numberOfLines={2}>
            {revealControls(asked)}
          </Text>
        ) : null}
        {error ? (
          <Text variant="caption" tone="danger">
            {revealControls(error)}
          </Text>
        ) : null}
        <Text variant="caption" tone="muted">
          {`${revealControls(record.actor)} · ${clockTime(record.at)}`}
        </Text>
      </Card>
    </Frame>
  );
}

const themed = ({ space }) => ({
  row: { marginBottom: space.s },
  card: { gap: 2, paddingVertical: space.s },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
