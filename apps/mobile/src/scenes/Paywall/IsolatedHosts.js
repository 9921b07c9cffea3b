import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';

import { backend } from '~/backend/current';
import { containmentOf } from '~/components/ContainmentLabel';
import { Notice } from '~/components/Notice';
import { useLoad } from '~/hooks/useLoad';

// Until the vendor confirms a release, the host counts as cut off.
const CUT_OFF = ['containing', 'contained', 'releasing', 'uncertain'];

const readIsolated = async () =>
  (await backend().listHosts()).filter((host) => CUT_OFF.includes(containmentOf(host)));

export function IsolatedHosts() {
  const { t } = useTranslation('personal');
  const { data: hosts } = useLoad(readIsolated);
  if (!hosts?.length) return null;
  const names = hosts.map(({ hostname, id }) => revealControls(hostname ?? id)).join(', ');
  return (
    <Notice
      tone="danger"
      icon="lan-disconnect"
      title={t('paywall.isolated', { count: hosts.length, names })}
      message={t('paywall.release')}
      testID="paywall-isolated"
    />
  );
}
