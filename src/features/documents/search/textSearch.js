import { toMatchExpression, toTermExpression } from '../../../search/queryParsing';
import { DOCUMENT_FILTER_SQL, FILTERED_VERSIONS_SQL } from './searchFilters';

const MAX_TITLE_MATCH_COUNT = 50;

const selectMatches = (expressionSql) =>
  `SELECT rowid FROM passage_index WHERE passage_index MATCH ${expressionSql}`;

// bm25 is negative, so a larger factor ranks higher. A heading counts for more the more of it the query is,
// and a provision for more the more of its passages match. The query's own definition counts too.
// SQLite takes a group's other columns from the row that has the minimum, which is its best passage.
const RANKED_PROVISIONS_SQL = `
  WITH hits AS MATERIALIZED (
    SELECT rowid AS index_id, bm25(passage_index, 2, 1) AS score,
      rowid IN (${selectMatches(`'heading: (' || ?2 || ')'`)}) AS is_heading_match,
      ?3 IS NOT NULL AND rowid IN (${selectMatches('coalesce(?3, ?2)')}) AS is_phrase_match,
      rowid IN (${selectMatches(`'body: ' || ?7`)}) AS has_opening_match
    FROM passage_index WHERE passage_index MATCH ?2
  ),
  provisions AS (
    SELECT id, version_id, provision_id, is_heading_match, hits.index_id,
      min(score * (1 + 0.5 * is_phrase_match
        + iif(has_opening_match AND layout_json ->> '$[0].termLength' = ?4, 0.5, 0)
        + iif(is_heading_match, 0.5 + min(1, 1.0 * ?4 / length(heading)), 0)))
        * (1 + 0.05 * min(count(*), 5)) AS score
    FROM hits CROSS JOIN passages USING (index_id)
    WHERE +version_id IN (${FILTERED_VERSIONS_SQL})
    GROUP BY version_id, coalesce(provision_id, id)
  ),
  result_page AS MATERIALIZED (
    SELECT *, (SELECT count(*) FROM provisions) AS total_count FROM provisions
    ORDER BY score, index_id LIMIT ?5 OFFSET ?6
  )
  SELECT total_count, coalesce(first_clause.id, result_page.id) AS passage_id,
    iif(is_heading_match, (
      SELECT min(page) FROM passages INDEXED BY passages_by_provision
      WHERE version_id = result_page.version_id AND provision_id = result_page.provision_id
    ), NULL) AS heading_page
  FROM result_page LEFT JOIN passages AS first_clause ON is_heading_match AND first_clause.index_id = (
    SELECT min(index_id) FROM passages INDEXED BY passages_by_provision
    WHERE version_id = result_page.version_id AND provision_id = result_page.provision_id AND kind = 'clause'
  )
  ORDER BY score, result_page.index_id`;

/**
 * Ranks the provisions that match a QueryPlan. Each row has the `passageId` to show, the `totalCount` of
 * provisions and, where the heading matches, the `headingPage` on which that is printed.
 */
export function rankProvisions(database, { terms, phrase }, { filters, queryLength, limit, offset }) {
  return database.getAll(RANKED_PROVISIONS_SQL, [
    JSON.stringify(filters),
    toMatchExpression(terms),
    terms.length > 1 ? toTermExpression(phrase) : null,
    queryLength,
    limit,
    offset,
    `^"${phrase.alternatives[0].join(' ')}"`,
  ]);
}

/** Returns the ids of the included documents whose title or number matches a QueryPlan, best first. */
export async function findTitleMatchIds(database, { terms }, filters) {
  const rows = await database.getAll(
    `SELECT id FROM title_index JOIN documents ON documents.id = title_index.document_id
     WHERE title_index MATCH ?2 AND ${DOCUMENT_FILTER_SQL} ORDER BY rank LIMIT ${MAX_TITLE_MATCH_COUNT}`,
    [JSON.stringify(filters), toMatchExpression(terms)],
  );
  return rows.map((row) => row.id);
}
