import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DraftEditorDialog } from '../../../components/DraftEditorDialog';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { deleteCollabNote, saveCollabNote } from '../recordRepository';
import { PrivateSection } from './PrivateSection';
import { RecordActions } from './RecordActions';

export function CollabNoteSection({ companyId, companyName, notes }) {
  const { t, formatDateTime } = useFormatter();
  const { database } = useServices();
  const showSnackbar = useShowSnackbar();
  const [editedNote, setEditedNote] = useState(null);
  const [deletedNote, setDeletedNote] = useState(null);

  async function saveBody(body) {
    await saveCollabNote(database, { id: editedNote.id, companyId, body });
    showSnackbar(t('directory.noteSaved'));
  }

  async function confirmDeletion() {
    await deleteCollabNote(database, deletedNote.id);
    showSnackbar(t('directory.noteDeleted'));
  }

  return (
    <>
      <PrivateSection
        title={t('directory.collabNotes')}
        addLabel={t('directory.addNote')}
        emptyMessage={t('directory.noNotes')}
        onAdd={() => setEditedNote({})}
      >
        {notes.map((note) => (
          <Card key={note.id} isPadded style={styles.card}>
            <View style={styles.header}>
              <AppText variant="caption" color={colors.textMuted} style={styles.date}>
                {formatDateTime(note.updated)}
              </AppText>
              <RecordActions
                editLabel={t('directory.editNote')}
                deleteLabel={t('directory.deleteNote')}
                onEdit={() => setEditedNote(note)}
                onDelete={() => setDeletedNote(note)}
              />
            </View>
            <AppText selectable>{note.body}</AppText>
          </Card>
        ))}
      </PrivateSection>
      {editedNote && (
        <DraftEditorDialog
          title={t(editedNote.id ? 'directory.editNote' : 'directory.newNote')}
          subject={companyName}
          draftKey={`collabNote:${editedNote.id ?? companyId}`}
          savedBody={editedNote.body}
          onSave={saveBody}
          onClose={() => setEditedNote(null)}
        />
      )}
      {deletedNote && (
        <ConfirmDialog
          title={t('directory.deleteNoteTitle')}
          message={t('directory.deleteNoteMessage')}
          onConfirm={confirmDeletion}
          onClose={() => setDeletedNote(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
});
