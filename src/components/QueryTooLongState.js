import { useTranslation } from 'react-i18next';
import { MAX_QUERY_LENGTH } from '../constants/limits';
import { EmptyState } from './EmptyState';

/** Offers no retry, because the user has to change what they typed. */
export function QueryTooLongState({ icon = 'search-outline' }) {
  const { t } = useTranslation();
  return <EmptyState icon={icon} title={t('common.errors.queryTooLong', { limit: MAX_QUERY_LENGTH })} />;
}
