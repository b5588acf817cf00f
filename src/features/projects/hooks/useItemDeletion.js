import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { deleteProjectItem } from '../projectRepository';

/** Returns the confirmation to render, and a function that gives an item's card its delete action. */
export function useItemDeletion(tableName) {
  const { t } = useTranslation();
  const { database } = useServices();
  const showSnackbar = useShowSnackbar();
  const [item, setItem] = useState(null);
  const label = t(`projects.deleteItem.${tableName}.title`);

  async function deleteItem() {
    await deleteProjectItem(database, tableName, item);
    showSnackbar(t('projects.itemDeleted'));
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
