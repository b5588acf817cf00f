import { toPhraseTerm } from '../../../src/search/queryParsing';
import { tokenizeText } from '../../../src/search/tokenization';
import { groupBy } from '../../../src/utils/collections';

function toPhrases(texts) {
  const tokenLists = texts.flatMap((text) => toPhraseTerm(text)?.alternatives ?? []);
  return [...new Set(tokenLists.map((tokens) => tokens.join(' ')))];
}

// Search ignores case, so an abbreviation such as CAR would otherwise capture the ordinary word.
function collectOrdinaryWords(glossary) {
  const lowerCaseWords = glossary.flatMap((term) => `${term.en} ${term.definition}`.match(/\b[a-z]+\b/g));
  return new Set(tokenizeText([...new Set(lowerCaseWords)].join(' ')));
}

function listGlossaryGroups(glossary, lexiconGroups) {
  const ordinaryWords = collectOrdinaryWords(glossary);
  const lexiconEntries = groupBy(
    lexiconGroups.flatMap((group) => group.synonyms.map((phrase) => ({ phrase, group }))),
    (entry) => entry.phrase,
  );
  return glossary.map(({ en, zh, abbreviations = [], synonyms = [], zhSynonyms = [], site = [], mainland = [] }) => ({
    synonyms: [
      ...toPhrases([en, zh, ...synonyms, ...zhSynonyms, ...site, ...mainland]),
      ...toPhrases(abbreviations).filter((phrase) => !ordinaryWords.has(phrase)),
    ],
    // Every alias of a term inherits what the lexicon says about its headword.
    broaderPhrases: (lexiconEntries.get(toPhrases([en])[0]) ?? []).flatMap(({ group }) => [
      ...group.synonyms,
      ...group.broaderPhrases,
    ]),
  }));
}

/** Returns the rows of `concepts` and `concept_phrases`. A phrase may belong to several concepts. */
export function buildConcepts(glossary, { wordGroups, questionWords }) {
  const questionPhrases = new Set(toPhrases(questionWords));
  const lexiconGroups = wordGroups.map(({ synonyms, broaderPhrases }) => ({
    synonyms: toPhrases(synonyms),
    broaderPhrases: toPhrases(broaderPhrases),
  }));
  const groups = [...lexiconGroups, ...listGlossaryGroups(glossary, lexiconGroups)];

  // A lone Han character is recognised in a question, but occurs in too many other words to be searched for.
  const isSearchable = (phrase) => !questionPhrases.has(phrase) && !/^\p{Script=Han}$/u.test(phrase);
  const concepts = groups.map(({ synonyms, broaderPhrases }, id) => ({
    id,
    phrases: [...new Set([...synonyms, ...broaderPhrases])].filter(isSearchable),
  }));

  const memberships = groups.flatMap(({ synonyms }, id) => synonyms.map((phrase) => ({ phrase, id })));
  const termPhrases = [...groupBy(memberships, (membership) => membership.phrase)]
    .filter(([phrase]) => !questionPhrases.has(phrase))
    .map(([phrase, members]) => ({ phrase, conceptIds: members.map(({ id }) => id), isQuestionWord: false }));
  const ignoredPhrases = [...questionPhrases].map((phrase) => ({ phrase, conceptIds: [], isQuestionWord: true }));
  return { concepts, conceptPhrases: [...termPhrases, ...ignoredPhrases] };
}
