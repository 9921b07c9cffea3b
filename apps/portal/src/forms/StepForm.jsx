import { Alert, Button, Stack, TextField } from '@mui/material';
import { useController, useForm } from 'react-hook-form';

function Field({ control, name, validate, choices, helperText, slotProps, ...props }) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate },
    defaultValue: '',
  });
  const { ref, ...binding } = field;
  return (
    <TextField
      {...props}
      {...binding}
      inputRef={ref}
      select={Boolean(choices)}
      slotProps={{ select: { native: true }, ...slotProps }}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? helperText}
    >
      {choices &&
        Object.entries(choices).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
    </TextField>
  );
}

/** One request's worth of fields. If `onSubmit` throws, the reason is shown and the text is kept. */
export function StepForm({
  fields,
  values,
  submitLabel,
  onSubmit,
  onCancel,
  cancelLabel = 'Back',
}) {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: values });
  async function submit(entered) {
    try {
      await onSubmit(entered);
    } catch ({ message }) {
      setError('root', { message });
    }
  }
  return (
    <Stack component="form" noValidate spacing={2} onSubmit={handleSubmit(submit)}>
      {fields.map((field, index) => (
        <Field key={field.name} control={control} autoFocus={index === 0} {...field} />
      ))}
      {formState.errors.root && <Alert severity="error">{formState.errors.root.message}</Alert>}
      <Stack direction="row" spacing={1}>
        <Button type="submit" variant="contained" disabled={formState.isSubmitting}>
          {submitLabel}
        </Button>
        {onCancel && <Button onClick={onCancel}>{cancelLabel}</Button>}
      </Stack>
    </Stack>
  );
}
