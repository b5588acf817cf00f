import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { DebouncedSearchField } from '../../../components/DebouncedSearchField';
import { EmptyState } from '../../../components/EmptyState';
import { ListControls, ListSurface } from '../../../components/ListPane';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { ListSectionHeader } from '../../../components/Section';
import { VirtualList } from '../../../components/VirtualList';
import { getInstitutionName } from '../../../constants/institutions';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { createTextFilter } from '../../../search/textFiltering';
import { showLibrary } from '../../../store/documentsPaneSlice';
import { joinDetails } from '../../../utils/formatting';
import { DocumentRow } from '../components/DocumentRow';
import { NoMatchState } from '../components/NoMatchState';
import { getDocumentGroup } from '../documentDescriptions';
import { listLibraryDocuments } from '../documentRepository';

const GROUPS = ['imported', 'included', 'links'];

const filterDocuments = createTextFilter(({ title, chapter, reference, institution, versions }) => [
  title.en,
  title.zhHant,
  reference,
  chapter && `Cap ${chapter} 第${chapter}章`,
  ...Object.values(getInstitutionName(institution)),
  ...versions.map((version) => version.versionLabel),
]);

const getItemType = (item) => item.type;

function createItems(documents, groups, showsImportPrompt) {
  return groups.flatMap((group) => {
    const rows = documents
      .filter((document) => getDocumentGroup(document) === group)
      .map((document) => ({ type: 'document', id: document.id, document }));
    const header = { type: 'header', id: group, count: rows.length };
    if (rows.length > 0) return [header, ...rows];
    return group === 'imported' && showsImportPrompt ? [header, { type: 'prompt', id: 'prompt' }] : [];
  });
}

function LibraryList({ documents, group, queryText, onClearGroup, onClearText }) {
  const { t } = useTranslation();
  const { openScreen } = usePaneNavigation();
  const openImport = () => openScreen('Import', {});
  const hasImports = documents.some((document) => document.origin === 'imported');
  const items = createItems(
    filterDocuments(documents, queryText),
    group ? [group] : GROUPS,
    !hasImports && queryText.trim() === '',
  );

  function renderItem({ item }) {
    if (item.type === 'document') return <DocumentRow document={item.document} />;
    if (item.type === 'header')
      return <ListSectionHeader title={joinDetails([t(`documents.groups.${item.id}`), item.count])} />;
    return (
      <ListRow
        hasChevron
        icon="add-circle-outline"
        title={t('documents.library.noImports')}
        subtitle={t('documents.library.noImportsMessage')}
        onPress={openImport}
      />
    );
  }

  if (group === 'imported' && !hasImports) {
    return (
      <EmptyState
        icon="document-attach-outline"
        title={t('documents.library.noImports')}
        message={t('documents.library.noImportsMessage')}
      >
        <Button
          variant="primary"
          icon="add"
          label={t('documents.library.importFirst')}
          onPress={openImport}
        />
      </EmptyState>
    );
  }
  if (items.length === 0)
    return (
      <NoMatchState hasFilters={group !== null} onClearFilters={onClearGroup} onClearText={onClearText} />
    );
  return (
    <VirtualList
      key={`${group} ${queryText}`}
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
    />
  );
}

export function LibraryTab() {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  const dispatch = useDispatch();
  const group = useSelector((state) => state.documentsPane.libraryGroup);
  const setGroup = (newGroup) => dispatch(showLibrary(newGroup));
  const documentsQuery = useDatabaseQuery(listLibraryDocuments);
  return (
    <>
      <ListControls>
        <DebouncedSearchField
          placeholder={t('documents.library.placeholder')}
          value={queryText}
          onChangeText={setQueryText}
        />
        <ChipRow>
          {[null, ...GROUPS].map((option) => (
            <Chip
              key={option}
              label={t(option ? `documents.groups.${option}` : 'common.all')}
              isSelected={option === group}
              onPress={() => setGroup(option)}
            />
          ))}
        </ChipRow>
      </ListControls>
      <ListSurface>
        <QueryView query={documentsQuery}>
          {(documents) => (
            <LibraryList
              documents={documents}
              group={group}
              queryText={queryText}
              onClearGroup={() => setGroup(null)}
              onClearText={() => setQueryText('')}
            />
          )}
        </QueryView>
      </ListSurface>
    </>
  );
}
