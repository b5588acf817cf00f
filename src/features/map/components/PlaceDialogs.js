import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useFormatter } from '../../../hooks/useFormatter';
import { PlaceDialog } from './PlaceDialog';

/** The open dialog of `editor`, the result of usePlaceEditor. */
export function PlaceDialogs({ editor: { dialog, saveForm, confirmDeletion, closeDialog } }) {
  const { t, localize } = useFormatter();
  if (!dialog) return null;
  if (dialog.kind === 'form')
    return <PlaceDialog place={dialog.place} onSubmit={saveForm} onClose={closeDialog} />;
  return (
    <ConfirmDialog
      title={t('map.deleteTitle')}
      message={t('map.deleteMessage', { label: localize(dialog.place.label) })}
      onConfirm={confirmDeletion}
      onClose={closeDialog}
    />
  );
}
