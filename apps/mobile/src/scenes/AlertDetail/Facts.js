import { revealControls } from '@secops/core/alerts/safeText.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { clockTime } from '~/components/clockTime';
import { FactLine } from '~/components/FactLine';
import { toast } from '~/components/toast';
import { Unfolding } from '~/components/Unfolding';

export function Facts({ alert }) {
  const { t } = useTranslation('detail');
  const source = sourceOf(alert.source);
  const { acknowledgement, deepLink } = alert;
  const facts = [
    { label: t('facts.source'), value: source.name },
    { label: t('facts.detected'), value: clockTime(alert.detectedAt) },
    { label: t('facts.updated'), value: clockTime(alert.updatedAt) },
    {
      label: t('facts.acknowledged'),
      value: acknowledgement && clockTime(acknowledgement.at),
    },
    { label: t('facts.vendorStatus'), value: alert.vendorStatus },
    { label: t('facts.rule'), value: alert.rule, mono: true },
    { label: t('facts.resourceType'), value: alert.resourceType },
    ...alert.facts,
    { label: t('facts.id'), value: alert.nativeId, mono: true },
  ].filter(({ value }) => value);

  const openConsole = () => openURL(deepLink).catch(() => toast(t('console.failed'), 'danger'));

  return (
    <Card title={t('facts.title')} testID="alert-detail-facts">
      <Unfolding
        items={facts}
        first={8}
        renderItem={({ label, value, mono }, index) => (
          <FactLine
            key={index}
            label={revealControls(label)}
            value={revealControls(value)}
            mono={mono}
          />
        )}
      />
      {deepLink && source.isConsoleLink(deepLink) ? (
        <BigButton
          outlined
          role="link"
          icon="open-in-new"
          label={t('console.open', { source: source.shortName })}
          onPress={openConsole}
          testID="alert-detail-console"
        />
      ) : null}
    </Card>
  );
}
