import { useTranslation } from 'react-i18next';

import { useAge } from '~/components/Age';
import { Notice } from '~/components/Notice';
import { useLink } from '~/stores/link';

/** Says that the screen shows a saved copy. */
export function StaleNotice({ onRetry }) {
  const { t } = useTranslation('detail');
  const online = useLink((state) => state.online);
  const age = useAge(useLink((state) => state.lastSyncedAt));
  return (
    <Notice
      tone="warning"
      icon={online ? 'history' : 'cloud-off-outline'}
      title={t(online ? 'stale.title' : 'stale.offline')}
      message={t('stale.message', { age, context: age && 'synced' })}
      action={online ? { label: t('retry'), onPress: onRetry } : null}
      testID="stale-notice"
    />
  );
}
