import { findHighlights } from '../../../search/highlighting';
import { getPageAtOffset } from '../../../utils/passageBlocks';
import { findHitOffset } from '../search/passageHits';

/**
 * @typedef {object} ReaderTarget A point of the text to bring into view.
 * @property {number} rowIndex
 * @property {number} fraction How far down its row the point is, from 0 to 1.
 * @property {number} [leadRowIndex] The row to show at the top, provided that the point stays in view.
 * @property {number} page
 */

export function createTarget(rows, passage, offset = 0) {
  const firstRowIndex = rows.findIndex((row) => row.passage.id === passage.id);
  const rowIndex = rows.findIndex((row) => row.passage.id === passage.id && row.end >= offset);
  const { start, end } = rows[rowIndex];
  const followsHeading = passage.kind === 'clause' && rows[firstRowIndex - 1]?.type === 'heading';
  return {
    rowIndex,
    fraction: (offset - start) / Math.max(1, end - start),
    leadRowIndex: followsHeading ? firstRowIndex - 1 : firstRowIndex,
    page: getPageAtOffset(passage, offset),
  };
}

/** Targets a passage's best match. With a `page`, only matches that are printed on it count. */
export function createHitTarget(rows, passage, terms, page) {
  const highlights = findHighlights(passage.text, terms).filter(
    ({ start }) => !page || getPageAtOffset(passage, start) === page,
  );
  const pageOffset = passage.pageBreaks?.find((pageBreak) => pageBreak.page === page)?.offset ?? 0;
  const target = createTarget(
    rows,
    passage,
    highlights.length > 0 ? findHitOffset(passage, highlights, terms) : pageOffset,
  );
  return { ...target, page: page ?? target.page };
}

/** Targets the first text on a page or, where that has none, the nearest text. */
export function createPageTarget(rows, page) {
  const row = rows.find(({ passage, end }) => getPageAtOffset(passage, end) >= page) ?? rows.at(-1);
  const pageOffset = row.passage.pageBreaks?.find((pageBreak) => pageBreak.page >= page)?.offset;
  return createTarget(rows, row.passage, row.page >= page ? row.start : (pageOffset ?? row.start));
}

/**
 * Finds, in another version or language, the passage with the same provision id and clause number, else
 * the start of that provision, else the same clause number, since an import's provision ids are its own.
 * Definitions are ordered differently in each language, and are matched by the term that both print.
 */
export function findCounterpart(passages, { provisionId, clauseRef, term }) {
  const clauses = passages.filter((passage) => passage.kind === 'clause');
  const hasProvisionId = (passage) => Boolean(provisionId) && passage.provisionId === provisionId;
  const hasClauseRef = (passage) => Boolean(clauseRef) && passage.clauseRef === clauseRef;
  const definesTerm = ({ text }) =>
    Boolean(term) && (text.startsWith(`${term} (`) || text.includes(`(${term})`));
  return (
    clauses.find((passage) => hasProvisionId(passage) && definesTerm(passage)) ??
    clauses.find((passage) => hasProvisionId(passage) && hasClauseRef(passage)) ??
    clauses.find((passage) => !passage.provisionType && hasClauseRef(passage)) ??
    passages.find(hasProvisionId)
  );
}

/** Where the reader opens: at the passage, counterpart or page of its params, else where it was left. */
export function createOpeningTarget(
  { rows, passages },
  { passageId, counterpart, page },
  terms,
  savedPosition,
) {
  const passage = passages.find(({ id }) => id === passageId);
  if (passage) return createHitTarget(rows, passage, terms, page);
  if (page) return createPageTarget(rows, page);
  const counterpartPassage = counterpart && findCounterpart(passages, counterpart);
  return createTarget(rows, counterpartPassage ?? passages[savedPosition] ?? passages[0]);
}

/** Describes the first provision at or after a row for findCounterpart; a part's heading has no counterpart. */
export function describeProvisionAt(rows, rowIndex) {
  const row = rows.slice(rowIndex).find(({ passage }) => passage.provisionId || passage.clauseRef);
  if (!row) return undefined;
  const { provisionId, clauseRef, text, layout } = row.passage;
  return { provisionId, clauseRef, term: text.slice(0, layout[0].termLength ?? 0) };
}
