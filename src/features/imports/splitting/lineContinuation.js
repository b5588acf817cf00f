import { parseDivision } from './labels';
import {
  endsSentence,
  getLineLeft,
  getLineRight,
  isRow,
  overlapsHorizontally,
  startsInLowerCase,
} from './lines';

const PARAGRAPH_SPACING_FACTOR = 1.22;
const MAX_PARAGRAPH_LENGTH = 4000;
const REFERENCE_LEAD_PATTERN = /(?:\b(?:(?:clause|section|paragraph|regulation|item)s?|of|in|to|under)|第)$/i;

// Widths are multiples of the font size.
const MAX_FIRST_LINE_INDENT = 6;
const MAX_LONE_LINE_WIDTH = 12;
const MIN_FULL_LINE_WIDTH = 15;

export function isDirectlyBelow(previous, line, style) {
  const distance = line.baseline - previous.baseline;
  return distance > 0 && distance <= line.fontSize * style.lineSpacing * PARAGRAPH_SPACING_FACTOR;
}

// A line is short if the first word of the next line would have fitted on it.
function isShortLine(previous, line, rightMargin) {
  const firstWordLength = /^[\w'’-]*/.exec(line.cells[0].text)[0].length;
  return getLineRight(previous) + (firstWordLength * 0.6 + 3) * line.fontSize < rightMargin;
}

// A wrapped line can start with a cross-reference, which looks like a label.
function startsWithOwnLabel(paragraph, line) {
  if (!line.label || line.label.isDoubtful) return false;
  const { text } = paragraph.cells[0];
  if (line.hasLabelGap || line.label.type === 'bullet' || endsSentence(text)) return true;
  const isAligned = getLineLeft(line) < getLineLeft(paragraph.firstLine) + 2;
  const isSibling = isAligned && paragraph.label?.type === line.label.type && paragraph.lineCount === 1;
  return isSibling && !REFERENCE_LEAD_PATTERN.test(text);
}

// Spacing says nothing across a page or column break, so the sentence must be unfinished.
function continuesAfterBreak(paragraph, line) {
  const { lastLine } = paragraph;
  const lineText = line.cells[0].text;
  const hasLabel = line.label && !line.label.isDoubtful;
  if (hasLabel || isRow(line) || endsSentence(paragraph.cells[0].text)) return false;
  if (startsInLowerCase(lineText)) return true;
  const isWide = getLineRight(lastLine) - getLineLeft(lastLine) > line.fontSize * MIN_FULL_LINE_WIDTH;
  const isFullLine = isWide && !isShortLine(lastLine, line, lastLine.pageRight);
  return isFullLine && !line.isEmphasized && !paragraph.isEmphasized && !parseDivision(lineText);
}

function continuesBelow(paragraph, line) {
  const { lastLine } = paragraph;
  const [cell] = paragraph.cells;
  const lineText = line.cells[0].text;
  // A short last line can end before an indented first line starts.
  const reach = { left: cell.left - line.fontSize * MAX_FIRST_LINE_INDENT, right: cell.right };
  if (!overlapsHorizontally(reach, line.cells[0]) || line.cells[1]?.left < cell.right) return false;
  if (startsInLowerCase(lineText) && !line.label) return true;
  if (paragraph.isEmphasized !== line.isEmphasized && isShortLine(lastLine, line, line.pageRight))
    return false;
  if (parseDivision(lineText) && parseDivision(cell.text)) return false;
  if (paragraph.isEmphasized && line.isEmphasized && !line.label) return !parseDivision(lineText);
  const isLoneLine =
    paragraph.lineCount === 1 && cell.right - cell.left < line.fontSize * MAX_LONE_LINE_WIDTH;
  return !isShortLine(lastLine, line, isLoneLine ? line.pageRight : Math.max(cell.right, getLineRight(line)));
}

/** Whether `line` wraps from a Paragraph of one cell. */
export function continuesParagraph(paragraph, line, style) {
  const { lastLine } = paragraph;
  const [cell] = paragraph.cells;
  const hasOtherSize = Math.abs(line.fontSize - lastLine.fontSize) > line.fontSize * 0.12;
  if (hasOtherSize || line.marginalHeading || cell.text.length > MAX_PARAGRAPH_LENGTH) return false;
  if (startsWithOwnLabel(paragraph, line)) return false;
  const isInNextColumn = line.baseline < lastLine.baseline && getLineLeft(line) > cell.right;
  if (line.page > lastLine.page || isInNextColumn) return continuesAfterBreak(paragraph, line);
  return isDirectlyBelow(lastLine, line, style) && continuesBelow(paragraph, line);
}

// A table is drawn cell by cell: a line goes on below a cell, or starts the next cell beside it.
export function continuesRow(paragraph, line, style) {
  if (line.page !== paragraph.page) return false;
  const { cells, firstLine, lastLine } = paragraph;
  const isTextColumn =
    !isRow(paragraph) &&
    !paragraph.label &&
    paragraph.lineCount > 3 &&
    cells[0].right - cells[0].left > line.fontSize * MIN_FULL_LINE_WIDTH;
  const isBeside =
    !isTextColumn &&
    getLineLeft(line) >= cells.at(-1).right &&
    line.baseline > firstLine.baseline - line.fontSize * 3 &&
    line.baseline < lastLine.baseline + line.fontSize * 0.8;
  if (isBeside || !isRow(paragraph)) return isBeside;
  const isInFirstColumn = getLineLeft(line) < cells[0].right;
  const isWrappedRow =
    line.cells.every((cell) => startsInLowerCase(cell.text)) &&
    !line.label &&
    getLineRight(line) <= cells[1].left;
  return isDirectlyBelow(lastLine, line, style) && (!isInFirstColumn || isWrappedRow);
}
