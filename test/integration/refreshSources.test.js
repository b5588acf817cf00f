import { openDatabase } from '../../src/database/openDatabase';
import { parseRegister, REGISTER_SOURCE_ID } from '../../src/features/directory/registerAdapter';
import { createProject, listProjects } from '../../src/features/projects/projectRepository';
import { applySourceData } from '../../src/features/sources/applySourceData';
import { recoverInterruptedRefresh } from '../../src/features/sources/recoverInterruptedRefresh';
import { cancelRefresh, refreshSources } from '../../src/features/sources/refreshSources';
import {
  getSourceRevisions,
  listSources,
  setSourceStatus,
} from '../../src/features/sources/sourceRepository';
import { createFakeSourceFetcher, createSourceData, waitUntilAborted } from '../fakes/fakeSourceFetcher';
import { REGISTER_FILE } from '../fixtures/publisherFiles';
import { createFaultInjector } from '../helpers/faultInjection';
import { getSeries, getSource, getValue, readStatisticsState } from '../helpers/statisticsState';
import { createTestDatabaseService } from '../helpers/testDatabase';

const SOURCE_ID = 'sample-prices';
const SERIES_ID = 'sample-tender-index';
const NEWER_DATA = createSourceData([
  [SERIES_ID, '2026-Q2', 1],
  [SERIES_ID, '2026-Q3', 2],
]);
const REGISTER_DATA = createSourceData();

beforeAll(async () => {
  REGISTER_DATA.companies = await parseRegister(REGISTER_FILE);
});

let database;
let faultInjector;

function createServices(replies) {
  return {
    database,
    networkMonitor: { isOnline: async () => true },
    sourceFetcher: createFakeSourceFetcher(replies),
  };
}

const refreshWith = (sourceData, sourceId = SOURCE_ID) =>
  refreshSources(createServices({ [sourceId]: sourceData }), sourceId);

function createLandData(titles) {
  const key = { seriesId: 'land-sales', period: '2026-05' };
  return {
    series: [{ id: key.seriesId }],
    observations: [{ ...key, value: titles.length, recordCount: titles.length }],
    records: titles.map((en, index) => ({
      ...key,
      id: `lot-${index}`,
      title: { en },
      fields: [],
      sourceRef: 'https://example.com',
    })),
  };
}

beforeEach(async () => {
  faultInjector = createFaultInjector();
  database = await openDatabase(faultInjector.wrapDatabaseService(await createTestDatabaseService()));
});

afterEach(() => database.close());

describe('a successful refresh', () => {
  test('reports the rows added and changed, and extends the coverage', async () => {
    await refreshWith(NEWER_DATA);

    expect(await getSource(database, SOURCE_ID)).toMatchObject({
      status: 'ok',
      addedCount: 1,
      changedCount: 1,
      version: 2,
      coverageTo: '2026-Q3',
    });
  });

  test('raises the version of changed series only', async () => {
    await refreshWith(NEWER_DATA);

    expect(await database.getAll('SELECT id, version FROM series WHERE version > 1')).toEqual([
      { id: SERIES_ID, version: 2 },
    ]);
  });

  test('lists a revised value, old beside new, also after a later refresh without changes', async () => {
    const oldValue = await getValue(database, SERIES_ID, '2026-Q2');

    await refreshWith(NEWER_DATA);
    await refreshWith(NEWER_DATA);

    expect((await getSourceRevisions(database, SOURCE_ID)).revisions).toMatchObject([
      { period: '2026-Q2', oldValue, newValue: 1 },
    ]);
  });

  test.each([
    ['the same figures', NEWER_DATA],
    ['an empty reply', createSourceData()],
    ["another source's series", createSourceData([['sample-output', '2026-Q2', 1]])],
  ])('changes nothing for %s', async (description, sourceData) => {
    await refreshWith(NEWER_DATA);
    const state = await readStatisticsState(database);

    expect(await refreshWith(sourceData)).toEqual({
      outcome: 'finished',
      addedCount: 0,
      changedCount: 0,
      failedCount: 0,
    });
    expect(await readStatisticsState(database)).toEqual(state);
  });

  test('adds a series that had no figures, as version 1 with its catalogue name', async () => {
    await refreshWith(createLandData(['Lot A']), 'landsd-transactions');

    expect(await getSeries(database, 'land-sales')).toMatchObject({
      version: 1,
      isCount: true,
      name: { en: 'Land sales' },
    });
  });

  test.each([
    ['corrected', ['Lot A', 'Lot C']],
    ['withdrawn', ['Lot A']],
  ])('replaces the records of a month in which one was %s', async (description, titles) => {
    await refreshWith(createLandData(['Lot A', 'Lot B']), 'landsd-transactions');

    expect(await refreshWith(createLandData(titles), 'landsd-transactions')).toMatchObject({
      changedCount: 1,
    });
    const records = await database.getAll(
      "SELECT title_json FROM source_records WHERE series_id = 'land-sales'",
    );
    expect(records.map(({ title }) => title.en)).toEqual(titles);
  });

  test('names the institution that issued the figures', async () => {
    await refreshWith({ ...NEWER_DATA, institution: 'Another office' });

    expect((await getSource(database, SOURCE_ID)).institution).toBe('Another office');
  });

  test('updates the company register', async () => {
    await refreshWith(REGISTER_DATA, REGISTER_SOURCE_ID);

    expect(await getSource(database, REGISTER_SOURCE_ID)).toMatchObject({ addedCount: 1, version: 2 });
  });
});

describe('a failed refresh', () => {
  test.each([
    ['a fetch error', new Error('No route')],
    [
      'an invalid period',
      createSourceData([
        [SERIES_ID, '2026-Q3', 1],
        [SERIES_ID, '2026-13', 1],
      ]),
    ],
    [
      'a duplicate period',
      createSourceData([
        [SERIES_ID, '2026-Q3', 1],
        [SERIES_ID, '2026-Q3', 2],
      ]),
    ],
  ])('leaves the data unchanged after %s', async (description, reply) => {
    const state = await readStatisticsState(database);

    await refreshWith(reply);

    expect((await getSource(database, SOURCE_ID)).status).toBe('failed');
    expect(await readStatisticsState(database)).toEqual(state);
  });

  test('does not stop the other sources', async () => {
    const services = createServices({
      'archsd-building-works': new Error('No route'),
      [SOURCE_ID]: NEWER_DATA,
    });

    expect(await refreshSources(services)).toMatchObject({ failedCount: 1, addedCount: 1 });
  });

  test.each([
    [SOURCE_ID, NEWER_DATA],
    ['landsd-transactions', createLandData(['Lot A'])],
    [REGISTER_SOURCE_ID, REGISTER_DATA],
  ])('leaves the data of %s unchanged, whichever write fails', async (sourceId, sourceData) => {
    const state = await readStatisticsState(database);
    let writeNumber = 1;
    for (; ; writeNumber += 1) {
      faultInjector.failAtWrite(writeNumber);
      const error = await applySourceData(database, sourceId, sourceData).then(
        () => null,
        (reason) => reason,
      );
      if (!error) break;
      expect(error.message).toBe('database or disk is full');
      expect(await readStatisticsState(database)).toEqual(state);
    }

    expect(writeNumber).toBeGreaterThan(5);
    expect((await getSource(database, sourceId)).addedCount).toBe(1);
  });

  test('records a full disk as the cause', async () => {
    await refreshWith(() => {
      faultInjector.failAtWrite(3);
      return NEWER_DATA;
    });

    expect((await getSource(database, SOURCE_ID)).lastError).toEqual({ message: 'database or disk is full' });
  });

  test('does not roll back what the user saved meanwhile', async () => {
    await refreshWith(async () => {
      await createProject(database, 'Kai Tak');
      return createSourceData([[SERIES_ID, 'invalid', 1]]);
    });

    expect(await listProjects(database)).toMatchObject([{ name: 'Kai Tak' }]);
  });
});

describe('an unfinished refresh', () => {
  async function startStalledRefresh() {
    let result;
    await new Promise((resolve) => {
      result = refreshWith((options) => {
        resolve();
        return waitUntilAborted(options);
      });
    });
    return { result };
  }

  test('returns to the earlier status when it is cancelled', async () => {
    const { result } = await startStalledRefresh();
    expect((await getSource(database, SOURCE_ID)).status).toBe('updating');

    await cancelRefresh(database);

    expect(await result).toMatchObject({ outcome: 'cancelled', failedCount: 0 });
    expect((await getSource(database, SOURCE_ID)).status).toBe('ok');
  });

  test('is not started a second time', async () => {
    const { result } = await startStalledRefresh();

    expect(await refreshWith(NEWER_DATA)).toEqual({ outcome: 'alreadyRunning' });
    await cancelRefresh(database);
    await result;
  });

  test('is marked as interrupted after a crash', async () => {
    await setSourceStatus(database, [SOURCE_ID], 'updating');

    await recoverInterruptedRefresh(database);

    const failedSources = (await listSources(database)).filter(({ status }) => status !== 'ok');
    expect(failedSources).toMatchObject([
      { id: SOURCE_ID, status: 'failed', lastError: { code: 'sources.interrupted' } },
    ]);
  });
});
