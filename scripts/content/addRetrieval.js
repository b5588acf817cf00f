import { insertRows } from '../../src/database/insertRows';
import { readGlossary } from './glossary/readGlossary';
import { buildConcepts } from './retrieval/buildConcepts';
import { buildSubjects } from './retrieval/buildSubjects';
import { readLexicon } from './retrieval/readLexicon';

export async function addRetrieval(transaction, { legislation }) {
  const { concepts, conceptPhrases } = buildConcepts(readGlossary(), readLexicon());
  await insertRows(transaction, 'concepts', concepts);
  await insertRows(transaction, 'concept_phrases', conceptPhrases);

  const { subjects, indexTexts } = buildSubjects(legislation);
  await insertRows(transaction, 'subjects', subjects);
  await transaction.executeScript('CREATE TABLE subject_index_texts (index_id INTEGER PRIMARY KEY, keyword TEXT)');
  await insertRows(transaction, 'subject_index_texts', indexTexts);
}
