import { v4 as createUuid } from 'uuid';
import { changeProject } from '../projects/projectRepository';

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
