import { readContentYaml } from '../../scripts/content/contentFiles';
import { openPackDatabase } from '../../scripts/lib/packDatabase';
import { findOfficialFilesDirectory } from '../../scripts/lib/paths';
import { listSourceParts } from '../../src/features/dictionary/termFormatting';
import { getTermDetails } from '../../src/features/dictionary/termRepository';
import { searchTerms } from '../../src/features/dictionary/termSearch';
import { listTermUsages } from '../../src/features/dictionary/termUsage';
import { createTestFormatter } from '../helpers/testFormatter';

let database;
beforeAll(async () => {
  if (!findOfficialFilesDirectory())
    throw new Error('No official files directory: run "npm run content:download"');
  database = await openPackDatabase();
});

test('scaffolding has the definition of "scaffold" in Cap. 59I', async () => {
  const { statutoryDefinitions } = await getTermDetails(database, 'scaffolding');

  expect(statutoryDefinitions[0].passages[0]).toMatchObject({ chapter: '59I', provisionNumber: '2' });
});

test('a term that differs by chapter has its own sense first, in both languages', async () => {
  const [firstDefinition, ...otherDefinitions] = (await getTermDetails(database, 'authorized-person'))
    .statutoryDefinitions;

  expect(firstDefinition.passages).toMatchObject([
    { chapter: '123', language: 'en', isNewest: true },
    { chapter: '123', language: 'zh-Hant', isNewest: true },
  ]);
  expect(otherDefinitions.find(({ passages }) => passages[0].chapter === '583').isOtherSense).toBe(true);
});

test('an entry from the legislation cites its chapter and version', async () => {
  const term = await getTermDetails(database, 'prime-mover');

  expect(listSourceParts(createTestFormatter(), term)).toEqual([
    'Hong Kong e-Legislation',
    'Cap. 59I',
    expect.stringMatching(/^Version of/),
  ]);
});

test('every selected statutory term can be looked up', async () => {
  const names = Object.values(readContentYaml('statutory-terms.yaml')).flatMap(Object.values).flat();
  const missingNames = [];
  for (const name of names) {
    const [term] = await searchTerms(database, name);
    if (!term || term.matchType) missingNames.push(name);
  }

  expect(missingNames).toEqual([]);
});

test('legal boilerplate is not an entry', async () => {
  expect(await getTermDetails(database, 'court')).toBeNull();
});

test('usages exclude words that share only a stem', async () => {
  const passages = await listTermUsages(database, 'generator', 'en');

  expect(passages.filter(({ text }) => !/generat|發電/i.test(text))).toEqual([]);
});
