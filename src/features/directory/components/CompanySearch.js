import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListControls, ListSurface } from '../../../components/ListPane';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { SourceLine } from '../../../components/SourceLine';
import { VirtualList } from '../../../components/VirtualList';
import { colors, spacing } from '../../../constants/theme';
import { useSelectedParams } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { changeDirectoryFilters, NO_DIRECTORY_FILTERS } from '../../../store/directoryFiltersSlice';
import { searchCompanies } from '../companySearch';
import { useFavouriteCompanyIds } from '../hooks/useFavouriteCompanyIds';
import { CompanyFilters } from './CompanyFilters';
import { CompanyRow } from './CompanyRow';

const PAGE_SIZE = 50;

function NoMatchState({ hasFilters, onClear }) {
  const { t } = useFormatter();
  return (
    <EmptyState
      icon="search-outline"
      title={t('directory.noMatchTitle')}
      message={t(hasFilters ? 'directory.noMatchFiltered' : 'directory.noMatchMessage')}
    >
      <Button label={t(hasFilters ? 'common.clearFilters' : 'directory.showAll')} onPress={onClear} />
    </EmptyState>
  );
}

/** Returns to the top when `searchKey` changes. */
function CompanyList({ searchKey, result: { queryText, companies, totalCount }, source, onEndReached }) {
  const { t, formatSource } = useFormatter();
  const selectedId = useSelectedParams('Company')?.companyId;
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);
  return (
    <VirtualList
      ref={listRef}
      data={companies}
      renderItem={({ item }) => (
        <CompanyRow company={item} queryText={queryText} isSelected={item.id === selectedId} />
      )}
      onEndReached={companies.length < totalCount ? onEndReached : undefined}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="label" aria-live="polite" color={colors.textMuted}>
            {t('directory.companyCount', { count: totalCount })}
          </AppText>
          <SourceLine variant="small" weight="regular" parts={[formatSource(source)]} />
        </View>
      }
    />
  );
}

/** The search field, the filters and the matching companies, which load a page at a time. */
export function CompanySearch({ source }) {
  const { t } = useFormatter();
  const dispatch = useDispatch();
  const [queryText, setQueryText] = useState('');
  const filters = useSelector((state) => state.directoryFilters);
  const favouriteIds = useFavouriteCompanyIds();
  const searchKey = JSON.stringify([queryText, filters]);
  const [paging, setPaging] = useState({ searchKey, limit: PAGE_SIZE });
  const limit = paging.searchKey === searchKey ? paging.limit : PAGE_SIZE;
  const query = useDatabaseQuery(
    searchCompanies,
    [queryText, { ...filters, companyIds: filters.isFavourite ? favouriteIds : null }, limit],
    { keepsPreviousData: true },
  );
  const hasFilters = Object.values(filters).some(Boolean);
  const clearSearch = () =>
    hasFilters ? dispatch(changeDirectoryFilters(NO_DIRECTORY_FILTERS)) : setQueryText('');

  return (
    <>
      <ListControls>
        <SearchField
          value={queryText}
          onChangeText={setQueryText}
          placeholder={t('directory.searchPlaceholder')}
        />
        <CompanyFilters />
      </ListControls>
      <ListSurface>
        <QueryView query={query}>
          {(result) =>
            result.totalCount === 0 ? (
              <NoMatchState hasFilters={hasFilters} onClear={clearSearch} />
            ) : (
              <CompanyList
                searchKey={searchKey}
                result={result}
                source={source}
                onEndReached={() => setPaging({ searchKey, limit: result.companies.length * 2 })}
              />
            )
          }
        </QueryView>
      </ListSurface>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.listPane,
  },
});
