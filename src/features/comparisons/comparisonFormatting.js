import { COUNTED_TYPES } from '../../constants/redline';
import { formatPassageTitle, formatProvision } from '../../utils/citations';
import { joinDetails } from '../../utils/formatting';

export const SIDES = ['left', 'right'];

// Unchanged paragraphs this near to an amended one are shown with it.
const CONTEXT_PARAGRAPH_COUNT = 1;

export const isChange = (clause) => clause.type !== 'unchanged';

export const isAmendedParagraph = ({ segments }) => segments.some((segment) => segment.type !== 'unchanged');

/** "1 added · 3 changed", or that there are no differences. */
export function formatChangeCounts({ t }, summary) {
  const countTexts = [...COUNTED_TYPES, 'moved', 'renumbered']
    .filter((type) => summary[`${type}Count`] > 0)
    .map((type) => t(`comparisons.counts.${type}`, { clauseCount: summary[`${type}Count`] }));
  return joinDetails(countTexts) || t('comparisons.noDifferences');
}

/** The clause's reference and heading, with its former reference if it was renumbered. */
export function formatClauseTitle(formatter, clause) {
  const previousText =
    clause.previous &&
    formatter.t('comparisons.previously', { reference: formatProvision(formatter, clause.previous) });
  return joinDetails([formatPassageTitle(formatter, clause), previousText]);
}

/** Returns the segments of one version: `side` is "left" or "right". */
export function selectSideSegments(segments, side) {
  const otherType = side === 'left' ? 'added' : 'removed';
  return segments
    .filter((segment) => segment.type !== otherType)
    .map((segment, index) => (index === 0 ? { ...segment, text: segment.text.trimStart() } : segment));
}

/** Keeps a clause's opening and amended paragraphs with their context, and an ellipsis for each other run. */
export function abridgeParagraphs(paragraphs) {
  const isShown = paragraphs.map(
    (paragraph, index) =>
      index === 0 ||
      paragraphs
        .slice(Math.max(0, index - CONTEXT_PARAGRAPH_COUNT), index + CONTEXT_PARAGRAPH_COUNT + 1)
        .some(isAmendedParagraph),
  );
  return paragraphs.flatMap((paragraph, index) => {
    const isOnlyOmission = isShown[index - 1] && (isShown[index + 1] ?? true);
    if (isShown[index] || isOnlyOmission) return paragraph;
    return isShown[index - 1] ? { segments: [{ type: 'unchanged', text: '…' }] } : [];
  });
}

/** Moves the space before an addition or a deletion out of it, so that the space is not marked. */
export function separateLeadingSpaces(segments) {
  return segments.flatMap(({ type, text }) =>
    type !== 'unchanged' && text.startsWith(' ')
      ? [
          { type: 'unchanged', text: ' ' },
          { type, text: text.trimStart() },
        ]
      : { type, text },
  );
}
