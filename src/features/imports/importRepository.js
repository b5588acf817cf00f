import { v4 as createUuid } from 'uuid';
import { detectLanguage } from './detectLanguage';
import { documentTagsSchema, versionTagsSchema } from './importSchemas';
import { insertRows } from '../../database/insertRows';
import { listDocumentVersions } from '../../database/passageQueries';
import { insertVersion } from '../../database/versionWriter';
import { AppError } from '../../utils/AppError';
import { parseInput } from '../../utils/validation';

// The user's title is shown as typed in every interface language.
const toLocalizedTitle = (title) => ({ en: title });

async function insertDocument(transaction, tags) {
  const { title, institution, docType } = parseInput(documentTagsSchema, tags);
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
    const { versionLabel, issued } = parseInput(versionTagsSchema, tags);
    const row = {
      ...version,
      documentId: document.id,
      language: version.language ?? document.language,
      versionLabel,
      issued: issued || null,
      importedAt: new Date().toISOString(),
    };
    await insertVersion(transaction, row, passages);
    return document.id;
  });
}

/** Title, institution and type belong to the document, and so change for all its versions. */
export function updateImportTags(database, { id, documentId }, tags) {
  const { title, institution, docType } = parseInput(documentTagsSchema, tags);
  const { versionLabel, issued } = parseInput(versionTagsSchema, tags);
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      "UPDATE documents SET title_json = ?, institution = ?, doc_type = ? WHERE id = ? AND origin = 'imported'",
      [JSON.stringify(toLocalizedTitle(title)), institution, docType, documentId],
    );
    await transaction.runStatement(
      'UPDATE document_versions SET version_label = ?, issued = ? WHERE id = ? AND imported_at IS NOT NULL',
      [versionLabel, issued || null, id],
    );
  });
}

/** Most recently imported first. */
export function listImportedDocuments(database) {
  return database.getAll(`
    SELECT documents.id, title_json, institution, count(*) AS version_count
    FROM documents JOIN document_versions ON document_id = documents.id
    WHERE origin = 'imported' GROUP BY documents.id ORDER BY max(imported_at) DESC`);
}

export function findVersionByContent(database, contentHash) {
  return database.getFirst("SELECT * FROM version_details WHERE content_hash = ? AND origin = 'imported'", [
    contentHash,
  ]);
}

export async function listImportedFilePaths(database) {
  const rows = await database.getAll('SELECT file_path FROM document_versions WHERE file_path IS NOT NULL');
  return rows.map((row) => row.filePath);
}
