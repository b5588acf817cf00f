import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DetailScrollView } from '../../../components/DetailScreen';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { getErrorMessage } from '../../../utils/AppError';
import { useImportTask } from '../hooks/useImportTask';
import { tagsSchema, versionTagsSchema } from '../importSchemas';
import { DestinationField } from './DestinationField';
import { ImportProgress } from './ImportProgress';
import { LeaveGuard } from './LeaveGuard';
import { PickedFileCard } from './PickedFileCard';
import { DocumentTagFields, VersionTagFields } from './TagFields';

const suggestTitle = (file) => file.name.replace(/\.pdf$/i, '').replaceAll('_', ' ');
const suggestVersionLabel = (document) => `v${(document?.versionCount ?? 0) + 1}`;

// A suggestion follows the file or the destination until the user types over it.
function useSuggestedValue({ getFieldState, resetField }, name, defaultValue) {
  useEffect(() => {
    if (!getFieldState(name).isDirty) resetField(name, { defaultValue });
  }, [getFieldState, resetField, name, defaultValue]);
}

/** Tags and imports the file of `picker` (usePickedPdf). A failure or a cancellation returns to the form as typed. */
export function ImportForm({ picker, documents, initialDocumentId, onImported }) {
  const { t } = useTranslation();
  const { detailPadding, isDetailWide } = useLayout();
  const { file } = picker;
  const task = useImportTask();
  const [documentId, setDocumentId] = useState(initialDocumentId);
  const document = documents.find(({ id }) => id === documentId) ?? null;
  const [title, versionLabel] = [suggestTitle(file), suggestVersionLabel(document)];
  const form = useForm({
    resolver: zodResolver(document ? versionTagsSchema : tagsSchema),
    defaultValues: { title, institution: '', docType: 'other', versionLabel, issued: '' },
  });
  useSuggestedValue(form, 'title', title);
  useSuggestedValue(form, 'versionLabel', versionLabel);
  const { dirtyFields } = form.formState;
  const error = picker.error ?? task.error;

  async function submitTags(tags) {
    Keyboard.dismiss();
    const result = await task.startImport(file, { ...tags, documentId: document?.id });
    if (result) onImported(result);
  }

  function changeFile() {
    task.clearError();
    picker.pickFile();
  }

  return (
    <>
      <LeaveGuard isEnabled={task.progress !== null || Object.keys(dirtyFields).length > 0} />
      {task.progress ? (
        <ImportProgress fileName={file.name} progress={task.progress} onCancel={task.cancelImport} />
      ) : (
        <>
          <DetailScrollView style={styles.fields}>
            {error && <Banner tone="error" message={getErrorMessage(t, error)} />}
            <PickedFileCard file={file} isPicking={picker.isPicking} onChange={changeFile} />
            {documents.length > 0 && (
              <DestinationField
                documents={documents}
                document={document}
                onChange={(chosen) => setDocumentId(chosen?.id)}
              />
            )}
            {!document && (
              <DocumentTagFields
                control={form.control}
                usedInstitutions={documents.map(({ institution }) => institution)}
              />
            )}
            <VersionTagFields control={form.control} />
          </DetailScrollView>
          <View style={[styles.footer, { paddingHorizontal: detailPadding }]}>
            <View style={[styles.footerContent, isDetailWide && styles.wideFooterContent]}>
              <Button
                variant="save"
                icon="download-outline"
                label={t('imports.import')}
                onPress={() => void form.handleSubmit(submitTags)()}
              />
            </View>
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  footer: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.footer,
  },
  footerContent: { width: '100%', maxWidth: sizes.readingWidth, alignSelf: 'center' },
  wideFooterContent: { alignItems: 'flex-end' },
});
