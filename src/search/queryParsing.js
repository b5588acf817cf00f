import { MAX_QUERY_LENGTH } from '../constants/limits';
import { AppError } from '../utils/AppError';
import { containsHan } from './normalization';
import { splitWords } from './tokenization';

/** @typedef {{alternatives: string[][], isPrefix: boolean}} QueryTerm Any one token sequence matches. */

const QUERY_PART_PATTERN =
  /["“”＂「」]([^"“”＂「」]*)["“”＂「」]|[^\s"“”＂「」,，、;；。?？!！]+(?:,\d{3}\S*)?/g;
const MIN_PREFIX_LENGTH = 2;

export function validateQueryLength(queryText) {
  if (queryText.length > MAX_QUERY_LENGTH) {
    throw new AppError(
      'common.queryTooLong',
      `Query length ${queryText.length} exceeds MAX_QUERY_LENGTH ${MAX_QUERY_LENGTH}`,
      { values: { limit: MAX_QUERY_LENGTH } },
    );
  }
}

/** Returns the QueryTerm that matches `text` as a phrase, or null where it has no word. */
export function toPhraseTerm(text) {
  const words = splitWords(text);
  if (words.length === 0) return null;
  const alternatives = [words.flatMap((word) => word.tokens)];
  if (words.some((word) => word.variantTokens)) {
    alternatives.push(words.flatMap((word) => word.variantTokens ?? word.tokens));
  }
  return { alternatives, isPrefix: false };
}

/**
 * Parses user text into terms that must all match. Quoted text, a run of Chinese and a reference such
 * as 12.3(a) are each one phrase. With `isLastWordPrefix`, a word still being typed matches as a prefix.
 */
export function parseQuery(queryText, { isLastWordPrefix = false } = {}) {
  validateQueryLength(queryText);
  const terms = [];
  for (const match of queryText.matchAll(QUERY_PART_PATTERN)) {
    const [part, quotedText] = match;
    const term = toPhraseTerm(quotedText ?? part);
    if (!term) continue;
    const lastToken = term.alternatives[0].at(-1);
    const isBeingTyped = quotedText === undefined && match.index + part.length === queryText.length;
    const canExtend = lastToken.length >= MIN_PREFIX_LENGTH && !containsHan(lastToken);
    terms.push({ ...term, isPrefix: isLastWordPrefix && isBeingTyped && canExtend });
  }
  return terms;
}

/** Tokens hold only letters and digits and are always quoted, so user text is never FTS syntax. */
export function toTermExpression({ alternatives, isPrefix }) {
  const phrases = alternatives.map((tokens) => `"${tokens.join(' ')}"${isPrefix ? '*' : ''}`);
  return `(${phrases.join(' OR ')})`;
}

/** Returns the argument of MATCH, or null where there is no term. */
export function toMatchExpression(terms) {
  return terms.length > 0 ? terms.map(toTermExpression).join(' AND ') : null;
}
