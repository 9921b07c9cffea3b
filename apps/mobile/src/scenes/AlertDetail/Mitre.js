import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';

import { Card } from '~/components/Card';
import { FactLine } from '~/components/FactLine';
import { Unfolding } from '~/components/Unfolding';

export function Mitre({ alert: { tactics, techniques } }) {
  const { t } = useTranslation('detail');
  if (tactics.length + techniques.length === 0) return null;

  // Some vendors give only the ids, which read better on one line than as labels without values.
  const named = techniques.filter(({ name }) => name);
  const bare = techniques.filter(({ id, name }) => id && !name).map(({ id }) => id);
  return (
    <Card title={t('mitre.title')} testID="alert-detail-mitre">
      <FactLine
        label={t('mitre.tactic', { count: tactics.length })}
        value={revealControls(tactics.join(', '))}
      />
      <Unfolding
        items={named}
        first={5}
        renderItem={({ id, name }, index) => (
          <FactLine
            key={index}
            label={revealControls(id) ?? t('mitre.technique', { count: 1 })}
            value={revealControls(name)}
          />
        )}
      />
      <FactLine
        label={t('mitre.technique', { count: bare.length })}
        value={revealControls(bare.join(', '))}
      />
    </Card>
  );
}
