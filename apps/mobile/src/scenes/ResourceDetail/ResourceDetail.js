import { revealControls } from '@secops/core/alerts/safeText.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { backend } from '~/backend/current';
import { Card } from '~/components/Card';
import { CodeBlock } from '~/components/CodeBlock';
import { FactLine } from '~/components/FactLine';
import { Screen } from '~/components/Screen';
import { VendorText } from '~/components/VendorText';
import { MachineAlerts } from '~/containers/MachineAlerts';
import { StaleNotice } from '~/containers/StaleNotice';
import { useConnectionName } from '~/hooks/useConnectionName';
import { useLoad } from '~/hooks/useLoad';
import { useMachineAlerts } from '~/hooks/useMachineAlerts';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';
import { useLink } from '~/stores/link';

/** A cloud resource has no record of its own here: it is what its alerts say about it. */
export function ResourceDetail({ route }) {
  const { resourceId } = route.params;
  const { t } = useTranslation('detail');
  const alerts = useMachineAlerts({ resourceId });
  const stale = useLink((state) => state.stale);
  const refresh = () => Promise.all([backend().refresh(), alerts.reload()]);
  const refreshControl = usePullToRefresh(refresh);
  const witness = alerts.groups.find(({ link }) => link === 'resource')?.alerts[0];

  return (
    <Screen refreshControl={refreshControl} testID="resource-detail">
      {stale ? <StaleNotice onRetry={refresh} /> : null}
      <Card>
        <VendorText variant="title" heading limit={130} testID="resource-detail-name">
          {witness?.resourceName ?? resourceId}
        </VendorText>
        {witness ? <ResourceFacts row={witness} /> : null}
        <CodeBlock text={resourceId} copyLabel={t('resource.copyId')} />
      </Card>
      <MachineAlerts {...alerts} />
    </Screen>
  );
}

function ResourceFacts({ row: { id, source, connectionId } }) {
  const { t } = useTranslation('detail');
  const connection = useConnectionName(source, connectionId);
  const { data } = useLoad(useCallback(() => backend().getAlertDetail(id), [id]));
  return (
    <>
      <FactLine label={t('resource.type')} value={revealControls(data?.alert.resourceType)} />
      <FactLine label={t('acting:host.connection')} value={connection} />
    </>
  );
}
