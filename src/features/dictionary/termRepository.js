import { listPassageDetails } from '../../database/passageQueries';

const SUMMARY_COLUMNS = 'terms.id, discipline, en, zh_hant, zh_hans';
const SOURCE_COLUMNS = 'sources.name_json AS source_name_json, sources.version, sources.source_date';
const MS_PER_DAY = 86400000;
const DAILY_SITE_TERM_COUNT = 6;

// A prime above the row count, so that multiplying by the day number permutes the row ids.
const SHUFFLE_MODULUS = 104729;

/** Returns the terms that exist, in the order of `termIds`, each with its source. */
export function listTerms(database, termIds) {
  return database.getAll(
    `SELECT ${SUMMARY_COLUMNS}, ${SOURCE_COLUMNS}, chapter, source_id, (
       SELECT issued FROM statutory_definitions
       JOIN passages ON passages.id = passage_ids_json ->> 0 JOIN document_versions ON document_versions.id = version_id
       WHERE term_id = terms.id AND statutory_definitions.position = 0 AND definition_json IS NULL
     ) AS statute_issued
     FROM json_each(?) AS requested
     JOIN terms ON terms.id = requested.value JOIN sources ON sources.id = source_id ORDER BY requested.key`,
    [JSON.stringify(termIds)],
  );
}

export function listDisciplineTerms(database, discipline) {
  return database.getAll(`SELECT ${SUMMARY_COLUMNS} FROM terms WHERE discipline = ? ORDER BY id`, [
    discipline,
  ]);
}

/** Returns the number of terms of each discipline, keyed by its id. */
export async function countTermsByDiscipline(database) {
  const rows = await database.getAll(
    'SELECT discipline, count(*) AS term_count FROM terms GROUP BY discipline',
  );
  return Object.fromEntries(rows.map((row) => [row.discipline, row.termCount]));
}

async function listStatutoryDefinitions(database, termId) {
  const rows = await database.getAll(
    'SELECT * FROM statutory_definitions WHERE term_id = ? ORDER BY position',
    [termId],
  );
  if (rows.length === 0) return [];
  const passages = await listPassageDetails(
    database,
    rows.flatMap((row) => row.passageIds),
  );
  const definitions = rows.map(({ passageIds, isOtherSense }) => ({
    id: passageIds[0],
    isOtherSense,
    passages: passages.filter((passage) => passageIds.includes(passage.id)),
  }));
  // A version that user data refers to is not updated, so it can lack a passage that the pack has.
  return definitions.filter((definition) => definition.passages.length > 0);
}

/** Returns a term with its source, its related terms and its statutory definitions, or null. */
export async function getTermDetails(database, termId) {
  const term = await database.getFirst('SELECT * FROM terms WHERE id = ?', [termId]);
  if (!term) return null;
  const [summary, ...relatedTerms] = await listTerms(database, [termId, ...term.relatedIds]);
  return {
    ...term,
    ...summary,
    relatedTerms,
    statutoryDefinitions: await listStatutoryDefinitions(database, termId),
  };
}

/** Returns the same selection for the whole of a calendar date (YYYY-MM-DD): one term, and some site words. */
export async function getDailyTerms(database, date) {
  const dayNumber = new Date(date).getTime() / MS_PER_DAY;
  const siteTerms = await database.getAll(
    `SELECT * FROM terms WHERE id IN (SELECT term_id FROM term_names WHERE kind = 'site')
     ORDER BY rowid * ? % ?, id LIMIT ?`,
    [dayNumber, SHUFFLE_MODULUS, DAILY_SITE_TERM_COUNT + 1],
  );
  const [featuredTerm, ...otherTerms] = siteTerms;
  const [summary] = await listTerms(database, [featuredTerm.id]);
  return { featuredTerm: { ...featuredTerm, ...summary }, siteTerms: otherTerms };
}
