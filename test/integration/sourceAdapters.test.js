import { readCatalogue } from '../../scripts/content/statistics/seriesCatalogue';
import { hasAdapter } from '../../src/features/sources/adapters/adapters';
import { LAND_LAYERS } from '../../src/features/sources/adapters/landTransactions';
import { createSourceFetcher } from '../../src/services/sourceFetcher';
import {
  createBuildingRecordsFile,
  createCensusTable,
  createLeasePage,
  createMaterialPriceText,
  createPropertyIndexFile,
} from '../fixtures/publisherFiles';
import { getValues, setUpPublisherServer } from '../helpers/publisherServer';

const publisher = setUpPublisherServer();
const { fetchSource } = publisher;
const BAD_FILE = { code: 'sources.badFile' };
const refreshableSources = readCatalogue().filter(({ isRefreshable }) => isRefreshable);

describe('the catalogue', () => {
  test('has an adapter for every refreshable source', () => {
    expect(refreshableSources.filter(({ id }) => !hasAdapter(id))).toEqual([]);
  });

  test('has refreshable series in all six categories', () => {
    const categories = refreshableSources.flatMap(({ definitions }) =>
      definitions.map(({ category }) => category),
    );

    expect(new Set(categories).size).toBe(6);
  });
});

describe('requests', () => {
  const fetchWithOptions = (httpOptions, options) =>
    createSourceFetcher({ resolveUrl: publisher.resolveUrl, ...httpOptions }).fetch(
      'archsd-building-works',
      null,
      options,
    );

  test.each(refreshableSources.map(({ id }) => id))(
    '%s rejects an HTML error page sent with HTTP 200',
    async (id) => {
      await expect(
        fetchSource(id, { '/': '<html><body>Under maintenance</body></html>' }),
      ).rejects.toMatchObject(BAD_FILE);
    },
  );

  test('reports the status of an HTTP error', async () => {
    const files = { '/': (request, response) => response.writeHead(503).end() };

    await expect(fetchSource('censtatd-gdp', files)).rejects.toMatchObject({
      code: 'sources.httpStatus',
      values: { status: 503 },
    });
  });

  test('times out when the body stalls', async () => {
    publisher.files = { '/': (request, response) => response.write('Year,') };

    await expect(fetchWithOptions({ timeoutMs: 100 })).rejects.toMatchObject({ code: 'sources.timeout' });
  });

  test('reports a dropped connection', async () => {
    const files = { '/': (request) => request.destroy() };

    await expect(fetchSource('censtatd-gdp', files)).rejects.toMatchObject({ code: 'sources.unreachable' });
  });

  test('stops when its signal is aborted', async () => {
    const abortController = new AbortController();
    publisher.files = { '/': () => abortController.abort() };

    await expect(fetchWithOptions({}, { signal: abortController.signal })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});

describe('property indices', () => {
  const fetchIndices = (text) => fetchSource('rvd-property-indices', { 'M.csv': text });
  const FILE = createPropertyIndexFile([
    ['01-2026', 300],
    ['02-2026', '***'],
    ['03-2026', 'N.A.'],
    ['04-2026', 310.5, 'P'],
  ]);

  test('reads missing-value marks as gaps', async () => {
    const values = getValues(await fetchIndices(FILE), 'domestic-price-index-abc');

    expect(values).toEqual({ '2026-01': 300, '2026-02': null, '2026-03': null, '2026-04': 310.5 });
  });

  test('keeps the provisional mark', async () => {
    expect((await fetchIndices(FILE)).observations.at(-1)).toMatchObject({
      period: '2026-04',
      status: 'provisional',
    });
  });

  test.each([
    ['a changed column', FILE.replace('"All Classes"', 'Overall')],
    ['an unquoted thousands separator', FILE.replace('310.5', '1,310.5')],
    ['a truncated row', FILE.slice(0, -4)],
    ['text in place of a figure', FILE.replace('300', 'about 300')],
  ])('rejects %s', async (description, text) => {
    await expect(fetchIndices(text)).rejects.toMatchObject(BAD_FILE);
  });
});

describe('census tables', () => {
  const NOMINAL = { freq: 'Q', sv: 'GVCW_NOM', svDesc: 'HK$ million' };
  const ROWS = [
    { ...NOMINAL, period: '202603', figure: 100, sd_value: '[φ3],r' },
    { ...NOMINAL, period: '202606', figure: 110, sd_value: 'P' },
    { ...NOMINAL, period: '202606', figure: 9, svDesc: 'Year-on-year % change' },
    { ...NOMINAL, period: '2025', figure: 400, freq: 'Y' },
    { ...NOMINAL, period: '202606', figure: 50, sv: 'GVCW_REAL' },
  ];
  const fetchOutput = (text) =>
    fetchSource('censtatd-output', { 'id=615-66001&': text, 'get.php': createCensusTable([]) });

  test('separates mixed series, and reads quarters and flags', async () => {
    expect((await fetchOutput(createCensusTable(ROWS))).observations).toEqual([
      { seriesId: 'construction-output-nominal', period: '2026-Q1', value: 100, status: 'revised' },
      { seriesId: 'construction-output-nominal', period: '2026-Q2', value: 110, status: 'provisional' },
      { seriesId: 'construction-output-real', period: '2026-Q2', value: 50, status: null },
    ]);
  });

  test('returns nothing for empty tables', async () => {
    expect(await fetchOutput(createCensusTable([]))).toEqual({ series: [], observations: [], records: [] });
  });

  test.each([
    ['an error status', createCensusTable(ROWS, 1)],
    ['a changed unit', createCensusTable(ROWS).replaceAll('HK$ million', 'HK$ billion')],
    ['a renamed figure field', createCensusTable(ROWS).replaceAll('figure', 'value')],
  ])('rejects %s', async (description, text) => {
    await expect(fetchOutput(text)).rejects.toMatchObject(BAD_FILE);
  });
});

describe('material prices', () => {
  const createFile = (month, price) => Buffer.from(createMaterialPriceText(month, price), 'latin1');
  const fetchPrices = (files) => fetchSource('censtatd-material-prices', files, '2025-12');

  test('reads Big5 files from the last stored month up to the first unpublished one', async () => {
    const sourceData = await fetchPrices({
      '2025MM12': createFile('Dec-25', 70),
      '2026MM01': createFile('Jan-26', 75),
    });

    expect(getValues(sourceData, 'material-price-diesel-industrial')).toEqual({
      '2025-12': 70,
      '2026-01': 75,
    });
    expect(publisher.requests).toHaveLength(3);
  });

  test('fails when the last stored month is no longer at its address', async () => {
    await expect(fetchPrices({})).rejects.toMatchObject({ values: { status: 404 } });
  });

  test.each([
    ['a changed unit', createMaterialPriceText('Dec-25', 70).replace('"Bitumen",tonne', '"Bitumen",kg')],
    ['an unquoted thousands separator', createFile('Dec-25', '10,276')],
    ['the file of another month', createFile('Nov-25', 70)],
  ])('rejects %s', async (description, file) => {
    await expect(fetchPrices({ '2025MM12': file })).rejects.toMatchObject(BAD_FILE);
  });
});

describe('building records', () => {
  const fetchBlocks = (permitDates) =>
    fetchSource('bd-building-records', { '/csv': createBuildingRecordsFile(permitDates) });

  test('counts the blocks that have a permit date from 2005', async () => {
    const sourceData = await fetchBlocks(['2004-12-31', '', '2005-01-01', '2005-01-31', '2005-03-02']);

    expect(getValues(sourceData, 'building-blocks-completed')).toEqual({
      '2005-01': 2,
      '2005-02': 0,
      '2005-03': 1,
    });
  });

  test.each(['05/12/2023', '2023/12/05', '5 Dec 2023', '45265'])('rejects the date "%s"', async (date) => {
    await expect(fetchBlocks([date])).rejects.toMatchObject({
      ...BAD_FILE,
      message: expect.stringContaining(date),
    });
  });
});

describe('land transactions', () => {
  const { layerId } = LAND_LAYERS.find(({ seriesId }) => seriesId === 'lease-modifications');
  const fetchLeases = (pagesByOffset) =>
    fetchSource('landsd-transactions', {
      [layerId]: (request, response) =>
        response.end(pagesByOffset[/resultOffset=(\d+)/.exec(request.url)[1]]),
      FeatureServer: createLeasePage([]),
    });

  test('reads every page, and counts a month without records as zero', async () => {
    const sourceData = await fetchLeases({
      0: createLeasePage(
        [
          ['Lot 1', '12 MAY 2026'],
          ['Lot 2', '7 March 2026'],
        ],
        { hasNextPage: true },
      ),
      2: createLeasePage([['Lot 1', '12 MAY 2026']]),
    });

    expect(getValues(sourceData, 'lease-modifications')).toEqual({
      '2026-03': 1,
      '2026-04': 0,
      '2026-05': 2,
    });
    expect(new Set(sourceData.records.map(({ id }) => id)).size).toBe(3);
  });

  test('keeps amounts as numbers, and removes markup from text', async () => {
    const { records } = await fetchLeases({ 0: createLeasePage([['Lot 1', '12 MAY 2026', '1,250,000']]) });

    expect(records[0].fields.map(({ value }) => value)).toEqual([
      { en: '12 MAY 2026' },
      { en: '1 Test Road, Kowloon' },
      1250000,
    ]);
  });

  test.each([
    ['an error object', '{"error":{"code":400}}'],
    [
      'a changed field',
      createLeasePage([['Lot 1', '12 MAY 2026']], { aliases: { NSEARCH03_EN: 'Premium ($ Million)' } }),
    ],
    ['a changed date format', createLeasePage([['Lot 1', '2026-05-12']])],
    ['an empty page that promises another', createLeasePage([], { hasNextPage: true })],
  ])('rejects %s', async (description, page) => {
    await expect(fetchLeases({ 0: page })).rejects.toMatchObject(BAD_FILE);
  });
});
