import { useTranslation } from 'react-i18next';

import { useServerData } from '~/hooks/useServerData';
import { Card } from '~/components/Card';
import { Text } from '~/components/Text';

import { Entry } from './Entry';
import { Outdated } from './Outdated';

const TONES = {
  healthy: 'success',
  untried: 'neutral',
  paused: 'neutral',
  failing: 'warning',
  throttled: 'warning',
  down: 'danger',
  disabled: 'danger',
};

function entryFor(endpoint, t) {
  const { label, host, state, health, disabledReason, lastError, backlog, failedCount } = endpoint;
  const condition = state === 'enabled' ? health : state;
  return {
    name: label,
    badge: { tone: TONES[condition], label: t(`webhooks.condition.${condition}`) },
    lines: [
      host !== label && host,
      disabledReason && t(`webhooks.disabled.${disabledReason}`),
      condition !== 'healthy' && lastError,
      t('webhooks.day', endpoint.last24h),
      backlog + failedCount > 0 && t('webhooks.queue', { backlog, failedCount }),
    ],
  };
}

export function WebhookHealth() {
  const { t } = useTranslation('onCall');
  const webhooks = useServerData('webhooks');
  const endpoints = webhooks.data?.items;
  return (
    <Card title={t('webhooks.title')} testID="on-call-webhooks">
      <Outdated of={webhooks} />
      {!endpoints && !webhooks.error ? <Text tone="muted">{t('loading')}</Text> : null}
      {endpoints?.length === 0 ? <Text tone="muted">{t('webhooks.none')}</Text> : null}
      {endpoints?.map((endpoint) => (
        <Entry key={endpoint.id} {...entryFor(endpoint, t)} />
      ))}
    </Card>
  );
}
