import { RANKING } from './rankingParameters';

function createScores(ranges) {
  return new Float32Array(Math.max(0, ...ranges.map(([, lastId]) => lastId)) + 1);
}

// Scores are indexed by id. The typed array sorts natively, where a comparator would be interpreted.
function selectBestIds(scores, ranges, count) {
  const scopeScores = new Float32Array(scores.length);
  for (const [firstId, lastId] of ranges) scopeScores.set(scores.subarray(firstId, lastId + 1), firstId);
  const bestScores = scopeScores.slice().sort().slice(-count).reverse();
  const ids = [];
  bestScores.forEach((score, rank) => {
    const searchStart = score === bestScores[rank - 1] ? ids.at(-1) + 1 : 0;
    if (score > 0) ids.push(scopeScores.indexOf(score, searchStart));
  });
  return ids;
}

/** The first stage of the ranking: the subjects and passages in scope that cover the most term weight. */
export function selectCandidates(terms, versions) {
  const passageRanges = versions.map((version) => [version.firstIndexId, version.lastIndexId]);
  const subjectRanges = versions
    .filter((version) => version.subjectId !== null)
    .map((version) => [version.subjectId, version.lastSubjectId]);
  const passageScores = createScores(passageRanges);
  const subjectScores = createScores(subjectRanges);
  // An id past the end of a typed array is out of scope, and writing to it has no effect.
  for (const { weight, passageIds, keywordIdsBySubject } of terms) {
    for (const id of passageIds) passageScores[id] += weight;
    for (const id of keywordIdsBySubject.keys()) subjectScores[id] += weight;
  }
  return {
    passageIds: selectBestIds(passageScores, passageRanges, RANKING.passageCandidateCount),
    subjectIds: selectBestIds(subjectScores, subjectRanges, RANKING.subjectCandidateCount),
  };
}
