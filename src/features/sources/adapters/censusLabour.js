import {
  fetchCensusTable,
  filterRows,
  getSeriesFields,
  groupSubannualRows,
  toObservations,
} from './censusTables';
import { selectByKnownValues } from './knownValues';
import { createFormatError, createSlug } from './parsing';

// The dimension names of these tables are not documented, so each series is found by its known values.

const SITE_WORKER_TABLE_IDS = ['215-17001', '215-17002', '215-17003', '215-17004'];
const KNOWN_SITE_WORKERS = {
  'site-workers-total': { '2018-Q2': 116051, '2023-Q4': 120179 },
  'site-workers-public': { '2018-Q2': 46468, '2023-Q4': 58171 },
  'site-workers-private': { '2018-Q2': 69583, '2023-Q4': 62008 },
  'site-workers-building': { '2018-Q2': 90211, '2023-Q4': 89469 },
  'site-workers-civil-engineering': { '2018-Q2': 25840, '2023-Q4': 30710 },
};
const KNOWN_EARNINGS = {
  '2015-03': 15000,
  '2018-03': 19000,
  '2019-03': 19200,
  '2019-06': 19500,
  '2022-06': 20000,
};
const REFERENCE_WAGE = { occupationId: 'bar-bender-and-fixer', period: '201810', figure: 2175.2 };
const KNOWN_WAGES = {
  'daily-wage-bamboo-scaffolder': { '2018-10': 1782.1 },
  'daily-wage-plumber': { '2018-10': 1415.2 },
};

const listCandidates = (rows, frequencyCode) =>
  groupSubannualRows(rows).map((seriesRows) => toObservations(seriesRows, frequencyCode));

/** The committed figures are from the Development Bureau's page, so the result names its own publisher. */
export async function fetchSiteWorkers(httpClient) {
  const candidates = [];
  for (const tableId of SITE_WORKER_TABLE_IDS) {
    candidates.push(...listCandidates(await fetchCensusTable(httpClient, tableId), 'Q'));
  }
  return {
    institution: 'Census and Statistics Department',
    observations: Object.entries(KNOWN_SITE_WORKERS).flatMap(([seriesId, knownValues]) =>
      selectByKnownValues(candidates, seriesId, knownValues),
    ),
  };
}

export async function fetchMedianEarnings(httpClient) {
  const candidates = listCandidates(await fetchCensusTable(httpClient, '210-06316'), 'M');
  return { observations: selectByKnownValues(candidates, 'construction-median-earnings', KNOWN_EARNINGS) };
}

// A dimension is a pair of fields, such as OCC and OCCDesc. Returns the occupation's description field,
// and the values of the other fields in the series of daily wages.
function findWageLayout(rows) {
  const { occupationId, period, figure } = REFERENCE_WAGE;
  for (const row of filterRows(rows, { period, figure })) {
    const descriptionField = Object.keys(row).find(
      (name) => name.endsWith('Desc') && createSlug(String(row[name])) === occupationId,
    );
    if (!descriptionField) continue;
    const occupationFields = [descriptionField, descriptionField.replace(/Desc$/, '')];
    const sharedEntries = Object.entries(getSeriesFields(row)).filter(
      ([name]) => !occupationFields.includes(name),
    );
    return { descriptionField, sharedFields: Object.fromEntries(sharedEntries) };
  }
  throw createFormatError(`No row has figure ${figure} for "${occupationId}" in period ${period}`);
}

export async function fetchDailyWages(httpClient) {
  const rows = await fetchCensusTable(httpClient, '220-20001A');
  const { descriptionField, sharedFields } = findWageLayout(rows);
  const observations = groupSubannualRows(filterRows(rows, sharedFields)).flatMap((seriesRows) => {
    const seriesId = `daily-wage-${createSlug(seriesRows[0][descriptionField])}`;
    return selectByKnownValues([toObservations(seriesRows, 'M')], seriesId, KNOWN_WAGES[seriesId] ?? {});
  });
  return { observations };
}
