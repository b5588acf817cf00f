import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { MAX_NOTE_LENGTH } from '../constants/limits';
import { colors } from '../constants/theme';
import { useShowSnackbar } from '../contexts/SnackbarContext';
import { useAction } from '../hooks/useAction';
import { discardDraft, saveDraft } from '../store/draftsSlice';
import { createRequiredTextSchema } from '../utils/validation';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

const bodySchema = createRequiredTextSchema(MAX_NOTE_LENGTH);

/**
 * Edits a note. The text is kept as a draft under `draftKey` until `onSave(body)` resolves or the user
 * discards it, so that closing the dialog or the app loses nothing. `subject` says what the note is on.
 */
export function DraftEditorDialog({ title, subject, draftKey, savedBody = '', onSave, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const showSnackbar = useShowSnackbar();
  const [text, setText] = useState(() => store.getState().drafts[draftKey] ?? savedBody);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validation = bodySchema.safeParse(text);
  const showsError = !validation.success && (hasSubmitted || text.trim() !== '');
  const hasDraft = text !== savedBody;

  function changeText(newText) {
    setText(newText);
    dispatch(newText === savedBody ? discardDraft(draftKey) : saveDraft({ draftKey, text: newText }));
  }

  function closeKeepingDraft() {
    if (hasDraft) showSnackbar(t('common.draftKept'));
    onClose();
  }

  function discardWithUndo() {
    dispatch(discardDraft(draftKey));
    showSnackbar(t('common.draftDiscarded'), {
      label: t('common.undo'),
      onPress: () => dispatch(saveDraft({ draftKey, text })),
    });
    onClose();
  }

  const [saveText, isSaving] = useAction(async () => {
    setHasSubmitted(true);
    if (!validation.success) return;
    await onSave(validation.data);
    dispatch(discardDraft(draftKey));
    onClose();
  });

  return (
    <Dialog
      title={title}
      icon="create-outline"
      onClose={closeKeepingDraft}
      actions={
        <>
          <Button
            label={t(hasDraft ? 'common.discard' : 'common.cancel')}
            onPress={hasDraft ? discardWithUndo : onClose}
          />
          <Button variant="save" label={t('common.save')} isBusy={isSaving} onPress={saveText} />
        </>
      }
    >
      {Boolean(subject) && (
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
          {subject}
        </AppText>
      )}
      <TextField
        multiline
        autoFocus
        label={t('common.noteLabel')}
        value={text}
        onChangeText={changeText}
        error={showsError && t(validation.error.issues[0].message, { limit: MAX_NOTE_LENGTH })}
      />
    </Dialog>
  );
}
