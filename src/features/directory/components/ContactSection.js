import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { deleteContact, saveContact } from '../recordRepository';
import { ContactCard } from './ContactCard';
import { ContactDialog } from './ContactDialog';
import { PrivateSection } from './PrivateSection';

export function ContactSection({ companyId, contacts }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const showSnackbar = useShowSnackbar();
  const [editedContact, setEditedContact] = useState(null);
  const [deletedContact, setDeletedContact] = useState(null);

  async function saveValues(values) {
    await saveContact(database, { ...values, id: editedContact.id, companyId });
    showSnackbar(t('directory.contactSaved'));
  }

  async function confirmDeletion() {
    await deleteContact(database, deletedContact.id);
    showSnackbar(t('directory.contactDeleted'));
  }

  return (
    <>
      <PrivateSection
        title={t('directory.contacts')}
        addLabel={t('directory.addContact')}
        emptyMessage={t('directory.noContacts')}
        onAdd={() => setEditedContact({})}
      >
        {contacts.map((contact) => (
          <ContactCard
            key={contact.id}
            contact={contact}
            onEdit={() => setEditedContact(contact)}
            onDelete={() => setDeletedContact(contact)}
          />
        ))}
      </PrivateSection>
      {editedContact && (
        <ContactDialog contact={editedContact} onSubmit={saveValues} onClose={() => setEditedContact(null)} />
      )}
      {deletedContact && (
        <ConfirmDialog
          title={t('directory.deleteContactTitle')}
          message={t('directory.deleteContactMessage', { name: deletedContact.name })}
          onConfirm={confirmDeletion}
          onClose={() => setDeletedContact(null)}
        />
      )}
    </>
  );
}
