import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { DebouncedSearchField } from '../../../../components/DebouncedSearchField';
import { Dialog } from '../../../../components/Dialog';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { VirtualList } from '../../../../components/VirtualList';
import { colors, spacing } from '../../../../constants/theme';
import { useFormatter } from '../../../../hooks/useFormatter';
import { createTextFilter } from '../../../../search/textFiltering';
import { formatPage } from '../../../../utils/citations';
import { listContents } from '../../reader/readerContents';

const filterEntries = createTextFilter((entry) => [entry.title ?? String(entry.page)]);

export function ContentsDialog({ rows, currentRowIndex, onSelect, onClose }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const [queryText, setQueryText] = useState('');
  const entries = useMemo(() => listContents(rows), [rows]);
  const matchingEntries = filterEntries(entries, queryText);
  const currentIndex = entries.findLastIndex((entry) => entry.rowIndex <= currentRowIndex);

  function renderEntry({ item: entry }) {
    const isCurrent = entry === entries[currentIndex];
    return (
      <ListRow
        aria-selected={isCurrent}
        isSelected={isCurrent}
        trailing={
          Boolean(entry.title) && (
            <AppText isNumeric variant="caption" color={colors.textSecondary}>
              {entry.page}
            </AppText>
          )
        }
        onPress={() => {
          onClose();
          onSelect(entry.row);
        }}
      >
        <AppText
          weight={entry.isPart || isCurrent ? 'semibold' : 'regular'}
          color={isCurrent ? colors.accent : colors.text}
          numberOfLines={2}
          style={entry.isPart === false && styles.nestedTitle}
        >
          {entry.title ?? formatPage(formatter, entry)}
        </AppText>
      </ListRow>
    );
  }

  return (
    <Dialog title={t('documents.reader.contents')} icon="list-outline" body="list" onClose={onClose}>
      <View style={styles.filter}>
        <DebouncedSearchField
          placeholder={t('documents.reader.filterContents')}
          value={queryText}
          onChangeText={setQueryText}
        />
      </View>
      {matchingEntries.length === 0 ? (
        <EmptyState icon="search-outline" title={t('documents.reader.noMatches')} />
      ) : (
        <VirtualList
          key={queryText}
          data={matchingEntries}
          renderItem={renderEntry}
          initialScrollIndex={queryText ? 0 : Math.max(0, currentIndex - 2)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  filter: { padding: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.border },
  nestedTitle: { paddingLeft: spacing.md },
});
