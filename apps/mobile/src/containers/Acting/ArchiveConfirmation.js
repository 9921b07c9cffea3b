import { revealControls } from '@secops/core/alerts/safeText.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { useTranslation } from 'react-i18next';

import { FactLine } from '~/components/FactLine';
import { SeverityChip } from '~/components/SeverityChip';
import { Text } from '~/components/Text';
import { VendorText } from '~/components/VendorText';
import { useConnectionName } from '~/hooks/useConnectionName';

import { Confirmation } from './Confirmation';

export function ArchiveConfirmation({ alert, onAnswer }) {
  const { t } = useTranslation('acting');
  const connection = useConnectionName(alert.source, alert.connectionId);
  const resource = alert.resourceName ?? alert.resourceId;
  return (
    <Confirmation
      title={t('archive.title')}
      prompt={t('archive.prompt')}
      name={alert.title}
      button={{ label: t('archive.confirm'), icon: 'archive-arrow-down', tone: 'danger' }}
      onPassed={() => onAnswer(true)}
      onCancel={() => onAnswer(null)}
    >
      <SeverityChip severity={alert.severity} rated={alert.severityRated} />
      <VendorText variant="heading" limit={200}>
        {alert.title}
      </VendorText>
      <FactLine label={t('detail:facts.resource')} value={revealControls(resource)} />
      <FactLine label={t('host.connection')} value={connection} />
      <Text variant="caption" tone="muted">
        {t('archive.effect', { source: sourceOf(alert.source).name })}
      </Text>
    </Confirmation>
  );
}
