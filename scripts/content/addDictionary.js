import { insertRows } from '../../src/database/insertRows';
import { createLocalizedText } from './contentFiles';
import { createTerm } from './glossary/createTerm';
import { insertTerms } from './glossary/insertTerms';
import { readGlossary } from './glossary/readGlossary';
import { createRomanizer } from './glossary/readings';

// Raise the version and the date with each release that changes content/glossary.
const GLOSSARY_SOURCE = {
  id: 'glossary',
  institution: 'Plumbline',
  kind: 'document',
  version: 1,
  sourceDate: '2027-01-11',
};

export async function addDictionary(transaction) {
  const romanizer = createRomanizer();
  const name = createLocalizedText('Plumbline glossary', '準繩詞彙表');
  await insertRows(transaction, 'sources', [{ ...GLOSSARY_SOURCE, name }]);
  await insertTerms(transaction, readGlossary().map((entry) => createTerm(entry, GLOSSARY_SOURCE.id, romanizer)));
}
