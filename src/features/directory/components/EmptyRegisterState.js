import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { usePaneNavigation } from '../../../contexts/PaneContext';

/** For a build without the register, until "Update all" has fetched it. */
export function EmptyRegisterState() {
  const { t } = useTranslation();
  const { openScreen } = usePaneNavigation();
  return (
    <EmptyState
      icon="business-outline"
      title={t('directory.emptyTitle')}
      message={t('directory.emptyMessage')}
    >
      <Button
        variant="primary"
        icon="refresh-outline"
        label={t('directory.updateSources')}
        onPress={() => openScreen('Sources')}
      />
    </EmptyState>
  );
}
