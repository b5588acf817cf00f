import { toMatchExpression, toTermExpression } from '../../../search/queryParsing';
import { FILTERED_VERSIONS_SQL } from './searchFilters';

const isMatchOf = (expressionSql) => `index_id IN (SELECT rowid FROM passage_index(${expressionSql}))`;

// Each boost is a share of the bm25 score: for the whole query as a phrase, for the definition of exactly
// those words, and for a heading that has all of them, the more so the more of the heading they are.
const TEXT_BOOST_SQL = `
  iif(?8 > 0 AND ${isMatchOf('?3')}, ?8, 0)
  + iif(${isMatchOf(`'body: ' || ?7`)} AND layout_json ->> '$[0].termLength' = ?4, 0.5, 0)`;
const HEADING_BOOST_SQL = `
  iif(${isMatchOf(`'heading: (' || ?2 || ')'`)}, 0.5 + min(1, 1.0 * ?4 / length(passages.heading)), 0)`;
const HAS_PHRASE_ONLY_IN_BODY_SQL = `?8 > 0 AND ${isMatchOf(`'body: ' || ?3 || ' NOT heading: ' || ?3`)}`;

// bm25 is negative, and SQLite takes a group's other columns from the row that has its minimum.
// A provision gains a little for each passage that matches. A matching heading shows the first clause,
// unless only a later clause has the whole phrase. MATERIALIZED keeps each index lookup to one run.
const RANKED_PROVISIONS_SQL = `
  WITH hits AS MATERIALIZED (
    SELECT index_id, index_id - clause_index AS first_index_id, bm25(passage_index, 2, 1) AS base_score,
      ${TEXT_BOOST_SQL} AS text_boost, ${HEADING_BOOST_SQL} AS heading_boost
    FROM passage_index(?2) CROSS JOIN passages ON index_id = passage_index.rowid
    WHERE +version_id IN (${FILTERED_VERSIONS_SQL})
  ),
  provisions AS MATERIALIZED (
    SELECT index_id, first_index_id, heading_boost,
      min(base_score * (1 + text_boost + heading_boost)) * (1 + 0.05 * min(count(*), 5)) AS score
    FROM hits GROUP BY first_index_id
  ),
  result_page AS MATERIALIZED (
    SELECT *, iif(heading_boost > 0, NOT (${HAS_PHRASE_ONLY_IN_BODY_SQL}), false) AS is_heading_match
    FROM (SELECT * FROM provisions ORDER BY score, index_id LIMIT ?5 OFFSET ?6)
  )
  SELECT (SELECT count(*) FROM provisions) AS total_count, shown.id AS passage_id,
    iif(is_heading_match, (
      SELECT min(page) FROM passages INDEXED BY passages_by_provision
      WHERE version_id = shown.version_id AND provision_id = shown.provision_id
    ), NULL) AS heading_page
  FROM result_page CROSS JOIN passages AS shown
    ON shown.index_id = iif(is_heading_match, first_index_id, result_page.index_id)
  ORDER BY score, result_page.index_id`;

// Two words are often adjacent by chance, whereas a longer phrase is usually being quoted from the text.
function getPhraseBoost({ terms, phrase }) {
  const wordCount = phrase.alternatives[0].length;
  if (terms.length === 1 && terms[0].alternatives[0].length === wordCount) return 0;
  return wordCount <= 2 ? 0.5 : wordCount;
}

/**
 * Ranks the provisions that match a QueryPlan. Each row has the `passageId` to show, the `totalCount` of
 * provisions and, where the heading matches, the `headingPage` on which that is printed.
 */
export function rankProvisions(database, { terms, phrase }, { filters, queryLength, limit, offset }) {
  return database.getAll(RANKED_PROVISIONS_SQL, [
    JSON.stringify(filters),
    toMatchExpression(terms),
    toTermExpression(phrase),
    queryLength,
    limit,
    offset,
    `^"${phrase.alternatives[0].join(' ')}"`,
    getPhraseBoost({ terms, phrase }),
  ]);
}
