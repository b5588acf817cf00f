import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, ButtonRow } from '../../../components/Button';
import { DetailQueryView, DetailScreen } from '../../../components/DetailScreen';
import { IconButton } from '../../../components/IconButton';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { showAsk } from '../../../store/documentsPaneSlice';
import { BookmarksTab } from '../components/BookmarksTab';
import { ComparisonsTab } from '../components/ComparisonsTab';
import { DeleteProjectDialog } from '../components/DeleteProjectDialog';
import { DocumentsTab } from '../components/DocumentsTab';
import { NotesTab } from '../components/NotesTab';
import { ProjectNameDialog } from '../components/ProjectNameDialog';
import { SnapshotsTab } from '../components/SnapshotsTab';
import { PROJECT_TABS } from '../projectCounts';
import { getProject, renameProject } from '../projectRepository';

const TAB_COMPONENTS = {
  documents: DocumentsTab,
  bookmarks: BookmarksTab,
  notes: NotesTab,
  snapshots: SnapshotsTab,
  comparisons: ComparisonsTab,
};

function ProjectDetail({ project, initialTab }) {
  const { t, formatDate } = useFormatter();
  const { database } = useServices();
  const { openScreen, openTab } = usePaneNavigation();
  const { detailPadding } = useLayout();
  const dispatch = useDispatch();
  const [activeTab, setActiveTab] = useState(initialTab);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const ActiveTab = TAB_COMPONENTS[activeTab];
  const tabOptions = PROJECT_TABS.map(({ name, countProperty }) => ({
    value: name,
    label: t(`projects.tabs.${name}`),
    count: project[countProperty],
  }));

  function askProject() {
    dispatch(showAsk(project.id));
    openTab('Documents');
  }

  return (
    <DetailScreen
      title={project.name}
      subtitle={t('projects.changedOn', { date: formatDate(project.updated) })}
      hasDivider={false}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            size={20}
            label={t('projects.renameProject')}
            onPress={() => setDialogName('rename')}
          />
          <IconButton
            icon="trash-outline"
            size={20}
            color={colors.delete}
            label={t('projects.deleteProject')}
            onPress={() => setDialogName('delete')}
          />
        </>
      }
    >
      <View style={[styles.header, { paddingHorizontal: detailPadding }]}>
        <ButtonRow>
          <Button
            variant="primary"
            icon="share-outline"
            label={t('common.export')}
            onPress={() => openScreen('ProjectExport', { projectId: project.id })}
          />
          <Button
            icon="chatbubble-ellipses-outline"
            label={t('projects.askProject')}
            isDisabled={project.documentCount === 0}
            onPress={askProject}
          />
        </ButtonRow>
        <UnderlineTabs options={tabOptions} value={activeTab} onChange={setActiveTab} />
      </View>
      <ActiveTab projectId={project.id} />
      {dialogName === 'rename' && (
        <ProjectNameDialog
          currentName={project.name}
          onSubmit={(name) => renameProject(database, project.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'delete' && <DeleteProjectDialog project={project} onClose={closeDialog} />}
    </DetailScreen>
  );
}

export function ProjectScreen({ route }) {
  const { projectId, tab = 'documents' } = route.params;
  const projectQuery = useDatabaseQuery(getProject, [projectId]);
  return (
    <DetailQueryView query={projectQuery}>
      {(project) => <ProjectDetail project={project} initialTab={tab} />}
    </DetailQueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs },
});
