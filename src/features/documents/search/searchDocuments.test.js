import { createClause, createSection, storeDocument } from '../../../../test/helpers/storeDocument';
import { openEmptyDatabase, openTestDatabase } from '../../../../test/helpers/testDatabase';
import { MAX_QUERY_LENGTH } from '../../../constants/limits';
import { RESULT_PAGE_SIZE, searchDocuments } from './searchDocuments';
import { ALL_VERSIONS, DEFAULT_FILTERS, OLDER_VERSIONS, toLabelFilter } from './searchFilters';

const ORDINANCE = [
  ...createSection('3', 'Records', ['A record of each inspection of scaffolds is kept.']),
  ...createSection('4', 'Inspection of scaffolds', [
    'A foreman looks over the work weekly.',
    'Each scaffold has an inspection after a typhoon.',
  ]),
  ...createSection('5', 'Cranes', [
    'A crane is tested.',
    'The jib of a crane is painted, and the jib is greased.',
    'The jib is lowered at night when the wind is strong and nobody is on the site.',
  ]),
  ...createSection('5A', 'Excavation', ['The authorized sub-contractor shores each trench 2.5 m deep.']),
  ...createSection('5', 'Fees', ['The fee is $50.'], { provisionId: 'sch1_s5', scheduleNumber: '1' }),
];
const TRANSLATION = createSection('4', '棚架', ['承建商須搭建竹棚架及工作平台，並按合約每周檢查。']);

let database;

const search = (queryText, filters, options) =>
  searchDocuments(database, queryText, { filters: { ...DEFAULT_FILTERS, ...filters }, ...options });
const listClauseRefs = (hits) => hits.map((hit) => hit.passage.clauseRef);
const findClauseRefs = async (queryText, filters) => listClauseRefs((await search(queryText, filters)).hits);
const listMarkedTexts = ({ text, highlights }) => highlights.map(({ start, end }) => text.slice(start, end));

beforeEach(async () => {
  database = await openEmptyDatabase();
  await storeDocument(database, ORDINANCE, { document: { chapter: '900A' } });
  await storeDocument(database, TRANSLATION, { version: { id: 'test-zh', language: 'zh-Hant' } });
});

afterEach(() => database.close());

describe('words', () => {
  test('ranks a matching heading first, at its first clause', async () => {
    expect(await findClauseRefs('inspection of scaffolds')).toEqual(['4(1)', '3(1)']);
  });

  test('gives one result for a provision, with its best passage', async () => {
    expect(await findClauseRefs('jib')).toEqual(['5(2)']);
  });

  test('ranks a long phrase above its words in a shorter passage', async () => {
    await storeDocument(database, [createClause('At night: jib is lowered.')], { document: { id: 'other' } });
    expect((await findClauseRefs('jib is lowered at night'))[0]).toBe('5(3)');
  });

  test('finds words spread over heading and body', async () => {
    expect(await findClauseRefs('crane wind')).toEqual(['5(3)']);
  });

  test('keeps quoted words together', async () => {
    expect(await findClauseRefs('"jib of a crane"')).toEqual(['5(2)']);
    expect(await findClauseRefs('"greased jib"')).toEqual([]);
  });

  test.each(['exca', 'excavat', 'excavati', 'trench excavatio'])(
    'completes the half-typed "%s"',
    async (queryText) => {
      expect(await findClauseRefs(queryText)).toEqual(['5A(1)']);
    },
  );

  test.each(['subcontractor', 'authorised', 'ＴＲＥＮＣＨ'])(
    'finds another spelling: %s',
    async (queryText) => {
      expect(await findClauseRefs(queryText)).toEqual(['5A(1)']);
    },
  );

  test.each(['棚架', '合约', '棚架檢查', '棚架的检查', '竹棚架 平台'])(
    'finds the Chinese %s',
    async (queryText) => {
      expect(await findClauseRefs(queryText)).toEqual(['4(1)']);
    },
  );

  test.each(['竹棚架 地基', '竹棚架地基', '「棚架檢查」'])('drops no word of %s', async (queryText) => {
    expect(await findClauseRefs(queryText)).toEqual([]);
  });

  test('highlights the words, and a stop word only inside the whole phrase', async () => {
    const { hits } = await search('inspection of scaffolds');
    expect(listMarkedTexts(hits[1].snippet)).toEqual(['inspection of scaffolds']);
  });

  test.each(['12.3(a)', "contractor's x", '"', '*', 'NOT', 'C40/20', '😀', '   ', 'heading: ^('])(
    'finds nothing for %s, without an error',
    async (queryText) => {
      expect(await search(queryText)).toMatchObject({ hits: [], referenceHits: [], totalCount: 0 });
    },
  );

  test('refuses a query that is too long', async () => {
    await expect(search('a'.repeat(MAX_QUERY_LENGTH + 1))).rejects.toMatchObject({
      code: 'common.queryTooLong',
    });
  });

  test('gives the page on which the match is printed', async () => {
    const clause = createClause('The clause starts here and ends with a piezometer.', {
      page: 7,
      pageBreaks: [{ offset: 23, page: 8 }],
    });
    await storeDocument(database, [clause], { document: { id: 'import' } });
    expect((await search('piezometer')).hits[0].page).toBe(8);
    expect((await search('starts')).hits[0].page).toBe(7);
  });

  test('gives the page of the whole phrase, though its words also occur just before', async () => {
    const clause = createClause('Ties and wires are steel. No wire ties are used.', {
      page: 7,
      pageBreaks: [{ offset: 26, page: 8 }],
    });
    await storeDocument(database, [clause], { document: { id: 'import' } });
    expect((await search('wire ties')).hits[0].page).toBe(8);
  });

  test('loads every result once, page by page', async () => {
    const clauses = Array.from({ length: RESULT_PAGE_SIZE + 5 }, () => createClause('Rebar is tied.'));
    await storeDocument(database, clauses, { document: { id: 'long' } });
    const firstPage = await search('rebar');
    const secondPage = await search('rebar', {}, { offset: firstPage.nextOffset });
    expect(new Set([...firstPage.hits, ...secondPage.hits].map((hit) => hit.id)).size).toBe(clauses.length);
    expect(secondPage).toMatchObject({ totalCount: clauses.length, nextOffset: null });
  });
});

describe('citations', () => {
  test.each([
    ['Cap 900A s5', ['5(1)']],
    ['900a 5(2)(b)', ['5(2)']],
    ['Cap 900A s5(9)', ['5(1)']],
    ['s5A', ['5A(1)']],
    ['4. Inspection of scaffolds', ['4(1)']],
    ['5a excav', ['5A(1)']],
    ['4. 棚架', ['4(1)']],
    ['Section 4 Each scaffold', ['4(2)']],
    ['4. weekly', []],
    ['Cap 900A s99', []],
    ['Cap 900 s5', []],
  ])('%s goes to %j', async (queryText, expectedClauseRefs) => {
    expect(listClauseRefs((await search(queryText)).referenceHits)).toEqual(expectedClauseRefs);
  });

  test('tells a section of a schedule from the section of the same number', async () => {
    const { referenceHits } = await search('Cap 900A Sch 1 s5');
    expect(referenceHits.map((hit) => hit.passage.heading)).toEqual(['Fees']);
  });

  test('puts the language of the citation first', async () => {
    const { referenceHits } = await search('第900A章第4條');
    expect(referenceHits.map((hit) => hit.passage.language)).toEqual(['zh-Hant', 'en']);
  });

  test('limits words to the chapter named with them', async () => {
    await storeDocument(database, [createClause('A jib.')], { document: { id: 'other', chapter: '901' } });
    expect(await findClauseRefs('Cap 900A jib')).toEqual(['5(2)']);
  });

  test('still finds a number that is text', async () => {
    expect(await findClauseRefs('2.5')).toEqual(['5A(1)']);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await storeDocument(database, [createClause('An old jib.')], {
      version: { id: 'test-old', issued: '2020-01-01' },
    });
    await storeDocument(database, [createClause('My jib.')], {
      document: { id: 'mine', origin: 'imported', docType: 'contract', institution: "O'Neil & Co" },
      version: { versionLabel: 'Rev A' },
    });
  });

  test.each([
    [{}, ['mine-v1', 'test-v1']],
    [{ version: ALL_VERSIONS }, ['mine-v1', 'test-old', 'test-v1']],
    [{ version: OLDER_VERSIONS }, ['test-old']],
    [{ version: toLabelFilter('Rev A') }, ['mine-v1']],
    [{ origin: 'included' }, ['test-v1']],
    [{ docType: 'contract' }, ['mine-v1']],
    [{ institution: "O'Neil & Co" }, ['mine-v1']],
    [{ language: 'zh-Hant' }, []],
  ])('%j leaves %j', async (filters, expectedVersionIds) => {
    const { hits } = await search('jib', filters);
    expect(hits.map((hit) => hit.passage.versionId).sort()).toEqual(expectedVersionIds);
  });
});

describe('the title of an import', () => {
  const findTitleIds = async (queryText, filters) =>
    (await search(queryText, filters)).titleMatches.map((document) => document.id);

  beforeEach(() =>
    storeDocument(database, [], {
      document: { id: 'scan', origin: 'imported', title: { en: 'Kai Tak sub-contract 總合約' } },
    }),
  );

  test.each(['kai tak', 'subcontracts', 'tak subcon', '总合约'])('is found by "%s"', async (queryText) => {
    expect(await findTitleIds(queryText)).toEqual(['scan']);
  });

  test('must have every word', async () => {
    expect(await findTitleIds('kai tak tunnel')).toEqual([]);
  });

  test('must pass the filters', async () => {
    expect(await findTitleIds('kai tak', { origin: 'included' })).toEqual([]);
  });
});

test.each([
  ['PNAP APP-156', 'PNAP APP-156'],
  ['pulverised fuel', 'PNRC 13'],
  ['Lai Chi Chong Pier', 'PWSC(2021-22)5'],
])('finds a link-only document by "%s"', async (queryText, expectedReference) => {
  const { titleMatches } = await searchDocuments(await openTestDatabase(), queryText);
  expect(titleMatches[0].reference).toBe(expectedReference);
});
