import { splitWords } from './tokenization';

/** @typedef {{start: number, end: number}} Highlight Offsets in the original text. */

const DEFAULT_SNIPPET_LENGTH = 150;
const ELLIPSIS = '…';

function listTokenSpans(words, getTokens) {
  const spans = [];
  for (const word of words) {
    for (const token of getTokens(word)) spans.push({ token, start: word.start, end: word.end });
  }
  return spans;
}

function isPhraseAt(spans, index, tokens, isPrefix) {
  const lastOffset = tokens.length - 1;
  for (let offset = 0; offset < lastOffset; offset += 1) {
    if (spans[index + offset].token !== tokens[offset]) return false;
  }
  const { token } = spans[index + lastOffset];
  return isPrefix ? token.startsWith(tokens[lastOffset]) : token === tokens[lastOffset];
}

function findPhraseRanges(spans, terms) {
  const ranges = [];
  for (const { alternatives, isPrefix } of terms) {
    for (const tokens of alternatives) {
      // An exact first token rules out most indexes without a function call.
      const firstToken = isPrefix && tokens.length === 1 ? null : tokens[0];
      for (let index = 0; index + tokens.length <= spans.length; index += 1) {
        if (firstToken !== null && spans[index].token !== firstToken) continue;
        if (isPhraseAt(spans, index, tokens, isPrefix)) {
          ranges.push({ start: spans[index].start, end: spans[index + tokens.length - 1].end });
        }
      }
    }
  }
  return ranges;
}

function mergeRanges(text, ranges) {
  const merged = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    const isAdjacent = previous && /^ ?$/.test(text.slice(previous.end, range.start));
    if (isAdjacent) previous.end = Math.max(previous.end, range.end);
    else merged.push(range);
  }
  return merged;
}

/** Returns the ordered, disjoint ranges of `text` that match any of the query terms. */
export function findHighlights(text, terms) {
  if (terms.length === 0) return [];
  const words = splitWords(text);
  const ranges = findPhraseRanges(
    listTokenSpans(words, (word) => word.tokens),
    terms,
  );
  if (!words.some((word) => word.variantTokens)) return mergeRanges(text, ranges);
  const variantSpans = listTokenSpans(words, (word) => word.variantTokens ?? word.tokens);
  return mergeRanges(text, ranges.concat(findPhraseRanges(variantSpans, terms)));
}

/** Returns the highlights between two offsets, relative to `start`. */
export function sliceHighlights(highlights, start, end) {
  return highlights
    .filter((highlight) => highlight.end > start && highlight.start < end)
    .map((highlight) => ({
      start: Math.max(highlight.start, start) - start,
      end: Math.min(highlight.end, end) - start,
    }));
}

/** Returns the start of the highlight that opens the window with the most distinct matched text, or 0. */
export function findDensestOffset(text, highlights, windowLength) {
  let best = { offset: 0, score: 0 };
  highlights.forEach(({ start }, firstIndex) => {
    const matchedTexts = new Set();
    for (let index = firstIndex; highlights[index]?.start < start + windowLength; index += 1) {
      matchedTexts.add(text.slice(highlights[index].start, highlights[index].end).toLowerCase());
    }
    const score = [...matchedTexts].join('').length;
    if (score > best.score) best = { offset: start, score };
  });
  return best.offset;
}

// Moves an offset back to the start of a Latin word or of a surrogate pair.
function alignToWordStart(text, offset) {
  const partialWord = /[A-Za-z0-9]{1,20}$|[\ud800-\udbff]$/.exec(
    text.slice(Math.max(0, offset - 20), offset),
  );
  return offset - (partialWord?.[0].length ?? 0);
}

/** Returns about `maxLength` characters on one line around `focusOffset`, or else the densest highlights. */
export function createSnippet(text, highlights, maxLength = DEFAULT_SNIPPET_LENGTH, focusOffset) {
  const leadLength = Math.floor(maxLength / 4);
  const offset = focusOffset ?? findDensestOffset(text, highlights, maxLength - leadLength);
  const start = text.length <= maxLength ? 0 : alignToWordStart(text, Math.max(0, offset - leadLength));
  const end = start + maxLength >= text.length ? text.length : alignToWordStart(text, start + maxLength);
  const prefix = start > 0 ? ELLIPSIS : '';
  const excerpt = text.slice(start, end).replace(/\s/g, ' ');
  return {
    text: prefix + (end < text.length ? excerpt.trimEnd() + ELLIPSIS : excerpt),
    highlights: sliceHighlights(highlights, start, start + excerpt.trimEnd().length).map((highlight) => ({
      start: highlight.start + prefix.length,
      end: highlight.end + prefix.length,
    })),
  };
}
