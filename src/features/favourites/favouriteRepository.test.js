import { openTestDatabase } from '../../../test/helpers/testDatabase';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { FAVOURITE_TYPES } from '../../store/favouritesSlice';
import { FAVOURITE_KINDS } from './favouriteKinds';
import { listFavouriteItems } from './favouriteRepository';

const TABLE_NAMES = {
  term: 'terms',
  series: 'series',
  document: 'documents',
  paper: 'papers',
  company: 'companies',
};

let database;
beforeAll(async () => {
  database = await openTestDatabase();
});

test.each(FAVOURITE_TYPES)('a %s favourite has a title, a dated source and a route', async (itemType) => {
  const { id: itemId } = await database.getFirst(`SELECT id FROM ${TABLE_NAMES[itemType]}`);
  const [{ row }] = await listFavouriteItems(database, [{ itemType, itemId }]);

  const { title, sourceParts, route } = FAVOURITE_KINDS[itemType].describeRow(createTestFormatter(), row);

  expect([title, sourceParts.join(), route.name]).toEqual([
    expect.stringMatching(/\S/),
    expect.stringMatching(/\d{4}/),
    expect.any(String),
  ]);
});

test('keeps a favourite whose item was withdrawn, in its position', async () => {
  const favourites = ['withdrawn-term', 'beam'].map((itemId) => ({ itemType: 'term', itemId }));

  expect(await listFavouriteItems(database, favourites)).toMatchObject([
    { row: null },
    { row: { en: 'beam' } },
  ]);
});
