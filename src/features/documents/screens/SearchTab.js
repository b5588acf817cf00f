import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListControls, ListSurface } from '../../../components/ListPane';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { showDocumentSearch } from '../../../store/documentsPaneSlice';
import { EnglishSuggestion } from '../components/EnglishSuggestion';
import { getReaderParams } from '../components/HitRow';
import { NoMatchState } from '../components/NoMatchState';
import { SearchFilters } from '../components/SearchFilters';
import { SearchResults } from '../components/SearchResults';
import { SearchStart } from '../components/SearchStart';
import { useDocumentSearch } from '../hooks/useDocumentSearch';
import { searchDocuments } from '../search/searchDocuments';
import { DEFAULT_FILTERS, hasChangedFilters } from '../search/searchFilters';

const selectQueryText = (state) => state.documentsPane.queryText;

function QueryField({ filters }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { database } = useServices();
  const { openScreen } = usePaneNavigation();
  const queryText = useSelector(selectQueryText);

  // Searches again, because the results on screen may still be those of the text before the last key.
  const [openCitedProvision] = useAction(async () => {
    const { referenceHits } = await searchDocuments(database, queryText, {
      filters,
      language: i18n.language,
    });
    const documentIds = new Set(referenceHits.map((hit) => hit.passage.documentId));
    if (documentIds.size === 1) openScreen('Reader', getReaderParams(referenceHits[0]));
  });

  return (
    <SearchField
      placeholder={t('documents.search.placeholder')}
      value={queryText}
      onChangeText={(text) => dispatch(showDocumentSearch(text))}
      onSubmitEditing={() => openCitedProvision()}
    />
  );
}

const SearchBody = memo(function SearchBody({ queryText, filters, onChangeFilters }) {
  const dispatch = useDispatch();
  const searchQuery = useDocumentSearch(queryText, filters);
  const { hasNextPage, fetchNextPage } = searchQuery;
  const changeQueryText = (text) => dispatch(showDocumentSearch(text));

  function renderResults({ pages }) {
    const [firstPage] = pages;
    if (firstPage.totalCount + firstPage.referenceHits.length + firstPage.titleMatches.length === 0) {
      return (
        <NoMatchState
          hasFilters={hasChangedFilters(filters)}
          onClearFilters={() => onChangeFilters(DEFAULT_FILTERS)}
          onClearText={() => changeQueryText('')}
        >
          <EnglishSuggestion queryText={firstPage.queryText} onSearch={changeQueryText} />
        </NoMatchState>
      );
    }
    return (
      <SearchResults
        key={JSON.stringify([firstPage.queryText, filters])}
        pages={pages}
        hasNextPage={hasNextPage}
        onLoadNextPage={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  if (queryText.trim() === '') return <SearchStart onSearch={changeQueryText} />;
  return (
    <ListSurface>
      <QueryView query={searchQuery}>{renderResults}</QueryView>
    </ListSurface>
  );
});

// A keystroke renders only this and the field; the results follow when typing pauses.
function DebouncedSearchBody(props) {
  return <SearchBody queryText={useDebouncedValue(useSelector(selectQueryText))} {...props} />;
}

export function SearchTab() {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  return (
    <>
      <ListControls>
        <QueryField filters={filters} />
        <SearchFilters filters={filters} onChange={setFilters} />
      </ListControls>
      <DebouncedSearchBody filters={filters} onChangeFilters={setFilters} />
    </>
  );
}
