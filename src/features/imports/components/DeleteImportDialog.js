import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog } from '../../../components/Dialog';
import { QueryView } from '../../../components/QueryView';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { removeFavourite } from '../../../store/favouritesSlice';
import { deleteImport, getDeletionImpact } from '../deleteImport';

function describeImpact({ t, localize }, impact) {
  const { isWholeDocument, versionLabel, versionCount } = impact;
  const title = localize(impact.title);
  const consequences = [
    impact.bookmarkCount > 0 && t('imports.deletion.bookmarks', { count: impact.bookmarkCount }),
    impact.projectCount > 0 && t('imports.deletion.projects', { count: impact.projectCount }),
    impact.noteCount > 0 && t('imports.deletion.notes', { count: impact.noteCount }),
    impact.comparisonCount > 0 && t('imports.deletion.comparisons', { count: impact.comparisonCount }),
    isWholeDocument && impact.placeCount > 0 && t('imports.deletion.places', { count: impact.placeCount }),
  ].filter(Boolean);
  const summary = isWholeDocument
    ? t('imports.deletion.document', { title, count: versionCount })
    : t('imports.deletion.version', { title, versionLabel });
  return [summary, consequences.map((text) => `• ${text}`).join('\n')].filter(Boolean).join('\n\n');
}

/**
 * Deletes an imported version, or without `versionId` the whole document, after saying what goes with it.
 * `onDeleted({isDocumentDeleted})` is called before `onClose`.
 */
export function DeleteImportDialog({ documentId, versionId, onDeleted, onClose }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const services = useServices();
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const query = useDatabaseQuery(getDeletionImpact, [documentId, versionId]);
  // The deletion empties the query, and the warning must not change while it completes.
  const [impact, setImpact] = useState(null);
  if (!impact && query.data) setImpact(query.data);

  async function confirmDeletion() {
    const { isDocumentDeleted } = await deleteImport(services, documentId, versionId);
    if (isDocumentDeleted) dispatch(removeFavourite({ itemType: 'document', itemId: documentId }));
    showSnackbar(t(isDocumentDeleted ? 'imports.documentDeleted' : 'imports.versionDeleted'));
    onDeleted?.({ isDocumentDeleted });
  }

  if (query.isPending) return null;
  if (!impact) {
    return (
      <Dialog icon="trash-outline" title={t('common.delete')} onClose={onClose}>
        <QueryView query={query}>{() => null}</QueryView>
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title={t(impact.isWholeDocument ? 'imports.deleteDocument' : 'imports.deleteVersion')}
      message={describeImpact(formatter, impact)}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
