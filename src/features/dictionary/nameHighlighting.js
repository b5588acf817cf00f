import { toSearchKey } from '../../search/normalization';
import { listWords, toBaseWord, toReadingKey } from './termKeys';

// The search key of `text`, and for each of its code units the range of `text` that produced it.
function mapKeyToText(text, toKey) {
  const ranges = [];
  let key = '';
  let start = 0;
  for (const character of text) {
    const end = start + character.length;
    key += toKey(character);
    while (ranges.length < key.length) ranges.push({ start, end });
    start = end;
  }
  return { key, ranges };
}

/**
 * Returns the ranges of a name that the query spells, ignoring case, script, spaces and hyphens. Unlike
 * a passage's highlights they cover only the typed letters, so they grow with each keystroke.
 */
export function findNameHighlights(text, queryText, { isReading = false } = {}) {
  const toKey = isReading ? toReadingKey : toSearchKey;
  const { key, ranges } = mapKeyToText(text, toKey);
  function findRange(part) {
    const index = part ? key.indexOf(part) : -1;
    return index < 0 ? null : { start: ranges[index].start, end: ranges[index + part.length - 1].end };
  }
  const wholeRange = findRange(toKey(queryText));
  if (wholeRange) return [wholeRange];
  return listWords(queryText)
    .filter((word) => !/^[a-z]{1,2}$/.test(word))
    .map((word) => findRange(word) ?? findRange(toBaseWord(word)))
    .filter(Boolean)
    .sort((left, right) => left.start - right.start)
    .filter((range, index, sorted) => sorted.slice(0, index).every(({ end }) => end <= range.start));
}
