import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormDialog } from '../../../components/FormDialog';
import { FormField } from '../../../components/FormField';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { MAX_LABEL_LENGTH } from '../../../constants/limits';
import { useFormatter } from '../../../hooks/useFormatter';
import { placeSchema } from '../placeSchema';
import { DocumentPickerDialog } from './DocumentPickerDialog';

/** Edits the label and the document of a user's `place`, which for a new one is only a coordinate. */
export function PlaceDialog({ place, onSubmit, onClose }) {
  const { t, localize } = useFormatter();
  const form = useForm({
    resolver: zodResolver(placeSchema),
    defaultValues: { label: localize(place.label), documentId: place.documentId ?? null },
  });
  const { field: documentField } = useController({ control: form.control, name: 'documentId' });
  const [documentTitle, setDocumentTitle] = useState(place.documentTitle);
  const [isPicking, setIsPicking] = useState(false);

  function linkDocument({ id, title }) {
    documentField.onChange(id);
    setDocumentTitle(title);
    setIsPicking(false);
  }

  if (isPicking) {
    return (
      <DocumentPickerDialog
        selectedId={documentField.value}
        onSelect={linkDocument}
        onClose={() => setIsPicking(false)}
      />
    );
  }
  return (
    <FormDialog
      form={form}
      icon="location-outline"
      title={t(place.id ? 'map.editLocation' : 'map.newLocation')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {(submitForm) => (
        <>
          <FormField
            control={form.control}
            name="label"
            label={t('map.labelField')}
            placeholder={t('map.labelPlaceholder')}
            errorValues={{ limit: MAX_LABEL_LENGTH }}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          {documentField.value ? (
            <Card>
              <ListRow
                icon="document-text-outline"
                title={localize(documentTitle)}
                isLast
                onPress={() => setIsPicking(true)}
                actions={
                  <IconButton
                    icon="close-circle-outline"
                    label={t('map.unlinkDocument')}
                    onPress={() => documentField.onChange(null)}
                  />
                }
              />
            </Card>
          ) : (
            <Button
              icon="link-outline"
              label={t('map.linkOptionalDocument')}
              onPress={() => setIsPicking(true)}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
