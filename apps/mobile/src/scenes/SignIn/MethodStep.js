import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { FormField } from '~/components/FormField';
import { Text } from '~/components/Text';

export function MethodStep({ flow: { account, busy, failure, ...flow } }) {
  const { t } = useTranslation('signIn');
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const submit = handleSubmit(({ password }) => flow.withPassword(password));
  const offers = (method) => account.methods.includes(method);

  return (
    <>
      <Card title={t('signInAs')}>
        <Text testID="sign-in-account">{account.email}</Text>
        {offers('passkey') ? (
          <BigButton
            label={t('passkey')}
            icon="fingerprint"
            busy={busy === 'passkey'}
            onPress={flow.withPasskey}
            testID="sign-in-passkey"
          />
        ) : null}
        {offers('sso') ? (
          <BigButton
            label={t('sso')}
            icon="domain"
            busy={busy === 'sso'}
            onPress={flow.withSso}
            testID="sign-in-sso"
          />
        ) : null}
      </Card>
      <Card title={t('password.title')}>
        <FormField
          control={control}
          name="password"
          rules={{ required: t('password.missing'), onChange: flow.onEdit }}
          error={failure?.field === 'password' ? failure.message : null}
          label={t('password.label')}
          hint={t('password.hint')}
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
          testID="sign-in-password"
        />
        <BigButton
          outlined
          label={t('continue')}
          icon="arrow-right"
          busy={busy === 'password'}
          onPress={submit}
          testID="sign-in-password-submit"
        />
      </Card>
    </>
  );
}
