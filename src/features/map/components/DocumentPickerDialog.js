import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { OptionRow } from '../../../components/OptionDialog';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentSource, listLinkableDocuments } from '../placeDocuments';
import { filterDocuments } from '../placeFiltering';

function DocumentSearch({ documents, selectedId, onSelect }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const [queryText, setQueryText] = useState('');
  const matches = filterDocuments(documents, queryText);
  return (
    <>
      <SearchField
        value={queryText}
        onChangeText={setQueryText}
        placeholder={t('map.documentSearchPlaceholder')}
        style={styles.search}
      />
      {matches.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t('map.noDocumentMatchTitle')}
          message={t('map.noDocumentMatchMessage')}
        />
      ) : (
        <VirtualList
          data={matches}
          renderItem={({ item }) => (
            <OptionRow
              option={{
                label: formatter.localize(item.title),
                description: formatDocumentSource(formatter, item),
              }}
              isChecked={item.id === selectedId}
              onPress={() => onSelect(item)}
            />
          )}
        />
      )}
    </>
  );
}

export function DocumentPickerDialog({ selectedId, onSelect, onClose }) {
  const { t } = useFormatter();
  const query = useDatabaseQuery(listLinkableDocuments);
  return (
    <Dialog body="list" icon="document-text-outline" title={t('map.linkDocument')} onClose={onClose}>
      <QueryView query={query}>
        {(documents) => <DocumentSearch documents={documents} selectedId={selectedId} onSelect={onSelect} />}
      </QueryView>
    </Dialog>
  );
}

const styles = StyleSheet.create({ search: { margin: spacing.lg, marginBottom: spacing.sm } });
