import { Badge } from '../../../components/Badge';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatNumber, joinDetails } from '../../../utils/formatting';
import { useItemDeletion } from '../hooks/useItemDeletion';
import { listSnapshots } from '../snapshotRepository';
import { ProjectItemCard } from './ProjectItemCard';
import { ProjectItemList } from './ProjectItemList';

export function SnapshotsTab({ projectId }) {
  const { t, localize, formatDate, formatSource } = useFormatter();
  const { openScreen, openTab } = usePaneNavigation();
  const snapshotsQuery = useDatabaseQuery(listSnapshots, [projectId]);
  const { deletionDialog, getDeleteAction } = useItemDeletion('snapshots');

  function renderSnapshot(snapshot) {
    const { series, observations } = snapshot.data;
    const latest = observations.findLast((observation) => observation.value !== null);
    return (
      <ProjectItemCard
        title={localize(series.name)}
        subtitle={t('projects.takenOn', { date: formatDate(snapshot.taken) })}
        excerpt={
          latest &&
          joinDetails([
            formatNumber(latest.value, series.fractionDigitCount),
            localize(series.unitName),
            formatDate(latest.period),
          ])
        }
        badges={
          snapshot.hasNewerData && (
            <Badge tone="warning" icon="time-outline" label={t('projects.newerData')} />
          )
        }
        sourceParts={[formatSource(series)]}
        actions={[
          {
            icon: 'share-outline',
            label: t('common.export'),
            onPress: () => openScreen('ProjectExport', { projectId, itemId: snapshot.id }),
          },
        ]}
        removalAction={getDeleteAction(snapshot)}
        onPress={() => openScreen('Snapshot', { snapshotId: snapshot.id })}
      />
    );
  }

  return (
    <>
      <ProjectItemList
        tabName="snapshots"
        query={snapshotsQuery}
        addButton={{
          icon: 'stats-chart-outline',
          label: t('projects.findSeries'),
          onPress: () => openTab('Data'),
        }}
        renderItem={renderSnapshot}
      />
      {deletionDialog}
    </>
  );
}
