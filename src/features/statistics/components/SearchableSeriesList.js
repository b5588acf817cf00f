import { memo, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListControls, ListSurface } from '../../../components/ListPane';
import { QueryTooLongState } from '../../../components/QueryTooLongState';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { ListSectionHeader } from '../../../components/Section';
import { VirtualList } from '../../../components/VirtualList';
import { MAX_QUERY_LENGTH } from '../../../constants/limits';
import { filterSeries, parseSeriesQuery, toGroupedRows } from '../seriesSearch';
import { NoFiguresState } from './NoFiguresState';

const getItemType = (row) => (row.series ? 'series' : 'heading');

function MatchingSeries({ seriesList, queryText, getHeading, renderSeries, onSearchAll, onChangeText }) {
  const { t } = useTranslation();
  const terms = useMemo(() => parseSeriesQuery(queryText), [queryText]);
  const rows = useMemo(
    () => toGroupedRows(filterSeries(seriesList, terms), getHeading),
    [seriesList, terms, getHeading],
  );
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms, getHeading]);

  if (seriesList.length === 0) return <NoFiguresState />;
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('statistics.noMatchTitle')}
        message={t('statistics.noMatchMessage')}
      >
        {onSearchAll && <Button variant="primary" label={t('statistics.searchAll')} onPress={onSearchAll} />}
        <Button label={t('statistics.clearSearch')} onPress={() => onChangeText('')} />
      </EmptyState>
    );
  }
  return (
    <VirtualList
      ref={listRef}
      data={rows}
      getItemType={getItemType}
      renderItem={({ item: { series, heading } }) =>
        series ? renderSeries(series, terms) : <ListSectionHeader title={heading} />
      }
    />
  );
}

// Memoised, so that a keystroke renders the field at once and the results at a lower priority.
const SearchResults = memo(function SearchResults({ query, ...props }) {
  if (props.queryText.length > MAX_QUERY_LENGTH) return <QueryTooLongState />;
  return (
    <QueryView query={query}>
      {(seriesList) => <MatchingSeries seriesList={seriesList} {...props} />}
    </QueryView>
  );
});

/**
 * A search field over the series summaries of `query`, in groups named by `getHeading(series)`.
 * `renderSeries(series, terms)` draws a row. With `onSearchAll`, a failed search offers to widen itself.
 */
export function SearchableSeriesList({ query, getHeading, renderSeries, autoFocus, onSearchAll }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const queryText = useDeferredValue(typedText);
  return (
    <>
      <ListControls>
        <SearchField
          placeholder={t('statistics.searchSeries')}
          autoFocus={autoFocus}
          value={typedText}
          onChangeText={setTypedText}
        />
      </ListControls>
      <ListSurface>
        <SearchResults
          {...{ query, queryText, getHeading, renderSeries, onSearchAll }}
          onChangeText={setTypedText}
        />
      </ListSurface>
    </>
  );
}
