import { insertRows } from '../../src/database/insertRows';
import { toBaseKey } from '../../src/features/dictionary/termKeys';
import { findTermsInText } from '../../src/features/dictionary/termMatching';
import { LEGISLATION_SOURCE_ID } from './addLegislation';
import { createLocalizedText, readContentYaml } from './contentFiles';
import { createTerm } from './glossary/createTerm';
import { insertTerms } from './glossary/insertTerms';
import { readGlossary } from './glossary/readGlossary';
import { createRomanizer } from './glossary/readings';
import { createStatutoryEntries, linkDefinitions, listStatutoryDefinitions } from './glossary/statutoryTerms';

// Raise the version and the date with each release that changes content/glossary.
const GLOSSARY_SOURCE = {
  id: 'glossary',
  institution: 'Plumbline',
  kind: 'document',
  version: 1,
  sourceDate: '2027-01-11',
};

const MAX_RELATED_TERM_COUNT = 4;

// An entry from the legislation is related to the most specific terms that its definition uses.
async function linkStatutoryEntry(transaction, { id, statutoryText }) {
  const relatedIds = (await findTermsInText(transaction, statutoryText))
    .filter((term) => term.id !== id && toBaseKey(term.matchedText) === toBaseKey(term.en))
    .sort((left, right) => right.en.length - left.en.length)
    .slice(0, MAX_RELATED_TERM_COUNT)
    .map((term) => term.id);
  await transaction.runStatement('UPDATE terms SET related_ids_json = ? WHERE id = ?', [JSON.stringify(relatedIds), id]);
}

export async function addDictionary(transaction, { legislation }) {
  const name = createLocalizedText('Plumbline glossary', '準繩詞彙表');
  await insertRows(transaction, 'sources', [{ ...GLOSSARY_SOURCE, name }]);

  const glossary = readGlossary();
  const definitions = listStatutoryDefinitions(legislation);
  const statutoryEntries = createStatutoryEntries(definitions, readContentYaml('statutory-terms.yaml'), glossary);
  const romanizer = createRomanizer();
  await insertTerms(transaction, [
    ...glossary.map((entry) => createTerm(entry, GLOSSARY_SOURCE.id, romanizer)),
    ...statutoryEntries.map((entry) => createTerm(entry, LEGISLATION_SOURCE_ID, romanizer)),
  ]);
  await insertRows(transaction, 'statutory_definitions', linkDefinitions([...glossary, ...statutoryEntries], definitions));
  for (const entry of statutoryEntries) await linkStatutoryEntry(transaction, entry);
}
