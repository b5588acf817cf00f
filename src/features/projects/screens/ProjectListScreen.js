import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListPane, ListSurface } from '../../../components/ListPane';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { VirtualList } from '../../../components/VirtualList';
import { colors } from '../../../constants/theme';
import { usePaneNavigation, useSelectedParams } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { joinDetails } from '../../../utils/formatting';
import { useProjectCreation } from '../hooks/useProjectCreation';
import { formatProjectCounts } from '../projectCounts';
import { listProjects } from '../projectRepository';

function ProjectRow({ project }) {
  const { t, formatDate } = useFormatter();
  const { openScreen } = usePaneNavigation();
  const isSelected = useSelectedParams('Project')?.projectId === project.id;
  return (
    <ListRow
      hasChevron
      title={project.name}
      subtitle={joinDetails(formatProjectCounts(t, project)) || t('projects.nothingSaved')}
      isSelected={isSelected}
      onPress={() => openScreen('Project', { projectId: project.id })}
    >
      <AppText variant="caption" color={colors.textSecondary}>
        {t('projects.changedOn', { date: formatDate(project.updated) })}
      </AppText>
    </ListRow>
  );
}

export function ProjectListScreen() {
  const { t } = useFormatter();
  const { isWide } = useLayout();
  const projectsQuery = useDatabaseQuery(listProjects);
  const { creationDialog, startCreation } = useProjectCreation();
  const creationProps = { icon: 'add', label: t('projects.newProject'), onPress: startCreation };
  return (
    <ListPane
      title={t('common.tabs.Projects')}
      actions={isWide ? <Button {...creationProps} /> : <IconButton size={26} {...creationProps} />}
    >
      <ListSurface>
        <QueryView query={projectsQuery}>
          {(projects) =>
            projects.length > 0 ? (
              <VirtualList data={projects} renderItem={({ item }) => <ProjectRow project={item} />} />
            ) : (
              <EmptyState
                icon="briefcase-outline"
                title={t('projects.emptyTitle')}
                message={t('projects.emptyMessage')}
              >
                <Button variant="primary" {...creationProps} />
              </EmptyState>
            )
          }
        </QueryView>
      </ListSurface>
      {creationDialog}
    </ListPane>
  );
}
