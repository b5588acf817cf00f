import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DetailScreen } from '../../../components/DetailScreen';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { ProjectPickerDialog } from '../../projects/components/ProjectPickerDialog';
import { getProject } from '../../projects/projectRepository';
import { saveComparison } from '../../projects/savedComparisonRepository';
import { listComparableVersions } from '../comparisonRepository';
import { ComparisonView } from '../components/ComparisonView';
import { VersionSelectionForm } from '../components/VersionSelectionForm';
import { chooseDefaultDocumentId, chooseDefaultVersions } from '../defaultSelection';
import { useComparisonRun } from '../hooks/useComparisonRun';

function UnsavedComparison({ comparison, projectId, onChangeVersions }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { replaceScreen } = usePaneNavigation();
  const showSnackbar = useShowSnackbar();
  // The project can be deleted in another tab, or by a restore, while this screen is open.
  const projectQuery = useDatabaseQuery(getProject, [projectId ?? null]);
  const hasProject = Boolean(projectId) && projectQuery.data !== null;
  const [isPickingProject, setIsPickingProject] = useState(false);

  async function saveInProject(targetProjectId) {
    const comparisonId = await saveComparison(database, targetProjectId, comparison);
    showSnackbar(t('comparisons.saved'));
    replaceScreen('Comparison', { comparisonId });
  }
  const [saveInOwnProject, isSaving] = useAction(() => saveInProject(projectId));

  return (
    <>
      <ComparisonView
        comparison={comparison}
        statusText={t('comparisons.notSaved')}
        actions={
          <IconButton
            icon="options-outline"
            label={t('comparisons.changeVersions')}
            onPress={onChangeVersions}
          />
        }
        mainAction={
          <Button
            variant="save"
            icon="checkmark"
            label={t('common.save')}
            isBusy={isSaving}
            onPress={hasProject ? saveInOwnProject : () => setIsPickingProject(true)}
          />
        }
      />
      {isPickingProject && (
        <ProjectPickerDialog
          icon="git-compare-outline"
          onSelect={(project) => saveInProject(project.id)}
          onClose={() => setIsPickingProject(false)}
        />
      )}
    </>
  );
}

function SecondVersionNeeded({ documentId }) {
  const { t } = useTranslation();
  const { openScreen } = usePaneNavigation();
  return (
    <EmptyState
      icon="git-compare-outline"
      title={t('comparisons.emptyTitle')}
      message={t('comparisons.emptyMessage')}
    >
      <Button
        variant="primary"
        icon="add"
        label={t('comparisons.importVersion')}
        onPress={() => openScreen('Import', { documentId })}
      />
    </EmptyState>
  );
}

export function NewComparisonScreen({ route }) {
  const { projectId, documentId } = route.params ?? {};
  const { t } = useTranslation();
  const versionsQuery = useDatabaseQuery(listComparableVersions, [projectId]);
  const run = useComparisonRun();
  const [selection, setSelection] = useState(null);

  function renderForm(versions) {
    const defaultDocumentId = documentId ?? (versions.length > 0 && chooseDefaultDocumentId(versions));
    const defaultVersions = versions.filter((version) => version.documentId === defaultDocumentId);
    if (defaultVersions.length === 0) return <SecondVersionNeeded documentId={documentId} />;
    // A chosen version can be deleted in another tab while this screen is open.
    const isListed = (version) => versions.some(({ id }) => id === version.id);
    const isSelectionValid = selection && isListed(selection.left) && isListed(selection.right);
    return (
      <VersionSelectionForm
        versions={versions}
        selection={isSelectionValid ? selection : chooseDefaultVersions(defaultVersions)}
        onChange={setSelection}
        run={run}
      />
    );
  }

  if (run.result) {
    return (
      <UnsavedComparison comparison={run.result} projectId={projectId} onChangeVersions={run.clearResult} />
    );
  }
  return (
    <DetailScreen title={t('comparisons.newTitle')} subtitle={t('comparisons.newSubtitle')}>
      <QueryView query={versionsQuery}>{renderForm}</QueryView>
    </DetailScreen>
  );
}
