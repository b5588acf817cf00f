import { listWords, toBaseKey, toBaseWord } from '../../../src/features/dictionary/termKeys';
import { containsHan } from '../../../src/search/normalization';

const MAX_COUNTED_WORD_COUNT = 4;
const RELATED_LINK_WEIGHT = 2;
const ALIAS_WEIGHT = 0.5;
const ALIAS_PENALTY = 1.5;
const WORD_PENALTY = 1.5;
const HAN_CHARACTER_PENALTY = 1;
const LETTER_PENALTY = 0.05;

function listPhraseKeys(text) {
  const words = listWords(text).map(toBaseWord);
  const keys = new Set();
  words.forEach((word, start) => {
    for (let wordCount = 1; wordCount <= MAX_COUNTED_WORD_COUNT; wordCount += 1) {
      keys.add(words.slice(start, start + wordCount).join(''));
    }
  });
  return keys;
}

// How often the other entries mention a term stands in for how common it is.
function countMentions(terms) {
  const idsByKey = new Map(terms.map((term) => [toBaseKey(term.en), term.id]));
  const counts = new Map(terms.map((term) => [term.id, 0]));
  const addMention = (id, weight) => id && counts.set(id, counts.get(id) + weight);
  for (const term of terms.filter(({ definition }) => definition)) {
    for (const key of listPhraseKeys(`${term.en} ${term.definition.en}`)) addMention(idsByKey.get(key), 1);
    for (const relatedId of term.relatedIds) addMention(relatedId, RELATED_LINK_WEIGHT);
  }
  return counts;
}

function getLengthPenalty(text) {
  if (containsHan(text)) return text.length * HAN_CHARACTER_PENALTY;
  return listWords(text).length * WORD_PENALTY + text.length * LETTER_PENALTY;
}

/** Orders names so that, among those that match a query alike, the plain and common one comes first. */
export function rankNames(names, terms) {
  const mentionCounts = countMentions(terms);
  function getScore({ termId, kind, text }) {
    const commonness = Math.log2(1 + mentionCounts.get(termId));
    return (kind === 'headword' ? commonness : commonness * ALIAS_WEIGHT - ALIAS_PENALTY) - getLengthPenalty(text);
  }
  return names
    .map((name) => ({ name, score: getScore(name) }))
    .sort((left, right) => right.score - left.score)
    .map(({ name }) => name);
}
