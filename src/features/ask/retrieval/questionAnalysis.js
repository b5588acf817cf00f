import { containsHan } from '../../../search/normalization';
import { splitWords } from '../../../search/tokenization';
import { uniqueBy } from '../../../utils/collections';
import { lookUpPhrases } from './retrievalRepository';

/**
 * @typedef {object} QuestionTerm
 * @property {'concept' | 'part' | 'wording'} role A concept is a word or term of the question. A part is a
 *   shorter term inside a concept. A wording is the question's own text, matched only against subjects.
 * @property {string} text As the user wrote it.
 * @property {string[]} phrases Any one matches. The first is the user's own; each is tokens joined by spaces.
 */

const MAX_PHRASE_TOKEN_COUNT = 10;
const MAX_CONCEPT_COUNT = 24;
const NUMBER_WITH_UNIT_PATTERN = /(\d)(mm|cm|m|km|kg|kn|kpa|kw|db|am|pm|hrs?|yrs?|sqm|ft)\b/gi;

// A run is a sequence of tokens that a phrase may span: a comma or the like ends it, and so does a space in Chinese.
function splitIntoRuns(text) {
  const runs = [];
  let previousToken = null;
  for (const { start, end, tokens } of splitWords(text)) {
    const isHan = containsHan(tokens[0]);
    const gap = text.slice(previousToken?.end, start);
    const isBoundary = isHan && previousToken?.isHan ? gap !== '' : /[^\s&/.-]/.test(gap);
    if (!previousToken || isBoundary) runs.push([]);
    runs.at(-1).push(...tokens.map((value) => ({ value, start, end, isHan })));
    previousToken = runs.at(-1).at(-1);
  }
  return runs;
}

function listSpans(text, run) {
  return run.flatMap((firstToken, start) => {
    const spans = [];
    for (let end = start + 1; end <= Math.min(run.length, start + MAX_PHRASE_TOKEN_COUNT); end += 1) {
      const { value, isHan, end: endOffset } = run[end - 1];
      spans.push({
        start,
        end,
        tokenCount: end - start,
        isHan: firstToken.isHan && isHan,
        text: text.slice(firstToken.start, endOffset),
        phrase: spans.length > 0 ? `${spans.at(-1).phrase} ${value}` : value,
      });
    }
    return spans;
  });
}

// Longest match over the whole run, so that one long term is not broken by a short one that starts earlier.
function segmentRun(spans, entries) {
  const bestPaths = [{ score: 0, segments: [] }];
  for (const span of spans) {
    const isKnown = entries.has(span.phrase);
    if (!isKnown && span.tokenCount > 1) continue;
    const { score, segments } = bestPaths[span.start];
    const newScore = score + (isKnown ? span.tokenCount ** 2 : 0);
    if (!bestPaths[span.end] || newScore > bestPaths[span.end].score) {
      bestPaths[span.end] = { score: newScore, segments: [...segments, span] };
    }
  }
  return bestPaths.at(-1).segments;
}

function listRunTerms(spans, entries) {
  const isQuestionWord = (span) => entries.get(span.phrase)?.isQuestionWord;
  const isUnknownHan = (span) => span.isHan && !entries.has(span.phrase);
  const segments = segmentRun(spans, entries).filter((span) => !isQuestionWord(span));
  const findSegment = (index) => segments.find(({ start, end }) => start <= index && index < end);
  const isUnknownHanAt = (index) => Boolean(findSegment(index)) && isUnknownHan(findSegment(index));

  function getRole(span) {
    const { start, end, tokenCount, isHan } = span;
    if (isQuestionWord(span)) return null;
    // Chinese that no dictionary knows is searched as overlapping pairs of characters.
    if (tokenCount === 2 && isUnknownHanAt(start) && isUnknownHanAt(start + 1)) return 'concept';
    if (segments.includes(span)) {
      const isInPair = isUnknownHan(span) && (isUnknownHanAt(start - 1) || isUnknownHanAt(end));
      return isInPair ? 'wording' : 'concept';
    }
    if (!findSegment(start) && !findSegment(end - 1)) return null;
    const isWord = tokenCount === 1 ? !isHan : entries.has(span.phrase);
    if (isWord) return 'part';
    return tokenCount <= 2 ? 'wording' : null;
  }

  return spans.flatMap((span) => {
    const role = getRole(span);
    if (!role) return [];
    const ownWording = { role: 'wording', text: span.text, phrases: [span.phrase] };
    if (role === 'wording') return [ownWording];
    const phrases = [...new Set([span.phrase, ...(entries.get(span.phrase)?.phrases ?? [])])];
    const term = { role, text: span.text, phrases };
    return role === 'concept' && phrases.length > 1 ? [term, ownWording] : [term];
  });
}

/** Returns the QuestionTerms of a question, without its question words. */
export async function analyzeQuestion(database, question) {
  const text = question.normalize('NFKC').replace(NUMBER_WITH_UNIT_PATTERN, '$1 $2');
  const runSpans = splitIntoRuns(text).map((run) => listSpans(text, run));
  const entries = await lookUpPhrases(
    database,
    runSpans.flat().map((span) => span.phrase),
  );
  // Two synonyms in one question are one concept.
  const terms = uniqueBy(
    runSpans.flatMap((spans) => listRunTerms(spans, entries)),
    ({ role, phrases }) => `${role} ${[...phrases].sort()}`,
  );
  const firstExcessConcept = terms.filter((term) => term.role === 'concept')[MAX_CONCEPT_COUNT];
  return firstExcessConcept ? terms.slice(0, terms.indexOf(firstExcessConcept)) : terms;
}
