import { useState } from 'react';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { ProjectNameDialog } from '../components/ProjectNameDialog';
import { createProject } from '../projectRepository';

/** Returns the dialog to render, and the function that opens it. The new project opens once created. */
export function useProjectCreation() {
  const { database } = useServices();
  const { openScreen } = usePaneNavigation();
  const [isOpen, setIsOpen] = useState(false);

  async function createAndOpenProject(name) {
    const project = await createProject(database, name);
    openScreen('Project', { projectId: project.id });
  }

  return {
    creationDialog: isOpen && (
      <ProjectNameDialog onSubmit={createAndOpenProject} onClose={() => setIsOpen(false)} />
    ),
    startCreation: () => setIsOpen(true),
  };
}
