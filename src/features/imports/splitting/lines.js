const SENTENCE_END_PATTERN =
  /(?:[.;:!?—–－。；：！？]["'”’)）」]?|[;；]\s?(?:and|or|及|或|以及|和))[\s⁰¹²³⁴-⁹]*$/;

export const getLineText = (line) => line.cells.map((cell) => cell.text).join(' ');
export const getLineLeft = (line) => line.cells[0].left;
export const getLineRight = (line) => line.cells.at(-1).right;

/** For a Line or a Paragraph. */
export const isRow = ({ cells }) => cells.length > 1;

export function endsSentence(text) {
  return SENTENCE_END_PATTERN.test(text.slice(-12));
}

export function startsInLowerCase(text) {
  return /^[a-z]/.test(text);
}

/** For anything with `left` and `right`. */
export function overlapsHorizontally(first, second) {
  return first.left < second.right && second.left < first.right;
}
