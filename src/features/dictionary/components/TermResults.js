import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { ListSectionHeader } from '../../../components/Section';
import { VirtualList } from '../../../components/VirtualList';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useDocumentSearch } from '../hooks/useDocumentSearch';
import { RESULT_PAGE_SIZE, searchTerms } from '../termSearch';
import { TermRow } from './TermRow';

function NoMatchState({ queryText, discipline, onClearFilter }) {
  const { t } = useTranslation();
  const searchDocuments = useDocumentSearch();
  return (
    <EmptyState
      icon="search-outline"
      title={t('dictionary.noMatchTitle')}
      message={t(discipline ? 'dictionary.noMatchInDiscipline' : 'dictionary.noMatchMessage')}
    >
      {discipline && <Button variant="primary" label={t('common.clearFilters')} onPress={onClearFilter} />}
      <Button
        variant={discipline ? 'outlined' : 'primary'}
        icon="document-text-outline"
        label={t('dictionary.searchDocuments')}
        onPress={() => searchDocuments(queryText)}
      />
    </EmptyState>
  );
}

export function TermResults({ queryText, discipline, onClearFilter }) {
  const { t } = useTranslation();
  const searchDocuments = useDocumentSearch();
  const listRef = useRef(null);
  const searchId = `${discipline} ${queryText}`;
  const [paging, setPaging] = useState(null);
  const limit = paging?.searchId === searchId ? paging.limit : RESULT_PAGE_SIZE;
  const query = useDatabaseQuery(searchTerms, [queryText, { discipline, limit }], {
    keepsPreviousData: true,
  });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchId]);

  function renderResults(terms) {
    if (terms.length === 0) {
      return <NoMatchState queryText={queryText} discipline={discipline} onClearFilter={onClearFilter} />;
    }
    const renderResult = ({ item, index }) => (
      <>
        {item.matchType !== terms[index - 1]?.matchType && (
          <ListSectionHeader title={t(`dictionary.matchTypes.${item.matchType}`)} />
        )}
        <TermRow term={item} queryText={queryText} />
      </>
    );
    return (
      <VirtualList
        ref={listRef}
        data={terms}
        renderItem={renderResult}
        onEndReached={() => terms.length === limit && setPaging({ searchId, limit: limit * 2 })}
        ListFooterComponent={
          <ListRow
            isLast
            hasChevron
            icon="document-text-outline"
            subtitle={t('dictionary.searchDocumentsFor', { text: queryText })}
            onPress={() => searchDocuments(queryText)}
          />
        }
      />
    );
  }

  return <QueryView query={query}>{renderResults}</QueryView>;
}
