import fs from 'node:fs';
import path from 'node:path';
import { readCatalogue } from '../../scripts/content/statistics/seriesCatalogue';
import { openPackDatabase } from '../../scripts/lib/packDatabase';
import { findOfficialFilesDirectory, listFilePaths } from '../../scripts/lib/paths';
import { LAND_LAYERS } from '../../src/features/sources/adapters/landTransactions';
import { refreshSources } from '../../src/features/sources/refreshSources';
import { getSourceRevisions } from '../../src/features/sources/sourceRepository';
import { setUpPublisherServer } from '../helpers/publisherServer';
import { getValue } from '../helpers/statisticsState';

const publisher = setUpPublisherServer();
const statisticsDirectory = path.join(findOfficialFilesDirectory(), 'statistics');
const readFile = (relativePath) => fs.readFileSync(path.join(statisticsDirectory, relativePath));

/** Serves each file of a directory at the URL part that `getUrlPart(fileName)` returns. */
function serveDirectory(relativePath, getUrlPart) {
  for (const filePath of listFilePaths(path.join(statisticsDirectory, relativePath))) {
    publisher.files[getUrlPart(path.basename(filePath))] = fs.readFileSync(filePath);
  }
}

let database;

beforeAll(async () => {
  database = await openPackDatabase();
});

test('the pack has at least 80 series, in all six categories', async () => {
  const counts = await database.getFirst(
    'SELECT count(*) AS series_count, count(DISTINCT category) AS category_count FROM series',
  );

  expect(counts.seriesCount).toBeGreaterThanOrEqual(80);
  expect(counts.categoryCount).toBe(6);
});

test.each([
  ['building-works-tender-price-index', '2025-Q4', 1836],
  ['construction-output-nominal', '2026-Q2', 72361],
  ['daily-wage-bar-bender-and-fixer', '2018-10', 2175.2],
  ['site-workers-total', '2023-Q4', 120179],
  ['occupation-permits', '2017-12', 18],
  ['completed-domestic-units', '2017-12', 3180],
  ['material-price-cement', '2026-05', 856],
  ['domestic-price-index-all', '2026-07', 320.3],
  ['building-blocks-completed', '2023-12', 12],
])('%s in %s is %d', async (seriesId, period, expectedValue) => {
  expect(await getValue(database, seriesId, period)).toBe(expectedValue);
});

test('every count equals the number of its records', async () => {
  const mismatches = await database.getAll(`
    SELECT series_id, period FROM observations AS counted JOIN series ON series.id = series_id
    WHERE is_count AND value != (
      SELECT count(*) FROM source_records WHERE series_id = counted.series_id AND period = counted.period)`);

  expect(mismatches).toEqual([]);
});

test.each(['censtatd-cost-indices', 'censtatd-output', 'censtatd-gdp', 'censtatd-material-prices'])(
  "%s finds all its catalogue series in the publisher's files",
  async (sourceId) => {
    serveDirectory(
      'censtatd/api-samples',
      (fileName) => `id=${fileName.replace(/-(\w+)\.json$/, '&lang=$1')}`,
    );
    serveDirectory('censtatd/material-prices', (fileName) => fileName);

    const { series } = await publisher.sourceFetcher.fetch(sourceId, null);

    const { definitions } = readCatalogue().find(({ id }) => id === sourceId);
    expect(series.map(({ id }) => id).sort()).toEqual(definitions.map(({ id }) => id).sort());
  },
);

test("reads the publisher's pages of all four land layers", async () => {
  for (const { seriesId, layerId } of LAND_LAYERS) {
    const fileName = seriesId === 'land-sales' ? 'land-sale-records' : seriesId;
    const page = JSON.parse(readFile(`landsd/csdi-samples/${fileName}.json`));
    publisher.files[layerId] = JSON.stringify({ ...page, exceededTransferLimit: false });
  }

  const { records } = await publisher.sourceFetcher.fetch('landsd-transactions', null);

  expect(records).toHaveLength(8);
  expect(records[1].fields).toContainEqual({
    label: expect.objectContaining({ en: 'Premium (HK$ million)' }),
    value: 1627,
  });
});

test('the August property index adds one month to the July edition, and lists the revised values', async () => {
  const julyDatabase = await openPackDatabase();
  await julyDatabase.runStatement("DELETE FROM series WHERE id LIKE 'domestic-price-index-%'");
  const services = {
    database: julyDatabase,
    sourceFetcher: publisher.sourceFetcher,
    networkMonitor: { isOnline: async () => true },
  };
  serveDirectory('rvd/2026-08', (fileName) => fileName);
  serveDirectory('rvd/2026-07', (fileName) => fileName);
  await refreshSources(services, 'rvd-property-indices');
  serveDirectory('rvd/2026-08', (fileName) => fileName);

  const result = await refreshSources(services, 'rvd-property-indices');

  const { revisions } = await getSourceRevisions(julyDatabase, 'rvd-property-indices');
  const allClassRevisions = revisions.filter(({ seriesId }) => seriesId === 'domestic-price-index-all');
  expect(result).toMatchObject({ addedCount: 8, failedCount: 0 });
  expect(allClassRevisions).toHaveLength(2);
  expect(allClassRevisions[0]).toMatchObject({ period: '2026-07', oldValue: 321.5, newValue: 320.3 });
});
