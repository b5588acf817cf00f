import { useTranslation } from 'react-i18next';
import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

/** Blocks the app during work that must not run beside other changes. */
export function ProgressDialog({ title, message, progress, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      icon="hourglass-outline"
      onClose={onCancel}
      actions={<Button label={t('common.cancel')} onPress={onCancel} />}
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
      <ProgressBar label={title} progress={progress} />
    </Dialog>
  );
}
