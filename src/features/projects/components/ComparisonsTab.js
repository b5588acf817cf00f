import { Badge } from '../../../components/Badge';
import { changeStyles, COUNTED_TYPES } from '../../../constants/redline';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentName, formatVersion } from '../../../utils/citations';
import { useItemDeletion } from '../hooks/useItemDeletion';
import { listComparisons } from '../savedComparisonRepository';
import { ProjectItemCard } from './ProjectItemCard';
import { ProjectItemList } from './ProjectItemList';

export function ComparisonsTab({ projectId }) {
  const formatter = useFormatter();
  const { t, formatDate, formatInstitution } = formatter;
  const { openScreen } = usePaneNavigation();
  const comparisonsQuery = useDatabaseQuery(listComparisons, [projectId]);
  const { deletionDialog, getDeleteAction } = useItemDeletion('comparisons');

  function renderComparison(comparison) {
    const { summary } = comparison;
    return (
      <ProjectItemCard
        title={formatDocumentName(formatter, summary.right)}
        subtitle={`${formatVersion(formatter, summary.left)}\n→ ${formatVersion(formatter, summary.right)}`}
        badges={COUNTED_TYPES.map((type) => (
          <Badge
            key={type}
            tone={changeStyles[type].tone}
            label={t(`comparisons.counts.${type}`, { clauseCount: summary[`${type}Count`] })}
          />
        ))}
        sourceParts={[
          formatInstitution(summary.right.institution),
          t('projects.comparedOn', { date: formatDate(comparison.created) }),
        ]}
        actions={[
          {
            icon: 'share-outline',
            label: t('projects.exportComparison'),
            onPress: () => openScreen('ProjectExport', { projectId, itemId: comparison.id }),
          },
        ]}
        removalAction={getDeleteAction(comparison)}
        onPress={() => openScreen('Comparison', { comparisonId: comparison.id })}
      />
    );
  }

  return (
    <>
      <ProjectItemList
        tabName="comparisons"
        query={comparisonsQuery}
        addButton={{
          icon: 'git-compare-outline',
          label: t('projects.compareVersions'),
          onPress: () => openScreen('NewComparison', { projectId }),
        }}
        renderItem={renderComparison}
      />
      {deletionDialog}
    </>
  );
}
