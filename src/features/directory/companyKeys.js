import { containsHan, normalizeText, toSearchKey } from '../../search/normalization';

const WORD_PATTERN = /\p{Script=Han}+|(?:(?!\p{Script=Han})\p{L})+|\p{N}+/gu;
const SPECIALIST_PREFIX_PATTERN = /\bsc ?\((d|f|sf|gi|v)\b/g;
const JOINED_WORD_COUNT = 3;
const FULL_WORDS = new Map([
  ['co', 'company'],
  ['ltd', 'limited'],
]);

/**
 * Splits text into normalised runs of letters, of digits or of Han characters. The registration number
 * "SC(SF) 7/99" has the words "scsf", "7" and "99".
 */
export function splitNameWords(text) {
  const normalizedText = normalizeText(text)
    .replace(SPECIALIST_PREFIX_PATTERN, 'sc$1')
    .replace(/['’]/g, '')
    .replaceAll('&', ' and ');
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** The register spells one company's name with "CO., LTD." in one row and in full in another. */
export function expandAbbreviation(word) {
  return FULL_WORDS.get(word) ?? word;
}

export function toFullWords(name) {
  return splitNameWords(name ?? '').map(expandAbbreviation);
}

// "H.K." and "A. B. C." are also typed as "HK" and "ABC".
const listInitialisms = (name) => (name.match(/\b(?:[a-z]\. ?)+[a-z]\b/gi) ?? []).map(toSearchKey);

/** Each Han character is a token, so that a phrase matches anywhere in a Chinese name. */
export const toTokens = (word) => (containsHan(word) ? [...word] : [word]);

/**
 * The indexed text besides the words of the sort key. It starts with the Chinese name, and repeats the
 * start of the English name without spaces, so that "WINGHING" finds "WING HING".
 */
export function createSearchKey({ nameEn, nameZh, registrations }) {
  const tokens = [
    ...splitNameWords(nameZh ?? '').flatMap(toTokens),
    toFullWords(nameEn).slice(0, JOINED_WORD_COUNT).join(''),
    ...listInitialisms(nameEn ?? ''),
    ...registrations.flatMap((registration) => splitNameWords(registration.number)),
  ];
  return tokens.filter(Boolean).join(' ');
}

/** Sorts by English name from A to Z, then the names that start with a digit or are Chinese only. */
export function toSortKey(words) {
  const name = words.join(' ');
  return /^[a-z]/.test(name) ? name : `~${name}`;
}
