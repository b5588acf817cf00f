import { groupBy } from '../../utils/collections';

const DOCUMENT_SQL = `
  SELECT documents.*, sources.source_date, sources.is_retrieval_date,
    documents.id IN (SELECT id FROM papers) AS is_paper
  FROM documents LEFT JOIN sources ON sources.id = documents.source_id`;

async function attachVersions(database, documents) {
  const versions = await database.getAll(
    `SELECT * FROM version_details WHERE document_id IN (SELECT value FROM json_each(?))
     ORDER BY coalesce(issued, imported_at) DESC, is_newest DESC, language`,
    [JSON.stringify(documents.map((document) => document.id))],
  );
  const versionsByDocumentId = groupBy(versions, (version) => version.documentId);
  return documents.map((document) => ({
    ...document,
    versions: versionsByDocumentId.get(document.id) ?? [],
  }));
}

/** Returns the documents that exist, in the order of `documentIds`, each with its `versions`, newest first. */
export async function listDocumentsByIds(database, documentIds) {
  const documents = await database.getAll(
    `${DOCUMENT_SQL} JOIN json_each(?) AS requested ON requested.value = documents.id ORDER BY requested.key`,
    [JSON.stringify(documentIds)],
  );
  return attachVersions(database, documents);
}

export async function getDocument(database, documentId) {
  const [document] = await listDocumentsByIds(database, [documentId]);
  return document ?? null;
}

/** Every document but the committee papers, which have their own index. Chapters are in numerical order. */
export async function listLibraryDocuments(database) {
  const documents = await database.getAll(`
    ${DOCUMENT_SQL} WHERE NOT is_paper
    ORDER BY CAST(chapter AS INTEGER), length(chapter), chapter, documents.institution, documents.rowid`);
  return attachVersions(database, documents);
}

/** Returns the versions that exist, in the order of `versionIds`. */
export function listVersionsByIds(database, versionIds) {
  return database.getAll(
    `SELECT versions.* FROM version_details AS versions
     JOIN json_each(?) AS requested ON requested.value = versions.id ORDER BY requested.key`,
    [JSON.stringify(versionIds)],
  );
}

export function getDocumentCounts(database) {
  return database.getFirst(`
    SELECT count(*) FILTER (WHERE origin = 'included' AND NOT is_restricted) AS included,
      count(*) FILTER (WHERE origin = 'imported') AS imported,
      count(*) FILTER (WHERE is_restricted AND doc_type <> 'paper') AS links,
      count(*) FILTER (WHERE is_restricted AND doc_type = 'paper') AS papers
    FROM documents`);
}
