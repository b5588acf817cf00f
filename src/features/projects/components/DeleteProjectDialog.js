import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { discardOwnedDrafts } from '../../../store/draftsSlice';
import { listNotes } from '../noteRepository';
import { formatProjectCounts, PROJECT_TABS } from '../projectCounts';
import { deleteProject } from '../projectRepository';

const DELETED_TABS = PROJECT_TABS.filter((tab) => tab.name !== 'documents');

export function DeleteProjectDialog({ project, onClose }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { goBack } = usePaneNavigation();
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const items = formatProjectCounts(t, project, DELETED_TABS).join(t('common.listSeparator'));

  async function deleteAndLeave() {
    const notes = await listNotes(database, project.id);
    await deleteProject(database, project.id);
    dispatch(discardOwnedDrafts([project.id, ...notes.map((note) => note.id)]));
    goBack();
    showSnackbar(t('projects.projectDeleted'));
  }

  return (
    <ConfirmDialog
      title={t('projects.deleteTitle', { name: project.name })}
      message={items ? t('projects.deleteMessage', { items }) : t('projects.deleteEmptyMessage')}
      onConfirm={deleteAndLeave}
      onClose={onClose}
    />
  );
}
