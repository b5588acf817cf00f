import { getLineLeft } from './lines';

const LOOKAHEAD_CLAUSE_COUNT = 3;
const MAX_NUMBER_STEP = 3;

function parseNumberParts(number) {
  return {
    prefix: /^[A-Z]*/.exec(number)[0],
    parts: number.split('.').map((part) => Number(/\d+/.exec(part)[0])),
  };
}

/** Whether clause `number` can come next after `previousNumber`, as 38F after 38E or 3.1 after 2.7.4. */
function isNextNumber(previousNumber, number) {
  const previous = parseNumberParts(previousNumber.replace(/^\w+[-–]/, ''));
  const { prefix, parts } = parseNumberParts(number);
  if (prefix !== previous.prefix) return false;
  const index = parts.findIndex((part, partIndex) => part !== previous.parts[partIndex]);
  if (index === -1) return parts.length === previous.parts.length && number > previousNumber;
  const step = parts[index] - (previous.parts[index] ?? 0);
  return step > 0 && step <= MAX_NUMBER_STEP && parts.slice(index + 1).every((part) => part <= 1);
}

/** Whether `number` can start a sequence, as 1, 1.1 or B1.1. */
function isFirstNumber(number) {
  return parseNumberParts(number).parts.every((part) => part === 1);
}

function isClauseCandidate({ role, label, text, isTitle }) {
  if (role !== 'text' || label?.type !== 'clause') return false;
  if (label.isDoubtful) return isTitle;
  return label.hasKeyword || /\p{L}/u.test(text.slice(label.length)) || label.text.endsWith('.');
}

// A list inside a clause counts from 1 again: it is indented further, or the clauses are decimal.
function isListItem(element, { clause, listNumber, nextNumbers }) {
  const { number, hasKeyword } = element.label;
  if (!clause || hasKeyword || number.includes('.') || nextNumbers[0]?.startsWith(`${number}.`)) return false;
  const followsClause = isNextNumber(clause.label.number, number);
  if (followsClause && element.isTitle && element.isEmphasized) return false;
  const continuesList = Number(number) === listNumber + 1;
  if (clause.label.number.includes('.') || clause.label.hasKeyword) return continuesList || !followsClause;
  return continuesList && getLineLeft(element.firstLine) > getLineLeft(clause.firstLine) + element.fontSize;
}

function isInSequence(element, { clause, nextNumbers }) {
  const { number, hasKeyword, isDoubtful } = element.label;
  const followsClause = clause !== null && isNextNumber(clause.label.number, number);
  const precedesClause = nextNumbers.some((nextNumber) => isNextNumber(number, nextNumber));
  if (isDoubtful) {
    if (followsClause) return element.isEmphasized || precedesClause;
    if (clause === null && element.isEmphasized) return precedesClause;
    return precedesClause && (isFirstNumber(number) || nextNumbers[0].startsWith(`${number}.`));
  }
  if (clause === null || followsClause || isFirstNumber(number)) return true;
  const interruptsSequence = nextNumbers.length > 0 && isNextNumber(clause.label.number, nextNumbers[0]);
  return !interruptsSequence && (hasKeyword || precedesClause);
}

/**
 * Gives the role "clause" to each Element whose number belongs to the document's sequence. Other numbers
 * are list items, quantities, dates or cross-references.
 */
export async function markClauses(elements, yieldIfDue) {
  const candidates = elements.filter(isClauseCandidate);
  const state = { clause: null, listNumber: 0, nextNumbers: [] };
  let candidateIndex = 0;
  for (const element of elements) {
    if (element !== candidates[candidateIndex]) {
      if (element.role === 'division' || (element.isTitle && element.isLarge)) state.clause = null;
      if (element.isTitle) state.listNumber = 0;
      continue;
    }
    candidateIndex += 1;
    state.nextNumbers = candidates
      .slice(candidateIndex, candidateIndex + LOOKAHEAD_CLAUSE_COUNT)
      .map(({ label }) => label.number);
    if (isListItem(element, state)) {
      state.listNumber = Number(element.label.number);
    } else if (isInSequence(element, state)) {
      element.role = 'clause';
      Object.assign(state, { clause: element, listNumber: 0 });
    }
    await yieldIfDue();
  }
}
