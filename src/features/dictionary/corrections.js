import { computeEditDistances, getMaxDistance, isSpellable, listSpellingKeys, toSoundKey } from './spelling';

const MAX_CORRECTION_COUNT = 5;

// The other words of a phrase rule most corrections out, so it can try more of them.
const MAX_PHRASE_CORRECTION_COUNT = 15;
const MAX_PHRASE_COUNT = 6;
const MIN_SOUND_KEY_LENGTH = 5;
const MIN_UNFINISHED_WORD_LENGTH = 5;

// In edits. A mistyped beginning of a word is less likely than a mistyped whole word, and a mistyped
// first letter less likely than any other.
const UNFINISHED_WORD_COST = 0.6;
const FIRST_LETTER_COST = 0.5;
const SAME_SOUND_CREDIT = 0.3;

function computeEditCost(word, candidate, isLastWord, maxDistance) {
  const canBeUnfinished = isLastWord && word.length >= MIN_UNFINISHED_WORD_LENGTH;
  const lengthDifference = candidate.length - word.length;
  if (lengthDifference < -maxDistance || (lengthDifference > maxDistance && !canBeUnfinished))
    return Infinity;
  const { distance, prefixDistance } = computeEditDistances(word, candidate, maxDistance);
  return Math.min(
    distance <= maxDistance ? distance : Infinity,
    canBeUnfinished && prefixDistance <= 1 ? prefixDistance + UNFINISHED_WORD_COST : Infinity,
  );
}

// A word that sounds the same may be one edit further away: "asfalt" is two from "asphalt".
function computeCost(word, soundKey, candidate, isLastWord) {
  if (candidate === word) return 0;
  const hasSameSound = word.length >= MIN_SOUND_KEY_LENGTH && toSoundKey(candidate) === soundKey;
  const editCost = computeEditCost(word, candidate, isLastWord, getMaxDistance(word) + Number(hasSameSound));
  return (
    editCost + (word[0] === candidate[0] ? 0 : FIRST_LETTER_COST) - (hasSameSound ? SAME_SOUND_CREDIT : 0)
  );
}

function rankCandidates(word, candidates, isLastWord) {
  const soundKey = toSoundKey(word);
  const corrections = [];
  for (const text of candidates) {
    const cost = computeCost(word, soundKey, text, isLastWord);
    if (cost < Infinity) corrections.push({ text, cost });
  }
  if (corrections.length === 0) return [{ text: word, cost: 0 }];
  return corrections.sort((left, right) => left.cost - right.cost);
}

/** Returns, for each normalised word, the glossary's nearest words as `{text, cost}`, or else the word itself. */
export async function listCorrections(database, words) {
  const keyLists = words.map((word) => (isSpellable(word) ? listSpellingKeys(word) : []));
  const rows = await database.getAll(
    `SELECT (
      SELECT group_concat(words, ' ') FROM spelling_candidates WHERE key IN (SELECT value FROM json_each(word.value))
    ) AS candidates FROM json_each(?) AS word`,
    [JSON.stringify(keyLists)],
  );
  const maxCount = words.length > 1 ? MAX_PHRASE_CORRECTION_COUNT : MAX_CORRECTION_COUNT;
  return words.map((word, index) =>
    rankCandidates(word, new Set(rows[index].candidates?.split(' ')), index === words.length - 1).slice(
      0,
      maxCount,
    ),
  );
}

/** Returns the cheapest ways to choose one correction for each word, each as its joined letters. */
export function combineCorrections(correctionLists) {
  const cheapestPhrases = correctionLists.reduce((phrases, corrections) =>
    phrases
      .flatMap((phrase) =>
        corrections.map(({ text, cost }) => ({ text: phrase.text + text, cost: phrase.cost + cost })),
      )
      .sort((left, right) => left.cost - right.cost)
      .slice(0, MAX_PHRASE_COUNT),
  );
  return cheapestPhrases.map((phrase) => phrase.text);
}
