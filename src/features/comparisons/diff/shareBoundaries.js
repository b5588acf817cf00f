import { createClause, getClauseTokens } from './clauses';
import { countLineBreaks, joinTokenKeys, listShingles } from './tokens';

const CONTEXT_TOKEN_COUNT = 8;
const AMBIGUOUS = null;

const isUnnumberedText = (clause) => clause?.referenceKey === null && clause.passage.kind === 'clause';

/** Returns the tokens that follow a clause's start, which may run into the next clauses. */
function listOpeningTokens(clauses, clauseIndex) {
  const nextClauses = clauses.slice(clauseIndex, clauseIndex + CONTEXT_TOKEN_COUNT);
  const tokens = nextClauses.flatMap((clause) => getClauseTokens(clause).slice(0, CONTEXT_TOKEN_COUNT));
  return tokens.slice(0, CONTEXT_TOKEN_COUNT);
}

/**
 * Describes each boundary by the text after it, number included. Between two unnumbered passages the
 * text before it serves too, in case the text after it was amended.
 */
async function listBoundaries(clauses, yieldIfDue) {
  const boundaries = [];
  for (const [index, clause] of clauses.entries()) {
    if (index === 0) continue;
    const previousClause = clauses[index - 1];
    const hasPrecedingContext = isUnnumberedText(clause) && isUnnumberedText(previousClause);
    boundaries.push({
      labelLength: clause.labelLength,
      followingText: joinTokenKeys(listOpeningTokens(clauses, index)),
      precedingText: hasPrecedingContext
        ? joinTokenKeys(getClauseTokens(previousClause).slice(-CONTEXT_TOKEN_COUNT))
        : null,
    });
    await yieldIfDue();
  }
  return boundaries;
}

/** Maps each of `contextTexts` that occurs once in `clauses` to its `{clause, tokenIndex}`. */
async function locateContexts(clauses, contextTexts, yieldIfDue) {
  const locations = new Map();
  for (const [clauseIndex, clause] of clauses.entries()) {
    const tokens = getClauseTokens(clause);
    const shingles = listShingles(
      [...tokens, ...listOpeningTokens(clauses, clauseIndex + 1)],
      CONTEXT_TOKEN_COUNT,
    );
    shingles.slice(0, tokens.length).forEach((shingle, tokenIndex) => {
      if (!contextTexts.has(shingle)) return;
      locations.set(shingle, locations.has(shingle) ? AMBIGUOUS : { clause, tokenIndex });
    });
    await yieldIfDue();
  }
  return locations;
}

/** `cuts` maps an offset in the clause's text to the length of the label that starts there. */
function cutClause(clause, cuts) {
  const offsets = [0, ...cuts.keys()].sort((first, second) => first - second);
  let lineIndex = 0;
  return offsets.map((offset, index) => {
    const untrimmedText = clause.text.slice(offset, offsets[index + 1]);
    const text = untrimmedText.trimStart();
    lineIndex += countLineBreaks(untrimmedText);
    return createClause({
      passage: clause.passage,
      referenceKey: clause.referenceKey,
      text,
      layout: clause.layout.slice(lineIndex - countLineBreaks(text), lineIndex + 1),
      labelLength: Math.min(text.length, index === 0 ? clause.labelLength : cuts.get(offset)),
      isContinuation: index > 0,
    });
  });
}

async function applyBoundaries(clauses, otherClauses, yieldIfDue) {
  const boundaries = await listBoundaries(otherClauses, yieldIfDue);
  if (boundaries.length === 0) return clauses;
  const contextTexts = new Set(
    boundaries.flatMap((boundary) => [boundary.followingText, boundary.precedingText]),
  );
  const locations = await locateContexts(clauses, contextTexts, yieldIfDue);
  const cutsByClause = new Map();
  for (const { followingText, precedingText, labelLength } of boundaries) {
    const followingLocation = locations.get(followingText);
    const location = followingLocation ?? locations.get(precedingText);
    if (!location) continue;
    const { clause, tokenIndex } = location;
    const token = getClauseTokens(clause)[tokenIndex + (followingLocation ? 0 : CONTEXT_TOKEN_COUNT)];
    if (!token || token.offset <= clause.labelLength) continue;
    cutsByClause.set(clause, (cutsByClause.get(clause) ?? new Map()).set(token.offset, labelLength));
  }
  return clauses.flatMap((clause) =>
    cutsByClause.has(clause) ? cutClause(clause, cutsByClause.get(clause)) : clause,
  );
}

/**
 * Two PDFs of one text can be split into passages at different points. This cuts each side of a span
 * wherever the other side has a boundary in the same text, so that clauses can then pair one to one.
 */
export async function shareBoundaries({ left, right }, yieldIfDue) {
  return {
    left: await applyBoundaries(left, right, yieldIfDue),
    right: await applyBoundaries(right, left, yieldIfDue),
  };
}
