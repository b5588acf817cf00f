import { parseDivision, parseLabel } from './labels';
import { getLineLeft, getLineText } from './lines';
import { groupBy } from '../../../utils/collections';

// Fractions of the page height in which headers and footers are looked for.
const HEADER_BAND = 0.17;
const FOOTER_BAND = 0.13;
const SEARCH_BAND = 0.22;
const MAX_RUNNING_LINE_COUNT = 8;
const BASELINE_TOLERANCE = 2;
const MIN_BODY_GAP = 1.6;
const MAX_VARYING_TEXT_LENGTH = 60;

const PAGE_NUMBER_PATTERN =
  /^(?:[-–—] ?)?(?:page |p\. ?|第 ?)?(?:\d{1,4}|[ivx]{1,6})(?: ?(?:of|\/) ?\d{1,4})?(?: ?[頁页])?(?: ?[-–—])?$/i;
// The first words of the next page, which government papers print at the foot: "/14. …".
const CATCHWORD_PATTERN = /^[/／].{0,40}(?:…|\. ?\. ?\.)[ .]*$/;

// Page numbers and dates vary. A number in a clause's label or in a sentence is body text.
function getCellKey({ text }) {
  const label = parseLabel(text);
  const isClause = label?.type === 'clause' && !label.isDoubtful && label.length < text.length;
  const isBodyText = isClause || text.length > MAX_VARYING_TEXT_LENGTH || /[.。]$/.test(text);
  return isBodyText
    ? text.replace(/\d+$/, '#')
    : text.replace(/\d+[A-Z]{0,2}|\b[ivxIVX]+\b/g, '#').replace(/ /g, '');
}

/** Returns the lines near one edge, outermost first, each with its distance from the edge. */
function listMarginEntries(page, pageNumber, isHeader) {
  const bandHeight = page.height * (isHeader ? HEADER_BAND : FOOTER_BAND);
  return page.lines
    .map((line) => ({ line, distance: isHeader ? line.baseline : page.height - line.baseline }))
    .filter(({ distance }) => distance < page.height * SEARCH_BAND)
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_RUNNING_LINE_COUNT + 1)
    .map(({ line, distance }, index) => {
      const isOwnNumber = index === 0 && getLineText(line) === String(pageNumber);
      const isInBand = (distance < bandHeight && index < MAX_RUNNING_LINE_COUNT) || isOwnNumber;
      return { line, distance, page, isInBand };
    });
}

function groupByDistance(entries) {
  const slots = [];
  for (const entry of [...entries].sort((first, second) => first.distance - second.distance)) {
    const slot = slots.at(-1);
    if (slot && entry.distance - slot[0].distance <= BASELINE_TOLERANCE) slot.push(entry);
    else slots.push([entry]);
  }
  return slots;
}

// A slot is one height on all pages. It holds a running line if most of its lines repeat.
function listRepeatedLines(slot, minPageCount) {
  const cells = slot.flatMap((entry) => entry.line.cells.map((cell) => ({ entry, key: getCellKey(cell) })));
  const repeatedLines = new Set(
    [...groupBy(cells, (cell) => cell.key).values()]
      .filter((group) => new Set(group.map((cell) => cell.entry.page)).size >= minPageCount)
      .flatMap((group) => group.map((cell) => cell.entry.line)),
  );
  return repeatedLines.size >= slot.length * 0.6 ? [...repeatedLines] : [];
}

// Running lines are the outermost ones, and a gap sets them off from the body.
function selectRunningLines(entries, repeatedLines) {
  const isRunning = ({ line, isInBand }) =>
    isInBand && (repeatedLines.has(line) || PAGE_NUMBER_PATTERN.test(getLineText(line)));
  const isSetOff = (index) =>
    index === entries.length ||
    entries[index].distance - entries[index - 1].distance > entries[index - 1].line.fontSize * MIN_BODY_GAP ||
    PAGE_NUMBER_PATTERN.test(getLineText(entries[index - 1].line));
  let lineCount = 0;
  while (lineCount < entries.length && isRunning(entries[lineCount])) lineCount += 1;
  while (lineCount > 0 && !isSetOff(lineCount)) lineCount -= 1;
  return entries.slice(0, lineCount).map((entry) => entry.line);
}

/** Resolves to the running lines of each page in one margin. */
async function findRunningLines(pages, isHeader, yieldIfDue) {
  const entriesByPage = [];
  for (const [pageIndex, page] of pages.entries()) {
    entriesByPage.push(listMarginEntries(page, pageIndex + 1, isHeader));
    await yieldIfDue();
  }
  const minPageCount = pages.length <= 4 ? 2 : 3;
  const repeatedLines = new Set();
  for (const slot of groupByDistance(entriesByPage.flat().filter((entry) => entry.isInBand))) {
    listRepeatedLines(slot, minPageCount).forEach((line) => repeatedLines.add(line));
    await yieldIfDue();
  }
  return entriesByPage.map((entries) => selectRunningLines(entries, repeatedLines));
}

// The first page's header names the document, and an annex may be named only in its header.
function isInformativeHeader(line, pageIndex, headersByPage) {
  const text = getLineText(line);
  if (line.cells.some((cell) => PAGE_NUMBER_PATTERN.test(cell.text))) return false;
  if (pageIndex === 0) return true;
  const isNew = !headersByPage[pageIndex - 1].some((previous) => getLineText(previous) === text);
  return isNew && line.cells.length === 1 && Boolean(parseDivision(text)?.isAnnex);
}

/** Resolves to the pages without their running headers, footers, page numbers and catchwords. */
export async function removeRunningLines(pages, yieldIfDue) {
  const headersByPage = await findRunningLines(pages, true, yieldIfDue);
  const footersByPage = await findRunningLines(pages, false, yieldIfDue);
  const bodyPages = [];
  for (const [pageIndex, page] of pages.entries()) {
    const headers = headersByPage[pageIndex].filter(
      (line) => !isInformativeHeader(line, pageIndex, headersByPage),
    );
    const runningLines = new Set([...headers, ...footersByPage[pageIndex]]);
    const isCatchword = (line) =>
      getLineLeft(line) > page.width / 2 && CATCHWORD_PATTERN.test(getLineText(line));
    const isKeptHeader = (line) => pageIndex === 0 && headersByPage[0].includes(line);
    const lines = page.lines
      .filter((line) => !runningLines.has(line) && !isCatchword(line))
      .map((line) => (isKeptHeader(line) ? { ...line, isPageHeader: true } : line));
    // A page's only line is its body, however like the others it looks.
    const isOnlyLine = page.lines.length === 1 && !PAGE_NUMBER_PATTERN.test(getLineText(page.lines[0]));
    bodyPages.push(isOnlyLine ? page : { ...page, lines });
    await yieldIfDue();
  }
  return bodyPages;
}
