import { useTranslation } from 'react-i18next';

import { Card } from '~/components/Card';
import { Unfolding } from '~/components/Unfolding';
import { VendorText } from '~/components/VendorText';

export function Description({ alert: { description, title } }) {
  const { t } = useTranslation('detail');
  if (!description || description === title) return null;
  return (
    <Card title={t('description')} testID="alert-detail-description">
      <VendorText limit={280}>{description}</VendorText>
    </Card>
  );
}

export function Remediation({ lines }) {
  const { t } = useTranslation('detail');
  if (lines.length === 0) return null;
  return (
    <Card title={t('remediation')} testID="alert-detail-remediation">
      <Unfolding
        items={lines}
        first={4}
        renderItem={(line, index) => <VendorText key={index}>{line}</VendorText>}
      />
    </Card>
  );
}
