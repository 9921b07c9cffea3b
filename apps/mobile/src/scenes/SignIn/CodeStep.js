import { isOtp } from '@secops/core/accounts/rules.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { FormField } from '~/components/FormField';

export function CodeStep({ flow: { busy, failure, withCode, onEdit } }) {
  const { t } = useTranslation('signIn');
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const submit = handleSubmit(({ code }) => withCode(code));

  return (
    <Card title={t('code.title')}>
      <FormField
        control={control}
        name="code"
        rules={{ validate: (text) => isOtp(text) || t('code.invalid'), onChange: onEdit }}
        error={failure?.field === 'code' ? failure.message : null}
        label={t('code.label')}
        hint={t('code.hint')}
        mono
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        testID="sign-in-code"
      />
      <BigButton
        label={t('title')}
        icon="login"
        busy={busy === 'code'}
        onPress={submit}
        testID="sign-in-code-submit"
      />
    </Card>
  );
}
