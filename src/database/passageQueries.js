/** Selects a passage with its version and document, as the functions of citations.js take it. */
export const PASSAGE_DETAILS_SQL = `
  SELECT passages.*, versions.document_id, versions.title_json, versions.chapter, versions.reference,
    versions.institution, versions.doc_type, versions.origin, versions.official_url, versions.version_label,
    versions.language, versions.issued, versions.imported_at, versions.is_newest
  FROM passages JOIN version_details AS versions ON versions.id = passages.version_id`;

/** Returns the passages that exist, in the order of `passageIds`. */
export function listPassageDetails(database, passageIds) {
  return database.getAll(
    `${PASSAGE_DETAILS_SQL} JOIN json_each(?) AS requested ON requested.value = passages.id ORDER BY requested.key`,
    [JSON.stringify(passageIds)],
  );
}

export function listVersionPassages(database, versionId) {
  return database.getAll('SELECT * FROM passages WHERE version_id = ? ORDER BY position', [versionId]);
}

export function getVersionDetails(database, versionId) {
  return database.getFirst('SELECT * FROM version_details WHERE id = ?', [versionId]);
}

/** Newest first. */
export function listDocumentVersions(database, documentId) {
  return database.getAll(
    'SELECT * FROM version_details WHERE document_id = ? ORDER BY coalesce(issued, imported_at) DESC, language',
    [documentId],
  );
}
