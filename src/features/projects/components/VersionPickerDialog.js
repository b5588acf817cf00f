import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { VirtualList } from '../../../components/VirtualList';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { createTextFilter } from '../../../search/textFiltering';
import { formatDocumentReference, formatVersion } from '../../../utils/citations';
import { joinDetails } from '../../../utils/formatting';
import { listPinnableVersions, pinVersion, unpinVersion } from '../pinnedVersionRepository';

const filterVersions = createTextFilter(({ title, chapter, reference, versionLabel }) => [
  ...Object.values(title),
  chapter && `cap ${chapter} 第${chapter}章`,
  reference,
  versionLabel,
]);

/** Each tap pins or unpins a version at once. */
export function VersionPickerDialog({ projectId, pinnedIds, onClose }) {
  const formatter = useFormatter();
  const { t, localize } = formatter;
  const { database } = useServices();
  const versionsQuery = useDatabaseQuery(listPinnableVersions);
  const [queryText, setQueryText] = useState('');
  const [toggleVersion] = useAction((versionId) =>
    (pinnedIds.has(versionId) ? unpinVersion : pinVersion)(database, projectId, versionId),
  );

  function renderVersion({ item: version }) {
    const isPinned = pinnedIds.has(version.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isPinned}
        title={localize(version.title)}
        subtitle={joinDetails([
          formatDocumentReference(formatter, version),
          formatVersion(formatter, version),
          t(`common.languages.${version.language}`),
        ])}
        trailing={
          <Icon
            name={isPinned ? 'checkbox' : 'square-outline'}
            size={24}
            color={isPinned ? colors.accent : colors.textMuted}
          />
        }
        onPress={() => toggleVersion(version.id)}
      />
    );
  }

  return (
    <Dialog
      body="list"
      icon="document-text-outline"
      title={t('projects.addDocuments')}
      actions={<Button variant="primary" label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SearchField
        value={queryText}
        onChangeText={setQueryText}
        placeholder={t('projects.findDocument')}
        style={styles.search}
      />
      <QueryView query={versionsQuery}>
        {(versions) => (
          <VirtualList
            data={filterVersions(versions, queryText)}
            renderItem={renderVersion}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title={t('projects.noDocumentTitle')}
                message={t('projects.noDocumentMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
});
