import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '~/components/ChoiceRow';
import { FormField } from '~/components/FormField';
import { Text } from '~/components/Text';

/** The input for one property of a source's credential schema. */
export function CredentialField({ control, name, field, required }) {
  const { t } = useTranslation('personal');
  const path = `credentials.${name}`;
  if (field.enum) return <Choices control={control} name={path} field={field} />;
  return (
    <FormField
      control={control}
      name={path}
      label={required ? field.title : t('form.optional', { title: field.title })}
      hint={field.description}
      secureTextEntry={Boolean(field.writeOnly)}
      autoComplete="off"
      spellCheck={false}
      testID={`connection-form-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`}
    />
  );
}

function Choices({ control, name, field }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View role="radiogroup" aria-label={field.title}>
      <Text variant="captionStrong">{field.title}</Text>
      <Text variant="caption" tone="muted">
        {field.description}
      </Text>
      {field.enum.map((choice) => (
        <ChoiceRow
          key={choice}
          label={choice}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}
