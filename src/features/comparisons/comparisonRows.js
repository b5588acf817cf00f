import { abridgeParagraphs, isChange } from './comparisonFormatting';

/**
 * Flattens a diff into the rows of a list: a "title" for each change, a "paragraph" for each of its
 * paragraphs, and, unless `isFullText`, one "omission" for each run of unchanged clauses. A row's
 * `changeIndex` is that of the last change at or above it, or -1.
 */
export function buildComparisonRows(diff, isFullText) {
  const rows = [];
  let changeIndex = -1;
  diff.forEach((clause, clauseIndex) => {
    if (isChange(clause)) {
      changeIndex += 1;
      rows.push({ id: `${clauseIndex}`, type: 'title', changeIndex, clause });
    } else if (!isFullText) {
      if (rows.at(-1)?.type !== 'omission') {
        rows.push({
          id: `${clauseIndex}`,
          type: 'omission',
          changeIndex,
          clauseCount: 0,
          renumberedCount: 0,
        });
      }
      rows.at(-1).clauseCount += 1;
      rows.at(-1).renumberedCount += clause.previous ? 1 : 0;
      return;
    }
    const paragraphs = isFullText ? clause.paragraphs : abridgeParagraphs(clause.paragraphs);
    paragraphs.forEach((paragraph, index) => {
      const isLast = index === paragraphs.length - 1;
      rows.push({ id: `${clauseIndex}:${index}`, type: 'paragraph', changeIndex, clause, paragraph, isLast });
    });
  });
  return rows;
}
