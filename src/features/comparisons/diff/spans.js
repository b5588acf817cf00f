/**
 * An alignment of two sequences is a list of spans. A matched span has one item on each side, and an
 * unmatched one holds whatever lies between two matches.
 *
 * @typedef {{left: any[], right: any[], isMatched?: boolean}} Span
 * @typedef {{leftIndex: number, rightIndex: number}} IndexPair
 */

const DUPLICATE = -1;

function indexUniqueKeys(keys) {
  const indexes = new Map();
  keys.forEach((key, index) => indexes.set(key, indexes.has(key) ? DUPLICATE : index));
  return indexes;
}

/** Pairs each key that occurs exactly once on both sides, in right order. A null key is never paired. */
export function pairUniqueKeys(leftKeys, rightKeys) {
  const leftIndexes = indexUniqueKeys(leftKeys);
  const pairs = [];
  for (const [key, rightIndex] of indexUniqueKeys(rightKeys)) {
    const leftIndex = leftIndexes.get(key) ?? DUPLICATE;
    if (key !== null && leftIndex !== DUPLICATE && rightIndex !== DUPLICATE)
      pairs.push({ leftIndex, rightIndex });
  }
  return pairs;
}

/** The longest increasing subsequence by `leftIndex`, of pairs that are in right order. */
function keepOrderedPairs(pairs) {
  const tails = [];
  for (const pair of pairs) {
    let low = 0;
    let high = tails.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (tails[middle].pair.leftIndex < pair.leftIndex) low = middle + 1;
      else high = middle;
    }
    tails[low] = { pair, previous: tails[low - 1] };
  }
  const orderedPairs = [];
  for (let node = tails.at(-1); node; node = node.previous) orderedPairs.push(node.pair);
  return orderedPairs.reverse();
}

/** Splits a span at the largest set of `pairs` (in right order) that do not cross each other. */
export function splitSpan({ left, right }, pairs) {
  const spans = [];
  let leftStart = 0;
  let rightStart = 0;

  function addUnmatchedSpan(leftEnd, rightEnd) {
    if (leftEnd === leftStart && rightEnd === rightStart) return;
    spans.push({ left: left.slice(leftStart, leftEnd), right: right.slice(rightStart, rightEnd) });
  }

  for (const { leftIndex, rightIndex } of keepOrderedPairs(pairs)) {
    addUnmatchedSpan(leftIndex, rightIndex);
    spans.push({ left: [left[leftIndex]], right: [right[rightIndex]], isMatched: true });
    leftStart = leftIndex + 1;
    rightStart = rightIndex + 1;
  }
  addUnmatchedSpan(left.length, right.length);
  return spans;
}

export function splitSpanByKey(span, getKey) {
  return splitSpan(span, pairUniqueKeys(span.left.map(getKey), span.right.map(getKey)));
}

/** Replaces each unmatched span that has items on both sides by the spans of `refineSpan(span)`. */
export async function refineSpans(spans, refineSpan, yieldIfDue) {
  const refinedSpans = [];
  for (const span of spans) {
    const isSettled = span.isMatched || span.left.length === 0 || span.right.length === 0;
    refinedSpans.push(isSettled ? span : await refineSpan(span));
    if (!isSettled) await yieldIfDue();
  }
  return refinedSpans.flat();
}
