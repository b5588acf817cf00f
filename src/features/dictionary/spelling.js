const PREFIX_LENGTH = 5;
const SUFFIX_LENGTH = 4;
const MIN_WORD_LENGTH = 3;
const MIN_TWO_EDIT_LENGTH = 7;

export const isSpellable = (word) => word.length >= MIN_WORD_LENGTH && /^[a-z]+$/.test(word);

/** Returns the number of edits that a typed word may be from the intended one. */
export const getMaxDistance = (word) => (word.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1);

/** The consonant sounds of a word. Most misspellings change only vowels, double letters or letters of one sound. */
export function toSoundKey(word) {
  return word
    .replaceAll('ph', 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/c(?!h)|q/g, 'k')
    .replace(/(?!^)[aeiouy]/g, '')
    .replace(/(.)\1/g, '$1');
}

/**
 * Two words share a key if their first letters are within one edit, if they are long and end alike, or if
 * they sound alike. That covers two edits with about seven keys a word, where all double deletions take forty.
 */
export function listSpellingKeys(word) {
  const prefix = word.slice(0, PREFIX_LENGTH);
  const keys = [...prefix].map((letter, index) => prefix.slice(0, index) + prefix.slice(index + 1));
  keys.push(word.length < PREFIX_LENGTH ? word : `~${toSoundKey(word)}`);
  if (word.length >= MIN_TWO_EDIT_LENGTH) keys.push(`${word[0]}-${word.slice(-SUFFIX_LENGTH)}`);
  return [...new Set(keys)];
}

/**
 * Counts insertions, deletions, substitutions and transpositions. `prefixDistance` is the distance to
 * the nearest prefix of `target`. A result above `maxDistance` means only that the limit is exceeded.
 */
export function computeEditDistances(source, target, maxDistance) {
  const exceeded = maxDistance + 1;
  let earlierRow = [];
  let previousRow = [];
  for (let column = 0; column <= maxDistance; column += 1) previousRow[column] = column;
  let rowMinimum = 0;
  for (let row = 1; row <= source.length && rowMinimum < exceeded; row += 1) {
    const currentRow = [row];
    const lastColumn = Math.min(target.length, row + maxDistance);
    rowMinimum = row;
    // Cells further than maxDistance from the diagonal cannot be within the limit.
    for (let column = Math.max(1, row - maxDistance); column <= lastColumn; column += 1) {
      const isEqual = source[row - 1] === target[column - 1];
      const isTransposed =
        row > 1 && source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      const distance = Math.min(
        previousRow[column - 1] + (isEqual ? 0 : 1),
        (previousRow[column] ?? exceeded) + 1,
        (currentRow[column - 1] ?? exceeded) + 1,
        isTransposed ? earlierRow[column - 2] + 1 : exceeded,
      );
      currentRow[column] = distance;
      if (distance < rowMinimum) rowMinimum = distance;
    }
    earlierRow = previousRow;
    previousRow = currentRow;
  }
  return { distance: previousRow[target.length] ?? exceeded, prefixDistance: rowMinimum };
}
