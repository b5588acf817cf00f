import { containsHan } from '../../search/normalization';
import { splitWords } from '../../search/tokenization';
import { groupBy, uniqueBy } from '../../utils/collections';
import { toBaseKey } from './termKeys';

// A Han character counts as a word.
const MAX_PHRASE_WORD_COUNT = 10;
const PHRASE_BREAK_PATTERN = /[,;:?!，；：。？！]/;

const FIND_NAMES_SQL = `
  SELECT key, kind, text, terms.id, terms.discipline, en, zh_hant, zh_hans
  FROM term_keys JOIN term_names ON term_names.id = name_id JOIN terms ON terms.id = term_id
  WHERE key_type IN ('name', 'base') AND key IN (SELECT value FROM json_each(?))
  ORDER BY kind != 'headword', name_id`;

function listPhrases(text) {
  const words = splitWords(text).map(({ start, end }) => ({
    start,
    end,
    key: toBaseKey(text.slice(start, end)),
  }));
  return words.flatMap(({ start }, firstIndex) => {
    const phrases = [];
    let key = '';
    for (const word of words.slice(firstIndex, firstIndex + MAX_PHRASE_WORD_COUNT)) {
      const gap = text.slice(phrases.at(-1)?.end ?? start, word.start);
      if (PHRASE_BREAK_PATTERN.test(gap)) break;
      key += word.key;
      phrases.push({ key, start, end: word.end, text: text.slice(start, word.end) });
    }
    return phrases;
  });
}

// In running text, "is" is not the abbreviation IS, and a lone character is usually part of another word.
function isNameUsed(name, phrase) {
  if (name.kind === 'abbreviation') return phrase.text.startsWith(name.text);
  return !containsHan(phrase.key) || phrase.key.length > 1 || name.kind === 'headword';
}

/**
 * Returns the terms whose headword or alias occurs in `text`, in order of occurrence. Of overlapping
 * names the longest wins. `matchedText` is the part of `text` that names the term.
 *
 * @returns {Promise<{id: string, discipline: string, en: string, zhHant: string, zhHans: string, matchedText: string}[]>}
 */
export async function findTermsInText(database, text) {
  const phrases = listPhrases(text);
  const names = await database.getAll(FIND_NAMES_SQL, [JSON.stringify(phrases.map((phrase) => phrase.key))]);
  const namesByKey = groupBy(names, (name) => name.key);
  const matches = [];
  for (const phrase of phrases.sort((left, right) => right.key.length - left.key.length)) {
    const name = namesByKey.get(phrase.key)?.find((candidate) => isNameUsed(candidate, phrase));
    if (name && matches.every(({ start, end }) => phrase.end <= start || phrase.start >= end)) {
      matches.push({ ...phrase, name });
    }
  }
  const terms = matches
    .sort((left, right) => left.start - right.start)
    .map(({ name: { key, kind, text: nameText, ...term }, text: matchedText }) => ({ ...term, matchedText }));
  return uniqueBy(terms, (term) => term.id);
}
