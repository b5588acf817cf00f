import { searchTerms } from '../../src/features/dictionary/termSearch';
import { groupBy } from '../../src/utils/collections';

const RESULT_COUNT = 3;

// The zero-based rank of the first result that has an expected headword in either language, or -1.
async function findExpectedRank(
  database,
  { query, expected_en: expectedEn, expected_zh_hant: expectedZhHant },
) {
  const headwords = new Set([...expectedEn, ...expectedZhHant].map((text) => text.toLowerCase()));
  const terms = await searchTerms(database, query);
  return terms.findIndex(
    ({ en, zhHant }) => headwords.has(en.toLowerCase()) || headwords.has(zhHant.toLowerCase()),
  );
}

function summarizeOutcomes(kind, outcomes) {
  const computeHitRate = (resultCount) =>
    Number(
      (outcomes.filter(({ rank }) => rank >= 0 && rank < resultCount).length / outcomes.length).toFixed(3),
    );
  return {
    kind,
    queryCount: outcomes.length,
    top1HitRate: computeHitRate(1),
    top3HitRate: computeHitRate(RESULT_COUNT),
  };
}

/** Returns the hit rates of each kind of query, and of all. */
export async function evaluateDictionary(database, cases) {
  const outcomes = [];
  for (const testCase of cases)
    outcomes.push({ kind: testCase.kind, rank: await findExpectedRank(database, testCase) });
  const groups = [...groupBy(outcomes, (outcome) => outcome.kind), ['all', outcomes]];
  return groups.map(([kind, group]) => summarizeOutcomes(kind, group));
}
