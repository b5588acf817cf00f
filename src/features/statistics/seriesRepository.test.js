import { openEmptyDatabase, openTestDatabase } from '../../../test/helpers/testDatabase';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { createProject } from '../projects/projectRepository';
import { listSnapshots, takeSnapshot } from '../projects/snapshotRepository';
import { listCategoryTiles, listKeySeries } from './categories';
import { describeSeriesFavourite, listSeriesFavourites } from './favouriteItems';
import {
  getPeriodRecords,
  getSeriesDetail,
  listSeriesDetails,
  listSeriesSummaries,
} from './seriesRepository';
import { getSnapshotDetail } from './snapshotChanges';

const SERIES_ID = 'sample-tender-index';
let database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

const setValue = (period, value) =>
  database.runStatement('INSERT OR REPLACE INTO observations (series_id, period, value) VALUES (?, ?, ?)', [
    SERIES_ID,
    period,
    value,
  ]);

test('loads a list with one query', async () => {
  const spies = [jest.spyOn(database, 'getAll'), jest.spyOn(database, 'getFirst')];
  expect((await listSeriesSummaries(database, 'wages_employment')).length).toBeGreaterThan(5);
  expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(1);
});

test('ends a summary at the last period that has a value', async () => {
  await setValue('2026-Q2', 20);
  await setValue('2026-Q3', null);
  await setValue('2026-Q4', 30);
  await setValue('2027-Q1', null);
  const summary = (await listSeriesSummaries(database, 'tender_index')).find(({ id }) => id === SERIES_ID);
  expect(summary).toMatchObject({ lastPeriod: '2026-Q4', lastValue: 30 });
  expect(summary.trend.slice(-3)).toEqual([2000, null, 3000]);
});

test('returns series in the requested order, without unknown ids', async () => {
  const seriesList = await listSeriesDetails(database, ['sample-wage-plumber', 'removed', SERIES_ID]);
  expect(seriesList.map(({ id }) => id)).toEqual(['sample-wage-plumber', SERIES_ID]);
});

test('has as many records as the count of every period', async () => {
  const { observations } = await getSeriesDetail(database, 'sample-completions');
  expect(observations).toHaveLength(12);
  for (const { period, value } of observations) {
    expect((await getPeriodRecords(database, 'sample-completions', period)).records).toHaveLength(value);
  }
});

test('falls back to the first series of a category that lacks its headline', async () => {
  const tiles = await listCategoryTiles(database);
  expect(tiles.find(({ id }) => id === 'output_economy')).toMatchObject({
    isFallback: true,
    headline: { id: 'sample-output' },
  });
});

test('has six tiles without any series', async () => {
  const emptyDatabase = await openEmptyDatabase();
  expect((await listCategoryTiles(emptyDatabase)).map((tile) => tile.headline)).toEqual(Array(6).fill(null));
  expect(await listKeySeries(emptyDatabase)).toEqual([]);
});

test('describes a favourite with its latest figure and source', async () => {
  await setValue('2026-Q3', 1836);
  const [series] = await listSeriesFavourites(database, [SERIES_ID]);
  expect(describeSeriesFavourite(createTestFormatter(), series)).toEqual({
    title: 'Sample tender price index',
    subtitle: '1,836 · Index (1970 Q1 = 100) · 2026 Q3',
    sourceParts: [expect.stringContaining('Version 1 · Retrieved 15 Jul 2026')],
    route: { name: 'Series', params: { seriesId: SERIES_ID } },
  });
});

describe('a snapshot', () => {
  let snapshotId;

  beforeEach(async () => {
    await setValue('2025-Q1', 1500);
    const project = await createProject(database, 'Tower');
    await takeSnapshot(database, project.id, SERIES_ID);
    [{ id: snapshotId }] = await listSnapshots(database, project.id);
  });

  test('lists the periods that were added or revised since, newest first', async () => {
    await setValue('2025-Q1', 1510);
    await setValue('2026-Q3', 1900);
    expect((await getSnapshotDetail(database, snapshotId)).changes).toMatchObject([
      { period: '2026-Q3', previous: null, current: { value: 1900 } },
      { period: '2025-Q1', previous: { value: 1500 }, current: { value: 1510 } },
    ]);
  });

  test('outlives its series', async () => {
    await database.runStatement('DELETE FROM series WHERE id = ?', [SERIES_ID]);
    const snapshot = await getSnapshotDetail(database, snapshotId);
    expect(snapshot).toMatchObject({ currentSeries: null, hasNewerData: false, changes: [] });
    expect(snapshot.series.observations).toContainEqual(
      expect.objectContaining({ period: '2025-Q1', value: 1500 }),
    );
  });
});
