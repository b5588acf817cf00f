import { Button } from '../../../components/Button';
import { DetailQueryView } from '../../../components/DetailScreen';
import { IconButton } from '../../../components/IconButton';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useItemDeletion } from '../../projects/hooks/useItemDeletion';
import { getComparison } from '../../projects/savedComparisonRepository';
import { ComparisonView } from '../components/ComparisonView';

function SavedComparison({ comparison }) {
  const { t, formatDate } = useFormatter();
  const { openScreen, goBack } = usePaneNavigation();
  const { deletionDialog, getDeleteAction } = useItemDeletion('comparisons', { onDeleted: goBack });
  return (
    <>
      <ComparisonView
        comparison={comparison}
        statusText={t('comparisons.savedOn', { date: formatDate(comparison.created) })}
        actions={<IconButton {...getDeleteAction(comparison)} />}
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
      {deletionDialog}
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
