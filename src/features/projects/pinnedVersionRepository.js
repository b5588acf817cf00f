import { changeProject } from './projectRepository';

/** Each version has the id of the newest version of its document and language as `newestVersionId`. */
export function listPinnedVersions(database, projectId) {
  return database.getAll(
    `SELECT versions.*, (
       SELECT id FROM version_details AS newest
       WHERE newest.document_id = versions.document_id AND newest.language = versions.language AND newest.is_newest
     ) AS newest_version_id
     FROM project_versions JOIN version_details AS versions ON versions.id = project_versions.version_id
     WHERE project_id = ?
     ORDER BY versions.document_id, versions.language, coalesce(versions.issued, versions.imported_at) DESC`,
    [projectId],
  );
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
