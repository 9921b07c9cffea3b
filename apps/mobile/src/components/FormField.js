import { useController } from 'react-hook-form';

import { Field } from './Field';

/** A Field held by react-hook-form. `error` is shown when the form's own rules find nothing. */
export function FormField({ control, name, rules, error, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
