import { toIndexText } from '../../../search/tokenization';
import { RANKING } from './rankingParameters';

const TYPICAL_KEYWORD_COUNT = 12;
const TYPICAL_PASSAGE_BYTE_LENGTH = 600;
// A shorter passage, such as a cross-reference under a schedule's title, matches by its heading but says little.
const MIN_SENTENCE_BYTE_LENGTH = 80;
// A passage is chosen mostly for the terms that it covers, so a match counts as several occurrences.
const PASSAGE_MATCH_FREQUENCY = 4;

const saturateFrequency = (frequency) => frequency / (frequency + 1);

function getLengthFactor(length, typicalLength, sensitivity) {
  return 1 / (1 - sensitivity + (sensitivity * length) / typicalLength);
}

function scorePassages(terms, passages) {
  const textTerms = terms.filter((term) => term.passageIds.size > 0);
  return passages.map(([indexId, byteLength, versionId]) => {
    const lengthFactor = getLengthFactor(
      byteLength,
      TYPICAL_PASSAGE_BYTE_LENGTH,
      RANKING.passageLengthSensitivity,
    );
    let matchedWeight = 0;
    for (const term of textTerms) if (term.passageIds.has(indexId)) matchedWeight += term.weight;
    const completeness = Math.min(1, byteLength / MIN_SENTENCE_BYTE_LENGTH);
    const score = matchedWeight * completeness * saturateFrequency(PASSAGE_MATCH_FREQUENCY * lengthFactor);
    return { indexId, versionId, lengthFactor, score };
  });
}

// Terms that meet in one keyword are likelier to mean what the question means than scattered ones.
function scoreBestKeyword(terms, subjectId) {
  const keywordScores = new Map();
  for (const { weight, keywordIdsBySubject } of terms) {
    keywordIdsBySubject
      .get(subjectId)
      ?.forEach((id) => keywordScores.set(id, (keywordScores.get(id) ?? 0) + weight));
  }
  return Math.max(0, ...keywordScores.values());
}

function getTextFrequency({ passageIds, phrases }, { headingText, bestPassage, passages }) {
  if (passageIds.size === 0) return 0;
  if (passageIds.has(bestPassage.indexId)) {
    // Matched here, because a second index query for the heading column would cost as much as the first.
    const isInHeading = phrases.some((phrase) => headingText.includes(` ${phrase} `));
    const headingFrequency = isInHeading ? RANKING.headingFieldWeight : 0;
    return headingFrequency + RANKING.bestPassageFieldWeight * bestPassage.lengthFactor;
  }
  const isInOtherPassage = passages.some((passage) => passageIds.has(passage.indexId));
  return isInOtherPassage ? RANKING.otherPassageFieldWeight / Math.log2(1 + passages.length) : 0;
}

/**
 * The second stage of the ranking: BM25F over a provision's keywords, heading, text and document topic.
 * `matchedWeight` includes parts, because a text seldom spells out a long term as the question does.
 */
export function scoreProvision(
  terms,
  { subjectId, keywordCount, heading, passages },
  { hasSubjects, topicMatches, affinities },
) {
  const scoredPassages = scorePassages(terms, passages);
  const bestPassage = scoredPassages.reduce((best, passage) => (passage.score > best.score ? passage : best));
  const provisionText = {
    headingText: ` ${toIndexText(heading ?? '')} `,
    bestPassage,
    passages: scoredPassages,
  };
  const subjectFactor = getLengthFactor(
    keywordCount,
    TYPICAL_KEYWORD_COUNT,
    RANKING.subjectLengthSensitivity,
  );
  const textFactor = hasSubjects ? 1 : RANKING.subjectlessTextFactor;

  let score =
    RANKING.bestKeywordWeight * (hasSubjects ? scoreBestKeyword(terms, subjectId) : bestPassage.score);
  let matchedWeight = 0;
  terms.forEach((term, index) => {
    const keywordIds = term.keywordIdsBySubject.get(subjectId);
    const frequency =
      (keywordIds ? RANKING.subjectFieldWeight * subjectFactor * Math.sqrt(keywordIds.length) : 0) +
      textFactor * getTextFrequency(term, provisionText) +
      (topicMatches[index] ? RANKING.topicFieldWeight : 0);
    const documentScore =
      (topicMatches[index] ? RANKING.topicWeight : 0) + RANKING.affinityWeight * affinities[index];
    score += term.weight * (saturateFrequency(frequency) + documentScore);
    if (term.role !== 'wording' && frequency > 0) matchedWeight += term.weight;
  });
  return { score, matchedWeight, passages: scoredPassages };
}
