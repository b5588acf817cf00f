import { MAX_SUBJECT_KEYWORD_COUNT } from '../../../database/schema/retrieval';
import { RANKING } from './rankingParameters';

/**
 * @typedef {object} TermEvidence A QuestionTerm with its weight and its occurrences.
 * @property {number} weight Its inverse document frequency, reduced for a part or a wording.
 * @property {number} passageFrequency The share of all passages that match.
 * @property {number[]} sortedPassageIds
 * @property {Set<number>} passageIds
 * @property {Map<number, number[]>} keywordIdsBySubject
 */

// A small library says little about how rare a word is, so frequencies are judged against at least this size.
const MIN_COLLECTION_SIZE = 1000;

function groupKeywordIds(keywordIds) {
  const keywordIdsBySubject = new Map();
  let previousSubjectId = null;
  let group;
  for (const keywordId of keywordIds) {
    const subjectId = Math.floor(keywordId / MAX_SUBJECT_KEYWORD_COUNT);
    if (subjectId !== previousSubjectId) keywordIdsBySubject.set(subjectId, (group = []));
    group.push(keywordId);
    previousSubjectId = subjectId;
  }
  return keywordIdsBySubject;
}

function getRoleWeight({ role, phrases }) {
  const isLoneCharacter = phrases.length === 1 && phrases[0].length === 1;
  const roleWeight = { concept: 1, part: RANKING.partWeight, wording: RANKING.wordingWeight }[role];
  return isLoneCharacter ? roleWeight * RANKING.loneCharacterWeight : roleWeight;
}

/** A concept has one weight however many phrases it has, so that aliases do not outweigh other concepts. */
export function createTermEvidence(term, { passageIds, keywordIds }, { passageCount, subjectCount }) {
  const keywordIdsBySubject = groupKeywordIds(keywordIds);
  const passageFrequency = passageIds.length / Math.max(passageCount, MIN_COLLECTION_SIZE);
  const subjectFrequency = keywordIdsBySubject.size / Math.max(subjectCount, MIN_COLLECTION_SIZE);
  const frequency = (passageFrequency + subjectFrequency) / 2;
  return {
    ...term,
    weight: getRoleWeight(term) * Math.log(1 + 1 / (frequency + 1 / MIN_COLLECTION_SIZE)),
    passageFrequency,
    sortedPassageIds: passageIds,
    passageIds: new Set(passageIds),
    keywordIdsBySubject,
  };
}
