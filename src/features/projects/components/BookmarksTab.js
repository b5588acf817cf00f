import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_LABEL_LENGTH } from '../../../constants/limits';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectDocumentsTab } from '../../../store/documentsPaneSlice';
import {
  formatDocumentName,
  formatPage,
  formatProvision,
  formatVersionSource,
} from '../../../utils/citations';
import { joinDetails } from '../../../utils/formatting';
import { listBookmarks, renameBookmark } from '../bookmarkRepository';
import { useItemDeletion } from '../hooks/useItemDeletion';
import { NameDialog } from './NameDialog';
import { NoteDialog } from './NoteDialog';
import { ProjectItemCard } from './ProjectItemCard';
import { ProjectItemList } from './ProjectItemList';

export function BookmarksTab({ projectId }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { database } = useServices();
  const { openScreen, openTab } = usePaneNavigation();
  const dispatch = useDispatch();
  const bookmarksQuery = useDatabaseQuery(listBookmarks, [projectId]);
  const { deletionDialog, getDeleteAction } = useItemDeletion('bookmarks');
  const [renamedBookmark, setRenamedBookmark] = useState(null);
  const [notedBookmark, setNotedBookmark] = useState(null);

  function openDocumentSearch() {
    dispatch(selectDocumentsTab('search'));
    openTab('Documents');
  }

  function renderBookmark(bookmark) {
    const { passage } = bookmark;
    const provision = formatProvision(formatter, passage);
    return (
      <ProjectItemCard
        title={bookmark.label}
        subtitle={joinDetails([
          formatDocumentName(formatter, passage),
          !bookmark.label.includes(provision) && provision,
        ])}
        excerpt={passage.text.replace(/\s+/g, ' ')}
        sourceParts={[formatVersionSource(formatter, passage), formatPage(formatter, passage)]}
        actions={[
          { icon: 'add', label: t('projects.addNote'), onPress: () => setNotedBookmark(bookmark) },
          { icon: 'pencil-outline', label: t('common.rename'), onPress: () => setRenamedBookmark(bookmark) },
        ]}
        removalAction={getDeleteAction(bookmark)}
        onPress={() => openScreen('Reader', { versionId: passage.versionId, passageId: passage.id })}
      />
    );
  }

  return (
    <>
      <ProjectItemList
        tabName="bookmarks"
        query={bookmarksQuery}
        addButton={{
          icon: 'search-outline',
          label: t('projects.findClause'),
          onPress: openDocumentSearch,
        }}
        renderItem={renderBookmark}
      />
      {deletionDialog}
      {renamedBookmark && (
        <NameDialog
          icon="bookmark-outline"
          title={t('projects.renameBookmark')}
          label={t('projects.bookmarkLabel')}
          currentName={renamedBookmark.label}
          maxLength={MAX_LABEL_LENGTH}
          onSubmit={(label) => renameBookmark(database, renamedBookmark, label)}
          onClose={() => setRenamedBookmark(null)}
        />
      )}
      {notedBookmark && (
        <NoteDialog
          note={{ projectId, targetType: 'bookmark', targetId: notedBookmark.id }}
          subject={notedBookmark.label}
          onClose={() => setNotedBookmark(null)}
        />
      )}
    </>
  );
}
