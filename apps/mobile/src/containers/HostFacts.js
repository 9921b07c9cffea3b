import { splitId } from '@secops/core/alerts/ids.js';
import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';

import { useAge } from '~/components/Age';
import { clockTime } from '~/components/clockTime';
import { FactLine } from '~/components/FactLine';
import { useConnectionName } from '~/hooks/useConnectionName';

/** What tells one host from another of the same name. `host` may be just an alert's reference. */
export function HostFacts({ host, connectionId }) {
  const { t } = useTranslation('acting');
  const { source, nativeId } = splitId(host.id);
  const connection = useConnectionName(source, connectionId);
  const age = useAge(host.lastSeenAt);
  const lastSeen = age && t('host.seenAt', { age, time: clockTime(host.lastSeenAt) });
  return (
    <>
      <FactLine label={t('host.os')} value={revealControls(host.os) ?? t('host.unknown')} />
      <FactLine label={t('host.role')} value={revealControls(host.role)} />
      <FactLine label={t('host.lastSeen')} value={lastSeen ?? t('host.unknown')} />
      <FactLine label={t('host.connection')} value={connection} />
      <FactLine label={t('host.id')} value={revealControls(nativeId)} mono />
    </>
  );
}
