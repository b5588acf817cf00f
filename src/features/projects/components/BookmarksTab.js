import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog } from '../../../components/FormDialog';
import { FormField } from '../../../components/FormField';
import { MAX_LABEL_LENGTH } from '../../../constants/limits';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  formatDocumentName,
  formatPage,
  formatProvision,
  formatVersionSource,
} from '../../../utils/citations';
import { joinDetails } from '../../../utils/formatting';
import { listBookmarks, renameBookmark } from '../bookmarkRepository';
import { useItemDeletion } from '../hooks/useItemDeletion';
import { bookmarkSchema } from '../projectSchemas';
import { NoteDialog } from './NoteDialog';
import { ProjectItemCard } from './ProjectItemCard';
import { ProjectItemList } from './ProjectItemList';

function BookmarkLabelDialog({ bookmark, onClose }) {
  const { t } = useFormatter();
  const { database } = useServices();
  const form = useForm({ resolver: zodResolver(bookmarkSchema), defaultValues: { label: bookmark.label } });
  return (
    <FormDialog
      form={form}
      icon="bookmark-outline"
      title={t('projects.renameBookmark')}
      onSubmit={({ label }) => renameBookmark(database, bookmark, label)}
      onClose={onClose}
    >
      {(submitForm) => (
        <FormField
          control={form.control}
          name="label"
          label={t('projects.bookmarkLabel')}
          errorValues={{ limit: MAX_LABEL_LENGTH }}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormDialog>
  );
}

export function BookmarksTab({ projectId }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openScreen, openTab } = usePaneNavigation();
  const bookmarksQuery = useDatabaseQuery(listBookmarks, [projectId]);
  const { deletionDialog, getDeleteAction } = useItemDeletion('bookmarks');
  const [renamedBookmark, setRenamedBookmark] = useState(null);
  const [notedBookmark, setNotedBookmark] = useState(null);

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
          {
            icon: 'create-outline',
            label: t('projects.noteOnBookmark'),
            onPress: () => setNotedBookmark(bookmark),
          },
          {
            icon: 'pencil-outline',
            label: t('projects.renameBookmark'),
            onPress: () => setRenamedBookmark(bookmark),
          },
          getDeleteAction(bookmark),
        ]}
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
          onPress: () => openTab('Documents'),
        }}
        renderItem={renderBookmark}
      />
      {deletionDialog}
      {renamedBookmark && (
        <BookmarkLabelDialog bookmark={renamedBookmark} onClose={() => setRenamedBookmark(null)} />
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
