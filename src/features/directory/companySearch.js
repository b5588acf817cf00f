import { validateQueryLength } from '../../search/queryParsing';
import { uniqueBy } from '../../utils/collections';
import { expandAbbreviation, splitNameWords, toTokens } from './companyKeys';
import { TRADES_BY_REGISTRATION_TYPE } from './trades';

const NUMBER_PREFIXES = [...TRADES_BY_REGISTRATION_TYPE.keys()].flatMap(splitNameWords);
const NAME_COLUMNS = '{sort_key search_key}';
const HAS_RECORDS_SQL =
  'id IN (SELECT company_id FROM contacts UNION ALL SELECT company_id FROM collab_notes)';

const isNumber = (word) => /^\d+$/.test(word);

// A final "co" may be the start of "construction", and is in any case the start of "company".
function getQueryWords(queryText) {
  const words = splitNameWords(queryText);
  return words.map((word, index) =>
    word === 'co' && index === words.length - 1 ? word : expandAbbreviation(word),
  );
}

// Words hold only letters and digits, so quoting them cannot form FTS syntax.
const toPrefixPhrase = (words) => `"${words.flatMap(toTokens).join(' ')}"*`;

/** Each word is a phrase of its own, except that the words of a registration number form one. */
function listPhrases(words) {
  const wordGroups = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    const continuesNumber =
      isNumber(word) && (isNumber(previousWord) || NUMBER_PREFIXES.includes(previousWord));
    if (continuesNumber) wordGroups.at(-1).push(word);
    else wordGroups.push([word]);
  });
  return [...new Set(wordGroups.map(toPrefixPhrase))];
}

/** The FTS expressions that a company must all match. */
function listExpressions(words, { trade, className, district }) {
  return [
    ...listPhrases(words).map((phrase) => `${NAME_COLUMNS}: ${phrase}`),
    trade && `trades_json: "${trade}"`,
    className && `classes_json: "${className}"`,
    district && `district: "${district}"`,
  ].filter(Boolean);
}

/** The FROM and WHERE clauses of the matching ids, with their values and the column of name order. */
function createSelection(expressions, { companyIds, hasRecords }) {
  const usesIndex = expressions.length > 0;
  const conditions = [
    usesIndex ? ['company_index MATCH ?', expressions.join(' AND ')] : ['true'],
    companyIds && ['id IN (SELECT value FROM json_each(?))', JSON.stringify(companyIds)],
    hasRecords && [HAS_RECORDS_SQL],
  ].filter(Boolean);
  const whereClause = conditions.map(([sql]) => sql).join(' AND ');
  return {
    sql: `FROM ${usesIndex ? 'company_index' : 'companies'} WHERE ${whereClause}`,
    values: conditions.flatMap(([, ...values]) => values),
    orderColumn: usesIndex ? 'rowid' : 'sort_key',
  };
}

function listMatches(database, { sql, values, orderColumn }, limit) {
  return database.getAll(
    `SELECT id, is_listed, name_en, name_zh, trades_json, classes_json, registrations_json FROM companies
     WHERE id IN (SELECT id ${sql} ORDER BY ${orderColumn} LIMIT ?) ORDER BY sort_key, id`,
    [...values, limit],
  );
}

async function countMatches(database, { sql, values }) {
  const { matchCount } = await database.getFirst(`SELECT count(*) AS match_count ${sql}`, values);
  return matchCount;
}

function listNameStartMatches(database, words, filters, limit) {
  if (words.length === 0) return [];
  const expressions = [`${NAME_COLUMNS}: ^${toPrefixPhrase(words)}`, ...listExpressions([], filters)];
  return listMatches(database, createSelection(expressions, filters), limit);
}

/**
 * Returns the first `limit` companies that match every word and filter, and how many match. Names that
 * start with the query come first.
 *
 * @param {{trade?: string, className?: string, district?: string, companyIds?: string[], hasRecords?: boolean}} filters
 * @returns {Promise<{queryText: string, companies: object[], totalCount: number}>}
 */
export async function searchCompanies(database, queryText, filters, limit) {
  validateQueryLength(queryText);
  const words = getQueryWords(queryText);
  if (words.length === 0 && queryText.trim() !== '') return { queryText, companies: [], totalCount: 0 };
  const selection = createSelection(listExpressions(words, filters), filters);
  const nameStartMatches = await listNameStartMatches(database, words, filters, limit);
  const otherMatches = nameStartMatches.length < limit ? await listMatches(database, selection, limit) : [];
  const companies = uniqueBy([...nameStartMatches, ...otherMatches], (company) => company.id).slice(0, limit);
  const totalCount = companies.length < limit ? companies.length : await countMatches(database, selection);
  return { queryText, companies, totalCount };
}

/** Returns the company's registration that the query names, else its first. */
export function findMatchingRegistration({ registrations }, queryText) {
  const phrase = ` ${splitNameWords(queryText).join(' ')}`;
  const isNamed = ({ number }) => ` ${splitNameWords(number).join(' ')}`.includes(phrase);
  return registrations.find(isNamed) ?? registrations[0];
}
