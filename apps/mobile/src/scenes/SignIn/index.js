import { useNavigation } from '@react-navigation/native';
import { readServerAddress } from '@secops/core/accounts/serverAddress.js';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { IconAction } from '~/components/IconAction';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { fixedServerUrl } from '~/network/fixedServer';
import { useSession } from '~/stores/session';

import { CodeStep } from './CodeStep';
import { IdentifyStep } from './IdentifyStep';
import { MethodStep } from './MethodStep';
import { StandIns } from './StandIns';
import { useSignIn } from './useSignIn';

/** The steps share one screen, so the header's arrow and Android's Back both walk them. */
function useBack(goBack) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onBack = useEffectEvent(() => {
    goBack();
    return true;
  });

  useEffect(() => {
    navigation.setOptions({
      headerLeft: () => (
        <IconAction
          icon="arrow-left"
          label={t('back')}
          onPress={() => onBack()}
          testID="sign-in-back"
        />
      ),
    });
    if (Platform.OS !== 'android') return undefined;
    const handler = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => handler.remove();
  }, [navigation, t]);
}

export function SignIn() {
  const { t } = useTranslation('signIn');
  const { serverUrl: lastServer, expiredFor, switchMode } = useSession();
  const flow = useSignIn();
  const { account, ticket, failure } = flow;
  const form = useForm({ defaultValues: { server: lastServer ?? '', email: expiredFor ?? '' } });
  const typedServer = useWatch({ control: form.control, name: 'server' });
  useBack(account ? flow.back : switchMode);

  return (
    <Screen testID="sign-in-screen">
      {expiredFor && !account && !failure ? (
        <Notice tone="warning" message={t('expired')} testID="sign-in-expired" />
      ) : null}
      {failure && !failure.field ? (
        <Notice
          tone="danger"
          title={t('failed')}
          message={failure.message}
          action={
            failure.retry && { label: t('retry'), onPress: failure.retry, testID: 'sign-in-retry' }
          }
          testID="sign-in-failure"
        />
      ) : null}
      {account && ticket ? <CodeStep flow={flow} /> : null}
      {account && !ticket ? <MethodStep flow={flow} /> : null}
      {account ? null : (
        <>
          <IdentifyStep form={form} flow={flow} />
          <StandIns
            serverUrl={fixedServerUrl() ?? readServerAddress(typedServer).url}
            flow={flow}
          />
        </>
      )}
    </Screen>
  );
}
