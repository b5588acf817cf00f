import { openPackDatabase } from '../../scripts/lib/packDatabase';
import { listCategoryTiles } from '../../src/features/statistics/categories';
import { formatSeriesValue } from '../../src/features/statistics/seriesFormatting';
import { getPeriodRecords, getSeriesDetail } from '../../src/features/statistics/seriesRepository';

let database;

beforeAll(async () => {
  database = await openPackDatabase();
});
afterAll(() => database.close());

test('every tile has its own headline series', async () => {
  expect((await listCategoryTiles(database)).map((tile) => tile.isFallback)).toEqual(Array(6).fill(false));
});

test('the Building Works Tender Price Index shows 1,836 for 2025 Q4', async () => {
  const series = await getSeriesDetail(database, 'building-works-tender-price-index');
  const { value } = series.observations.find(({ period }) => period === '2025-Q4');
  expect(formatSeriesValue(series, value)).toBe('1,836');
});

test('December 2023 lists its 12 building blocks', async () => {
  expect((await getPeriodRecords(database, 'building-blocks-completed', '2023-12')).records).toHaveLength(12);
});
