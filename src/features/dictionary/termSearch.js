import { containsHan, toSearchKey } from '../../search/normalization';
import { validateQueryLength } from '../../search/queryParsing';
import { stemWord } from '../../search/stemming';
import { uniqueBy } from '../../utils/collections';
import { combineCorrections, listCorrections } from './corrections';
import { matchIndex, matchKey, matchKeyPrefix, runMatchers } from './nameMatchers';
import { listWords, toBaseKey, toBaseWord, toReadingKey } from './termKeys';
import { findTermsInText } from './termMatching';

export const RESULT_PAGE_SIZE = 40;

const ENOUGH_RESULT_COUNT = 3;
const MAX_NAME_WORD_COUNT = 10;
const MIN_ENDING_LENGTH = 4;
const MIN_MISTYPED_HAN_LENGTH = 3;
const MAX_MISTYPED_HAN_LENGTH = 10;
const STOP_WORDS = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'on', 'the', 'to']);
const NAME_KEY_TYPES = ['name', 'base'];

// Words hold only letters, digits and Han characters, so quoting them cannot form FTS syntax.
function toWordExpression(word, otherForms) {
  if (containsHan(word)) return `"${[...word].join(' ')}"`;
  const typedForm = word.length > 1 ? `"${word}"*` : `"${word}"`;
  const forms = [...new Set(otherForms)].filter((form) => !form.startsWith(word));
  return `(${[typedForm, ...forms.map((form) => `"${form}"`)].join(' OR ')})`;
}

// Every word must occur, in any order. "Certificate of payment" finds "payment certificate".
function matchAllWords(words, listOtherForms) {
  const expressions = words
    .map((word, index) => toWordExpression(word, listOtherForms(word, index)))
    .filter((expression, index) => index === words.length - 1 || !STOP_WORDS.has(words[index]));
  return matchIndex('words', expressions.join(' AND '));
}

function listDirectMatchers(queryText, words) {
  const key = toSearchKey(queryText);
  const readingKey = /^[a-z][a-z0-9]*$/.test(key) ? toReadingKey(queryText) : null;
  const isEnding = readingKey && words.length === 1 && key.length >= MIN_ENDING_LENGTH;
  return [
    matchKey(['name'], key),
    matchKey(NAME_KEY_TYPES, toBaseKey(queryText)),
    matchKeyPrefix('name', key),
    readingKey && matchKey(['reading'], readingKey),
    matchAllWords(words, (word) => [toBaseWord(word)]),
    isEnding && matchIndex('word_endings', toWordExpression(words[0], [toBaseWord(words[0])])),
    readingKey?.length > 1 && matchKeyPrefix('reading', readingKey),
  ].filter(Boolean);
}

async function listEnglishFuzzyMatchers(database, words) {
  const correctionLists = await listCorrections(database, words);
  const listOtherForms = (word, index) => [stemWord(word), ...correctionLists[index].map(({ text }) => text)];
  return [
    ...combineCorrections(correctionLists).map((key) => matchKey(NAME_KEY_TYPES, key)),
    matchAllWords(words, (word, index) => listOtherForms(word, index).slice(0, 2)),
    matchAllWords(words, listOtherForms),
  ];
}

// All the characters in any order, which also finds contractions; then a name with one wrong character.
function listChineseFuzzyMatchers(words) {
  const tokens = words
    .flatMap((word) => (containsHan(word) ? [...word] : [word]))
    .map((token) => `"${token}"`);
  const matchers = [matchIndex('words', tokens.join(' '))];
  if (tokens.length < MIN_MISTYPED_HAN_LENGTH || tokens.length > MAX_MISTYPED_HAN_LENGTH) return matchers;
  const subsets = tokens.map(
    (token, index) => `(${[...tokens.slice(0, index), ...tokens.slice(index + 1)].join(' ')})`,
  );
  return [...matchers, matchIndex('words', subsets.join(' OR '), [...words.join('')].length)];
}

async function findSimilarTerms(database, words, options) {
  if (words.length > MAX_NAME_WORD_COUNT) return [];
  const matchers = words.some(containsHan)
    ? listChineseFuzzyMatchers(words)
    : await listEnglishFuzzyMatchers(database, words);
  const { terms } = await runMatchers(database, matchers, options);
  return terms.map((term) => ({ ...term, matchType: 'similar' }));
}

async function findTermsInQuery(database, queryText, { discipline }) {
  return (await findTermsInText(database, queryText))
    .filter((term) => !discipline || term.discipline === discipline)
    .map((term) => ({ ...term, matchType: 'partial' }));
}

/**
 * Looks a query up. Order: exact, plural or other spelling, prefix, whole reading, contained, start of
 * a reading. With few of those, similar spellings follow (`matchType` "similar"), and then the
 * terms that the query contains ("partial"). `matchedKind` and `matchedText` are the name that matched.
 */
export async function searchTerms(database, queryText, { discipline = null, limit = RESULT_PAGE_SIZE } = {}) {
  validateQueryLength(queryText);
  const words = listWords(queryText);
  if (words.length === 0) return [];
  const options = { discipline, limit };
  const direct = await runMatchers(database, listDirectMatchers(queryText, words), options);
  if (direct.hasFirstMatch || direct.terms.length >= ENOUGH_RESULT_COUNT) return direct.terms;
  const similarTerms = await findSimilarTerms(database, words, options);
  const hasNearMatch = direct.terms.length > 0 || similarTerms.length >= ENOUGH_RESULT_COUNT;
  const partialTerms = hasNearMatch ? [] : await findTermsInQuery(database, queryText, options);
  return uniqueBy([...direct.terms, ...similarTerms, ...partialTerms], (term) => term.id).slice(0, limit);
}
