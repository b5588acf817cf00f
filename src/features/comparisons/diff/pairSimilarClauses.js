import { getBodyTokens } from './clauses';
import { listShingles } from './tokens';

// A feature that more clauses share identifies none of them. The limit keeps the search linear.
const MAX_CLAUSES_PER_FEATURE = 8;
const CANDIDATE_COUNT = 3;
const SAME_REFERENCE_BONUS = 0.1;

/** A clause's tokens and pairs of adjacent tokens. */
function getFeatures(clause) {
  if (!clause.features) {
    const tokens = getBodyTokens(clause);
    clause.features = new Set([...tokens.map((token) => token.key), ...listShingles(tokens, 2)]);
  }
  return clause.features;
}

/** The Dice coefficient, from 0 to 1. */
function measureSimilarity(leftClause, rightClause) {
  const leftFeatures = getFeatures(leftClause);
  const rightFeatures = getFeatures(rightClause);
  let sharedCount = 0;
  for (const feature of rightFeatures) if (leftFeatures.has(feature)) sharedCount += 1;
  return (2 * sharedCount) / (leftFeatures.size + rightFeatures.size);
}

async function indexFeatures(clauses, yieldIfDue) {
  const indexesByFeature = new Map();
  for (const [index, clause] of clauses.entries()) {
    for (const feature of getFeatures(clause)) {
      if (indexesByFeature.has(feature)) indexesByFeature.get(feature).push(index);
      else indexesByFeature.set(feature, [index]);
    }
    await yieldIfDue();
  }
  return indexesByFeature;
}

function findCandidateIndexes(clause, indexesByFeature) {
  const voteCounts = new Map();
  for (const feature of getFeatures(clause)) {
    const indexes = indexesByFeature.get(feature);
    if (!indexes || indexes.length > MAX_CLAUSES_PER_FEATURE) continue;
    for (const index of indexes) voteCounts.set(index, (voteCounts.get(index) ?? 0) + 1);
  }
  const rankedIndexes = [...voteCounts.keys()].sort(
    (first, second) => voteCounts.get(second) - voteCounts.get(first),
  );
  return rankedIndexes.slice(0, CANDIDATE_COUNT);
}

function selectBestPairs(candidatePairs) {
  const usedLeftIndexes = new Set();
  const pairsByRightIndex = new Map();
  for (const pair of candidatePairs.sort((first, second) => second.score - first.score)) {
    if (usedLeftIndexes.has(pair.leftIndex) || pairsByRightIndex.has(pair.rightIndex)) continue;
    usedLeftIndexes.add(pair.leftIndex);
    pairsByRightIndex.set(pair.rightIndex, pair);
  }
  return [...pairsByRightIndex.values()].sort((first, second) => first.rightIndex - second.rightIndex);
}

/** Pairs clauses one to one, most similar first, and returns the IndexPairs in right order. */
export async function pairSimilarClauses({ left, right }, minSimilarity, yieldIfDue) {
  const indexesByFeature = await indexFeatures(left, yieldIfDue);
  const candidatePairs = [];
  for (const [rightIndex, rightClause] of right.entries()) {
    for (const leftIndex of findCandidateIndexes(rightClause, indexesByFeature)) {
      const similarity = measureSimilarity(left[leftIndex], rightClause);
      const bonus = left[leftIndex].referenceKey === rightClause.referenceKey ? SAME_REFERENCE_BONUS : 0;
      if (similarity >= minSimilarity)
        candidatePairs.push({ leftIndex, rightIndex, score: similarity + bonus });
    }
    await yieldIfDue();
  }
  return selectBestPairs(candidatePairs);
}
