import { createClause, createSection, storeDocument } from '../../test/helpers/storeDocument';
import { openEmptyDatabase } from '../../test/helpers/testDatabase';
import { listPassageDetails, listVersionPassages, PASSAGE_DETAILS_SQL } from './passageQueries';

let database;

beforeEach(async () => {
  database = await openEmptyDatabase();
  await storeDocument(database, [
    ...createSection('4', '棚架', ['A "quoted" \\ path\twith 𨋢.']),
    createClause('{"text": 1}', { pageBreaks: [{ offset: 3, page: 2 }] }),
  ]);
});

afterEach(() => database.close());

test('listVersionPassages returns every column, as getAll does', async () => {
  const expectedPassages = await database.getAll('SELECT * FROM passages ORDER BY position');
  expect(await listVersionPassages(database, 'test-v1')).toEqual(expectedPassages);
});

test('listPassageDetails returns every column in the requested order, and skips a missing id', async () => {
  const expectedPassages = await database.getAll(`${PASSAGE_DETAILS_SQL} ORDER BY position DESC`);
  const passageIds = ['test-v1:2', 'missing', 'test-v1:1', 'test-v1:0'];
  expect(await listPassageDetails(database, passageIds)).toEqual(expectedPassages);
});
