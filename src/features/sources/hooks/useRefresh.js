import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useAction } from '../../../hooks/useAction';
import { cancelRefresh, refreshSources } from '../refreshSources';

export function describeCounts(t, { addedCount, changedCount }) {
  return addedCount + changedCount > 0
    ? t('sources.counts', { addedCount, changedCount })
    : t('sources.noChanges');
}

function describeResult(t, result) {
  if (result.outcome === 'offline') return t('sources.result.offline');
  if (result.outcome === 'cancelled') return t('sources.result.cancelled');
  if (result.failedCount > 0) return t('sources.failedSummary', { count: result.failedCount });
  return t('sources.result.finished', { counts: describeCounts(t, result) });
}

/** `startRefresh(sourceId)` refreshes one source, and `startRefresh()` all of them. */
export function useRefresh() {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const [startRefresh] = useAction(async (sourceId) => {
    const result = await refreshSources(services, sourceId);
    if (result.outcome !== 'alreadyRunning') showSnackbar(describeResult(t, result));
  });
  const [stopRefresh] = useAction(() => cancelRefresh(services.database));
  return { startRefresh, stopRefresh };
}
