import { Badge } from '../../../components/Badge';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentName, formatVersion } from '../../../utils/citations';
import { listComparisons } from '../savedComparisonRepository';
import { useItemDeletion } from '../hooks/useItemDeletion';
import { ProjectItemCard } from './ProjectItemCard';
import { ProjectItemList } from './ProjectItemList';

const CHANGE_TONES = { added: 'success', removed: 'error', changed: 'info' };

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
        subtitle={`${formatVersion(formatter, summary.left)} → ${formatVersion(formatter, summary.right)}`}
        badges={Object.entries(CHANGE_TONES).map(([type, tone]) => (
          <Badge
            key={type}
            tone={tone}
            label={t(`projects.changes.${type}`, { number: summary[`${type}Count`] })}
          />
        ))}
        sourceParts={[
          formatInstitution(summary.right.institution),
          t('projects.comparedOn', { date: formatDate(comparison.created) }),
        ]}
        actions={[getDeleteAction(comparison)]}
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
