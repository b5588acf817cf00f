import { DetailQueryView, DetailScreen } from '../../../components/DetailScreen';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getProject } from '../projectRepository';

export function ProjectScreen({ route }) {
  const projectQuery = useDatabaseQuery(getProject, [route.params.projectId]);
  return (
    <DetailQueryView query={projectQuery}>
      {(project) => <DetailScreen title={project.name} />}
    </DetailQueryView>
  );
}
