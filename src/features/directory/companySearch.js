import { containsHan } from '../../search/normalization';
import { validateQueryLength } from '../../search/queryParsing';
import { uniqueBy } from '../../utils/collections';
import { expandAbbreviation, splitNameWords, toSortKey } from './companyKeys';
import { TRADES_BY_REGISTRATION_TYPE } from './trades';

const NUMBER_PREFIXES = [...TRADES_BY_REGISTRATION_TYPE.keys()].flatMap(splitNameWords);
const HAS_RECORDS = 'id IN (SELECT company_id FROM contacts UNION ALL SELECT company_id FROM collab_notes)';

const isNumber = (word) => /^\d+$/.test(word);

// A final "co" may be the start of "construction", and is in any case the start of "company".
function getQueryWords(queryText) {
  const words = splitNameWords(queryText);
  return words.map((word, index) =>
    word === 'co' && index === words.length - 1 ? word : expandAbbreviation(word),
  );
}

/** Chinese matches anywhere, a word matches the start of a word, and a registration number is one phrase. */
function toPatterns(words) {
  const patterns = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    const continuesNumber =
      isNumber(word) && (isNumber(previousWord) || NUMBER_PREFIXES.includes(previousWord));
    if (continuesNumber) patterns.push(`${patterns.pop()} ${word}`);
    else patterns.push(containsHan(word) ? word : ` ${word}`);
  });
  return [...new Set(patterns)];
}

/** Each is `[sql, ...values]`. Words hold only letters and digits, so user text is never GLOB syntax. */
function listConditions(words, { trade, className, district, companyIds, hasRecords }) {
  return [
    ...toPatterns(words).map((pattern) => ['search_key GLOB ?', `*${pattern}*`]),
    trade && ['trades_json GLOB ?', `*"${trade}"*`],
    className && ['classes_json GLOB ?', `*"${className}"*`],
    district && ['district = ?', district],
    companyIds && ['id IN (SELECT value FROM json_each(?))', JSON.stringify(companyIds)],
    hasRecords && [HAS_RECORDS],
  ].filter(Boolean);
}

// Holds for a name that starts with the words. For an English name it is a range of the index.
function createNameStartCondition(words) {
  if (words.length === 0) return ['true'];
  if (containsHan(words[0])) return ['search_key GLOB ?', `* ${words.join('')}*`];
  const sortKey = toSortKey(words);
  return ['sort_key BETWEEN ? AND ?', sortKey, `${sortKey}~`];
}

function toWhereClause(conditions) {
  return {
    sql: ['true', ...conditions.map(([sql]) => sql)].join(' AND '),
    values: conditions.flatMap(([, ...values]) => values),
  };
}

// Reads the index in name order, so the scan stops once `limit` companies have matched.
function listMatches(database, conditions, [nameStartSql, ...nameStartValues], limit) {
  const { sql, values } = toWhereClause(conditions);
  return database.getAll(
    `SELECT id, is_listed, name_en, name_zh, trades_json, classes_json, registrations_json,
       ${nameStartSql} AS is_name_start
     FROM companies WHERE ${sql} ORDER BY sort_key LIMIT ?`,
    [...nameStartValues, ...values, limit],
  );
}

async function countMatches(database, conditions) {
  const { sql, values } = toWhereClause(conditions);
  const row = await database.getFirst(`SELECT count(*) AS match_count FROM companies WHERE ${sql}`, values);
  return row.matchCount;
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
  const conditions = listConditions(words, filters);
  const nameStartCondition = createNameStartCondition(words);
  const firstMatches = await listMatches(database, conditions, nameStartCondition, limit);
  if (firstMatches.length < limit) {
    const companies = firstMatches.sort((left, right) => right.isNameStart - left.isNameStart);
    return { queryText, companies, totalCount: companies.length };
  }
  // Names that start with the query may come later in the alphabet than the first page.
  const leadingMatches = firstMatches.every((company) => company.isNameStart)
    ? []
    : await listMatches(database, [...conditions, nameStartCondition], nameStartCondition, limit);
  const companies = uniqueBy([...leadingMatches, ...firstMatches], (company) => company.id).slice(0, limit);
  return { queryText, companies, totalCount: await countMatches(database, conditions) };
}

/** Returns the company's registration that the query names, else its first. */
export function findMatchingRegistration({ registrations }, queryText) {
  const phrase = ` ${splitNameWords(queryText).join(' ')}`;
  const isNamed = ({ number }) => ` ${splitNameWords(number).join(' ')}`.includes(phrase);
  return registrations.find(isNamed) ?? registrations[0];
}
