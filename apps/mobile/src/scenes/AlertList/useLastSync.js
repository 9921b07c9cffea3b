import { useTranslation } from 'react-i18next';

import { useAge } from '~/components/Age';

/** "Last synced 5 min ago.", kept current. */
export function useLastSync(at) {
  const { t } = useTranslation('list');
  const age = useAge(at);
  return age ? t('freshness.lastSync', { age }) : t('freshness.neverSynced');
}
