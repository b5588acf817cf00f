import { useServices } from '../../../contexts/ServicesContext';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatPassageTitle } from '../../../utils/citations';
import { addBookmark } from '../bookmarkRepository';
import { pinVersion } from '../pinnedVersionRepository';
import { takeSnapshot } from '../snapshotRepository';
import { ProjectPickerDialog } from './ProjectPickerDialog';

// Picks a project, stores the item, and offers to open the project at the tab that now holds it.
function AddToProjectDialog({ tab, icon, addItem, onClose }) {
  const { t } = useFormatter();
  const { database } = useServices();
  const { openScreen } = usePaneNavigation();
  const showSnackbar = useShowSnackbar();

  async function addToProject({ id: projectId, name }) {
    await addItem(database, projectId);
    showSnackbar(t(`projects.added.${tab}`, { name }), {
      label: t('common.open'),
      onPress: () => openScreen('Project', { projectId, tab }),
    });
  }

  return <ProjectPickerDialog icon={icon} onSelect={addToProject} onClose={onClose} />;
}

/** `passage` is a row of `passages`. */
export function BookmarkDialog({ passage, onClose }) {
  const label = formatPassageTitle(useFormatter(), passage);
  const addItem = (database, projectId) => addBookmark(database, { projectId, passage, label });
  return <AddToProjectDialog tab="bookmarks" icon="bookmark-outline" addItem={addItem} onClose={onClose} />;
}

export function PinVersionDialog({ versionId, onClose }) {
  const addItem = (database, projectId) => pinVersion(database, projectId, versionId);
  return <AddToProjectDialog tab="documents" icon="briefcase-outline" addItem={addItem} onClose={onClose} />;
}

export function SnapshotDialog({ seriesId, onClose }) {
  const addItem = (database, projectId) => takeSnapshot(database, projectId, seriesId);
  return <AddToProjectDialog tab="snapshots" icon="camera-outline" addItem={addItem} onClose={onClose} />;
}
