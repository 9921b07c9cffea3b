import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLANS } from '~/billing';
import { Card } from '~/components/Card';
import { ChoiceRow } from '~/components/ChoiceRow';
import { Notice } from '~/components/Notice';

export function PlanChoice({ plan, onChange }) {
  const { t } = useTranslation('personal');
  return (
    <Card title={t('plans')}>
      <View role="radiogroup" aria-label={t('plans')}>
        {PLANS.map((each) => (
          <ChoiceRow
            key={each}
            label={t(`plan.${each}.name`)}
            hint={t(`plan.${each}.terms`)}
            selected={each === plan}
            onPress={() => onChange(each)}
            testID={`plan-choice-${each}`}
          />
        ))}
      </View>
      <Notice message={t('noCharge')} />
    </Card>
  );
}
