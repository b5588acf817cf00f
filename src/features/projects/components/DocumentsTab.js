import { useState } from 'react';
import { Badge } from '../../../components/Badge';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentReference, formatVersionSource } from '../../../utils/citations';
import { joinDetails } from '../../../utils/formatting';
import { listPinnedVersions, pinVersion, unpinVersion } from '../pinnedVersionRepository';
import { ProjectItemCard } from './ProjectItemCard';
import { ProjectItemList } from './ProjectItemList';
import { VersionPickerDialog } from './VersionPickerDialog';

export function DocumentsTab({ projectId }) {
  const formatter = useFormatter();
  const { t, localize } = formatter;
  const { database } = useServices();
  const { openScreen } = usePaneNavigation();
  const showSnackbar = useShowSnackbar();
  const versionsQuery = useDatabaseQuery(listPinnedVersions, [projectId]);
  const [isPicking, setIsPicking] = useState(false);
  const pinnedIds = new Set(versionsQuery.data?.map((version) => version.id));

  const [addVersion] = useAction((versionId) => pinVersion(database, projectId, versionId));
  const [removeVersion] = useAction(async (versionId) => {
    await unpinVersion(database, projectId, versionId);
    showSnackbar(t('projects.unpinned'), { label: t('common.undo'), onPress: () => addVersion(versionId) });
  });

  function renderVersion(version) {
    const canAddNewest = !pinnedIds.has(version.newestVersionId);
    const openVersion = () => openScreen('Reader', { versionId: version.id });
    const actions = [
      canAddNewest && {
        icon: 'add',
        label: t('projects.addNewest'),
        onPress: () => addVersion(version.newestVersionId),
      },
      version.hasOtherVersion && {
        icon: 'git-compare-outline',
        label: t('comparisons.compare'),
        onPress: () => openScreen('NewComparison', { projectId, documentId: version.documentId }),
      },
      !version.hasOtherVersion && { icon: 'book-outline', label: t('common.open'), onPress: openVersion },
    ];
    return (
      <ProjectItemCard
        title={localize(version.title)}
        subtitle={joinDetails([
          formatDocumentReference(formatter, version),
          t(`common.languages.${version.language}`),
        ])}
        badges={
          !version.isNewest && <Badge tone="warning" icon="time-outline" label={t('projects.newerVersion')} />
        }
        sourceParts={[formatVersionSource(formatter, version)]}
        actions={actions}
        removalAction={{
          icon: 'remove-circle-outline',
          label: t('projects.unpin'),
          onPress: () => removeVersion(version.id),
        }}
        onPress={openVersion}
      />
    );
  }

  return (
    <>
      <ProjectItemList
        tabName="documents"
        query={versionsQuery}
        addButton={{ icon: 'add', label: t('projects.addDocuments'), onPress: () => setIsPicking(true) }}
        renderItem={renderVersion}
      />
      {isPicking && (
        <VersionPickerDialog
          projectId={projectId}
          pinnedIds={pinnedIds}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
