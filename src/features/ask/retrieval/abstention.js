import { RANKING } from './rankingParameters';

// Confidence is divided by the question's weight. This gives some back, since a long question has irrelevant words.
const LONG_QUESTION_EXPONENT = 0.4;
// A question of one common word would otherwise never reach the threshold.
const MIN_QUESTION_WEIGHT = 8;

const sumWeights = (terms) => terms.reduce((sum, term) => sum + term.weight, 0);

// A term that the glossary or lexicon knows, but no document uses, names a subject outside the library.
// An unknown word says less: it is as likely to be conversation.
function isUncoveredSubject({ phrases, passageIds, keywordIdsBySubject }) {
  return phrases.length > 1 && passageIds.size === 0 && keywordIdsBySubject.size === 0;
}

// Chance matches are rarer in a small scope, such as one imported PDF, so less evidence is needed there.
function computeMinConfidence(passageCount) {
  const scopeFactor = (passageCount / RANKING.largeScopePassageCount) ** RANKING.scopeSizeExponent;
  return RANKING.minConfidence * Math.min(1, Math.max(RANKING.minScopeFactor, scopeFactor));
}

/** Tells whether any scored provision matches enough of the question, strongly enough, to be called an answer. */
export function hasClearAnswer(terms, provisions, versions) {
  const concepts = terms.filter((term) => term.role === 'concept');
  const questionWeight = sumWeights(concepts);
  const passageCount = versions.reduce(
    (sum, version) => sum + version.lastIndexId + 1 - version.firstIndexId,
    0,
  );
  // A small scope lacks many ordinary words, so their absence says nothing.
  const uncoveredSubjects =
    passageCount >= RANKING.largeScopePassageCount ? concepts.filter(isUncoveredSubject) : [];
  const coveredShare = 1 - sumWeights(uncoveredSubjects) / questionWeight;
  const lengthFactor =
    Math.max(questionWeight, MIN_QUESTION_WEIGHT) ** LONG_QUESTION_EXPONENT / questionWeight;
  const minConfidence = computeMinConfidence(passageCount);
  return provisions.some(({ score, matchedWeight }) => {
    const confidence =
      score * Math.sqrt(Math.min(matchedWeight, questionWeight)) * lengthFactor * coveredShare;
    return confidence >= minConfidence;
  });
}
