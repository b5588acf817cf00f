import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/Chip';
import { DebouncedSearchField } from '../../../components/DebouncedSearchField';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChip } from '../../../components/FilterChip';
import { ListControls, ListSurface } from '../../../components/ListPane';
import { QueryView } from '../../../components/QueryView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VirtualList } from '../../../components/VirtualList';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOfficialLink } from '../../../hooks/useOfficialLink';
import { CommitteeLink, IndexCoverage } from '../components/IndexCoverage';
import { IndexRow } from '../components/IndexRow';
import { filterEntries, listFilterChoices, NO_FILTERS } from '../indexFiltering';
import { CONTRACTS_INDEX, getIndex, INDEX_SOURCE_IDS } from '../indexRepository';

const INDEX_NAMES = Object.keys(INDEX_SOURCE_IDS);

function IndexFilters({ entries, isCommittee, filters, onChange }) {
  const { t, formatDate, formatInstitution } = useFormatter();
  const choices = listFilterChoices(entries, filters);
  const filterNames = isCommittee ? ['year', 'meetingDate'] : ['institution'];
  const formatChoice = isCommittee ? formatDate : formatInstitution;
  return (
    <ChipRow>
      {filterNames.map((name) => (
        <FilterChip
          key={name}
          label={t(`indexes.filters.${name}`)}
          options={[
            { value: null, label: t('common.all') },
            ...choices[name].map((value) => ({ value, label: formatChoice(value) })),
          ]}
          value={filters[name]}
          onChange={(value) => onChange({ ...filters, meetingDate: null, [name]: value })}
        />
      ))}
    </ChipRow>
  );
}

function IndexList({ source, entries, isCommittee, queryText, filters, onClear }) {
  const { t } = useTranslation();
  const openOfficialLink = useOfficialLink();
  const matches = filterEntries(entries, queryText, filters);
  if (matches.length === 0) {
    return (
      <EmptyState icon="search-outline" title={t('indexes.noMatch')} message={t('indexes.noMatchMessage')}>
        <Button icon="filter-outline" label={t('common.clearFilters')} onPress={onClear} />
        {isCommittee && <CommitteeLink source={source} />}
      </EmptyState>
    );
  }
  return (
    <VirtualList
      key={JSON.stringify([source.id, queryText, filters])}
      data={matches}
      renderItem={({ item }) => <IndexRow entry={item} onOpenLink={openOfficialLink} />}
      ListHeaderComponent={
        <IndexCoverage source={source} entryCount={entries.length} isCommittee={isCommittee} />
      }
    />
  );
}

export function IndexesTab() {
  const { t } = useTranslation();
  const [indexName, setIndexName] = useState(INDEX_NAMES[0]);
  const [queryText, setQueryText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const indexQuery = useDatabaseQuery(getIndex, [indexName]);
  const isCommittee = indexName !== CONTRACTS_INDEX;

  function selectIndex(name) {
    setIndexName(name);
    setFilters(NO_FILTERS);
  }

  function clearFilters() {
    setQueryText('');
    setFilters(NO_FILTERS);
  }

  return (
    <>
      <ListControls>
        <SegmentedControl
          options={INDEX_NAMES.map((value) => ({ value, label: t(`indexes.names.${value}`) }))}
          value={indexName}
          onChange={selectIndex}
        />
        <DebouncedSearchField
          placeholder={t('indexes.placeholder')}
          value={queryText}
          onChangeText={setQueryText}
        />
        <IndexFilters
          entries={indexQuery.data?.entries ?? []}
          isCommittee={isCommittee}
          filters={filters}
          onChange={setFilters}
        />
      </ListControls>
      <ListSurface>
        <QueryView query={indexQuery}>
          {(index) => (
            <IndexList
              {...index}
              isCommittee={isCommittee}
              queryText={queryText}
              filters={filters}
              onClear={clearFilters}
            />
          )}
        </QueryView>
      </ListSurface>
    </>
  );
}
