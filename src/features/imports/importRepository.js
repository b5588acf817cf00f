import { v4 as createUuid } from 'uuid';
import { detectLanguage } from './detectLanguage';
import { insertRows } from '../../database/insertRows';
import { listDocumentVersions } from '../../database/passageQueries';
import { insertVersion } from '../../database/versionWriter';
import { AppError } from '../../utils/AppError';

// The user's title is shown as typed in every interface language.
const toLocalizedTitle = (title) => ({ en: title });

async function insertDocument(transaction, { title, institution, docType }) {
  const id = createUuid();
  await insertRows(transaction, 'documents', [
    { id, title: toLocalizedTitle(title), institution, docType, origin: 'imported' },
  ]);
  return { id, language: detectLanguage([title]) };
}

async function getExistingDocument(transaction, documentId) {
  const [newestVersion] = await listDocumentVersions(transaction, documentId);
  if (newestVersion?.origin !== 'imported') {
    throw new AppError('imports.documentMissing', `No imported document has the id "${documentId}"`);
  }
  return { id: documentId, language: newestVersion.language };
}

/** Resolves to the document's id. A version without text takes its language from the document. */
export function insertImport(database, tags, version, passages) {
  return database.runTransaction(async (transaction) => {
    const document = tags.documentId
      ? await getExistingDocument(transaction, tags.documentId)
      : await insertDocument(transaction, tags);
    const row = {
      ...version,
      documentId: document.id,
      language: version.language ?? document.language,
      versionLabel: tags.versionLabel,
      issued: tags.issued,
      importedAt: new Date().toISOString(),
    };
    await insertVersion(transaction, row, passages);
    return document.id;
  });
}
