import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

/** `children` are further actions. */
export function NoMatchState({ hasFilters, onClearFilters, onClearText, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('documents.search.noMatch')}
      message={t(hasFilters ? 'documents.search.noMatchFiltered' : 'documents.search.noMatchMessage')}
    >
      {children}
      {hasFilters ? (
        <Button icon="filter-outline" label={t('common.clearFilters')} onPress={onClearFilters} />
      ) : (
        <Button label={t('documents.search.clearSearch')} onPress={onClearText} />
      )}
    </EmptyState>
  );
}
