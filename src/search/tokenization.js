import { toSearchKey } from './normalization';
import { stemWord } from './stemming';

const IDEOGRAPH = String.raw`[\p{Script=Han}\u3040-\u30ff]`;
const LETTER = String.raw`(?:(?!${IDEOGRAPH})[\p{L}\p{N}\p{M}\u00ad\u3380-\u33df])`;
const JOINER = String.raw`['’]|(?<=[a-zA-Z])[-‐‑](?:[ \t]*\r?\n[ \t]*)?(?=[a-zA-Z])|(?<=\d),(?=\d{3}(?!\d))`;
const WORD_PATTERN = new RegExp(`${IDEOGRAPH}|${LETTER}+(?:(?:${JOINER})${LETTER}+)*`, 'gu');

const HYPHEN_PATTERN = /[-‐‑]/;
const POSSESSIVE_PATTERN = /['’]s$/i;
const SOLID_COMPOUND_PATTERN = /^(?:sub|non|pre|re|co|de|multi|semi|anti|inter)[-‐‑][^-‐‑]+$|\n/i;
const MAX_CACHED_WORD_COUNT = 50000;
const wordCache = new Map();

const toToken = (word) => stemWord(toSearchKey(word.replace(POSSESSIVE_PATTERN, '')));

function analyzeWord(word) {
  const parts = word.split(HYPHEN_PATTERN).map(toToken).filter(Boolean);
  if (parts.length < 2) return { tokens: parts, variantTokens: null };
  const joined = [toToken(word)];
  return SOLID_COMPOUND_PATTERN.test(word)
    ? { tokens: joined, variantTokens: parts }
    : { tokens: parts, variantTokens: joined };
}

function getWordAnalysis(word) {
  let analysis = wordCache.get(word);
  if (analysis === undefined) {
    if (wordCache.size >= MAX_CACHED_WORD_COUNT) wordCache.clear();
    analysis = analyzeWord(word);
    wordCache.set(word, analysis);
  }
  return analysis;
}

/**
 * Splits text into words, each with its offsets in `text`. A Han character is one word. A hyphenated
 * word is written solid by some authors and open by others: `variantTokens` is its other form.
 *
 * @returns {{start: number, end: number, tokens: string[], variantTokens: ?string[]}[]}
 */
export function splitWords(text) {
  const words = [];
  WORD_PATTERN.lastIndex = 0;
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text)) {
    const { tokens, variantTokens } = getWordAnalysis(match[0]);
    if (tokens.length > 0) {
      words.push({ start: match.index, end: match.index + match[0].length, tokens, variantTokens });
    }
  }
  return words;
}

export function tokenizeText(text) {
  return splitWords(text).flatMap((word) => word.tokens);
}

/** The value of an FTS column (tokenizer "ascii"). Variants come last, so that they break no phrase. */
export function toIndexText(text) {
  const tokens = [];
  const variants = [];
  for (const word of text.match(WORD_PATTERN) ?? []) {
    const analysis = getWordAnalysis(word);
    for (const token of analysis.tokens) tokens.push(token);
    if (analysis.variantTokens) variants.push(analysis.variantTokens.join(' '));
  }
  return tokens.concat(variants).join(' ');
}
