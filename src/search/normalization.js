import { Converter } from 'opencc-js/t2cn';

// Variants that Hong Kong writers interchange, and that OpenCC keeps apart.
const foldedHanCharacters = new Map(Object.entries({ 著: '着', 枱: '台', 舖: '铺', 巿: '市' }));
const HAN_PATTERN = /\p{Script=Han}/u;
const HAN_GLOBAL_PATTERN = /\p{Script=Han}/gu;
const NON_ASCII_PATTERN = /[^\0-\x7f]/;
let convertToSimplified;

// One character at a time, so that the result never depends on the neighbouring text.
function foldHanCharacter(character) {
  let folded = foldedHanCharacters.get(character);
  if (folded === undefined) {
    convertToSimplified ??= Converter({ from: 'hk', to: 'cn' });
    folded = convertToSimplified(character);
    foldedHanCharacters.set(character, folded);
  }
  return folded;
}

export function containsHan(text) {
  return HAN_PATTERN.test(text);
}

/** Folds width, ligatures, diacritics, case and Chinese script. For matching only, never for display. */
export function normalizeText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(HAN_GLOBAL_PATTERN, foldHanCharacter);
}

/** The normalised letters and digits alone: "Sub-contractor" and "sub contractor" have one key. */
export function toSearchKey(text) {
  return normalizeText(text).replace(/[^\p{L}\p{N}]/gu, '');
}
