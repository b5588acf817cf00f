import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

/** While `isEnabled`, asks before the screen closes on typed details or a running import. */
export function LeaveGuard({ isEnabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction || !isEnabled) return null;
  return (
    <ConfirmDialog
      icon="alert-circle-outline"
      title={t('imports.leaveTitle')}
      message={t('imports.leaveMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
