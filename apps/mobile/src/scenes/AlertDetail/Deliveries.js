import { revealControls } from '@secops/core/alerts/safeText.js';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { backend } from '~/backend/current';
import { Card } from '~/components/Card';
import { clockTime } from '~/components/clockTime';
import { Notice } from '~/components/Notice';
import { ResultLabel } from '~/components/ResultLabel';
import { Text } from '~/components/Text';
import { Unfolding } from '~/components/Unfolding';
import { useLoad } from '~/hooks/useLoad';
import { useOnReconnect } from '~/hooks/useOnReconnect';
import { replyTo } from '~/network/serverApi';
import { useSession } from '~/stores/session';
import { useThemedStyles } from '~/theme';

const PENDING_CHECK_MS = 5_000;
const MOST_DELIVERIES = 100;
const RESULTS = { delivered: 'ok', pending: 'pending', failed: 'failed' };

/** Where the alert was sent by webhook. Only an organisation's admins may know. */
export function Deliveries({ alert }) {
  const allowed = useSession(({ mode, profile }) => mode === 'org' && profile?.role === 'admin');
  return allowed ? <DeliveryList alertId={alert.id} /> : null;
}

function DeliveryList({ alertId }) {
  const { t } = useTranslation('detail');
  const read = useCallback(() => {
    const path = `alerts/${encodeURIComponent(alertId)}/deliveries`;
    return replyTo(backend().api.get(path, { searchParams: { limit: MOST_DELIVERIES } }));
  }, [alertId]);
  const { data, error, reload } = useLoad(read);
  useOnReconnect(reload);
  useEffect(() => backend().onAlertChange(alertId, reload), [alertId, reload]);

  useEffect(() => {
    if (!data?.items.some(({ state }) => state === 'pending')) return undefined;
    const timer = setTimeout(reload, PENDING_CHECK_MS);
    return () => clearTimeout(timer);
  }, [data, reload]);

  return (
    <Card title={t('deliveries.title')} testID="alert-detail-deliveries">
      {error ? (
        <Notice
          tone="warning"
          message={error.message}
          action={{ label: t('retry'), onPress: reload }}
        />
      ) : null}
      {!error && !data?.items.length ? (
        <Text tone="muted">{t(data ? 'deliveries.none' : 'loading')}</Text>
      ) : null}
      <Unfolding
        items={data?.items ?? []}
        first={4}
        renderItem={(delivery) => <Delivery key={delivery.id} delivery={delivery} />}
      />
    </Card>
  );
}

function Delivery({ delivery }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const { state, attemptCount, lastError, nextAttemptAt } = delivery;
  const about = [
    delivery.eventType,
    t('deliveries.attempts', { count: attemptCount }),
    state === 'pending' && nextAttemptAt
      ? t('deliveries.next', { time: clockTime(nextAttemptAt) })
      : clockTime(delivery.finishedAt ?? delivery.createdAt),
  ];
  return (
    <View accessible testID="delivery">
      <View style={styles.top}>
        <Text variant="label" style={styles.endpoint}>
          {revealControls(delivery.endpointLabel)}
        </Text>
        <ResultLabel result={RESULTS[state]} label={t(`deliveries.state.${state}`)} />
      </View>
      <Text variant="caption" tone="muted">
        {about.join(' · ')}
      </Text>
      {lastError && state !== 'delivered' ? (
        <Text variant="caption" tone="danger">
          {revealControls(lastError)}
        </Text>
      ) : null}
    </View>
  );
}

const themed = ({ space }) => ({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  endpoint: { maxWidth: '100%' },
});
