import { tokenizeText } from '../../../search/tokenization';
import { RANKING } from './rankingParameters';

const TYPICAL_KEYWORD_COUNT = 12;
const TYPICAL_PASSAGE_BYTE_LENGTH = 600;

const saturateFrequency = (frequency) => frequency / (frequency + 1);

function getLengthFactor(length, typicalLength, sensitivity) {
  return 1 / (1 - sensitivity + (sensitivity * length) / typicalLength);
}

/** For each term, whether it names what the whole document is about: its subject, or else its title. */
export function matchDocumentTopic(terms, { subjectId, title }) {
  if (subjectId !== null) return terms.map((term) => term.keywordIdsBySubject.has(subjectId));
  const titleText = ` ${tokenizeText(Object.values(title).join(' ')).join(' ')} `;
  return terms.map((term) => term.phrases.some((phrase) => titleText.includes(` ${phrase} `)));
}

function scorePassages(terms, passages) {
  return passages.map(([indexId, byteLength, versionId]) => {
    const lengthFactor = getLengthFactor(
      byteLength,
      TYPICAL_PASSAGE_BYTE_LENGTH,
      RANKING.passageLengthSensitivity,
    );
    let matchedWeight = 0;
    for (const term of terms) if (term.passageIds.has(indexId)) matchedWeight += term.weight;
    return { indexId, versionId, lengthFactor, score: matchedWeight * saturateFrequency(4 * lengthFactor) };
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

/**
 * The second stage of the ranking: BM25F over a provision's keywords, heading, text and document topic.
 * `coverage` is the share of the concepts' weight that the provision matches.
 */
export function scoreProvision(terms, { subjectId, keywordCount, passages }, { topicMatches, hasSubjects }) {
  const textTerms = terms.filter((term) => term.passageIds.size > 0);
  const scoredPassages = scorePassages(textTerms, passages);
  const bestPassage = scoredPassages.reduce((best, passage) => (passage.score > best.score ? passage : best));
  const matchedPassages = scoredPassages.filter((passage) => passage.score > 0);
  const subjectFactor = getLengthFactor(
    keywordCount,
    TYPICAL_KEYWORD_COUNT,
    RANKING.subjectLengthSensitivity,
  );
  // Without a subject index, a document's own words must carry the weight that keywords would.
  const textFactor = hasSubjects ? 1 : RANKING.unindexedTextFactor;

  function getTextFrequency({ passageIds, headingIds }) {
    if (passageIds.size === 0) return 0;
    const headingFrequency = headingIds.has(bestPassage.indexId) ? RANKING.headingFieldWeight : 0;
    if (passageIds.has(bestPassage.indexId)) {
      return headingFrequency + RANKING.bestPassageFieldWeight * bestPassage.lengthFactor;
    }
    const isInOtherPassage = matchedPassages.some((passage) => passageIds.has(passage.indexId));
    return isInOtherPassage ? RANKING.otherPassageFieldWeight / Math.log2(1 + passages.length) : 0;
  }

  let score =
    RANKING.bestKeywordWeight * (hasSubjects ? scoreBestKeyword(terms, subjectId) : bestPassage.score);
  let conceptWeight = 0;
  let coveredWeight = 0;
  terms.forEach((term, index) => {
    const keywordFrequency = Math.sqrt(term.keywordIdsBySubject.get(subjectId)?.length ?? 0);
    const frequency =
      RANKING.subjectFieldWeight * subjectFactor * keywordFrequency +
      textFactor * getTextFrequency(term) +
      (topicMatches[index] ? RANKING.topicFieldWeight : 0);
    score += term.weight * (saturateFrequency(frequency) + (topicMatches[index] ? RANKING.topicWeight : 0));
    if (term.role !== 'concept') return;
    conceptWeight += term.weight;
    if (frequency > 0) coveredWeight += term.weight;
  });
  return { score, coverage: coveredWeight / conceptWeight, passages: scoredPassages };
}
