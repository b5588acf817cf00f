import { CONTENTS_PROVISION_ID } from '../../../constants/provisions';
import { toComparisonKey, tokenizeClause } from './tokens';

/**
 * @typedef {object} Clause The unit of alignment: the consecutive passages that have one reference, or
 *   one unnumbered paragraph with its list.
 * @property {object} passage The first passage, which locates the clause.
 * @property {string | null} referenceKey
 * @property {string} text
 * @property {object[]} layout
 * @property {number} labelLength Of the clause's own number at the start of `text`.
 * @property {string} key The text after that number, so that a renumbered clause keeps its key.
 * @property {boolean} [isContinuation] Whether it was cut from the clause before it.
 */

const NUMBER_PREFIX_PATTERN = /^(?:(?:clause|section|article|paragraph|regulation)\s+|第\s*)/i;
const NUMBER_SUFFIX_PATTERN = /^\s?[條条.、)]?/;

/** Null for text that has no reference. */
export function getReferenceKey({ scheduleNumber, clauseRef }) {
  const isInSchedule = typeof scheduleNumber === 'string';
  if (!isInSchedule) return clauseRef ?? null;
  return `schedule ${scheduleNumber} ${clauseRef ?? ''}`;
}

// A heading has its number in its text, whereas a paragraph has it as a label.
function measureLabel({ text, layout, clauseRef }) {
  if (!clauseRef) return 0;
  if (layout[0].labelLength) return layout[0].labelLength;
  const prefixLength = NUMBER_PREFIX_PATTERN.exec(text)?.[0].length ?? 0;
  if (!text.startsWith(clauseRef, prefixLength)) return 0;
  const numberEnd = prefixLength + clauseRef.length;
  const label = text.slice(0, numberEnd) + NUMBER_SUFFIX_PATTERN.exec(text.slice(numberEnd))[0];
  return label.trimEnd().length;
}

export function createClause(fields) {
  return { ...fields, key: toComparisonKey(fields.text.slice(fields.labelLength)) };
}

/** Tokenises on first use, because most clauses are matched by their key alone. */
export function getClauseTokens(clause) {
  clause.tokens ??= tokenizeClause(clause);
  return clause.tokens;
}

export function getBodyTokens(clause) {
  return getClauseTokens(clause).filter((token) => token.offset >= clause.labelLength);
}

// The page numbers of a table of contents, and the date in a running header, change with every issue.
function isComparable({ text, layout, provisionId }) {
  return (
    text.trim() !== '' && provisionId !== CONTENTS_PROVISION_ID && !layout.every((line) => line.isPageHeader)
  );
}

// Where an unnumbered passage ends depends on its length, so its paragraphs are compared one by one.
function splitUnnumberedPassage(passage) {
  if (getReferenceKey(passage) !== null) return [passage];
  const parts = [];
  passage.text.split('\n').forEach((line, index) => {
    const { indent = 0, type = 'paragraph' } = passage.layout[index];
    const isParagraph = indent === 0 && type === 'paragraph' && line.trim() !== '';
    const startsPart = index === 0 || isParagraph || passage.layout[index - 1].isPageHeader;
    if (startsPart) parts.push({ ...passage, text: line, layout: [] });
    else parts.at(-1).text += `\n${line}`;
    parts.at(-1).layout.push(passage.layout[index]);
  });
  return parts;
}

function groupPassages(passages) {
  const groups = [];
  for (const passage of passages) {
    const referenceKey = getReferenceKey(passage);
    const group = groups.at(-1);
    const continuesGroup =
      referenceKey !== null &&
      referenceKey === group?.referenceKey &&
      passage.kind === group.passages[0].kind;
    if (continuesGroup) group.passages.push(passage);
    else groups.push({ referenceKey, passages: [passage] });
  }
  return groups;
}

/** @returns {Promise<Clause[]>} */
export async function buildClauses(passages, yieldIfDue) {
  const clauses = [];
  for (const group of groupPassages(passages.flatMap(splitUnnumberedPassage).filter(isComparable))) {
    const [passage] = group.passages;
    clauses.push(
      createClause({
        passage,
        referenceKey: group.referenceKey,
        text: group.passages.map(({ text }) => text).join('\n'),
        layout: group.passages.flatMap(({ layout }) => layout),
        labelLength: measureLabel(passage),
      }),
    );
    await yieldIfDue();
  }
  return clauses;
}
