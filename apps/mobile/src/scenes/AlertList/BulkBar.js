import { STATUSES } from '@secops/core/alerts/status.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BigButton } from '~/components/BigButton';
import { ChoiceRow } from '~/components/ChoiceRow';
import { Sheet } from '~/components/Sheet';
import { STATUS_ICONS } from '~/components/StatusLabel';
import { useThemedStyles } from '~/theme';

import { ACKNOWLEDGE, planBulk } from './bulkPlan';

export function BulkBar({ alerts, bulk }) {
  const { t } = useTranslation('list');
  const styles = useThemedStyles(themed);
  const [choosing, setChoosing] = useState(false);
  if (bulk.progress) return <BigButton busy label={t('select.progress', bulk.progress)} />;

  const choices = statusChoices(alerts);
  function choose(request) {
    setChoosing(false);
    bulk.run(request);
  }

  return (
    <View style={styles.bar}>
      <BigButton
        icon="check"
        label={t('action.ack')}
        disabled={alerts.length === 0}
        onPress={() => bulk.run(ACKNOWLEDGE)}
        style={styles.button}
        testID="alert-list-bulk-ack"
      />
      <BigButton
        outlined
        label={t('action.status')}
        disabled={choices.length === 0}
        onPress={() => setChoosing(true)}
        style={styles.button}
        testID="alert-list-bulk-status"
      />
      <Sheet
        visible={choosing}
        title={t('select.statusTitle', { count: alerts.length })}
        onClose={() => setChoosing(false)}
      >
        {choices.map(({ request, count }) => (
          <ChoiceRow
            key={request.status}
            icon={STATUS_ICONS[request.status]}
            label={t(`status.${request.status}`)}
            hint={count < alerts.length && t('select.appliesTo', { count, total: alerts.length })}
            onPress={() => choose(request)}
            testID={`alert-list-bulk-status-${request.status}`}
          />
        ))}
      </Sheet>
    </View>
  );
}

/** The statuses that at least one of the alerts can take. Acknowledge has its own button. */
function statusChoices(alerts) {
  return STATUSES.filter((status) => status !== 'acknowledged')
    .map((status) => ({ action: 'status', status }))
    .map((request) => ({ request, count: planBulk(alerts, request).send.length }))
    .filter(({ count }) => count > 0);
}

const themed = ({ space }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
});
