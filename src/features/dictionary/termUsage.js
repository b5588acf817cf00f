import { listPassageDetails } from '../../database/passageQueries';
import { containsHan } from '../../search/normalization';
import { toPhraseTerm, toTermExpression } from '../../search/queryParsing';
import { uniqueBy } from '../../utils/collections';
import { listWords, toBaseKey, toBaseWord } from './termKeys';

const CANDIDATE_COUNT = 24;
const USAGE_COUNT = 3;
const HEADING_WEIGHT = 4;

/** The QueryTerms of a term's headwords. A single Chinese character would match inside other words. */
export function listHeadwordQueryTerms({ en, zhHant }) {
  return [en, zhHant].filter((name) => [...name].length > 1).map(toPhraseTerm);
}

const toSpacedBaseText = (text) => ` ${listWords(text).map(toBaseWord).join(' ')} `;

// The index holds stems, under which "generator" also finds "general".
function createMentionTest({ en, zhHant, aliases }) {
  const names = [en, ...aliases.map((alias) => alias.text)].filter((name) => !containsHan(name));
  const forms = [toBaseKey(zhHant), ` ${toBaseKey(en)} `, ...names.map(toSpacedBaseText)];
  return ({ text }) => {
    const baseText = toSpacedBaseText(text);
    return forms.some((form) => baseText.includes(form));
  };
}

/**
 * Returns the passages that best show a term in use, from the newest versions and each from another
 * provision. Those in the interface `language` come first, and interpretation clauses last. The term's own
 * statutory definitions are left out.
 */
export async function listTermUsages(database, termId, language) {
  const term = await database.getFirst('SELECT en, zh_hant, aliases_json FROM terms WHERE id = ?', [termId]);
  const candidates = await database.getAll(
    `WITH newest AS MATERIALIZED (SELECT id, language FROM version_details WHERE is_newest)
     SELECT passages.id FROM passage_index
     CROSS JOIN passages ON index_id = passage_index.rowid JOIN newest ON newest.id = version_id
     WHERE passage_index MATCH ? AND kind = 'clause' AND passages.id NOT IN (
       SELECT value FROM statutory_definitions, json_each(passage_ids_json) WHERE term_id = ?)
     ORDER BY (language = 'en') != ?, coalesce(passages.heading, '') IN ('Interpretation', '釋義'),
       bm25(passage_index, ${HEADING_WEIGHT}, 1) LIMIT ${CANDIDATE_COUNT}`,
    [listHeadwordQueryTerms(term).map(toTermExpression).join(' OR '), termId, Number(language === 'en')],
  );
  const passages = await listPassageDetails(
    database,
    candidates.map((candidate) => candidate.id),
  );
  const getProvisionKey = ({ id, documentId, provisionId }) => `${documentId} ${provisionId ?? id}`;
  return uniqueBy(passages.filter(createMentionTest(term)), getProvisionKey).slice(0, USAGE_COUNT);
}
