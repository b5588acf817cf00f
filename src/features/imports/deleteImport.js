const TARGET_VERSIONS_SQL = `
  SELECT id FROM version_details WHERE origin = 'imported' AND document_id = ?1 AND (?2 IS NULL OR id = ?2)`;

/** Counts what deleting one version, or without `versionId` all of them, affects. Null if nothing matches. */
export function getDeletionImpact(database, documentId, versionId = null) {
  return database.getFirst(
    `WITH targets AS (${TARGET_VERSIONS_SQL}),
       target_bookmarks AS (SELECT id FROM bookmarks WHERE version_id IN targets)
     SELECT title_json, version_label,
       (SELECT count(*) FROM targets) AS version_count,
       NOT EXISTS (SELECT 1 FROM document_versions WHERE document_id = ?1 AND id NOT IN targets) AS is_whole_document,
       (SELECT count(*) FROM target_bookmarks) AS bookmark_count,
       (SELECT count(DISTINCT project_id) FROM project_versions WHERE version_id IN targets) AS project_count,
       (SELECT count(*) FROM notes WHERE target_id IN target_bookmarks
          OR target_id IN (SELECT id FROM passages WHERE version_id IN targets)) AS note_count,
       (SELECT count(*) FROM comparisons
          WHERE left_version_id IN targets OR right_version_id IN targets) AS comparison_count,
       (SELECT count(*) FROM places WHERE document_id = ?1) AS place_count
     FROM version_details WHERE id IN targets`,
    [documentId, versionId],
  );
}

// Foreign keys and triggers delete the passages, index entries, bookmarks and pins, and keep the notes.
async function deleteRows(transaction, documentId, versionId) {
  const versions = await transaction.getAll(
    `SELECT file_path FROM document_versions WHERE id IN (${TARGET_VERSIONS_SQL})`,
    [documentId, versionId],
  );
  await transaction.runStatement(`DELETE FROM document_versions WHERE id IN (${TARGET_VERSIONS_SQL})`, [
    documentId,
    versionId,
  ]);
  const remainingVersion = await transaction.getFirst(
    'SELECT id FROM document_versions WHERE document_id = ?',
    [documentId],
  );
  const isDocumentDeleted = versions.length > 0 && remainingVersion === null;
  if (isDocumentDeleted) {
    await transaction.runStatement('UPDATE places SET is_user_added = 1 WHERE document_id = ?', [documentId]);
    await transaction.runStatement('DELETE FROM documents WHERE id = ?', [documentId]);
  }
  return { isDocumentDeleted, filePaths: versions.map((version) => version.filePath) };
}

/** Deletes one version, or without `versionId` all of them. The document goes with its last version. */
export async function deleteImport({ database, fileStore }, documentId, versionId = null) {
  const { isDocumentDeleted, filePaths } = await database.runTransaction((transaction) =>
    deleteRows(transaction, documentId, versionId),
  );
  // The deletion has committed; a file that remains is removed at the next launch.
  await Promise.allSettled(filePaths.map((filePath) => fileStore.deletePath(filePath)));
  return { isDocumentDeleted };
}
