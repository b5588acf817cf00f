import { containsHan } from '../../../search/normalization';
import { parseQuery, toPhraseTerm } from '../../../search/queryParsing';
import { stemWord } from '../../../search/stemming';
import { uniqueBy } from '../../../utils/collections';

/**
 * @typedef {object} QueryPlan One reading of a query.
 * @property {import('../../../search/queryParsing').QueryTerm[]} terms All must match.
 * @property {import('../../../search/queryParsing').QueryTerm} phrase The whole query, which ranks higher.
 */

const QUOTE_PATTERN = /["“”＂「」]/;
const STOP_WORDS = new Set(['of', 'the', 'to', 'in', 'for', 'and', 'on', 'an']);
const PARTICLES = new Set([...'的之及与或']);
const WORD_ENDINGS =
  'e ing ion ation ment ance ence ant ent ity able ible ive al er or ous ness ize ise'.split(' ');
const MIN_COMPLETED_WORD_LENGTH = 5;

const createTerm = (alternatives) => ({ alternatives, isPrefix: false });

function removeStopWords(terms) {
  const contentTerms = terms.filter(({ alternatives }) => !STOP_WORDS.has(alternatives[0].join(' ')));
  return contentTerms.length > 0 ? contentTerms : terms;
}

// The index holds stems, and "inspecti" is no prefix of the stem "inspect" although it is one of "inspection".
function listCompletedStems(typedWord) {
  if (typedWord.length < MIN_COMPLETED_WORD_LENGTH) return [];
  const completedWords = WORD_ENDINGS.flatMap((ending) =>
    [...ending].flatMap((letter, typedLength) =>
      typedWord.endsWith(ending.slice(0, typedLength)) ? [typedWord + ending.slice(typedLength)] : [],
    ),
  );
  return [...new Set(completedWords.map(stemWord))].filter((stem) => !stem.startsWith(typedWord));
}

function completeLastWord(term, queryText) {
  if (!term.isPrefix) return term;
  const typedWord = /[a-z]*$/.exec(queryText.toLowerCase())[0];
  const leadingTokens = term.alternatives[0].slice(0, -1);
  const completions = listCompletedStems(typedWord).map((stem) => [...leadingTokens, stem]);
  return { ...term, alternatives: [...term.alternatives, ...completions] };
}

// Word boundaries are unknown, so each character must match together with one of its neighbours.
function splitChineseRun(term) {
  const [tokens] = term.alternatives;
  if (tokens.length < 3 || !tokens.some(containsHan)) return [term];
  const isWordCharacter = (token) => token !== undefined && containsHan(token) && !PARTICLES.has(token);
  return tokens.flatMap((token, index) => {
    if (PARTICLES.has(token)) return [];
    const pairs = [
      [tokens[index - 1], token],
      [token, tokens[index + 1]],
    ].filter((pair) => pair.every(isWordCharacter));
    return [createTerm(pairs.length > 0 ? pairs : [[token]])];
  });
}

const getTermKey = (term) => JSON.stringify(term);

/**
 * Returns the QueryPlans to try in order until one has results: the words as typed, then the last word
 * as a prefix, then runs of Chinese as several words. A query with quotation marks keeps every word.
 */
export function createQueryPlans(queryText) {
  const typedTerms = parseQuery(queryText, { isLastWordPrefix: true });
  if (typedTerms.length === 0) return [];
  const isLiteral = QUOTE_PATTERN.test(queryText);
  const terms = isLiteral ? typedTerms : removeStopWords(typedTerms);
  const exactTerms = terms.map((term) => createTerm(term.alternatives));
  const prefixTerms = terms.map((term) => completeLastWord(term, queryText));
  const segmentedTerms = isLiteral ? prefixTerms : prefixTerms.flatMap(splitChineseRun);
  const phrase = toPhraseTerm(queryText);
  return uniqueBy([exactTerms, prefixTerms, segmentedTerms], getTermKey)
    .filter((planTerms) => planTerms.length > 0)
    .map((planTerms) => ({
      terms: uniqueBy(planTerms, getTermKey),
      phrase: { ...phrase, isPrefix: planTerms.at(-1).isPrefix },
    }));
}

/** The phrase is included so that its stop words are marked where it occurs whole. */
export function listHighlightTerms({ terms, phrase }) {
  return uniqueBy([...terms, phrase], getTermKey);
}
