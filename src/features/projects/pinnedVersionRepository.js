import { changeProject } from './projectRepository';

/** Each version has the id of the newest version of its document and language as `newestVersionId`. */
export function listPinnedVersions(database, projectId) {
  return database.getAll(
    `SELECT versions.*, (
       SELECT id FROM version_details AS newest
       WHERE newest.document_id = versions.document_id AND newest.language = versions.language AND newest.is_newest
     ) AS newest_version_id, EXISTS (
       SELECT 1 FROM document_versions AS other
       WHERE other.document_id = versions.document_id AND other.language = versions.language AND other.id <> versions.id
     ) AS has_other_version
     FROM project_versions JOIN version_details AS versions ON versions.id = project_versions.version_id
     WHERE project_id = ?
     ORDER BY versions.document_id, versions.language, coalesce(versions.issued, versions.imported_at) DESC`,
    [projectId],
  );
}

/** The user's imports first, then included documents by chapter. */
export function listPinnableVersions(database) {
  return database.getAll(`
    SELECT * FROM version_details
    ORDER BY origin = 'included', CAST(chapter AS INTEGER), length(chapter), document_id, language,
      coalesce(issued, imported_at) DESC`);
}

export function insertPin(transaction, projectId, versionId) {
  return transaction.runStatement(
    'INSERT OR IGNORE INTO project_versions (project_id, version_id) VALUES (?, ?)',
    [projectId, versionId],
  );
}

export function pinVersion(database, projectId, versionId) {
  return changeProject(database, projectId, (transaction) => insertPin(transaction, projectId, versionId));
}

export function unpinVersion(database, projectId, versionId) {
  return changeProject(database, projectId, (transaction) =>
    transaction.runStatement('DELETE FROM project_versions WHERE project_id = ? AND version_id = ?', [
      projectId,
      versionId,
    ]),
  );
}
