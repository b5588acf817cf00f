import { tokenizeText } from '../../../search/tokenization';

// A term that is this many times as dense in a document as in the library has an affinity of one half.
const HALF_AFFINITY_DENSITY_RATIO = 3;

function countIdsBelow(sortedIds, limit) {
  let low = 0;
  let high = sortedIds.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedIds[middle] < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

function computeAffinity({ sortedPassageIds, passageFrequency }, versions) {
  let matchCount = 0;
  let passageCount = 0;
  for (const { firstIndexId, lastIndexId } of versions) {
    matchCount +=
      countIdsBelow(sortedPassageIds, lastIndexId + 1) - countIdsBelow(sortedPassageIds, firstIndexId);
    passageCount += lastIndexId + 1 - firstIndexId;
  }
  if (matchCount === 0) return 0;
  const densityRatio = matchCount / passageCount / passageFrequency;
  return densityRatio / (densityRatio + HALF_AFFINITY_DENSITY_RATIO);
}

function matchTitle(terms, title) {
  const titleText = ` ${tokenizeText(Object.values(title).join(' ')).join(' ')} `;
  return terms.map((term) => term.phrases.some((phrase) => titleText.includes(` ${phrase} `)));
}

/**
 * What a document says about each term, given its versions in scope. `topicMatches` tells whether the term
 * is among the document's own keywords, or in its title if it has none. `affinities` run from 0 to 1.
 */
export function describeDocumentTopic(terms, versions) {
  const [{ subjectId, title }] = versions;
  const hasSubjects = subjectId !== null;
  return {
    hasSubjects,
    topicMatches: hasSubjects
      ? terms.map((term) => term.keywordIdsBySubject.has(subjectId))
      : matchTitle(terms, title),
    affinities: terms.map((term) => computeAffinity(term, versions)),
  };
}
