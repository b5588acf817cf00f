/**
 * Every version, newest first, of each document that has two in one language. A document with a second
 * version that has no text is listed too, so that the user is told why it cannot be compared.
 */
export function listComparableVersions(database, projectId) {
  return database.getAll(
    `SELECT versions.*,
       EXISTS (SELECT 1 FROM project_versions WHERE project_id = ? AND version_id = versions.id) AS is_pinned
     FROM version_details AS versions JOIN document_versions AS stored ON stored.id = versions.id
     WHERE versions.document_id IN (
       SELECT document_id FROM document_versions GROUP BY document_id
       HAVING count(*) > count(DISTINCT language) OR (count(*) > 1 AND NOT min(is_text_indexed))
     )
     ORDER BY coalesce(versions.issued, versions.imported_at) DESC, stored.rowid DESC`,
    [projectId ?? null],
  );
}
