import { diffArrays } from 'diff';
import { pairUniqueKeys, refineSpans, splitSpan, splitSpanByKey } from './spans';
import { joinTokenKeys, listShingles } from './tokens';

// The library's time grows with the square of this, and one call cannot be interrupted.
const MAX_EDIT_LENGTH = 250;
const ANCHOR_TOKEN_COUNT = 4;
const MAX_COINCIDENTAL_TOKEN_COUNT = 3;

function groupLines(tokens) {
  const lines = [];
  for (const token of tokens) {
    if (token.lineLayout || lines.length === 0) lines.push([]);
    lines.at(-1).push(token);
  }
  return lines;
}

function splitAtEqualLines({ left, right }) {
  const lineSpans = splitSpanByKey({ left: groupLines(left), right: groupLines(right) }, joinTokenKeys);
  return lineSpans.map((span) => ({ ...span, left: span.left.flat(), right: span.right.flat() }));
}

/** Returns the span itself where its sides differ by more than MAX_EDIT_LENGTH tokens. */
function splitAtEqualTokens(span) {
  const listKeys = (tokens) => tokens.map((token) => token.key);
  const changes = diffArrays(listKeys(span.left), listKeys(span.right), { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) return span;
  let leftIndex = 0;
  let rightIndex = 0;
  return changes.map(({ added, removed, count }) => {
    const left = added ? [] : span.left.slice(leftIndex, leftIndex + count);
    const right = removed ? [] : span.right.slice(rightIndex, rightIndex + count);
    leftIndex += left.length;
    rightIndex += right.length;
    return { left, right, isMatched: !added && !removed };
  });
}

function splitAtEqualPhrases(span) {
  const pairs = pairUniqueKeys(
    listShingles(span.left, ANCHOR_TOKEN_COUNT),
    listShingles(span.right, ANCHOR_TOKEN_COUNT),
  );
  return splitSpan(span, pairs);
}

function mergeAdjacentSpans(spans) {
  const mergedSpans = [];
  for (const { left, right, isMatched = false } of spans) {
    if (mergedSpans.at(-1)?.isMatched !== isMatched) mergedSpans.push({ left: [], right: [], isMatched });
    const mergedSpan = mergedSpans.at(-1);
    left.forEach((token) => mergedSpan.left.push(token));
    right.forEach((token) => mergedSpan.right.push(token));
  }
  return mergedSpans;
}

/** "per cent" and "percent" are different tokens with the same characters. */
function matchRespacedText(span) {
  return span.isMatched
    ? span
    : { ...span, isMatched: joinTokenKeys(span.left) === joinTokenKeys(span.right) };
}

/** A stray "the" that two rewritten phrases share would cut them into fragments that cannot be read. */
function unmatchCoincidentalText(span, index, spans) {
  const tokenCount = span.right.length;
  const isLonger = (neighbour) =>
    neighbour && Math.max(neighbour.left.length, neighbour.right.length) > tokenCount;
  const isCoincidental =
    span.isMatched &&
    tokenCount <= MAX_COINCIDENTAL_TOKEN_COUNT &&
    isLonger(spans[index - 1]) &&
    isLonger(spans[index + 1]);
  return isCoincidental ? { ...span, isMatched: false } : span;
}

/** Returns alternating matched and unmatched spans of tokens. */
export async function diffTokens(left, right, yieldIfDue) {
  let spans = [{ left, right }];
  for (const step of [splitAtEqualLines, splitAtEqualTokens, splitAtEqualPhrases, splitAtEqualTokens]) {
    spans = await refineSpans(spans, step, yieldIfDue);
  }
  const exactSpans = mergeAdjacentSpans(mergeAdjacentSpans(spans).map(matchRespacedText));
  return mergeAdjacentSpans(exactSpans.map(unmatchCoincidentalText));
}
