import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DetailQueryView } from '../../../components/DetailScreen';
import { IconButton } from '../../../components/IconButton';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { deleteProjectItem } from '../../projects/projectRepository';
import { getComparison } from '../../projects/savedComparisonRepository';
import { ComparisonView } from '../components/ComparisonView';

function SavedComparison({ comparison }) {
  const { t, formatDate } = useFormatter();
  const { database } = useServices();
  const { openScreen, goBack } = usePaneNavigation();
  const showSnackbar = useShowSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteComparison() {
    await deleteProjectItem(database, 'comparisons', comparison);
    showSnackbar(t('comparisons.deleted'));
    goBack();
  }

  return (
    <>
      <ComparisonView
        comparison={comparison}
        statusText={t('comparisons.savedOn', { date: formatDate(comparison.created) })}
        actions={
          <IconButton
            icon="trash-outline"
            label={t('comparisons.delete')}
            onPress={() => setIsDeleting(true)}
          />
        }
        mainAction={
          <Button
            icon="share-outline"
            label={t('common.export')}
            onPress={() =>
              openScreen('ProjectExport', { projectId: comparison.projectId, itemId: comparison.id })
            }
          />
        }
      />
      {isDeleting && (
        <ConfirmDialog
          title={t('comparisons.delete')}
          message={t('comparisons.deleteMessage')}
          onConfirm={deleteComparison}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

export function ComparisonScreen({ route }) {
  const comparisonQuery = useDatabaseQuery(getComparison, [route.params.comparisonId]);
  return (
    <DetailQueryView query={comparisonQuery}>
      {(comparison) => <SavedComparison comparison={comparison} />}
    </DetailQueryView>
  );
}
