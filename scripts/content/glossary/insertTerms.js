import { insertRows } from '../../../src/database/insertRows';
import { isSpellable, listSpellingKeys } from '../../../src/features/dictionary/spelling';
import { listWords, toBaseKey, toBaseWord, toReadingKey } from '../../../src/features/dictionary/termKeys';
import { containsHan, toSearchKey } from '../../../src/search/normalization';
import { stemWord } from '../../../src/search/stemming';
import { groupBy, uniqueBy } from '../../../src/utils/collections';
import { rankNames } from './rankNames';

const MIN_ENDING_LENGTH = 4;
const MIN_ENDING_OFFSET = 2;

function listNames(term) {
  const names = [
    { kind: 'headword', text: term.en },
    { kind: 'headword', text: term.zhHant, readings: [term.jyutping, term.pinyin] },
    { kind: 'headword', text: term.zhHans },
    ...term.aliases.map(({ kind, text, reading }) => ({ kind, text, readings: reading && [reading] })),
  ];
  // Forms that differ only in script, case or hyphens have one key.
  return uniqueBy(names, (name) => toSearchKey(name.text)).map((name) => ({
    ...name,
    termId: term.id,
    discipline: term.discipline,
  }));
}

// A reading is a name of its own, so that a result can show the reading that matched.
function listReadingNames({ readings = [], ...name }) {
  return readings.map((reading) => ({
    ...name,
    kind: 'reading',
    text: name.kind === 'headword' ? reading : `${name.text} ${reading}`,
    readingKey: toReadingKey(reading),
  }));
}

// Endings let "proofing" find "waterproofing".
function listEndings(word) {
  const endingCount = Math.max(0, word.length - MIN_ENDING_OFFSET - MIN_ENDING_LENGTH + 1);
  return Array.from({ length: endingCount }, (unused, index) => word.slice(MIN_ENDING_OFFSET + index));
}

function createIndexColumns({ kind, text }) {
  if (kind === 'reading') return {};
  const words = listWords(text);
  const listTokens = (word) => (containsHan(word) ? [...word] : [...new Set([word, toBaseWord(word), stemWord(word)])]);
  return {
    words: words.flatMap(listTokens).join(' '),
    wordEndings: kind === 'headword' ? words.filter(isSpellable).flatMap(listEndings).join(' ') : null,
  };
}

function listKeyRows({ id: nameId, text, readingKey }) {
  if (readingKey) return [{ keyType: 'reading', key: readingKey, nameId }];
  const rows = [
    { keyType: 'name', key: toSearchKey(text), nameId },
    { keyType: 'base', key: toBaseKey(text), nameId },
  ];
  return uniqueBy(rows, (row) => row.key);
}

// Words are listed in the order of their best name, which decides between equally near corrections.
function listSpellingRows(rankedNames) {
  const words = new Set(
    rankedNames
      .filter((name) => name.kind !== 'abbreviation')
      .flatMap((name) => listWords(name.text).filter(isSpellable)),
  );
  const pairs = [...words].flatMap((word) => listSpellingKeys(word).map((key) => ({ key, word })));
  return [...groupBy(pairs, (pair) => pair.key)].map(([key, group]) => ({
    key,
    words: group.map((pair) => pair.word).join(' '),
  }));
}

/** Inserts rows of `terms`, and the names and keys by which a look-up finds them. */
export async function insertTerms(transaction, terms) {
  const rankedNames = rankNames(terms.flatMap(listNames), terms);
  const names = [...rankedNames, ...rankedNames.flatMap(listReadingNames)].map((name, index) => ({
    ...name,
    ...createIndexColumns(name),
    id: index + 1,
  }));
  await insertRows(transaction, 'terms', terms);
  await insertRows(transaction, 'term_names', names);
  await insertRows(transaction, 'term_keys', names.flatMap(listKeyRows));
  await insertRows(transaction, 'spelling_candidates', listSpellingRows(rankedNames));
}
