import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { scheduler } from '~/background/scheduler';
import { useAge } from '~/components/Age';
import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { ChoiceRow } from '~/components/ChoiceRow';
import { FactLine } from '~/components/FactLine';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { setOnCall } from '~/notifications/onCall';
import { onCallService } from '~/notifications/onCallService';
import { checkPermission } from '~/notifications/permission';
import { PushService } from '~/notifications/pushService';
import { tray } from '~/notifications/tray';
import { useDevice } from '~/stores/device';
import { usePreferences } from '~/stores/preferences';
import { useSession } from '~/stores/session';

import { PermissionNotice } from './PermissionNotice';

async function setQuietOverride(quietOverride) {
  usePreferences.getState().set({ quietOverride });
  if (quietOverride) await tray.allowQuietOverride();
}

async function sendTestPage() {
  await checkPermission({ ask: true });
  await PushService.sendTest();
}

export function NotificationSettings() {
  const { t } = useTranslation('notifications');
  const mode = useSession((state) => state.mode);
  const quietOverride = usePreferences((state) => state.quietOverride);
  const onCall = useDevice((state) => state.onCall);
  const lastCheck = useAge(useDevice((state) => state.lastBackgroundCheckAt));
  const [running, setRunning] = useState(null);
  const [failure, setFailure] = useState(null);

  const attempt = (name, work) => async () => {
    setRunning(name);
    setFailure(null);
    await work().catch(({ message }) => setFailure({ title: t(`${name}.failed`), message }));
    setRunning(null);
  };

  return (
    <Card title={t('settings')} testID="notification-settings">
      <PermissionNotice />
      <ChoiceRow
        multiple
        label={t('quiet.label')}
        hint={t('quiet.hint')}
        selected={quietOverride}
        onPress={attempt('quiet', () => setQuietOverride(!quietOverride))}
        testID="settings-quiet-override"
      />
      {mode === 'org' && onCallService.available ? (
        <ChoiceRow
          multiple
          label={t('onCall.label')}
          hint={t('onCall.hint')}
          selected={onCall}
          disabled={running === 'onCall'}
          onPress={attempt('onCall', () => setOnCall(!onCall))}
          testID="settings-on-call"
        />
      ) : null}
      {mode !== 'demo' && scheduler.available ? (
        <FactLine
          label={t('lastCheck')}
          value={lastCheck ?? t('neverChecked')}
          testID="settings-background-check"
        />
      ) : null}
      <Text variant="caption" tone="muted">
        {t(scheduler.available ? 'late.phone' : 'late.browser')}
      </Text>
      {failure ? <Notice tone="danger" {...failure} testID="settings-paging-failure" /> : null}
      <BigButton
        outlined
        icon="bell-ring-outline"
        label={t('test.label')}
        busy={running === 'test'}
        onPress={attempt('test', sendTestPage)}
        testID="settings-test-page"
      />
    </Card>
  );
}
