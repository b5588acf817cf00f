import { containsHan } from '../../search/normalization';

// In units of one digit's width.
const CHARACTER_WIDTHS = { digit: 1, separator: 0.45, han: 1.65, other: 1.15 };
const MIN_COLUMN_FLEX = 6;
const STATUS_MARK_WIDTH = 1.4;

// In points, for the caption text of DataTable's cells.
const DIGIT_WIDTH = 8.2;
const CELL_PADDING = 12;
const ROW_PADDING = 14;

function getCharacterWidth(character) {
  if (/\d/.test(character)) return CHARACTER_WIDTHS.digit;
  if (/[,. ]/.test(character)) return CHARACTER_WIDTHS.separator;
  return containsHan(character) ? CHARACTER_WIDTHS.han : CHARACTER_WIDTHS.other;
}

const sumNumbers = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/**
 * The flex of a table column: the estimated width, in digits, of the longest of `cellTexts`. With equal
 * columns, a phone would break a Chinese period or a seven-digit value across lines.
 */
export function calculateColumnFlex(cellTexts, hasStatusMarks = false) {
  const textWidth = Math.max(...cellTexts.map((text) => sumNumbers([...text].map(getCharacterWidth))));
  return Math.max(MIN_COLUMN_FLEX, textWidth + (hasStatusMarks ? STATUS_MARK_WIDTH : 0));
}

/** The width, in points, at which no cell wraps. `columnFlexes` are results of calculateColumnFlex. */
export function estimateTableWidth(columnFlexes) {
  return ROW_PADDING + sumNumbers(columnFlexes.map((flex) => flex * DIGIT_WIDTH + CELL_PADDING));
}
