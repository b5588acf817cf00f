import { getVersionDetails, listDocumentVersions } from '../../../database/passageQueries';
import { toMatchExpression } from '../../../search/queryParsing';
import { createQueryPlans, listHighlightTerms } from '../search/queryPlans';

/** A version with all the `versions` of its document, or null where it is gone. */
export async function getVersionWithSiblings(database, versionId) {
  const version = await getVersionDetails(database, versionId);
  if (!version) return null;
  const versions = await listDocumentVersions(database, version.documentId);
  return { version, versions };
}

const selectMatches = (columnName) => `
  SELECT rowid FROM passage_index WHERE passage_index MATCH '${columnName}: (' || ?2 || ')'`;

// A provision's heading is indexed with its clauses, and is found through them.
const MATCHING_POSITIONS_SQL = `
  SELECT position FROM passages
  WHERE version_id = ?1 AND (
    index_id IN (${selectMatches('body')})
    OR kind = 'heading' AND provision_id IN (
      SELECT provision_id FROM passages WHERE version_id = ?1 AND index_id IN (${selectMatches('heading')})))
  ORDER BY position`;

/** Returns the `positions` of a version's passages that match, and the `highlightTerms` that they match. */
export async function findInVersion(database, versionId, queryText) {
  for (const plan of createQueryPlans(queryText)) {
    const rows = await database.getAll(MATCHING_POSITIONS_SQL, [versionId, toMatchExpression(plan.terms)]);
    if (rows.length > 0) {
      return { positions: rows.map((row) => row.position), highlightTerms: listHighlightTerms(plan) };
    }
  }
  return { positions: [], highlightTerms: [] };
}
