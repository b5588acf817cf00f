import { v4 as createUuid } from 'uuid';
import { changeProject } from './projectRepository';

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

export function getComparison(database, comparisonId) {
  return database.getFirst('SELECT * FROM comparisons WHERE id = ?', [comparisonId]);
}

/** With their diffs, in the order of `comparisonIds`. */
export function listComparisonDetails(database, comparisonIds) {
  return database.getAll(
    `SELECT comparisons.* FROM json_each(?) AS requested
     JOIN comparisons ON comparisons.id = requested.value ORDER BY requested.key`,
    [JSON.stringify(comparisonIds)],
  );
}

/** Freezes a result of compareVersions, pins those of its versions that still exist, and returns its id. */
export function saveComparison(database, projectId, { summary, diff }) {
  const comparisonId = createUuid();
  const versionIds = [summary.left.id, summary.right.id];
  return changeProject(database, projectId, async (transaction, created) => {
    await transaction.runStatement(
      `INSERT INTO comparisons (id, project_id, left_version_id, right_version_id, summary_json, diff_json, created)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [comparisonId, projectId, ...versionIds, JSON.stringify(summary), JSON.stringify(diff), created],
    );
    await transaction.runStatement(
      `INSERT OR IGNORE INTO project_versions (project_id, version_id)
       SELECT ?, id FROM document_versions WHERE id IN (?, ?)`,
      [projectId, ...versionIds],
    );
    return comparisonId;
  });
}
