import { useTranslation } from 'react-i18next';
import { colors } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Confirms a destructive action. It closes once `onConfirm` resolves, and stays open if that fails. */
export function ConfirmDialog({ title, message, confirmLabel, icon = 'trash-outline', onConfirm, onClose }) {
  const { t } = useTranslation();
  const [confirmAction, isRunning] = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Dialog
      title={title}
      icon={icon}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.cancel')} isDisabled={isRunning} onPress={onClose} />
          <Button
            variant="delete"
            label={confirmLabel ?? t('common.delete')}
            isBusy={isRunning}
            onPress={confirmAction}
          />
        </>
      }
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
    </Dialog>
  );
}
