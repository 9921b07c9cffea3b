import { revealControls } from '@secops/core/alerts/safeText.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { clockTime } from '~/components/clockTime';
import { FactLine } from '~/components/FactLine';
import { Text } from '~/components/Text';
import { toast } from '~/components/toast';
import { Unfolding } from '~/components/Unfolding';
import { VendorText } from '~/components/VendorText';

const FITS_BESIDE_LABEL = 48;
const UTC_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const inLocalTime = ({ label, value }) => ({
  label,
  value: UTC_TIME.test(value) && Date.parse(value) ? clockTime(value) : value,
});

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
    { label: t('facts.rule'), value: alert.rule !== alert.title && alert.rule, mono: true },
    { label: t('facts.resourceType'), value: alert.resourceType },
    ...alert.facts.map(inLocalTime),
    { label: t('facts.id'), value: alert.nativeId, mono: true },
  ].filter(({ value }) => value);

  const openConsole = () => openURL(deepLink).catch(() => toast(t('console.failed'), 'danger'));

  return (
    <Card title={t('facts.title')} testID="alert-detail-facts">
      <Unfolding
        items={facts}
        first={8}
        renderItem={(fact, index) => <Fact key={index} {...fact} />}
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

function Fact({ label, value, mono }) {
  if (value.length <= FITS_BESIDE_LABEL) {
    return <FactLine label={revealControls(label)} value={revealControls(value)} mono={mono} />;
  }
  return (
    <View>
      <Text tone="muted">{revealControls(label)}</Text>
      <VendorText variant={mono ? 'mono' : 'body'} limit={200}>
        {value}
      </VendorText>
    </View>
  );
}
