import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { billing, useSubscription } from '~/billing';
import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { FactLine } from '~/components/FactLine';
import { Notice } from '~/components/Notice';
import { QuestionSheet } from '~/components/QuestionSheet';
import { Screen } from '~/components/Screen';
import { PlanChoice } from '~/containers/PlanChoice';

export function Subscription() {
  const { t } = useTranslation('personal');
  const { plan, state, trialEndsAt, renewsAt } = useSubscription();
  const [chosen, setChosen] = useState(plan);
  const [asking, setAsking] = useState(false);
  const date = moment(renewsAt ?? trialEndsAt).format('LL');
  const isRenewing = state === 'active' || state === 'grace';

  return (
    <Screen testID="subscription-screen">
      <Card>
        <FactLine
          label={t('subscription.status')}
          value={t(`state.${state}`)}
          testID="subscription-state"
        />
        <FactLine
          label={t('subscription.plan')}
          value={renewsAt && t(`plan.${plan}.name`)}
          testID="subscription-plan"
        />
        <FactLine label={t(`subscription.date.${state}`)} value={date} />
      </Card>
      {state === 'grace' ? <Notice tone="warning" message={t('subscription.grace')} /> : null}
      <PlanChoice plan={chosen} onChange={setChosen} />
      {!renewsAt || chosen !== plan ? (
        <BigButton
          label={t(`plan.${chosen}.choose`)}
          onPress={() => billing.changePlan(chosen)}
          testID="subscription-choose"
        />
      ) : null}
      {renewsAt && !isRenewing && chosen === plan ? (
        <BigButton
          label={t('subscription.reactivate')}
          onPress={billing.reactivate}
          testID="subscription-reactivate"
        />
      ) : null}
      {isRenewing ? (
        <BigButton
          outlined
          tone="danger"
          label={t('subscription.cancel')}
          onPress={() => setAsking(true)}
          testID="subscription-cancel"
        />
      ) : null}
      <QuestionSheet
        visible={asking}
        title={t('subscription.cancelTitle')}
        message={t('subscription.cancelMessage', { date })}
        confirmLabel={t('subscription.cancel')}
        onConfirm={billing.cancel}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
