import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { usePaneNavigation } from '../../../contexts/PaneContext';

export function NoFiguresState() {
  const { t } = useTranslation();
  const { openScreen } = usePaneNavigation();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('statistics.noFiguresTitle')}
      message={t('statistics.noFiguresMessage')}
    >
      <Button
        variant="primary"
        icon="refresh-outline"
        label={t('statistics.updateAll')}
        onPress={() => openScreen('Sources', { startsRefresh: true })}
      />
    </EmptyState>
  );
}
