import { PASSAGE_DETAILS_SQL } from '../../../database/passageQueries';
import { toTermExpression } from '../../../search/queryParsing';

const PROVISION_TEXT_SQL = `json_object(
  'heading', group_concat(DISTINCT heading),
  'passages', json_group_array(json_array(index_id, octet_length(text), version_id))
)`;

/** Returns a Map from each known phrase to `{isQuestionWord, phrases}`, the phrases of all its concepts. */
export async function lookUpPhrases(database, phrases) {
  const rows = await database.getAll(
    `SELECT phrase, is_question_word, (
       SELECT json_group_array(json(concepts.phrases_json))
       FROM json_each(concept_ids_json) AS member JOIN concepts ON concepts.id = member.value
     ) AS phrase_lists_json
     FROM concept_phrases WHERE phrase IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(phrases)],
  );
  return new Map(
    rows.map(({ phrase, isQuestionWord, phraseLists }) => [
      phrase,
      { isQuestionWord, phrases: phraseLists.flat() },
    ]),
  );
}

/** Returns the indexes of the tokens, each only letters, that are no phrase and occur in no indexed text. */
export async function listUnknownTokenIndexes(database, tokens) {
  const rows = await database.getAll(
    `SELECT key FROM json_each(?) WHERE value NOT IN (SELECT phrase FROM concept_phrases)
       AND NOT EXISTS (SELECT 1 FROM passage_index WHERE passage_index MATCH json_quote(value))
       AND NOT EXISTS (SELECT 1 FROM subject_index WHERE subject_index MATCH json_quote(value))`,
    [JSON.stringify(tokens)],
  );
  return rows.map((row) => row.key);
}

/** Returns the QueryTerm that matches any phrase of a QuestionTerm. */
export function toQueryTerm({ phrases }) {
  return { alternatives: phrases.map((phrase) => phrase.split(' ')), isPrefix: false };
}

/**
 * The versions to search: a project's pinned versions or, without `projectId`, the newest of each document
 * and language. A version's passages have consecutive index ids. Newest first.
 */
export async function listScopeVersions(database, projectId) {
  const { versions } = await database.getFirst(
    `SELECT json_group_array(json_object(
       'id', id, 'documentId', document_id, 'language', language, 'title', json(title_json),
       'firstIndexId', (SELECT index_id FROM passages WHERE version_id = versions.id ORDER BY position LIMIT 1),
       'lastIndexId', (SELECT index_id FROM passages WHERE version_id = versions.id ORDER BY position DESC LIMIT 1),
       'subjectId', (SELECT id FROM subjects WHERE document_id = versions.document_id AND provision_id IS NULL),
       'lastSubjectId', (SELECT max(id) FROM subjects WHERE document_id = versions.document_id)
     ) ORDER BY coalesce(issued, imported_at) DESC) AS versions_json
     FROM version_details AS versions
     WHERE is_text_indexed AND CASE WHEN ?1 IS NULL THEN is_newest
       ELSE id IN (SELECT version_id FROM project_versions WHERE project_id = ?1) END`,
    [projectId],
  );
  return versions;
}

/** The sizes against which a term's frequency is judged. */
export function getIndexSizes(database) {
  return database.getFirst(`
    SELECT (SELECT count(*) FROM passages) AS passage_count, (SELECT count(*) FROM subjects) AS subject_count`);
}

/** Returns, for each QuestionTerm, the ascending ids of the keywords and passages that match it. */
export function listPostings(database, terms) {
  const selectIds = (tableName, expression) =>
    `(SELECT json_group_array(rowid) FROM ${tableName} WHERE ${tableName} MATCH ${expression})`;
  return database.getAll(
    `SELECT ${selectIds('subject_index', 'value ->> 0')} AS keyword_ids_json,
       iif(value ->> 1, ${selectIds('passage_index', 'value ->> 0')}, '[]') AS passage_ids_json
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(terms.map((term) => [toTermExpression(toQueryTerm(term)), term.role !== 'wording']))],
  );
}

/**
 * Returns the provisions of the given subjects and passages, each with its subject, heading and passages in the
 * given versions as `[indexId, byteLength, versionId]`. A passage outside any provision stands for itself,
 * and a container has the passages of its sections.
 */
export async function listCandidateProvisions(database, { subjectIds, passageIds, versionIds }) {
  const { provisions } = await database.getFirst(
    `WITH candidates (document_id, provision_id, index_id) AS (
       SELECT document_id, provision_id, NULL FROM subjects
       WHERE id IN (SELECT value FROM json_each(?1)) AND provision_id IS NOT NULL
       UNION
       SELECT document_id, provision_id, iif(provision_id IS NULL, index_id, NULL)
       FROM passages JOIN document_versions AS versions ON versions.id = version_id
       WHERE index_id IN (SELECT value FROM json_each(?2)) AND kind = 'clause'
     ),
     scope AS MATERIALIZED (SELECT value FROM json_each(?3))
     SELECT json_group_array(json_object(
       'documentId', candidates.document_id, 'subjectId', subjects.id, 'keywordCount', keyword_count,
       'text', iif(candidates.index_id IS NULL, (
         SELECT ${PROVISION_TEXT_SQL}
         FROM document_versions AS versions CROSS JOIN passages ON version_id = versions.id
         WHERE versions.document_id = candidates.document_id AND +versions.id IN scope
           AND kind = 'clause' AND provision_id
             BETWEEN candidates.provision_id || iif(is_container, '_', '')
             AND candidates.provision_id || iif(is_container, '_~', '')
       ), (
         SELECT ${PROVISION_TEXT_SQL}
         FROM passages WHERE index_id = candidates.index_id
       ))
     )) AS provisions_json
     FROM candidates LEFT JOIN subjects USING (document_id, provision_id)`,
    [subjectIds, passageIds, versionIds].map((ids) => JSON.stringify(ids)),
  );
  return provisions
    .map(({ text, ...provision }) => ({ ...provision, ...text }))
    .filter((provision) => provision.passages.length > 0);
}

/** Returns passages with their version and document, in the order of `indexIds`. */
export function listIndexedPassages(database, indexIds) {
  return database.getAll(
    `${PASSAGE_DETAILS_SQL} JOIN json_each(?) AS ranked ON ranked.value = passages.index_id ORDER BY ranked.key`,
    [JSON.stringify(indexIds)],
  );
}
