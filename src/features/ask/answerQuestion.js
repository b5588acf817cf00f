import { createSnippet, findHighlights, sliceHighlights } from '../../search/highlighting';
import { containsHan } from '../../search/normalization';
import { toIndexText } from '../../search/tokenization';
import { getPageAtOffset } from '../../utils/passageBlocks';
import { uniqueBy } from '../../utils/collections';
import { toQueryTerm } from './retrieval/retrievalRepository';
import { retrievePassages } from './retrieval/retrievePassages';

const ENGLISH_EXCERPT_LENGTH = 170;
const CHINESE_EXCERPT_LENGTH = 80;
// The best passage is the one that is read, so its excerpt should reach the figure or condition.
const BEST_EXCERPT_LENGTH_FACTOR = 2;
// A common word inside a longer term, such as "work" in "working platform", is not worth highlighting.
const MIN_HIGHLIGHTED_PART_WEIGHT = 1.2;
const MAX_EXPANSION_COUNT = 6;
const MAX_SEARCH_WORD_COUNT = 2;
// A full stop after an abbreviation, or after the item number that starts a line, ends no sentence.
const SENTENCE_END_PATTERN =
  /[。！？]\s*|(?<=[a-z)]{2}|\d)(?<!\b(?:Cap|No|reg|ss)|^\d{1,3})[.!?]\s+(?=[A-Z(])/gm;
// Legislation writes "1 150", which is misread when the line wraps at the space.
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d) (?=\d{3}\b)/g;

// Keeps the terms that occur in the text, each with only the phrases that do.
function selectOccurringTerms(text, terms) {
  const indexText = ` ${toIndexText(text)} `;
  return terms
    .map((term) => ({ ...term, phrases: term.phrases.filter((phrase) => indexText.includes(` ${phrase} `)) }))
    .filter((term) => term.phrases.length > 0);
}

function findBestSentence(text, terms) {
  const starts = [
    0,
    ...Array.from(text.matchAll(SENTENCE_END_PATTERN), (match) => match.index + match[0].length),
  ];
  const sentences = starts.map((start, index) => ({ start, end: starts[index + 1] ?? text.length }));
  if (sentences.length === 1) return sentences[0];
  const scores = sentences.map(({ start, end }) =>
    selectOccurringTerms(text.slice(start, end), terms).reduce((sum, term) => sum + term.weight, 0),
  );
  return sentences[scores.indexOf(Math.max(...scores))];
}

function addExcerpt(passage, terms, lengthFactor) {
  const { text } = passage;
  const occurringTerms = selectOccurringTerms(text, terms);
  const highlightTerms = occurringTerms.map(toQueryTerm);
  const highlights = findHighlights(text, highlightTerms);
  const { start, end } = findBestSentence(text, occurringTerms);
  const maxLength = passage.language === 'en' ? ENGLISH_EXCERPT_LENGTH : CHINESE_EXCERPT_LENGTH;
  const excerpt = createSnippet(
    text.slice(start, end).trimEnd(),
    sliceHighlights(highlights, start, end),
    maxLength * lengthFactor,
  );
  return {
    ...passage,
    highlightTerms,
    highlights,
    excerpt: { ...excerpt, text: excerpt.text.replace(THOUSANDS_SEPARATOR_PATTERN, '\u00a0') },
    excerptPage: getPageAtOffset(passage, start),
  };
}

// A concept's expansion is the wording by which the best passage that has the concept matched it.
function findExpansion(concept, passageTexts) {
  for (const { text, indexText } of passageTexts) {
    const phrase = concept.phrases.find((candidate) => indexText.includes(` ${candidate} `));
    if (phrase === concept.phrases[0]) return [];
    const [range] = phrase ? findHighlights(text, [toQueryTerm({ phrases: [phrase] })]) : [];
    if (range)
      return [
        { from: concept.text, to: text.slice(range.start, range.end).replace(/\s+/g, ' ').toLowerCase() },
      ];
  }
  return [];
}

function listExpansions(concepts, passages) {
  const passageTexts = passages.map((passage) => {
    const text = `${passage.text}\n${passage.heading ?? ''}`;
    return { text, indexText: ` ${toIndexText(text)} ` };
  });
  const expansions = concepts.flatMap((concept) => findExpansion(concept, passageTexts));
  return uniqueBy(expansions, (expansion) => expansion.to).slice(0, MAX_EXPANSION_COUNT);
}

// Document search requires every word, so it is offered only the question's rarest ones.
function createSearchText(concepts) {
  const rarestConcepts = [...concepts]
    .sort((left, right) => right.weight - left.weight)
    .slice(0, MAX_SEARCH_WORD_COUNT);
  return concepts
    .filter((concept) => rarestConcepts.includes(concept))
    .map((concept) => concept.text)
    .join(' ');
}

/** Retrieves the passages, and adds what the screen shows: excerpts, and the words that were also searched. */
export async function answerQuestion(database, question, projectId) {
  const { passages, terms, hasEvidence, hasDocuments } = await retrievePassages(
    database,
    question,
    projectId,
  );
  const concepts = terms.filter((term) => term.role === 'concept');
  const shownTerms = terms
    .filter(
      ({ role, weight }) => role === 'concept' || (role === 'part' && weight >= MIN_HIGHLIGHTED_PART_WEIGHT),
    )
    .map((term) => ({
      ...term,
      phrases: term.phrases.filter((phrase) => phrase.length > 1 || !containsHan(phrase)),
    }));
  return {
    hasEvidence,
    hasDocuments,
    passages: passages.map((passage, index) =>
      addExcerpt(passage, shownTerms, index === 0 && hasEvidence ? BEST_EXCERPT_LENGTH_FACTOR : 1),
    ),
    expansions: listExpansions(concepts, passages),
    searchText: createSearchText(concepts) || question,
  };
}
