import { useState } from 'react';
import { Badge } from '../../../components/Badge';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentName, formatPassageTitle, formatVersionSource } from '../../../utils/citations';
import { useItemDeletion } from '../hooks/useItemDeletion';
import { listNotes } from '../noteRepository';
import { NoteDialog } from './NoteDialog';
import { ProjectItemCard } from './ProjectItemCard';
import { ProjectItemList } from './ProjectItemList';

// What a note is on, or nothing for a note on the project itself.
function describeTarget(formatter, { passage, series, bookmarkLabel }) {
  if (passage) {
    return {
      title: bookmarkLabel ?? formatPassageTitle(formatter, passage),
      subtitle: formatDocumentName(formatter, passage),
      source: formatVersionSource(formatter, passage),
      icon: 'document-text-outline',
      openLabel: formatter.t('projects.openClause'),
      route: ['Reader', { versionId: passage.versionId, passageId: passage.id }],
    };
  }
  if (!series) return {};
  return {
    title: formatter.localize(series.name),
    source: formatter.formatSource(series),
    icon: 'stats-chart-outline',
    openLabel: formatter.t('projects.openSeries'),
    route: ['Series', { seriesId: series.id }],
  };
}

export function NotesTab({ projectId }) {
  const formatter = useFormatter();
  const { t, formatDateTime } = formatter;
  const { openScreen } = usePaneNavigation();
  const notesQuery = useDatabaseQuery(listNotes, [projectId]);
  const { deletionDialog, getDeleteAction } = useItemDeletion('notes');
  const [editedNote, setEditedNote] = useState(null);
  const startNewNote = () => setEditedNote({ projectId, targetType: 'project', targetId: projectId });

  function renderNote(note) {
    const target = describeTarget(formatter, note);
    const openAction = target.route && {
      icon: target.icon,
      label: target.openLabel,
      onPress: () => openScreen(...target.route),
    };
    return (
      <ProjectItemCard
        title={target.title}
        subtitle={target.subtitle}
        excerpt={note.body}
        badges={<Badge icon="create-outline" label={formatDateTime(note.updated)} />}
        sourceParts={[target.source ?? t('projects.projectNote')]}
        actions={[
          { icon: 'pencil-outline', label: t('common.edit'), onPress: () => setEditedNote(note) },
          openAction,
        ]}
        removalAction={getDeleteAction(note)}
        onPress={() => setEditedNote(note)}
      />
    );
  }

  return (
    <>
      <ProjectItemList
        tabName="notes"
        query={notesQuery}
        addButton={{ icon: 'add', label: t('projects.newNote'), onPress: startNewNote }}
        renderItem={renderNote}
      />
      {deletionDialog}
      {editedNote && (
        <NoteDialog
          note={editedNote}
          subject={describeTarget(formatter, editedNote).title}
          onClose={() => setEditedNote(null)}
        />
      )}
    </>
  );
}
