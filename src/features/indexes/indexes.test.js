import { openTestDatabase } from '../../../test/helpers/testDatabase';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { describePaperFavourite, listPaperFavourites } from './favouriteItems';
import { filterEntries, listFilterChoices, NO_FILTERS } from './indexFiltering';
import { getIndex, INDEX_SOURCE_IDS } from './indexRepository';

let database;
let papers;

const findPapers = (queryText, filters) => filterEntries(papers, queryText, { ...NO_FILTERS, ...filters });

beforeAll(async () => {
  database = await openTestDatabase();
  papers = (await getIndex(database, 'public_works')).entries;
});

test.each(Object.keys(INDEX_SOURCE_IDS))(
  'every entry of %s has a title and a web link',
  async (indexName) => {
    const { entries } = await getIndex(database, indexName);
    expect(entries.length).toBeGreaterThan(30);
    expect(
      entries.filter(
        ({ title, officialUrl }) => !(title.en || title.zhHant) || !/^https?:\/\//.test(officialUrl),
      ),
    ).toEqual([]);
  },
);

test('lists each paper once, latest first', () => {
  const dates = papers.map((paper) => paper.issued);
  expect(new Set(papers.map((paper) => paper.reference)).size).toBe(papers.length);
  expect(dates).toEqual([...dates].sort().reverse());
});

test.each(['lai chi chong', '59tf', 'pwsc（2021－22）5 pier'])(
  'finds a paper by any of its projects: %s',
  (queryText) => {
    expect(findPapers(queryText).map((paper) => paper.reference)).toEqual(['PWSC(2021-22)5']);
  },
);

test('finds the same papers in either Chinese script', () => {
  expect(findPapers('医院')).not.toEqual([]);
  expect(findPapers('医院')).toEqual(findPapers('醫院'));
});

test('links a paper to the meeting that the filter names', () => {
  const [paper] = findPapers('59TF', { meetingDate: '2021-04-21' });
  expect(paper).toMatchObject({ issued: '2021-04-21', officialUrl: expect.stringContaining('20210421') });
});

test('leaves out the papers and meetings of other years', () => {
  const dates = [
    ...findPapers('', { year: '2020' }).map((paper) => paper.issued),
    ...listFilterChoices(papers, { year: '2020' }).meetingDate,
  ];
  expect(new Set(dates.map((date) => date.slice(0, 4)))).toEqual(new Set(['2020']));
});

test('describes a favourite paper with its source and date', async () => {
  const [paper] = await listPaperFavourites(database, ['paper-PWSC(2021-22)5', 'withdrawn']);
  expect(describePaperFavourite(createTestFormatter(), paper)).toMatchObject({
    sourceParts: ['Legislative Council', '28 Apr 2021'],
    route: { name: 'Paper', params: { paperId: paper.id } },
  });
});
