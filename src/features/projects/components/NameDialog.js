import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog } from '../../../components/FormDialog';
import { FormField } from '../../../components/FormField';
import { createRequiredTextSchema } from '../../../utils/validation';

/** A FormDialog with one required line of text, which `onSubmit(name)` receives trimmed. */
export function NameDialog({ label, placeholder, currentName = '', maxLength, onSubmit, ...dialogProps }) {
  const form = useForm({
    resolver: zodResolver(z.object({ name: createRequiredTextSchema(maxLength) })),
    defaultValues: { name: currentName },
  });
  return (
    <FormDialog {...dialogProps} form={form} onSubmit={({ name }) => onSubmit(name)}>
      {(submitForm) => (
        <FormField
          control={form.control}
          name="name"
          label={label}
          placeholder={placeholder}
          errorValues={{ limit: maxLength }}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormDialog>
  );
}
