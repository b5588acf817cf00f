import { useState } from 'react';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { useServices } from '../../../contexts/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { createProject, listProjects } from '../projectRepository';
import { ProjectNameDialog } from './ProjectNameDialog';

/** Chooses or creates a project, awaits `onSelect(project)`, then closes. A failure shows in a snackbar. */
export function ProjectPickerDialog({ icon, onSelect, onClose }) {
  const { t, formatDate } = useFormatter();
  const { database } = useServices();
  const projectsQuery = useDatabaseQuery(listProjects);
  const [isCreating, setIsCreating] = useState(false);
  const [selectProject, isSelecting] = useAction(async (project) => {
    await onSelect(project);
    onClose();
  });

  const hasNoProjects = projectsQuery.data?.length === 0;
  if (isCreating || hasNoProjects) {
    return (
      <ProjectNameDialog
        onSubmit={async (name) => {
          // Keeps this dialog open once the first project exists.
          setIsCreating(true);
          await selectProject(await createProject(database, name));
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={t('projects.chooseProject')} icon={icon} body="rows" onClose={onClose}>
      <QueryView query={projectsQuery}>
        {(projects) =>
          projects.map((project) => (
            <ListRow
              key={project.id}
              icon="briefcase-outline"
              title={project.name}
              subtitle={t('projects.changedOn', { date: formatDate(project.updated) })}
              aria-label={project.name}
              disabled={isSelecting}
              onPress={() => selectProject(project)}
            />
          ))
        }
      </QueryView>
      <ListRow
        isLast
        icon="add"
        title={t('projects.newProject')}
        aria-label={t('projects.newProject')}
        onPress={() => setIsCreating(true)}
      />
    </Dialog>
  );
}
