import { SEVERITIES } from '@secops/core/alerts/severity.js';
import { useTranslation } from 'react-i18next';

import { FactLine } from '~/components/FactLine';
import { STATUS_ICONS } from '~/components/StatusLabel';
import { Text } from '~/components/Text';
import { useAlerts } from '~/stores/alerts';

import { Confirmation } from './Confirmation';

export function BulkCloseConfirmation({ ids, status, onAnswer }) {
  const { t } = useTranslation('acting');
  const words = { count: ids.length, status: t(`common:status.${status}`) };
  const severities = ids.map((id) => useAlerts.getState().get(id)?.severity);
  return (
    <Confirmation
      title={t('bulk.title', words)}
      prompt={t('bulk.confirm', words)}
      name={t('bulk.phrase', words)}
      button={{ label: t('bulk.confirm', words), icon: STATUS_ICONS[status], tone: 'danger' }}
      onPassed={() => onAnswer(true)}
      onCancel={() => onAnswer(null)}
    >
      <Text>{t('bulk.effect', words)}</Text>
      {SEVERITIES.map((severity) => (
        <FactLine
          key={severity}
          label={t(`common:severity.${severity}`)}
          value={severities.filter((each) => each === severity).length || null}
        />
      ))}
    </Confirmation>
  );
}
