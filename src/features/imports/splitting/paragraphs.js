import { isLabelOnly, parseDivision, parseLabel } from './labels';
import { joinWrappedText } from './lineJoining';
import {
  endsSentence,
  getLineLeft,
  getLineRight,
  getLineText,
  overlapsHorizontally,
  startsInLowerCase,
} from './lines';
import { analyzePageLayout, getFootnoteMark } from './pageLayout';

/**
 * @typedef {object} Paragraph Wrapped lines joined. One with several `cells` is a table row.
 * @property {import('../../../services/pdfExtraction/readPdfPages').Cell[]} cells
 * @property {?object} label What parseLabel found at the start of the first cell, which still holds it.
 * @property {number} page
 * @property {{offset: number, page: number}[]} pageBreaks
 * @property {Paragraph[]} footnotes
 */

const PARAGRAPH_SPACING_FACTOR = 1.22;
const MAX_PARAGRAPH_LENGTH = 4000;

export const isRow = (paragraph) => paragraph.cells.length > 1;
export const getParagraphText = (paragraph) => paragraph.cells.map((cell) => cell.text).join('\t');

// A hanging label is set off by a gap, but is no table cell.
function prepareLine(line, page, style) {
  const cells = line.cells.map((cell) => ({ ...cell }));
  const hasLabelGap = cells.length > 1 && isLabelOnly(cells[0].text);
  const mergeFirstCells = () =>
    cells.splice(0, 2, { ...cells[0], text: `${cells[0].text} ${cells[1].text}`, right: cells[1].right });
  if (hasLabelGap) {
    const hasSecondLabel =
      cells.length > 2 && parseLabel(cells[1].text)?.type === 'item' && isLabelOnly(cells[1].text);
    mergeFirstCells();
    if (hasSecondLabel) mergeFirstCells();
  }
  const label = parseLabel(cells[0].text, hasLabelGap);
  return { ...line, cells, page, label, hasLabelGap, isEmphasized: style.emphasisFonts.has(line.fontName) };
}

function createParagraph(line, isContents) {
  const { cells, label, page, fontSize, isEmphasized, marginalHeading } = line;
  return {
    cells: cells.map((cell) => ({ ...cell })),
    label,
    page,
    fontSize,
    isEmphasized,
    isContents,
    marginalHeading,
    pageBreaks: [],
    footnotes: [],
    firstLine: line,
    lastLine: line,
    lineCount: 1,
  };
}

function isDirectlyBelow(previous, line, style) {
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
  const isOutdented = paragraph.label && getLineLeft(line) < getLineLeft(paragraph.firstLine) + 2;
  const isSibling = isOutdented && paragraph.label.type === line.label.type && paragraph.lineCount === 1;
  return (
    line.hasLabelGap || line.label.type === 'bullet' || isSibling || endsSentence(paragraph.cells[0].text)
  );
}

function continuesParagraph(paragraph, line, style, pageRight) {
  const { lastLine } = paragraph;
  const [cell] = paragraph.cells;
  const lineText = line.cells[0].text;
  const hasOtherSize = Math.abs(line.fontSize - lastLine.fontSize) > line.fontSize * 0.12;
  if (hasOtherSize || line.marginalHeading || cell.text.length > MAX_PARAGRAPH_LENGTH) return false;
  if (startsWithOwnLabel(paragraph, line)) return false;

  const isInNextColumn =
    line.page > lastLine.page || (line.baseline < lastLine.baseline && getLineLeft(line) > cell.right);
  if (isInNextColumn) {
    if (line.cells.length > 1 || endsSentence(cell.text)) return false;
    if (startsInLowerCase(lineText) && !line.label) return true;
    const isFullLine =
      getLineRight(lastLine) - getLineLeft(lastLine) > line.fontSize * 15 &&
      !isShortLine(lastLine, line, lastLine.pageRight);
    return (
      isFullLine && !line.isEmphasized && !paragraph.isEmphasized && !line.label && !parseDivision(lineText)
    );
  }

  if (!isDirectlyBelow(lastLine, line, style)) return false;
  const isLabelAlone = paragraph.label?.length === cell.text.length;
  if (!isLabelAlone && !overlapsHorizontally(cell, line.cells[0])) return false;
  if (line.cells.length > 1 && line.cells[1].left < cell.right) return false;
  if (startsInLowerCase(lineText) && !line.label) return true;
  if (paragraph.isEmphasized !== line.isEmphasized && isShortLine(lastLine, line, pageRight)) return false;
  if (paragraph.isEmphasized && line.isEmphasized && !line.label) return !parseDivision(lineText);
  const isLoneLine = paragraph.lineCount === 1 && cell.right - cell.left < line.fontSize * 12;
  const rightMargin = isLoneLine ? pageRight : Math.max(cell.right, getLineRight(line));
  return !isShortLine(lastLine, line, rightMargin);
}

// A table is drawn cell by cell: a line goes on below a cell, or starts the next cell beside it.
function continuesRow(paragraph, line, style) {
  if (line.page !== paragraph.page) return false;
  const { cells, firstLine, lastLine } = paragraph;
  const isBeside =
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

function appendLine(paragraph, line, style) {
  for (const [index, cell] of line.cells.entries()) {
    const isSameText = index === 0 && !line.startsCell && !isRow(paragraph);
    const target = isSameText
      ? paragraph.cells[0]
      : paragraph.cells.findLast((other) => overlapsHorizontally(other, cell));
    if (!target) {
      paragraph.cells.push({ ...cell });
      continue;
    }
    target.text = joinWrappedText(target.text, cell.text, style.wordCounts);
    target.right = Math.max(target.right, cell.right);
    if (line.page > paragraph.lastLine.page) {
      paragraph.pageBreaks.push({ offset: target.text.length - cell.text.length, page: line.page });
    }
  }
  paragraph.isEmphasized &&= line.isEmphasized;
  paragraph.lastLine = line;
  paragraph.lineCount += 1;
}

function addLine(paragraphs, line, style, isContents) {
  const paragraph = paragraphs.at(-1);
  const isLabelAlone = paragraph?.label && paragraph.label.length === getParagraphText(paragraph).length;
  if (!paragraph || paragraph.isContents !== isContents) {
    paragraphs.push(createParagraph(line, isContents));
  } else if (continuesRow(paragraph, line, style)) {
    appendLine(paragraph, { ...line, startsCell: !isLabelAlone }, style);
  } else if (!isRow(paragraph) && continuesParagraph(paragraph, line, style, line.pageRight)) {
    appendLine(paragraph, line, style);
  } else {
    paragraphs.push(createParagraph(line, isContents));
  }
}

// A footnote follows the paragraph that cites it, wherever a page break puts the two.
function attachFootnotes(pageParagraphs, footnoteLines, page, style) {
  const footnotes = [];
  for (const line of footnoteLines) {
    const text = getLineText(line);
    const mark = getFootnoteMark(text);
    const previous = footnotes.at(-1);
    if (!previous || (mark && getLineLeft(line) < previous.left + 2))
      footnotes.push({ text, mark, page, left: getLineLeft(line) });
    else previous.text = joinWrappedText(previous.text, text, style.wordCounts);
  }
  for (const footnote of footnotes) {
    const superscript = footnote.mark.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[digit]);
    const citingParagraph = pageParagraphs.find((paragraph) =>
      getParagraphText(paragraph).includes(superscript),
    );
    (citingParagraph ?? pageParagraphs.at(-1)).footnotes.push(footnote);
  }
}

/** Resolves to the Paragraphs of pages whose running lines have been removed. */
export async function buildParagraphs(pages, style, yieldIfDue) {
  const paragraphs = [];
  let followsContents = false;
  for (const [pageIndex, page] of pages.entries()) {
    const pageNumber = pageIndex + 1;
    const { lines, footnoteLines, isContents } = analyzePageLayout(page, style, followsContents);
    const pageRight = lines.reduce((right, line) => Math.max(right, getLineRight(line)), 0);
    const firstIndex = Math.max(0, paragraphs.length - 1);
    for (const line of lines) {
      addLine(paragraphs, { ...prepareLine(line, pageNumber, style), pageRight }, style, isContents);
      await yieldIfDue();
    }
    const pageParagraphs = paragraphs
      .slice(firstIndex)
      .filter(({ lastLine }) => lastLine.page === pageNumber);
    attachFootnotes(pageParagraphs, footnoteLines, pageNumber, style);
    followsContents = isContents;
  }
  return paragraphs;
}
