import { createTimeSlicer } from '../../../utils/timeSlicing';
import { alignClauses } from './alignClauses';
import { buildClauses, getBodyTokens, getClauseTokens, getReferenceKey } from './clauses';
import { diffTokens } from './diffTokens';
import { createRedlineParagraphs, createUniformParagraphs } from './paragraphs';
import { joinTokenKeys } from './tokens';
import { differsOnlyInCellWrapping } from './wrappedCells';

/**
 * @typedef {object} ComparedClause One element of a comparison's frozen diff. It also has the
 *   `clauseRef`, `scheduleNumber`, `provisionType`, `heading` and `page` that citations.js formats.
 * @property {'added' | 'removed' | 'changed' | 'moved' | 'unchanged'} type
 * @property {string} passageId In the left version if the clause was removed, else in the right.
 * @property {{clauseRef, scheduleNumber, provisionType}} [previous] The reference before renumbering.
 * @property {import('./paragraphs').Paragraph[]} paragraphs
 */

// The share of the progress bar that alignment takes.
const ALIGNMENT_PROGRESS = 0.6;

const pickReference = ({ clauseRef, scheduleNumber, provisionType }) => ({
  clauseRef,
  scheduleNumber,
  provisionType,
});

function locateClause({ left, right }) {
  const isLocatedByLeft = !right || (right.isContinuation && left?.referenceKey && !left.isContinuation);
  const { passage } = right ?? left;
  const citedPassage = isLocatedByLeft ? left.passage : passage;
  const isRenumbered =
    [left, right].every((clause) => clause?.passage.clauseRef && !clause.isContinuation) &&
    left.referenceKey !== right.referenceKey;
  return {
    ...pickReference(citedPassage),
    heading: citedPassage.heading,
    page: passage.page,
    passageId: passage.id,
    ...(isRenumbered && { previous: pickReference(left.passage) }),
  };
}

function createLabelSpan(leftClause, rightClause) {
  const [left, right] = [leftClause, rightClause].map((clause) =>
    getClauseTokens(clause).filter((token) => token.offset < clause.labelLength),
  );
  return { left, right, isMatched: joinTokenKeys(left) === joinTokenKeys(right) };
}

async function compareClausePair({ left, right, isMoved }, yieldIfDue) {
  if (!left) return { type: 'added', paragraphs: createUniformParagraphs(right, 'added') };
  if (!right) return { type: 'removed', paragraphs: createUniformParagraphs(left, 'removed') };
  const unchangedType = isMoved ? 'moved' : 'unchanged';
  if (left.text === right.text || differsOnlyInCellWrapping(left, right))
    return { type: unchangedType, paragraphs: createUniformParagraphs(right, 'unchanged') };
  const bodySpans = await diffTokens(getBodyTokens(left), getBodyTokens(right), yieldIfDue);
  const isChanged = left.key !== right.key && bodySpans.some((span) => !span.isMatched);
  return {
    type: isChanged ? 'changed' : unchangedType,
    paragraphs: createRedlineParagraphs([createLabelSpan(left, right), ...bodySpans]),
  };
}

function isSameProvision(firstClause, secondClause) {
  const referenceKey = getReferenceKey(firstClause);
  if (referenceKey !== getReferenceKey(secondClause)) return false;
  if (referenceKey === null)
    return firstClause.type === secondClause.type && firstClause.passageId === secondClause.passageId;
  // A removed clause has its old number, which a renumbered neighbour may since have taken.
  const parts = [firstClause, secondClause];
  return !(parts.some((part) => part.type === 'removed') && parts.some((part) => part.previous));
}

/** A heading belongs to the clause under it, and the parts of a clause that was cut belong together. */
function appendClause(clauses, clause) {
  const lastClause = clauses.at(-1);
  const isSameType = lastClause?.type === clause.type;
  const isOwnHeading = isSameType && lastClause.paragraphs.every((paragraph) => paragraph.isHeading);
  const isSameClause = lastClause !== undefined && isSameProvision(lastClause, clause);
  if (!isOwnHeading && !isSameClause) {
    clauses.push(clause);
    return;
  }
  clauses[clauses.length - 1] = {
    ...(isSameClause ? lastClause : clause),
    type: isSameType ? clause.type : 'changed',
    paragraphs: lastClause.paragraphs.concat(clause.paragraphs),
  };
}

/**
 * Compares the passages of two versions, in slices that leave the screen responsive.
 *
 * @param {{signal?: AbortSignal, onProgress?: (progress: number) => void}} [options]
 * @returns {Promise<ComparedClause[]>} The whole text, in the order of the right version.
 */
export async function comparePassages(leftPassages, rightPassages, { signal, onProgress = () => {} } = {}) {
  const yieldIfDue = createTimeSlicer(signal);
  const pairs = await alignClauses(
    await buildClauses(leftPassages, yieldIfDue),
    await buildClauses(rightPassages, yieldIfDue),
    { yieldIfDue, onProgress: (progress) => onProgress(progress * ALIGNMENT_PROGRESS) },
  );
  const clauses = [];
  for (const [index, pair] of pairs.entries()) {
    appendClause(clauses, { ...locateClause(pair), ...(await compareClausePair(pair, yieldIfDue)) });
    onProgress(ALIGNMENT_PROGRESS + ((1 - ALIGNMENT_PROGRESS) * (index + 1)) / pairs.length);
    await yieldIfDue();
  }
  return clauses;
}
