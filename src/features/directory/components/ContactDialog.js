import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../../components/FormDialog';
import { FormField } from '../../../components/FormField';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../../../constants/limits';
import { contactSchema } from '../contactSchema';

const FIELD_PROPS = {
  name: {
    autoFocus: true,
    autoCapitalize: 'words',
    autoCorrect: false,
    errorValues: { limit: MAX_LABEL_LENGTH },
  },
  role: { errorValues: { limit: MAX_LABEL_LENGTH } },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  notes: { multiline: true, errorValues: { limit: MAX_NOTE_LENGTH } },
};
const FIELD_NAMES = Object.keys(FIELD_PROPS);

/** Edits a stored `contact`, or with an empty one adds a contact. */
export function ContactDialog({ contact, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: Object.fromEntries(FIELD_NAMES.map((name) => [name, contact[name] ?? ''])),
  });
  return (
    <FormDialog
      form={form}
      icon="person-outline"
      title={t(contact.id ? 'directory.editContact' : 'directory.newContact')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {() =>
        FIELD_NAMES.map((name) => (
          <FormField
            key={name}
            control={form.control}
            name={name}
            label={t(`directory.fields.${name}`)}
            {...FIELD_PROPS[name]}
          />
        ))
      }
    </FormDialog>
  );
}
