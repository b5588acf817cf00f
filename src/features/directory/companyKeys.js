import { containsHan, normalizeText, toSearchKey } from '../../search/normalization';

const WORD_PATTERN = /\p{Script=Han}+|(?:(?!\p{Script=Han})\p{L})+|\p{N}+/gu;
const SPECIALIST_PREFIX_PATTERN = /\bsc ?\((d|f|sf|gi|v)\b/g;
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

/**
 * The text that a search scans. Each word has a space before and after it, so that a pattern can match
 * the start of a word or a whole word. The name is repeated without spaces, so "WINGHING" finds "WING HING".
 */
export function createSearchKey({ nameEn, nameZh, registrations }) {
  const englishWords = toFullWords(nameEn);
  const words = [
    ...englishWords,
    englishWords.slice(0, 3).join(''),
    ...listInitialisms(nameEn ?? ''),
    toSearchKey(nameZh ?? ''),
    ...splitNameWords(nameZh ?? '').filter((word) => !containsHan(word)),
    ...registrations.flatMap((registration) => splitNameWords(registration.number)),
  ];
  return ` ${words.filter(Boolean).join(' ')} `;
}

/** Sorts by English name from A to Z, then the names that start with a digit or are Chinese only. */
export function toSortKey(words) {
  const name = words.join(' ');
  return /^[a-z]/.test(name) ? name : `~${name}`;
}
