import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { billing, useSubscription } from '~/billing';
import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { Screen } from '~/components/Screen';
import { Text } from '~/components/Text';
import { PlanChoice } from '~/containers/PlanChoice';

import { IsolatedHosts } from './IsolatedHosts';

export function Paywall({ navigation }) {
  const { t } = useTranslation('personal');
  const subscription = useSubscription();
  const [plan, setPlan] = useState(subscription.plan);

  const footer = (
    <>
      <BigButton
        label={t(`plan.${plan}.choose`)}
        onPress={() => billing.changePlan(plan)}
        testID="paywall-continue"
      />
      <BigButton
        outlined
        label={t('paywall.settings')}
        onPress={() => navigation.navigate('Settings')}
        testID="paywall-settings"
      />
    </>
  );

  return (
    <Screen footer={footer} testID="paywall-screen">
      <Card title={t(subscription.renewsAt ? 'paywall.planEnded' : 'paywall.trialEnded')}>
        <Text>{t('paywall.paused')}</Text>
      </Card>
      <IsolatedHosts />
      <PlanChoice plan={plan} onChange={setPlan} />
    </Screen>
  );
}
