import { useTranslation } from 'react-i18next';
import { MAX_PROJECT_NAME_LENGTH } from '../../../constants/limits';
import { NameDialog } from './NameDialog';

/** Names a new project, or with `currentName` renames one. */
export function ProjectNameDialog({ currentName, onSubmit, onClose }) {
  const { t } = useTranslation();
  return (
    <NameDialog
      icon="briefcase-outline"
      title={t(currentName ? 'projects.renameProject' : 'projects.newProject')}
      submitLabel={t(currentName ? 'common.save' : 'projects.create')}
      label={t('projects.nameLabel')}
      placeholder={t('projects.namePlaceholder')}
      currentName={currentName}
      maxLength={MAX_PROJECT_NAME_LENGTH}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
