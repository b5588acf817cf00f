import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { FilterChip } from '../../../components/FilterChip';
import { showAsk } from '../../../store/documentsPaneSlice';

export function ScopeChip({ projects, project }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const options = [
    {
      value: null,
      icon: 'library-outline',
      label: t('ask.scope.all'),
      description: t('ask.scope.allDescription'),
    },
    ...projects.map(({ id, name, documentCount }) => ({
      value: id,
      icon: 'briefcase-outline',
      label: name,
      description: t('ask.scope.documentCount', { count: documentCount }),
    })),
  ];
  return (
    <FilterChip
      label={t('ask.scope.all')}
      title={t('ask.scope.title')}
      options={options}
      value={project?.id ?? null}
      onChange={(projectId) => dispatch(showAsk(projectId))}
    />
  );
}
