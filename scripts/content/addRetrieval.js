import { insertRows } from '../../src/database/insertRows';
import { uniqueBy } from '../../src/utils/collections';
import { readGlossary } from './glossary/readGlossary';
import { buildConcepts } from './retrieval/buildConcepts';
import { buildSubjects } from './retrieval/buildSubjects';
import { readLexicon } from './retrieval/readLexicon';

// A statutory definition gives its term in both languages.
function listDefinedTermGroups(legislation) {
  const termPairs = legislation
    .flatMap((version) => version.passages.map((passage) => passage.definedTerms))
    .filter((terms) => terms?.length === 2);
  return uniqueBy(termPairs, (terms) => [...terms].sort().join()).map((synonyms) => ({ synonyms, broaderPhrases: [] }));
}

// One group per form, because the other forms in a text are references to the provision, not the provision.
function listCitationGroups(subjects) {
  const citations = uniqueBy(subjects.flatMap((subject) => subject.citation ?? []), (citation) => citation.keyword);
  return citations.flatMap(({ keyword, forms }) => forms.map((form) => ({ synonyms: [form], broaderPhrases: [keyword] })));
}

export async function addRetrieval(transaction, { legislation }) {
  const { subjects, indexTexts } = buildSubjects(legislation);
  await insertRows(transaction, 'subjects', subjects);
  await transaction.executeScript('CREATE TABLE subject_index_texts (index_id INTEGER PRIMARY KEY, keyword TEXT)');
  await insertRows(transaction, 'subject_index_texts', indexTexts);

  const { wordGroups, questionWords } = readLexicon();
  const { concepts, conceptPhrases } = buildConcepts(readGlossary(), {
    wordGroups: [...wordGroups, ...listDefinedTermGroups(legislation), ...listCitationGroups(subjects)],
    questionWords,
  });
  await insertRows(transaction, 'concepts', concepts);
  await insertRows(transaction, 'concept_phrases', conceptPhrases);
}
