import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { backend } from '~/backend/current';
import { reportFailure } from '~/backend/lifecycle';
import { BigButton } from '~/components/BigButton';
import { Notice } from '~/components/Notice';
import { Sheet } from '~/components/Sheet';
import { TapGuard } from '~/components/TapGuard';
import { Text } from '~/components/Text';
import { toast } from '~/components/toast';
import { useLoad } from '~/hooks/useLoad';
import { useConnections } from '~/stores/connections';

import { lossesOf } from './losses';

/** Says what is lost before `leave` ends the session, which takes this sheet with it. */
export function LeaveSheet({ mode, title, label, leave, onClose, testID }) {
  const { t } = useTranslation('settings');
  const connections = useConnections((state) => state.connections);
  const { data: hosts } = useLoad(
    useCallback(async () => (mode === 'personal' ? backend().listHosts() : []), [mode]),
  );
  const [busy, setBusy] = useState(false);

  function confirm() {
    setBusy(true);
    leave().catch((error) => {
      reportFailure(error);
      toast(t('failed'), 'danger');
      onClose();
    });
  }

  const footer = (
    <>
      <TapGuard>
        <BigButton tone="danger" label={label} busy={busy} onPress={confirm} testID={testID} />
      </TapGuard>
      <BigButton outlined tone="neutral" label={t('cancel')} disabled={busy} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer} testID="settings-leave">
      {lossesOf({ mode, connections, hosts: hosts ?? [] }, t).map((loss) => (
        <Notice key={loss} tone="warning" message={loss} />
      ))}
      <Text tone="muted">{t(`kept.${mode}`)}</Text>
    </Sheet>
  );
}
