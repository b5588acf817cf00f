import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';

/**
 * A dialog around a react-hook-form `form`. It closes once `onSubmit(values)` resolves, keeps the typed
 * text if that fails, and asks before discarding changes. `children(submitForm)` renders the fields.
 */
export function FormDialog({ form, title, icon, submitLabel, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;
  const [submitForm, isSubmitting] = useAction(() =>
    form.handleSubmit(async (values) => {
      await onSubmit(values);
      onClose();
    })(),
  );
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        icon="alert-circle-outline"
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Dialog
      title={title}
      icon={icon}
      onClose={requestClose}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={requestClose} />
          <Button
            variant="save"
            label={submitLabel ?? t('common.save')}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {children(submitForm)}
    </Dialog>
  );
}
