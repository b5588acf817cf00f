import fs from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { parseLegislation } from '../../scripts/content/legislation/parseLegislation';
import { findChild, isElement, isSourceNote } from '../../scripts/content/legislation/xmlNodes';
import { openPackDatabase } from '../../scripts/lib/packDatabase';
import { findOfficialFilesDirectory, listFilePaths } from '../../scripts/lib/paths';
import { searchDocuments } from '../../src/features/documents/search/searchDocuments';
import { groupBy } from '../../src/utils/collections';

const legislationPaths = listFilePaths(path.join(findOfficialFilesDirectory(), 'legislation')).filter(
  (filePath) => filePath.endsWith('.xml'),
);

// The title is in the reader's header, amendment notes are left out, and superscripts become symbols.
function readPrintedText(node) {
  if (!isElement(node)) return node.nodeName === '#text' ? node.data : '';
  if (isSourceNote(node) || ['docTitle', 'sup'].includes(node.localName)) return '';
  return Array.from(node.childNodes, readPrintedText).join('');
}

// Counts and not order, because a schedule's heading is moved before the note of its enabling section.
// Dots are the blanks of forms.
function listLostCharacters(expectedText, actualText) {
  const groupCharacters = (text) => groupBy(text.replace(/[\s.]/g, ''), (character) => character);
  const actualGroups = groupCharacters(actualText);
  return [...groupCharacters(expectedText)]
    .filter(([character, occurrences]) => (actualGroups.get(character)?.length ?? 0) < occurrences.length)
    .map(([character]) => character);
}

test.each(legislationPaths.map((filePath) => [path.basename(filePath), filePath]))(
  'parses all the text of %s',
  (fileName, filePath) => {
    const xmlText = fs.readFileSync(filePath, 'utf8');
    const main = findChild(new DOMParser().parseFromString(xmlText, 'text/xml').documentElement, 'main');
    const parsedText = parseLegislation(xmlText)
      .passages.map((passage) => passage.text)
      .join('');
    expect(listLostCharacters(readPrintedText(main), parsedText)).toEqual([]);
  },
);

describe('search', () => {
  let database;

  beforeAll(async () => {
    database = await openPackDatabase();
  });

  test.each([
    ['inspection of scaffolds', { chapter: '59I', clauseRef: '38F(1)' }],
    ['佔用許可證', { chapter: '123', language: 'zh-Hant' }],
    ['占用许可证', { chapter: '123', language: 'zh-Hant' }],
    ['Cap 123 s14', { chapter: '123', clauseRef: '14(1)', language: 'en', isNewest: true }],
    ['第123章第14條', { chapter: '123', clauseRef: '14(1)', language: 'zh-Hant' }],
    ['59I 38F', { chapter: '59I', clauseRef: '38F(1)' }],
    ['Cap 59I Sch 3', { chapter: '59I', provisionId: 'sch3' }],
  ])('%s opens %j first', async (queryText, expectedPassage) => {
    const { referenceHits, hits } = await searchDocuments(database, queryText);
    expect([...referenceHits, ...hits][0].passage).toMatchObject(expectedPassage);
  });

  test.each(['Buildings Ordinance', 'Cap 123', '第123章'])(
    '%s finds the ordinance by its title',
    async (queryText) => {
      expect((await searchDocuments(database, queryText)).titleMatches[0].chapter).toBe('123');
    },
  );

  test.each(['en', 'zh-Hant', 'zh-Hans'])('each search example in %s has a result', async (language) => {
    const { examples } = require(`../../src/locales/${language}/documents.json`).search;
    for (const queryText of Object.values(examples)) {
      const { referenceHits, hits } = await searchDocuments(database, queryText);
      expect([queryText, referenceHits.length + hits.length > 0]).toEqual([queryText, true]);
    }
  });
});
