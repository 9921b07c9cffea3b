import { sourceOf } from '@secops/core/sources/registry.js';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { ChoiceRow } from '~/components/ChoiceRow';
import { FormField } from '~/components/FormField';
import { Notice } from '~/components/Notice';
import { QuestionSheet } from '~/components/QuestionSheet';
import { Screen } from '~/components/Screen';
import { Text } from '~/components/Text';
import { secrets } from '~/storage/secrets';
import { useThemedStyles } from '~/theme';

import { CredentialField } from './CredentialField';
import { TestOutcome } from './TestOutcome';
import { useConnectionForm } from './useConnectionForm';

const LONGEST_LABEL = 60;

export function Editor({ source, connection, keys }) {
  const { t } = useTranslation('personal');
  const styles = useThemedStyles(themed);
  const form = useConnectionForm({ source, connection, keys });
  const { control, busy, outcome, question } = form;
  const { name, shortName, credentialSchema, permissions } = sourceOf(source);

  const button = (action) => ({
    busy: busy === action,
    disabled: busy !== null,
    testID: `connection-form-${action}`,
  });

  const footer = (
    <>
      {question ? null : <TestOutcome outcome={outcome} />}
      <View style={styles.buttons}>
        <BigButton
          outlined
          label={t('form.test')}
          onPress={form.test}
          style={styles.button}
          {...button('test')}
        />
        <BigButton
          label={t('save')}
          onPress={form.save}
          style={styles.button}
          {...button('save')}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer} testID="connection-form-screen">
      {Platform.OS === 'web' ? <Notice message={t('connections.web')} /> : null}
      <Card title={name}>
        {Object.entries(credentialSchema.properties).map(([key, field]) => (
          <CredentialField
            key={key}
            control={control}
            name={key}
            field={field}
            required={credentialSchema.required.includes(key)}
          />
        ))}
        <FormField
          control={control}
          name="label"
          label={t('form.label')}
          placeholder={shortName}
          maxLength={LONGEST_LABEL}
          autoCapitalize="sentences"
          testID="connection-form-label"
        />
        {secrets.canSync ? (
          <Controller
            control={control}
            name="syncEnabled"
            render={({ field }) => (
              <ChoiceRow
                multiple
                label={t('form.sync')}
                hint={t('form.syncHint')}
                selected={field.value}
                onPress={() => field.onChange(!field.value)}
                testID="connection-form-sync"
              />
            )}
          />
        ) : null}
      </Card>
      <Card title={t('form.permissions')}>
        {permissions.map(({ need, grant }) => (
          <View key={need}>
            <Text variant="caption" tone="muted">
              {need}
            </Text>
            <Text selectable>{grant}</Text>
          </View>
        ))}
      </Card>
      {connection ? (
        <BigButton
          outlined
          tone="danger"
          label={t('question.delete.confirm')}
          onPress={form.askToDelete}
          {...button('delete')}
        />
      ) : null}
      {question ? (
        <QuestionSheet
          visible
          title={t(`question.${question.name}.title`)}
          message={t(`question.${question.name}.message`)}
          confirmLabel={t(`question.${question.name}.confirm`)}
          onConfirm={question.onConfirm}
          onClose={form.closeQuestion}
        >
          {question.name === 'saveAnyway' ? <TestOutcome outcome={outcome} /> : null}
          {question.name === 'delete' && connection.syncEnabled ? (
            <Notice tone="warning" message={t('question.delete.synced')} />
          ) : null}
        </QuestionSheet>
      ) : null}
    </Screen>
  );
}

const themed = ({ space }) => ({
  buttons: { flexDirection: 'row', gap: space.s },
  button: { flex: 1 },
});
