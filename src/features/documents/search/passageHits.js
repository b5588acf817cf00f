import { createSnippet, findDensestOffset, findHighlights } from '../../../search/highlighting';
import { containsHan } from '../../../search/normalization';
import { getPageAtOffset } from '../../../utils/passageBlocks';

// About three lines of a result row. A Han character is twice as wide as a letter.
const getSnippetLength = ({ text }) => (containsHan(text.slice(-20)) ? 60 : 120);

const getWordCount = (term) => term.alternatives[0].length;

function findLongestPhrase(text, highlights, terms) {
  const wordCount = Math.max(...terms.map(getWordCount));
  if (wordCount < 2) return undefined;
  const phrases = terms.filter((term) => getWordCount(term) === wordCount);
  return highlights.find(
    ({ start, end }) =>
      end - start >= wordCount && findHighlights(text.slice(start, end), phrases).length > 0,
  );
}

/**
 * The offset of a passage's best match, which its snippet shows and the reader opens at: the longest
 * phrase of `terms`, or else the point where most of them occur together.
 */
export function findHitOffset(passage, highlights, terms) {
  const phrase = findLongestPhrase(passage.text, highlights, terms);
  return phrase?.start ?? findDensestOffset(passage.text, highlights, getSnippetLength(passage) * 0.75);
}

/** Returns a search result: a passage with its snippet, and the page on which the match is printed. */
export function createHit(passage, highlightTerms, headingPage) {
  const highlights = findHighlights(passage.text, highlightTerms);
  const offset = findHitOffset(passage, highlights, highlightTerms);
  return {
    id: passage.id,
    passage,
    highlightTerms,
    snippet: createSnippet(passage.text, highlights, getSnippetLength(passage), offset),
    page: headingPage ?? getPageAtOffset(passage, offset),
  };
}
