import fc from 'fast-check';
import { openEmptyDatabase } from '../../test/helpers/testDatabase';
import { MAX_QUERY_LENGTH } from '../constants/limits';
import { createSnippet, findHighlights } from './highlighting';
import { parseQuery, toMatchExpression } from './queryParsing';
import { toIndexText } from './tokenization';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };
let database;

beforeAll(async () => {
  database = await openEmptyDatabase();
});

async function isFound(queryText, text, options) {
  await database.runStatement(
    'INSERT OR REPLACE INTO passage_index (rowid, heading, body) VALUES (1, ?, ?)',
    ['', toIndexText(text)],
  );
  const expression = toMatchExpression(parseQuery(queryText, options));
  if (!expression) return false;
  return Boolean(
    await database.getFirst('SELECT rowid FROM passage_index WHERE passage_index MATCH ?', [expression]),
  );
}

function listHighlightedTexts(queryText, text) {
  return findHighlights(text, parseQuery(queryText)).map(({ start, end }) => text.slice(start, end));
}

describe.each([
  ['棚架', '承建商須搭建竹棚架及工作平台', '棚架'],
  ['合约', '本合約的條款', '合約'],
  ['裏', '在地盤裡', '裡'],
  ['ＢＩＭ', 'a BIM model', 'BIM'],
  ['subcontractor', 'the sub-contractor shall', 'sub-contractor'],
  ['sub-contractor', 'the subcontractor shall', 'subcontractor'],
  ['sub-contractor', 'the sub contractor shall', 'sub contractor'],
  ['guardrail', 'a guard-rail of', 'guard-rail'],
  ['"fire resisting"', 'a fire-resisting door', 'fire-resisting'],
  ['authorised', 'an authorized person', 'authorized'],
  ['meters', 'two metres high', 'metres'],
  ['labor', 'direct labour', 'labour'],
  ['inspections', 'was inspected by', 'inspected'],
  ['contractor', 'the contractor’s plant', 'contractor’s'],
  ['12.3(a)', 'see clause 12.3(a) below', '12.3(a'],
  ['C40/20', 'grade C40/20 concrete', 'C40/20'],
  ['1000000', 'HK$1,000,000 is due', '1,000,000'],
  ['1,000,000', 'HK$1000000 is due', '1000000'],
  ['混凝土', '澆灌混 凝\n土', '混 凝\n土'],
  ['工程', '建築⼯程', '⼯程'],
  ['scaffolding', 'metal scaf-\nfolding', 'scaf-\nfolding'],
  ['specification', 'the speciﬁcation', 'speciﬁcation'],
  ['m2', '10 m² in area', 'm²'],
  ['facade', 'the façade', 'façade'],
])('query %j against %j', (queryText, text, expectedHighlight) => {
  test('is found', async () => {
    expect(await isFound(queryText, text)).toBe(true);
  });

  test('is highlighted in the original text', () => {
    expect(listHighlightedTexts(queryText, text)).toEqual([expectedHighlight]);
  });
});

test('does not drop a short Chinese word from the query', async () => {
  expect(await isFound('竹棚架 地基', '承建商須搭建竹棚架及工作平台')).toBe(false);
});

test('requires the words of a quoted phrase to be adjacent', async () => {
  expect(await isFound('"competent person"', 'a person who is competent')).toBe(false);
});

test('matches a word that is still being typed', async () => {
  expect(await isFound('metal scaf', 'metal scaffolding', { isLastWordPrefix: true })).toBe(true);
});

test.each([
  '12.3(a)',
  'sub-contractor',
  "contractor's",
  '"',
  '*',
  'NOT',
  'a OR',
  'body:x',
  'C40/20',
  '🏗️',
  '   ',
])('treats %j as text, not as FTS syntax', async (queryText) => {
  expect(await isFound(queryText, 'unrelated words')).toBe(false);
});

test('refuses a query over the length limit', () => {
  expect(() => parseQuery('a'.repeat(MAX_QUERY_LENGTH + 1))).toThrow('exceeds MAX_QUERY_LENGTH');
});

test('centres a snippet on the match', () => {
  const text = `${'lorem ipsum '.repeat(40)}toe board ${'dolor sit '.repeat(40)}`;

  const snippet = createSnippet(text, findHighlights(text, parseQuery('toe board')));

  expect(snippet.highlights.map(({ start, end }) => snippet.text.slice(start, end))).toEqual(['toe board']);
});

describe('properties', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.string({ maxLength: 60 }),
  );
  const anyWord = fc.oneof(
    fc.stringMatching(/^[A-Za-z]{1,9}(-[a-z]{2,6})?$/),
    fc.stringMatching(/^[0-9]{1,3}(\.[0-9])?$/),
    fc.string({ unit: fc.constantFrom(...'棚架混凝土合約约裏裡𠮷'), minLength: 1, maxLength: 4 }),
  );
  const anyWords = fc.array(anyWord, { minLength: 1, maxLength: 12 });

  test('any string is a valid query', async () => {
    const property = fc.asyncProperty(anyText, async (queryText) => {
      expect(await isFound(queryText, '', { isLastWordPrefix: true })).toBe(false);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any indexed phrase is found', async () => {
    const property = fc.asyncProperty(anyWords, anyWords, anyWords, async (before, phrase, after) => {
      expect(await isFound(`"${phrase.join(' ')}"`, [...before, ...phrase, ...after].join(' '))).toBe(true);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('highlights are ordered and lie inside the original text', () => {
    const property = fc.property(anyText, anyText, anyWord, (before, after, word) => {
      const text = `${before} ${word} ${after}`;
      const offsets = findHighlights(text, parseQuery(`${word} ${after}`)).flatMap(({ start, end }) => [
        start,
        end,
      ]);
      const bounds = [0, ...offsets, text.length];
      expect(bounds).toEqual([...bounds].sort((left, right) => left - right));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
