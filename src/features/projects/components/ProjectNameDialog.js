import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../../components/FormDialog';
import { FormField } from '../../../components/FormField';
import { MAX_PROJECT_NAME_LENGTH } from '../../../constants/limits';
import { projectSchema } from '../projectSchemas';

/** Names a new project, or with `currentName` renames one. */
export function ProjectNameDialog({ currentName, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(projectSchema), defaultValues: { name: currentName ?? '' } });
  return (
    <FormDialog
      form={form}
      icon="briefcase-outline"
      title={t(currentName ? 'projects.renameProject' : 'projects.newProject')}
      submitLabel={t(currentName ? 'common.save' : 'projects.create')}
      onSubmit={({ name }) => onSubmit(name)}
      onClose={onClose}
    >
      {(submitForm) => (
        <FormField
          control={form.control}
          name="name"
          label={t('projects.nameLabel')}
          placeholder={t('projects.namePlaceholder')}
          errorValues={{ limit: MAX_PROJECT_NAME_LENGTH }}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormDialog>
  );
}
