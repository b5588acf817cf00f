import { BUILDING_WORKS_FILE, createCensusTable } from '../fixtures/publisherFiles';
import { getValues, setUpPublisherServer } from '../helpers/publisherServer';

const { fetchSource } = setUpPublisherServer();
const BAD_FILE = { code: 'sources.badFile' };

const createMonthlyRows = (fields, figuresByPeriod) =>
  Object.entries(figuresByPeriod).map(([period, figure]) => ({
    freq: 'M',
    sv: 'V',
    ...fields,
    period,
    figure,
  }));
const createWageTable = (plumberWage) =>
  createCensusTable([
    ...createMonthlyRows({ JOB: 1, JOBDesc: 'Bar bender and fixer' }, { 201810: 2175.2 }),
    ...createMonthlyRows({ JOB: 2, JOBDesc: 'Plumber' }, { 201810: plumberWage, 201811: 1500 }),
    ...createMonthlyRows({ JOB: 2, JOBDesc: 'Plumber', sv: 'CHANGE' }, { 201811: 6 }),
  ]);

function createDigestFile(header, rows) {
  const months = ['2017,8', '2017,12', '2018,11', '2025,3', '2026,1'];
  return [`\ufeffYear,Month,${header}`, ...rows.map((cells, index) => `${months[index]},${cells}`)].join(
    '\r\n',
  );
}

const DIGEST_FILES = {
  Md12: createDigestFile('A,B', ['10,10', '7,14', '5,11', '9,10', '1,2']),
  Md13: createDigestFile('A,Total,Units', ['1,19,"1,183"', '1,18,3180', '1,16,2617', '1,23,2577', '1,3,4']),
  Md14: createDigestFile('Total', [29, 20, 25, 16, 5]),
  Md15: createDigestFile('Units (first),Units (revision)', ['1000,64', '2000,40', '1062,-', '700,94', '2,4']),
  Md16: createDigestFile('Units', [1646, 1293, 13, 1680, 7]),
};

test('reads a tender index with one row per year, without its future quarters', async () => {
  const values = getValues(
    await fetchSource('archsd-building-works', { 'tpi-bw': BUILDING_WORKS_FILE }),
    'building-works-tender-price-index',
  );

  expect(Object.entries(values).slice(4)).toEqual([
    ['2010-Q1', 1134],
    ['2010-Q2', null],
    ['2010-Q3', 1200],
    ['2010-Q4', 1210],
    ['2020-Q1', 1641],
    ['2020-Q2', 1650],
  ]);
});

test('reads a tender index with one row per quarter', async () => {
  const file = 'Year,Quarter,Index\n2000,Q3,107\n2010,1st,130\n2020,1,200\n2020,2,205';
  const sourceData = await fetchSource('archsd-building-services', { 'tpi-bs': file });

  expect(sourceData.observations.at(-1)).toMatchObject({ period: '2020-Q2', value: 205 });
});

test('rejects the other tender index at the same address', async () => {
  await expect(
    fetchSource('archsd-building-services', { 'tpi-bs': BUILDING_WORKS_FILE }),
  ).rejects.toMatchObject(BAD_FILE);
});

test('finds daily wages whatever the occupation dimension is named', async () => {
  const sourceData = await fetchSource('censtatd-wages', { '220-20001A': createWageTable(1415.2) });

  expect(getValues(sourceData, 'daily-wage-plumber')).toEqual({ '2018-10': 1415.2, '2018-11': 1500 });
});

test('rejects wages that differ from a known value', async () => {
  await expect(fetchSource('censtatd-wages', { '220-20001A': createWageTable(999) })).rejects.toMatchObject(
    BAD_FILE,
  );
});

test('finds site workers by quarter, and names their publisher', async () => {
  const knownPairs = [
    [116051, 120179],
    [46468, 58171],
    [69583, 62008],
    [90211, 89469],
    [25840, 30710],
  ];
  const rows = knownPairs.flatMap(([first, second], index) =>
    createMonthlyRows({ GROUP: index }, { 201806: first, 202312: second, 202503: index }),
  );
  const sourceData = await fetchSource('site-workers', { '215-1700': createCensusTable(rows) });

  expect(getValues(sourceData, 'site-workers-private')['2025-Q1']).toBe(2);
  expect(sourceData.institution).toBe('Census and Statistics Department');
});

test('finds median earnings among other industries', async () => {
  const figures = { 201503: 15000, 201803: 19000, 201903: 19200, 201906: 19500, 202206: 20000, 202601: 7 };
  const rows = [
    ...createMonthlyRows({ IND: 'E' }, { ...figures, 201503: 1 }),
    ...createMonthlyRows({ IND: 'F' }, figures),
  ];
  const sourceData = await fetchSource('censtatd-earnings', { '210-06316': createCensusTable(rows) });

  expect(getValues(sourceData, 'construction-median-earnings')).toMatchObject({
    '2015-03': 15000,
    '2026-01': 7,
  });
});

test('finds each monthly total in its column', async () => {
  const { observations } = await fetchSource('bd-monthly-digest', DIGEST_FILES);

  expect(observations.filter(({ period }) => period === '2026-01').map(({ value }) => value)).toEqual([
    1, 2, 3, 4, 5, 6, 7,
  ]);
});

test('rejects two different columns that both have the known values', async () => {
  const Md14 = createDigestFile('A,B', ['29,29', '20,20', '25,25', '16,16', '5,6']);

  await expect(fetchSource('bd-monthly-digest', { ...DIGEST_FILES, Md14 })).rejects.toMatchObject(BAD_FILE);
});

test('leaves out the unfinished year of domestic completions', async () => {
  const file =
    'TITLE\nYear,Total (Completions),Total (Completions) - Remarks\n2010,13405,\n2015,11296,\n2020,20888,\n2026,50,# Part';

  expect((await fetchSource('rvd-completions', { Completions: file })).observations.at(-1).period).toBe(
    '2020',
  );
});
