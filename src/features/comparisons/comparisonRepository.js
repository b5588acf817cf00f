/**
 * Newest first, without the diff. `summary` is the frozen `{left, right, addedCount, removedCount,
 * changedCount}`, where `left` (the earlier version) and `right` are rows of `version_details`.
 */
export function listComparisons(database, projectId) {
  return database.getAll(
    `SELECT id, project_id, left_version_id, right_version_id, summary_json, created
     FROM comparisons WHERE project_id = ? ORDER BY created DESC, rowid DESC`,
    [projectId],
  );
}
