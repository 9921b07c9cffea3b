import { isEmail, normaliseEmail } from '@secops/core/accounts/rules.js';
import { readServerAddress } from '@secops/core/accounts/serverAddress.js';
import { useTranslation } from 'react-i18next';

import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { FormField } from '~/components/FormField';
import { fixedServerUrl } from '~/network/fixedServer';

export function IdentifyStep({ form: { control, handleSubmit, setFocus }, flow }) {
  const { t } = useTranslation('signIn');

  function checkServer(text) {
    const { problem } = readServerAddress(text);
    return problem ? t(`server.${problem}`) : true;
  }

  const submit = handleSubmit(({ server, email }) =>
    flow.identify({
      serverUrl: fixedServerUrl() ?? readServerAddress(server).url,
      email: normaliseEmail(email),
    }),
  );

  return (
    <Card title={t('identify')}>
      {fixedServerUrl() ? null : (
        <FormField
          control={control}
          name="server"
          rules={{ validate: checkServer, onChange: flow.onEdit }}
          label={t('server.label')}
          hint={t('server.hint')}
          placeholder={t('server.example')}
          inputMode="url"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
          testID="sign-in-server"
        />
      )}
      <FormField
        control={control}
        name="email"
        rules={{ validate: (text) => isEmail(text) || t('email.invalid'), onChange: flow.onEdit }}
        label={t('email.label')}
        placeholder={t('email.example')}
        inputMode="email"
        autoComplete="username"
        returnKeyType="go"
        onSubmitEditing={submit}
        testID="sign-in-email"
      />
      <BigButton
        label={t('continue')}
        icon="arrow-right"
        busy={flow.busy === 'identify'}
        onPress={submit}
        testID="sign-in-continue"
      />
    </Card>
  );
}
