import { useTranslation } from 'react-i18next';

import { reportFailure } from '~/backend/lifecycle';
import { Notice } from '~/components/Notice';
import { tray } from '~/notifications/tray';
import { useDevice } from '~/stores/device';

export function PermissionNotice() {
  const { t } = useTranslation('notifications');
  const blocked = useDevice((state) => state.blocked);
  if (!blocked) return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('blocked.title')}
      message={t('blocked.message')}
      action={{
        label: t('blocked.action'),
        onPress: () => tray.openSettings().catch(reportFailure),
      }}
      testID="notifications-blocked-notice"
    />
  );
}
