import { getAllAsJson } from './rowMapping';

const splitColumnNames = (text) => text.trim().split(/\s+/);

const PASSAGE_COLUMN_NAMES = splitColumnNames(`
  index_id id version_id position clause_index page kind provision_id provision_type provision_number
  schedule_number clause_ref heading text layout_json page_breaks_json`);

const CITED_VERSION_COLUMN_NAMES = splitColumnNames(`
  document_id title_json chapter reference institution doc_type origin official_url version_label
  language issued imported_at is_newest`);

/** Selects a passage with its version and document, as the functions of citations.js take it. */
export const PASSAGE_DETAILS_SQL = `
  SELECT passages.*, ${CITED_VERSION_COLUMN_NAMES.map((name) => `versions.${name}`).join(', ')}
  FROM passages JOIN version_details AS versions ON versions.id = passages.version_id`;

/** Returns the passages that exist, in the order of `passageIds`. */
export function listPassageDetails(database, passageIds) {
  return getAllAsJson(
    database,
    [...PASSAGE_COLUMN_NAMES, ...CITED_VERSION_COLUMN_NAMES],
    `${PASSAGE_DETAILS_SQL} JOIN json_each(?) AS requested ON requested.value = passages.id ORDER BY requested.key`,
    [JSON.stringify(passageIds)],
  );
}

export function listVersionPassages(database, versionId) {
  return getAllAsJson(
    database,
    PASSAGE_COLUMN_NAMES,
    'SELECT * FROM passages WHERE version_id = ? ORDER BY position',
    [versionId],
  );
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
