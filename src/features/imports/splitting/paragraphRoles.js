import { markClauses } from './clauseSequence';
import { parseDivision, parseLabel } from './labels';
import { endsSentence, isRow, startsInLowerCase } from './lines';

/**
 * @typedef {object} Element A Paragraph with its role in the document.
 * @property {'contents' | 'division' | 'clause' | 'heading' | 'caption' | 'row' | 'text'} role
 * @property {string} text The whole text, with its label.
 * @property {boolean} isTitle Whether the text after the label reads as a title, not as a sentence.
 */

const MAX_TITLE_LENGTH = 160;
const MAX_PLAIN_TITLE_WIDTH = 30;
const MAX_BRIEF_TITLE_WIDTH = 8;
const CAPTION_PATTERN = /^(?:Table|Figure|Diagram|[表圖图]) ?[A-Z]?\d/;

const isLarge = ({ fontSize }, style) => fontSize > style.fontSize * 1.12;

function isTitle(paragraph, text, style) {
  const title = text.slice(paragraph.label?.length ?? 0).replace(/,? etc\.$/, '');
  if (title.length > MAX_TITLE_LENGTH || paragraph.lineCount > 3) return false;
  if (!/\p{L}{2}/u.test(title) || startsInLowerCase(title) || /^[(（[]|[,、-]$|[，。]/.test(title))
    return false;
  if (paragraph.isEmphasized || isLarge(paragraph, style)) return !/[;:；：—－]$/.test(title);
  const { left, right } = paragraph.cells[0];
  const isShort = paragraph.lineCount === 1 && right - left < paragraph.fontSize * MAX_PLAIN_TITLE_WIDTH;
  return isShort && !endsSentence(title) && !/ (?:and|or)$/.test(title);
}

// Translations printed side by side repeat the clause number. They are clauses, not a table.
function splitParallelText(paragraph) {
  const { cells, label } = paragraph;
  const secondLabel = cells.length === 2 && label?.type === 'clause' && parseLabel(cells[1].text);
  if (!secondLabel || secondLabel.number !== label.number) return [paragraph];
  return [
    { ...paragraph, cells: [cells[0]], footnotes: [] },
    { ...paragraph, cells: [cells[1]], label: null },
  ];
}

function createElement(paragraph, style) {
  const text = paragraph.cells.map((cell) => cell.text).join('\t');
  const element = { ...paragraph, text, role: 'text', isTitle: false, isLarge: isLarge(paragraph, style) };
  if (paragraph.isContents) return { ...element, role: 'contents' };
  const division = parseDivision(paragraph.cells[0].text);
  const isDivisionTitle = text.length <= MAX_TITLE_LENGTH && !/[，。；;,]$|[a-z]\.$|[，。]/.test(text);
  if (
    division &&
    isDivisionTitle &&
    (!isRow(paragraph) || (paragraph.cells.length === 2 && (paragraph.isEmphasized || division.isAnnex)))
  ) {
    return { ...element, role: 'division', division, text: text.replace('\t', ' '), label: null };
  }
  if (isRow(paragraph)) return { ...element, role: 'row' };
  return { ...element, isTitle: isTitle(paragraph, text, style) };
}

// "Clause B5.2" on a line of its own labels the paragraph or the title below it.
function mergeLoneLabels(elements) {
  const mergedElements = [];
  for (const element of elements) {
    const previous = mergedElements.at(-1);
    const isLoneLabel = previous?.role === 'clause' && previous.text.length <= previous.label.length;
    if (!isLoneLabel || element.role !== 'text' || element.label) {
      mergedElements.push(element);
      continue;
    }
    const label = { ...previous.label, length: previous.text.length + 1 };
    mergedElements[mergedElements.length - 1] = {
      ...element,
      role: 'clause',
      label,
      isTitle: element.isTitle && (element.isEmphasized || !label.number.includes('.')),
      text: `${previous.text} ${element.text}`,
      pageBreaks: element.pageBreaks.map(({ offset, page }) => ({ offset: offset + label.length, page })),
      footnotes: [...previous.footnotes, ...element.footnotes],
    };
  }
  return mergedElements;
}

// A title is a heading if it introduces text. The labels of a figure and the cells of a table do not.
function isHeading(elements, index, style) {
  const [previous, element, next, afterNext] = [-1, 0, 1, 2].map((offset) => elements[index + offset]);
  if (element.fontSize < style.fontSize * 0.9) return false;
  if (previous?.role === 'division' && previous.text === previous.division.name) return true;
  if (element.label) {
    // Chinese papers number their headings （一）, （二）. Any other item is taken for a heading only if emphasised.
    return next.role === 'clause' && (element.isEmphasized || /\p{Script=Han}/u.test(element.label.text));
  }
  if (!element.isEmphasized && !element.isLarge) {
    const { left, right } = element.cells[0];
    const isBrief = right - left < element.fontSize * MAX_BRIEF_TITLE_WIDTH;
    const precedesSubheading = next.role === 'heading' && afterNext.role === 'clause';
    const precedesParagraph = next.role === 'text' && !next.label && next.lineCount > 2;
    if (isBrief && (precedesSubheading || precedesParagraph)) return true;
    return next.role === 'clause' && (!previous || endsSentence(previous.text));
  }
  if (next.role === 'heading') return afterNext.role !== 'heading';
  const precedesProse =
    next.role === 'text' && !next.isTitle && (next.lineCount > 1 || endsSentence(next.text));
  return next.role === 'clause' || precedesProse;
}

// From the end, because a heading may introduce another.
function markHeadings(elements, style) {
  for (let index = elements.length - 2; index >= 0; index -= 1) {
    const element = elements[index];
    if (element.role !== 'text' || !element.isTitle || element.label?.type === 'bullet') continue;
    if (CAPTION_PATTERN.test(element.text)) element.role = 'caption';
    else if (isHeading(elements, index, style)) element.role = 'heading';
  }
}

/** Resolves to the Elements of a document's Paragraphs. */
export async function assignRoles(paragraphs, style, yieldIfDue) {
  const elements = [];
  for (const paragraph of paragraphs) {
    elements.push(...splitParallelText(paragraph).map((part) => createElement(part, style)));
    await yieldIfDue();
  }
  await markClauses(elements, yieldIfDue);
  const mergedElements = mergeLoneLabels(elements);
  await yieldIfDue();
  markHeadings(mergedElements, style);
  return mergedElements;
}
