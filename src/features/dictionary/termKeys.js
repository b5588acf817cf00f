import { normalizeText, toSearchKey } from '../../search/normalization';
import { foldSpelling } from '../../search/stemming';

// The content build stores these keys, and a look-up derives the same ones from the query.

const WORD_PATTERN = /\p{Script=Han}+|[a-z0-9]+/gu;
const SINGULAR_RULES = [
  [/^indices$/, 'index'],
  [/^(matr|append)ices$/, '$1ix'],
  [/^(gas|bus)es$/, '$1'],
  [/(shel|hal|lea)ves$/, '$1f'],
  [/(..)ies$/, '$1y'],
  [/(ss|sh|ch|x)es$/, '$1'],
  [/(...)men$(?<!bitumen|specimen)/, '$1man'],
  [/(..[^su])s$/, '$1'],
];

/** Normalised words. A run of Chinese is one word, and an apostrophe does not end one. */
export function listWords(text) {
  return normalizeText(text).replace(/['’]/g, '').match(WORD_PATTERN) ?? [];
}

/** The singular, in one spelling. Unlike a stem, it keeps "excavator" apart from "excavation". */
export function toBaseWord(word) {
  const rule = SINGULAR_RULES.find(([pattern]) => pattern.test(word));
  return foldSpelling(rule ? word.replace(...rule) : word);
}

export function toBaseKey(text) {
  return listWords(text).map(toBaseWord).join('');
}

/** Jyutping or Pinyin without tones or spaces. Keyboards type ü as v or u. */
export function toReadingKey(text) {
  return toSearchKey(text)
    .replace(/(?<!\d)[1-6](?!\d)/g, '')
    .replaceAll('v', 'u');
}
