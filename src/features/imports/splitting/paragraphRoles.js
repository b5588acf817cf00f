import { isFirstNumber, isNextNumber, parseDivision, parseLabel } from './labels';
import { endsSentence, getLineLeft, startsInLowerCase } from './lines';
import { getParagraphText, isRow } from './paragraphs';

/**
 * @typedef {object} Element A Paragraph with its role in the document.
 * @property {'contents' | 'division' | 'clause' | 'heading' | 'row' | 'text'} role
 * @property {string} text The whole text, with its label.
 * @property {boolean} isTitle Whether the text after the label reads as a title, not as a sentence.
 */

const MAX_TITLE_LENGTH = 160;
const MAX_PLAIN_TITLE_WIDTH = 28;
const LOOKAHEAD_CLAUSE_COUNT = 3;

function isTitle(paragraph, text, style) {
  const title = text.slice(paragraph.label?.length ?? 0);
  if (title.length > MAX_TITLE_LENGTH || paragraph.lineCount > 3) return false;
  if (!/\p{L}{2}/u.test(title) || startsInLowerCase(title) || /^[(（]|[,，、]$|[，。]/.test(title))
    return false;
  if (paragraph.isEmphasized || paragraph.fontSize > style.fontSize * 1.12) return !/[;:；：—]$/.test(title);
  const { left, right } = paragraph.cells[0];
  const isShort = paragraph.lineCount === 1 && right - left < paragraph.fontSize * MAX_PLAIN_TITLE_WIDTH;
  return isShort && !endsSentence(title) && !/ (?:and|or|-)$/.test(title);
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
  const text = getParagraphText(paragraph);
  const element = { ...paragraph, text, role: 'text', isTitle: false };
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

function isClauseCandidate({ role, label, text, isTitle: hasTitle }) {
  if (role !== 'text' || label?.type !== 'clause') return false;
  if (label.isDoubtful) return hasTitle;
  return label.hasKeyword || /\p{L}/u.test(text.slice(label.length)) || label.text.endsWith('.');
}

// A list inside a clause counts from 1 again: it is indented further, or the clauses are decimal.
function isListItem(element, clause, listNumber, nextNumbers) {
  const { number, hasKeyword } = element.label;
  if (!clause || hasKeyword || Number(number) !== listNumber + 1) return false;
  if (nextNumbers[0]?.startsWith(`${number}.`)) return false;
  const isIndented = getLineLeft(element.firstLine) > getLineLeft(clause.firstLine) + element.fontSize;
  const isDecimalClause = clause.label.number.includes('.') || clause.label.hasKeyword;
  const resumesClauses = element.isTitle && element.isEmphasized && isNextNumber(clause.label.number, number);
  return (isIndented || isDecimalClause) && !resumesClauses;
}

// A number is a clause's if it belongs to a sequence. Others are quantities, dates or cross-references.
function markClauses(elements) {
  const candidates = elements.filter(isClauseCandidate);
  let [clause, listNumber, candidateIndex] = [null, 0, 0];
  for (const element of elements) {
    if (element.division?.isAnnex) clause = null;
    if (element !== candidates[candidateIndex]) {
      if (element.role === 'division' || element.isTitle) listNumber = 0;
      continue;
    }
    candidateIndex += 1;
    const { number, hasKeyword, isDoubtful } = element.label;
    const nextNumbers = candidates
      .slice(candidateIndex, candidateIndex + LOOKAHEAD_CLAUSE_COUNT)
      .map(({ label }) => label.number);
    if (isListItem(element, clause, listNumber, nextNumbers)) {
      listNumber += 1;
      continue;
    }
    const followsClause = clause !== null && isNextNumber(clause.label.number, number);
    const precedesClause = nextNumbers.some((nextNumber) => isNextNumber(number, nextNumber));
    const isInSequence = isDoubtful
      ? (followsClause && element.isEmphasized) ||
        (precedesClause &&
          (followsClause || isFirstNumber(number) || nextNumbers[0].startsWith(`${number}.`)))
      : hasKeyword || followsClause || precedesClause || clause === null || isFirstNumber(number);
    if (isInSequence) {
      element.role = 'clause';
      [clause, listNumber] = [element, 0];
    }
  }
}

// A title is a heading if it introduces something. The labels of a figure do not.
function markHeadings(elements, style) {
  for (let index = elements.length - 2; index >= 0; index -= 1) {
    const [element, next] = [elements[index], elements[index + 1]];
    if (element.role !== 'text' || !element.isTitle || element.label) continue;
    const standsOut = element.isEmphasized || element.fontSize > style.fontSize * 1.12;
    const precedesProse =
      next.role === 'text' && !next.isTitle && (next.lineCount > 1 || endsSentence(next.text));
    const precedesHeading = next.role === 'heading' || next.role === 'row';
    const isLegible = element.fontSize >= style.fontSize * 0.9;
    const followsSentence = index === 0 || endsSentence(elements[index - 1].text);
    const introducesText = standsOut
      ? next.role === 'clause' || precedesProse || precedesHeading
      : next.role === 'clause' && followsSentence;
    if (isLegible && introducesText) element.role = 'heading';
  }
}

/** Resolves to the Elements of a document's Paragraphs. */
export async function assignRoles(paragraphs, style, yieldIfDue) {
  const elements = [];
  for (const paragraph of paragraphs) {
    elements.push(...splitParallelText(paragraph).map((part) => createElement(part, style)));
    await yieldIfDue();
  }
  markClauses(elements);
  await yieldIfDue();
  markHeadings(elements, style);
  return elements;
}
