import { groupBy } from '../../../utils/collections';
import { pairSimilarClauses } from './pairSimilarClauses';
import { shareBoundaries } from './shareBoundaries';
import { refineSpans, splitSpan, splitSpanByKey } from './spans';

const MIN_AMENDED_SIMILARITY = 0.45;
const MIN_MOVED_SIMILARITY = 0.8;
// Shorter text, such as "(Repealed)", recurs by chance.
const MIN_DISTINCTIVE_KEY_LENGTH = 24;

const getTextKey = (clause) => clause.key;
const getReferenceAndTextKey = ({ referenceKey, key }) =>
  referenceKey === null ? null : `${referenceKey} ${key}`;

// Until both sides have the same boundaries, a short unnumbered fragment can equal an unrelated one.
function getAnchorKey({ referenceKey, key, passage }) {
  const isFragment =
    referenceKey === null && passage.kind === 'clause' && key.length < MIN_DISTINCTIVE_KEY_LENGTH;
  return isFragment ? null : key;
}

function getReferenceAndKindKey({ referenceKey, passage, isContinuation }) {
  return referenceKey === null || isContinuation ? null : `${passage.kind} ${referenceKey}`;
}

/** Pairs, in order, the clauses of a text that recurs as often on both sides, such as "Not used". */
function pairRecurringClauses({ left, right }, getKey) {
  const groupIndexes = (clauses) => groupBy(clauses.keys(), (index) => getKey(clauses[index]));
  const leftIndexesByKey = groupIndexes(left);
  const pairs = [...groupIndexes(right)].flatMap(([key, rightIndexes]) => {
    const leftIndexes = leftIndexesByKey.get(key);
    if (key === null || leftIndexes?.length !== rightIndexes.length) return [];
    return rightIndexes.map((rightIndex, index) => ({ leftIndex: leftIndexes[index], rightIndex }));
  });
  return pairs.sort((first, second) => first.rightIndex - second.rightIndex);
}

/** Maps each unmatched right clause to the unmatched left clause, elsewhere, that it came from. */
async function findMovedClauses(spans, yieldIfDue) {
  const unmatchedSpans = spans.filter((span) => !span.isMatched);
  const listCandidates = (side) =>
    unmatchedSpans
      .flatMap((span) => span[side])
      .filter((clause) => clause.key.length >= MIN_DISTINCTIVE_KEY_LENGTH);
  const left = listCandidates('left');
  const right = listCandidates('right');
  const pairs = await pairSimilarClauses({ left, right }, MIN_MOVED_SIMILARITY, yieldIfDue);
  return new Map(pairs.map(({ leftIndex, rightIndex }) => [right[rightIndex], left[leftIndex]]));
}

function listClausePairs(spans, originsByClause) {
  const movedClauses = new Set(originsByClause.values());
  return spans.flatMap(({ left, right, isMatched }) => {
    if (isMatched) return { left: left[0], right: right[0] };
    return [
      ...left.filter((clause) => !movedClauses.has(clause)).map((clause) => ({ left: clause })),
      ...right.map((clause) => ({
        left: originsByClause.get(clause),
        right: clause,
        isMoved: originsByClause.has(clause),
      })),
    ];
  });
}

/**
 * Returns `{left, right, isMoved}` pairs in the order of the right version; a removed clause has no
 * `right` and an added one no `left`. Each step works only between the matches of the steps before it.
 * A reference alone comes last, because after an insertion it names a different clause.
 */
export async function alignClauses(leftClauses, rightClauses, { yieldIfDue, onProgress }) {
  const steps = [
    (span) => splitSpanByKey(span, getAnchorKey),
    (span) => splitSpan(span, pairRecurringClauses(span, getAnchorKey)),
    (span) => splitSpanByKey(span, getReferenceAndTextKey),
    async (span) => splitSpanByKey(await shareBoundaries(span, yieldIfDue), getTextKey),
    (span) => splitSpan(span, pairRecurringClauses(span, getTextKey)),
    async (span) => splitSpan(span, await pairSimilarClauses(span, MIN_AMENDED_SIMILARITY, yieldIfDue)),
    (span) => splitSpanByKey(span, getReferenceAndKindKey),
  ];
  let spans = [{ left: leftClauses, right: rightClauses }];
  for (const [index, step] of steps.entries()) {
    spans = await refineSpans(spans, step, yieldIfDue);
    onProgress((index + 1) / steps.length);
  }
  return listClausePairs(spans, await findMovedClauses(spans, yieldIfDue));
}
