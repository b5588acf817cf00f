import { openTestDatabase } from '../../../test/helpers/testDatabase';
import { DISCIPLINES } from './disciplines';
import { countTermsByDiscipline, getDailyTerms, getTermDetails, listTerms } from './termRepository';
import { listTermUsages } from './termUsage';

let database;
beforeAll(async () => {
  database = await openTestDatabase();
});

test('a term has its generated Simplified form and readings', async () => {
  expect(await getTermDetails(database, 'contract')).toMatchObject({
    zhHant: '合約',
    zhHans: '合约',
    jyutping: 'hap6 joek3',
    pinyin: 'hé yuē',
  });
});

test('a trade reading overrides the converter', async () => {
  expect((await getTermDetails(database, 'tower-crane')).aliases).toContainEqual(
    expect.objectContaining({ text: '天秤', reading: 'tin1 cing3' }),
  );
});

test('an unknown id has no details', async () => {
  expect(await getTermDetails(database, 'withdrawn-term')).toBeNull();
});

test('lists terms in the requested order, without unknown ids', async () => {
  const terms = await listTerms(database, ['slab', 'withdrawn-term', 'beam']);

  expect(terms.map((term) => term.id)).toEqual(['slab', 'beam']);
});

test('every discipline has terms', async () => {
  expect(Object.keys(await countTermsByDiscipline(database)).sort()).toEqual([...DISCIPLINES].sort());
});

test('the daily term changes with the date only', async () => {
  const getId = async (date) => (await getDailyTerms(database, date)).featuredTerm.id;
  const id = await getId('2027-01-11');

  expect(await getId('2027-01-11')).toBe(id);
  expect(await getId('2027-01-12')).not.toBe(id);
});

test.each([
  ['en', /scaffold/i],
  ['zh-Hant', /棚架/],
])('the first usage in the %s interface is in that language', async (language, expectedPattern) => {
  expect((await listTermUsages(database, 'scaffolding', language))[0].text).toMatch(expectedPattern);
});
