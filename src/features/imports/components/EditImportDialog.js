import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormDialog } from '../../../components/FormDialog';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { updateImportTags } from '../importRepository';
import { tagsSchema } from '../importSchemas';
import { DocumentTagFields, VersionTagFields } from './TagFields';

/** `version` is a row of `version_details`. */
export function EditImportDialog({ version, onClose }) {
  const { t, localize, formatInstitution } = useFormatter();
  const { database } = useServices();
  const showSnackbar = useShowSnackbar();
  const form = useForm({
    resolver: zodResolver(tagsSchema),
    defaultValues: {
      title: localize(version.title),
      institution: formatInstitution(version.institution),
      docType: version.docType,
      versionLabel: version.versionLabel,
      issued: version.issued ?? '',
    },
  });

  async function saveTags(tags) {
    await updateImportTags(database, version, tags);
    showSnackbar(t('imports.detailsSaved'));
  }

  return (
    <FormDialog
      form={form}
      icon="create-outline"
      title={t('imports.editDetails')}
      onSubmit={saveTags}
      onClose={onClose}
    >
      {() => (
        <>
          <DocumentTagFields control={form.control} />
          <VersionTagFields control={form.control} />
        </>
      )}
    </FormDialog>
  );
}
