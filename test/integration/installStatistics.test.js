import fs from 'node:fs';
import { buildPack } from '../../scripts/content/buildPack';
import { createContentPack } from '../../scripts/lib/packDatabase';
import { PACK_PATHS } from '../../scripts/lib/paths';
import { installContentPack } from '../../src/database/installation/installContentPack';
import { applySourceData } from '../../src/features/sources/applySourceData';
import { createSourceData } from '../fakes/fakeSourceFetcher';
import { getSeries, getSource, getValue, readStatisticsState } from '../helpers/statisticsState';
import { openTestDatabase } from '../helpers/testDatabase';

const SOURCE_ID = 'sample-prices';
const SERIES_ID = 'sample-tender-index';
const REVISE_VALUE = `UPDATE observations SET value = 7 WHERE series_id = '${SERIES_ID}' AND period = '2026-Q2';`;
const createDateUpdate = (date) => `UPDATE series SET source_date = '${date}' WHERE id = '${SERIES_ID}';`;

let database;

async function installChangedPack(sql) {
  const changePack = (transaction) => transaction.executeScript(sql);
  const { bytes } = await buildPack([changePack], {}, fs.readFileSync(PACK_PATHS.test));
  await installContentPack(
    database,
    createContentPack('changed', () => bytes),
  );
}

const applyRows = (rows) => applySourceData(database, SOURCE_ID, createSourceData(rows));

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

test('a pack with the same figures changes nothing', async () => {
  const state = await readStatisticsState(database);

  await installChangedPack('SELECT 1');

  expect(await readStatisticsState(database)).toEqual(state);
});

test('a newer pack revises a refreshed value, and raises the version again', async () => {
  await applyRows([[SERIES_ID, '2026-Q2', 1]]);

  await installChangedPack(REVISE_VALUE + createDateUpdate('2999-01-01'));

  expect(await getValue(database, SERIES_ID, '2026-Q2')).toBe(7);
  expect(await getSeries(database, SERIES_ID)).toMatchObject({ version: 3, sourceDate: '2999-01-01' });
});

test('an older pack does not replace a value', async () => {
  const state = await readStatisticsState(database);

  await installChangedPack(REVISE_VALUE + createDateUpdate('2020-01-01'));

  expect(await readStatisticsState(database)).toEqual(state);
});

test('a pack that ends earlier keeps refreshed figures and their coverage, whatever its date', async () => {
  await applyRows([
    [SERIES_ID, '2026-Q2', 1],
    [SERIES_ID, '2026-Q3', 2],
  ]);
  const state = await readStatisticsState(database);

  await installChangedPack(createDateUpdate('2999-01-01'));

  expect(await readStatisticsState(database)).toEqual(state);
});

test('an older pack still adds periods that are missing', async () => {
  await applyRows([[SERIES_ID, '2026-Q3', 2]]);

  await installChangedPack(
    `INSERT INTO observations (series_id, period, value) VALUES ('${SERIES_ID}', '2011-Q4', 5)`,
  );

  expect(await getValue(database, SERIES_ID, '2011-Q4')).toBe(5);
});

test('keeps a series that only a refresh has supplied, and the outcome of that refresh', async () => {
  const sourceData = createSourceData([['building-works-tender-price-index', '2026-Q1', 1]]);
  await applySourceData(database, 'archsd-building-works', sourceData);
  const source = await getSource(database, 'archsd-building-works');

  await installChangedPack('SELECT 1');

  expect(await getValue(database, 'building-works-tender-price-index', '2026-Q1')).toBe(1);
  expect(await getSource(database, 'archsd-building-works')).toEqual(source);
});

test('renames a series without raising its version', async () => {
  await installChangedPack(`UPDATE series SET name_json = '{"en":"Renamed"}' WHERE id = '${SERIES_ID}'`);

  expect(await getSeries(database, SERIES_ID)).toMatchObject({ name: { en: 'Renamed' }, version: 1 });
});
