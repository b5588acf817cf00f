import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DetailScreen } from '../../../components/DetailScreen';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getErrorMessage } from '../../../utils/AppError';
import { ImportForm } from '../components/ImportForm';
import { ImportResult } from '../components/ImportResult';
import { usePickedPdf } from '../hooks/usePickedPdf';
import { listImportedDocuments } from '../importRepository';

function FilePrompt({ picker: { error, isPicking, pickFile } }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      isError={Boolean(error)}
      icon={error ? 'alert-circle-outline' : 'document-attach-outline'}
      title={t(error ? 'imports.refusedTitle' : 'imports.promptTitle')}
      message={error ? getErrorMessage(t, error) : t('imports.promptMessage')}
    >
      <Button
        variant="primary"
        icon="folder-open-outline"
        label={t('imports.choosePdf')}
        isBusy={isPicking}
        onPress={pickFile}
      />
    </EmptyState>
  );
}

export function ImportScreen({ route }) {
  const { t } = useTranslation();
  const picker = usePickedPdf();
  const documentsQuery = useDatabaseQuery(listImportedDocuments);
  const [result, setResult] = useState(null);

  const openPicker = useEffectEvent(() => picker.pickFile());
  useEffect(() => {
    openPicker();
  }, []);

  function showResult(importResult) {
    setResult(importResult);
    picker.clearFile();
  }

  function importAnother() {
    setResult(null);
    picker.pickFile();
  }

  return (
    <DetailScreen title={t('imports.importPdf')} subtitle={t('imports.staysOnDevice')}>
      {result && <ImportResult result={result} onImportAnother={importAnother} />}
      {!result && !picker.file && <FilePrompt picker={picker} />}
      {!result && picker.file && (
        <QueryView query={documentsQuery}>
          {(documents) => (
            <ImportForm
              picker={picker}
              documents={documents}
              initialDocumentId={route.params?.documentId}
              onImported={showResult}
            />
          )}
        </QueryView>
      )}
    </DetailScreen>
  );
}
