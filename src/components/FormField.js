import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

/** A TextField bound to react-hook-form. The messages of the form's schema are translation keys. */
export function FormField({ control, name, errorValues, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && t(fieldState.error.message, errorValues)}
    />
  );
}
