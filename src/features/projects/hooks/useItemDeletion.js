import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { discardOwnedDrafts } from '../../../store/draftsSlice';
import { deleteProjectItem } from '../projectRepository';

/** Returns the confirmation to render, and a function that gives an item its delete action (IconButton props). */
export function useItemDeletion(tableName, { onDeleted } = {}) {
  const { t } = useTranslation();
  const { database } = useServices();
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const [item, setItem] = useState(null);
  const label = t(`projects.deleteItem.${tableName}.title`);

  async function deleteItem() {
    await deleteProjectItem(database, tableName, item);
    dispatch(discardOwnedDrafts([item.id]));
    showSnackbar(t(`projects.deleteItem.${tableName}.done`));
    onDeleted?.();
  }

  return {
    deletionDialog: item && (
      <ConfirmDialog
        title={label}
        message={t(`projects.deleteItem.${tableName}.message`)}
        onConfirm={deleteItem}
        onClose={() => setItem(null)}
      />
    ),
    getDeleteAction: (cardItem) => ({ icon: 'trash-outline', label, onPress: () => setItem(cardItem) }),
  };
}
