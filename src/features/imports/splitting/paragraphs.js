import { attachFootnotes } from './footnotes';
import { isLabelOnly, parseLabel } from './labels';
import { continuesParagraph, continuesRow, isDirectlyBelow } from './lineContinuation';
import { joinWrappedText } from './lineJoining';
import { getLineRight, isRow, overlapsHorizontally } from './lines';
import { analyzePageLayout } from './pageLayout';

/**
 * @typedef {object} Paragraph Wrapped lines joined. One with several `cells` is a table row.
 * @property {import('../../../services/pdfExtraction/readPdfPages').Cell[]} cells
 * @property {?object} label What parseLabel found at the start of the first cell, which still holds it.
 * @property {number} page
 * @property {{offset: number, page: number}[]} pageBreaks
 * @property {{text: string, page: number}[]} footnotes
 */

// A multiple of the font size.
const MAX_JUSTIFIED_GAP = 3.5;

// A hanging label is set off by a gap, but is no table cell. A clause may have two: "5. (1)".
function prepareLine(line, page, pageRight, style) {
  const { cells } = line;
  const hasLabelGap = cells.length > 1 && isLabelOnly(cells[0].text);
  const hasSecondLabel =
    cells.length > 2 && isLabelOnly(cells[1].text) && parseLabel(cells[1].text).type === 'item';
  const mergedCellCount = hasSecondLabel ? 3 : 2;
  const mergedCells = hasLabelGap
    ? [...mergeCells(cells.slice(0, mergedCellCount)), ...cells.slice(mergedCellCount)]
    : cells;
  return {
    ...line,
    cells: mergedCells,
    label: parseLabel(mergedCells[0].text, hasLabelGap),
    hasLabelGap,
    page,
    pageRight,
    isEmphasized: style.emphasisFonts.has(line.fontName),
  };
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
    target.text = joinWrappedText(target.text, cell.text, style);
    target.right = Math.max(target.right, cell.right);
    if (line.page > paragraph.lastLine.page) {
      paragraph.pageBreaks.push({ offset: target.text.length - cell.text.length, page: line.page });
    }
  }
  paragraph.isEmphasized &&= line.isEmphasized;
  paragraph.lastLine = line;
  paragraph.lineCount += 1;
}

function mergeCells(cells) {
  return [{ text: cells.map((cell) => cell.text).join(' '), left: cells[0].left, right: cells.at(-1).right }];
}

// Justification can stretch a space as wide as a gap between cells. In prose, the adjacent line spans that gap.
function closeJustificationGaps(paragraph, line, style) {
  const { lastLine } = paragraph;
  if (line.page !== lastLine.page || line.label || !isDirectlyBelow(lastLine, line, style)) return line;
  const spansGaps = (cells, gappedCells) =>
    cells.length === 1 &&
    gappedCells.length > 1 &&
    cells[0].left < gappedCells[0].right &&
    cells[0].right > gappedCells.at(-1).left &&
    gappedCells.every(
      (cell, index) =>
        index === 0 || cell.left - gappedCells[index - 1].right < line.fontSize * MAX_JUSTIFIED_GAP,
    );
  if (paragraph.lineCount === 1 && spansGaps(line.cells, paragraph.cells))
    paragraph.cells = mergeCells(paragraph.cells);
  return spansGaps(paragraph.cells, line.cells) ? { ...line, cells: mergeCells(line.cells) } : line;
}

function addLine(paragraphs, preparedLine, style, isContents) {
  const paragraph = paragraphs.at(-1);
  if (paragraph?.isContents !== isContents) {
    paragraphs.push(createParagraph(preparedLine, isContents));
    return;
  }
  const line = closeJustificationGaps(paragraph, preparedLine, style);
  if (continuesRow(paragraph, line, style)) {
    const isLabelAlone = !isRow(paragraph) && paragraph.label?.length === paragraph.cells[0].text.length;
    appendLine(paragraph, { ...line, startsCell: !isLabelAlone }, style);
  } else if (!isRow(paragraph) && continuesParagraph(paragraph, line, style)) {
    appendLine(paragraph, line, style);
  } else {
    paragraphs.push(createParagraph(line, isContents));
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
      addLine(paragraphs, prepareLine(line, pageNumber, pageRight, style), style, isContents);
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
