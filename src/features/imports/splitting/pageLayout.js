import { findFootnoteLines } from './footnotes';
import { isLabelOnly, parseLabel } from './labels';
import { getLineLeft, getLineRight, getLineText, overlapsHorizontally } from './lines';

// Ordering compares every pair of lines. A page with more is a drawing, which has no reading order.
const MAX_ORDERED_LINE_COUNT = 300;
const MIN_COLUMN_LINE_COUNT = 4;
const MIN_COLUMN_WIDTH = 0.27;
const MAX_MARGIN_WIDTH = 0.22;

const CONTENTS_TITLE_PATTERN = /^(?:(?:table of )?contents?|目[錄录次])(?: ?\(.*\))?(?: page)?$/i;
const LEADER_PATTERN = /\s*(?:[.·…_] ?){4,}\s*(?=[\w-]{1,6}$)/;
const PAGE_REFERENCE_PATTERN = /^(?:[A-Z\d]{1,4}-)?(?:\d{1,3}|[ivx]{1,5})$/;

const getWidth = ({ left, right }) => right - left;

// Some producers draw two columns line by line across the page.
function separateColumns(lines, pageWidth) {
  const isColumnCell = (cell) => getWidth(cell) > pageWidth * MIN_COLUMN_WIDTH;
  const columnLines = lines.filter(({ cells }) => cells.length === 2 && cells.every(isColumnCell));
  if (columnLines.length < Math.max(MIN_COLUMN_LINE_COUNT, lines.length / 3)) return lines;
  const gutter = Math.max(...columnLines.map(({ cells }) => cells[0].right));
  const orderedLines = [];
  let rightLines = [];
  for (const line of lines) {
    if (line.cells.some(({ left, right }) => left < gutter && right > gutter + 1)) {
      orderedLines.push(...rightLines, line);
      rightLines = [];
      continue;
    }
    const leftCells = line.cells.filter((cell) => cell.left < gutter);
    if (leftCells.length > 0) orderedLines.push({ ...line, cells: leftCells });
    if (leftCells.length < line.cells.length)
      rightLines.push({ ...line, cells: line.cells.slice(leftCells.length) });
  }
  return [...orderedLines, ...rightLines];
}

// The order of drawing follows columns and table cells, so it is kept, except that no line precedes one above it.
function sortInReadingOrder(lines) {
  if (lines.length > MAX_ORDERED_LINE_COUNT) return lines;
  const boxes = lines.map((line) => ({
    line,
    left: getLineLeft(line),
    right: getLineRight(line),
    isVisited: false,
  }));
  const orderedLines = [];
  function visitBox(box) {
    box.isVisited = true;
    const top = box.line.baseline - box.line.fontSize * 0.7;
    for (const other of boxes) {
      if (!other.isVisited && other.line.baseline < top && overlapsHorizontally(other, box)) visitBox(other);
    }
    orderedLines.push(box.line);
  }
  for (const box of boxes) if (!box.isVisited) visitBox(box);
  return orderedLines;
}

/** Moves each heading that is printed in the margin beside a clause number to that line's `marginalHeading`. */
function attachMarginalHeadings(lines, pageWidth) {
  const wideCells = lines.flatMap((line) => line.cells).filter((cell) => getWidth(cell) > pageWidth * 0.45);
  if (wideCells.length < 2) return lines;
  const body = {
    left: Math.min(...wideCells.map((cell) => cell.left)),
    right: Math.max(...wideCells.map((cell) => cell.right)),
  };
  const isMarginal = (cell) =>
    !overlapsHorizontally(cell, body) &&
    getWidth(cell) < pageWidth * MAX_MARGIN_WIDTH &&
    /^\p{L}\D+$/u.test(cell.text) &&
    !isLabelOnly(cell.text);
  const marginalCells = lines
    .flatMap((line) => line.cells.filter(isMarginal).map((cell) => ({ cell, baseline: line.baseline })))
    .sort((first, second) => first.baseline - second.baseline);
  if (marginalCells.length === 0) return lines;

  const headingCells = new Set();
  const headedLines = lines.map((line) => {
    const bodyCells = line.cells.filter((cell) => !isMarginal(cell));
    const isClauseStart = bodyCells.length > 0 && parseLabel(bodyCells[0].text)?.type === 'clause';
    const index = marginalCells.findIndex(
      ({ baseline }) => Math.abs(baseline - line.baseline) < line.fontSize * 0.6,
    );
    if (!isClauseStart || index === -1 || !bodyCells.some((cell) => wideCells.includes(cell))) return line;
    let endIndex = index + 1;
    while (marginalCells[endIndex]?.baseline - marginalCells[endIndex - 1].baseline < line.fontSize * 1.5)
      endIndex += 1;
    const cells = marginalCells.slice(index, endIndex).map(({ cell }) => cell);
    cells.forEach((cell) => headingCells.add(cell));
    return { ...line, marginalHeading: cells.map((cell) => cell.text) };
  });
  return headedLines
    .map((line) => ({ ...line, cells: line.cells.filter((cell) => !headingCells.has(cell)) }))
    .filter((line) => line.cells.length > 0);
}

function splitAtLeader(line) {
  const lastCell = line.cells.at(-1);
  const [title, pageReference] = lastCell.text.split(LEADER_PATTERN);
  if (!title || !pageReference) return line;
  const { right } = lastCell;
  const cells = [
    { ...lastCell, text: title, right: right - 1 },
    { text: pageReference, left: right - 1, right },
  ];
  return { ...line, cells: [...line.cells.slice(0, -1), ...cells], hasLeader: true };
}

function isContentsPage(lines, followsContents) {
  const entries = lines.filter(({ cells }) => PAGE_REFERENCE_PATTERN.test(cells.at(-1).text));
  const hasTitle = lines.slice(0, 8).some((line) => CONTENTS_TITLE_PATTERN.test(getLineText(line)));
  const proseLineCount = lines.filter((line) => /[a-z]{4}[.;]$|[。；]$/.test(line.cells.at(-1).text)).length;
  if (proseLineCount > Math.max(1, lines.length * 0.15)) return false;
  const isAnnounced = followsContents || entries.some((line) => line.hasLeader);
  return hasTitle || (isAnnounced && entries.length >= Math.max(2, lines.length * 0.25));
}

/** Returns a page's body `lines` in reading order, its `footnoteLines`, and whether it is a contents page. */
export function analyzePageLayout(page, style, followsContents) {
  const lines = sortInReadingOrder(
    separateColumns(attachMarginalHeadings(page.lines, page.width), page.width),
  ).map(splitAtLeader);
  const footnoteLines = findFootnoteLines(lines, page.height, style);
  const footnoteLineSet = new Set(footnoteLines);
  return {
    lines: lines.filter((line) => !footnoteLineSet.has(line)),
    footnoteLines,
    isContents: isContentsPage(lines, followsContents),
  };
}
