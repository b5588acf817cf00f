import { createSnippet, findDensestOffset, findHighlights } from '../../../search/highlighting';
import { containsHan } from '../../../search/normalization';
import { getPageAtOffset } from '../../../utils/passageBlocks';

// About three lines of a result row. A Han character is twice as wide as a letter.
const getSnippetLength = ({ text }) => (containsHan(text.slice(-20)) ? 60 : 120);

/** The offset of the match that a passage's snippet shows, which is where the reader opens. */
export function findHitOffset(passage, highlights) {
  return findDensestOffset(passage.text, highlights, getSnippetLength(passage) * 0.75);
}

/** Returns a search result: a passage with its snippet, and the page on which the match is printed. */
export function createHit(passage, highlightTerms, headingPage) {
  const highlights = findHighlights(passage.text, highlightTerms);
  return {
    id: passage.id,
    passage,
    highlightTerms,
    snippet: createSnippet(passage.text, highlights, getSnippetLength(passage)),
    page: headingPage ?? getPageAtOffset(passage, findHitOffset(passage, highlights)),
  };
}
