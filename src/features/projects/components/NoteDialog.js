import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftEditorDialog } from '../../../components/DraftEditorDialog';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { joinDetails } from '../../../utils/formatting';
import { saveNote } from '../noteRepository';
import { ProjectPickerDialog } from './ProjectPickerDialog';

/**
 * Writes a note. `note` is a stored note, or the `{targetType, targetId}` of a new one; without a
 * `projectId` the user first picks the project. `subject` names the target.
 */
export function NoteDialog({ note, subject, onClose }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const showSnackbar = useShowSnackbar();
  const [pickedProject, setPickedProject] = useState(null);
  const hasPickedRef = useRef(false);
  const projectId = note.projectId ?? pickedProject?.id;

  function pickProject(project) {
    hasPickedRef.current = true;
    setPickedProject(project);
  }

  async function saveBody(body) {
    await saveNote(database, { ...note, projectId, body });
    showSnackbar(t('projects.noteSaved'));
  }

  if (!projectId) {
    // The picker closes itself after a choice, which here leads on to the editor.
    const closeUnlessPicked = () => hasPickedRef.current || onClose();
    return <ProjectPickerDialog icon="create-outline" onSelect={pickProject} onClose={closeUnlessPicked} />;
  }
  return (
    <DraftEditorDialog
      title={t(note.id ? 'projects.editNote' : 'projects.newNote')}
      subject={joinDetails([pickedProject?.name, subject])}
      draftKey={`note:${note.id ?? `${projectId}:${note.targetId}`}`}
      savedBody={note.body}
      onSave={saveBody}
      onClose={onClose}
    />
  );
}
