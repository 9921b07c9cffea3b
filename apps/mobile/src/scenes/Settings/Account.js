import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { FactLine } from '~/components/FactLine';
import { useSession } from '~/stores/session';

import { LeaveSheet } from './LeaveSheet';

export function Account() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { mode, profile, serverUrl, signOut, switchMode } = useSession();
  const [asking, setAsking] = useState(null);
  // The screen outlives its session by a frame.
  if (!profile) return null;

  const ways = {
    switch: {
      title: t('switch.title'),
      label: t(mode === 'demo' ? 'switch.confirmDemo' : 'switch.confirm'),
      leave: switchMode,
      testID: 'settings-switch-confirm',
    },
    signOut: {
      title: t('signOut.title'),
      label: t('signOut.action'),
      leave: signOut,
      testID: 'settings-sign-out-confirm',
    },
  };

  return (
    <Card title={t('account.title')}>
      <FactLine
        label={t('account.mode')}
        value={t(mode === 'demo' ? 'account.demo' : `mode:${mode}.title`)}
      />
      {mode === 'personal' ? (
        <FactLine
          label={t('account.subscription')}
          value={t('account.manage')}
          onPress={() => navigation.navigate('Subscription')}
          testID="settings-subscription"
        />
      ) : null}
      {mode === 'org' ? (
        <>
          <FactLine label={t('account.name')} value={profile.displayName} />
          <FactLine label={t('account.email')} value={profile.email} />
          <FactLine label={t('account.role')} value={t(`role.${profile.role}`)} />
          <FactLine label={t('account.server')} value={serverUrl} />
          <BigButton
            outlined
            icon="logout"
            label={t('signOut.action')}
            onPress={() => setAsking('signOut')}
            testID="settings-sign-out"
          />
        </>
      ) : null}
      <BigButton
        outlined
        icon="swap-horizontal"
        label={t('switch.action')}
        onPress={() => setAsking('switch')}
        testID="settings-switch-mode"
      />
      {asking ? <LeaveSheet {...ways[asking]} mode={mode} onClose={() => setAsking(null)} /> : null}
    </Card>
  );
}
