import { retrievePassages } from '../../src/features/ask/retrieval/retrievePassages';
import { groupBy } from '../../src/utils/collections';

const getMean = (values) =>
  Number((values.reduce((sum, value) => sum + value, 0) / values.length).toFixed(3));

function isExpectedPassage(passage, { chapter, provision }) {
  return passage.chapter === chapter && `${passage.provisionId}_`.startsWith(`${provision}_`);
}

/** Scores one answer. An answer that is withheld finds nothing. */
export function scoreAnswer({ hasEvidence, passages }, expectedProvisions) {
  const shownPassages = hasEvidence ? passages : [];
  const ranks = expectedProvisions
    .map((expected) => shownPassages.findIndex((passage) => isExpectedPassage(passage, expected)) + 1)
    .filter((rank) => rank > 0);
  return {
    recall: ranks.length / expectedProvisions.length,
    reciprocalRank: 1 / Math.min(...ranks),
    isWithheld: !hasEvidence,
  };
}

function summarizeScores(kind, scores) {
  return {
    kind,
    count: scores.length,
    ...(kind !== 'unanswerable' && {
      recallAt8: getMean(scores.map((score) => score.recall)),
      mrr: getMean(scores.map((score) => score.reciprocalRank)),
    }),
    abstentionRate: getMean(scores.map((score) => Number(score.isWithheld))),
  };
}

/** Returns a row for each kind of question, and one for all the answerable ones. */
export async function evaluateAsk(database, cases) {
  const scores = [];
  for (const { question, kind, expected } of cases) {
    scores.push({ kind, ...scoreAnswer(await retrievePassages(database, question), expected) });
  }
  const answerableScores = scores.filter((score) => score.kind !== 'unanswerable');
  return [...groupBy(scores, (score) => score.kind), ['all answerable', answerableScores]].map(
    ([kind, kindScores]) => summarizeScores(kind, kindScores),
  );
}
