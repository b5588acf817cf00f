import { groupBy } from '../../../utils/collections';
import { selectByKnownValues } from './knownValues';
import { formatMonthPeriod, isFigure, parseCsvTable, parseFigure } from './parsing';

const BASE_URL = 'https://static.data.gov.hk/bd/opendata/monthlydigests';
const PERIOD_COLUMNS = ['Year', 'Month'];

// The column names are not documented, so each series is found by its values in these periods.
const KNOWN_PERIODS = ['2017-08', '2017-12', '2018-11', '2025-03'];
const KNOWN_VALUES_BY_FILE = {
  'Md12.csv': { 'demolition-consents': [10, 7, 5, 9], 'consents-to-commence': [10, 14, 11, 10] },
  'Md13.csv': {
    'occupation-permits': [19, 18, 16, 23],
    'completed-domestic-units': [1183, 3180, 2617, 2577],
  },
  'Md14.csv': { 'building-plans-approved': [29, 20, 25, 16] },
  'Md15.csv': { 'consent-domestic-units': [1064, 2040, 1062, 794] },
  'Md16.csv': { 'commenced-domestic-units': [1646, 1293, 13, 1680] },
};

function sumCells(rows, columnNames) {
  const figures = rows
    .flatMap((row) => columnNames.map((name) => parseFigure(row[name])))
    .filter((figure) => figure !== null);
  return figures.length > 0 ? figures.reduce((sum, figure) => sum + figure) : null;
}

// Table 1.5 splits a month's units into first submissions and major revisions, in rows or in columns.
// So a month's rows are added, and the sum of the unit columns is a candidate too.
function listCandidates(text) {
  const rows = parseCsvTable(text, PERIOD_COLUMNS).filter(
    (row) => /^\d{4}$/.test(row.Year) && /^\d+$/.test(row.Month),
  );
  const months = [...groupBy(rows, (row) => formatMonthPeriod(row.Year, row.Month))];
  const columnNames = Object.keys(rows[0] ?? {}).filter(
    (name) => !PERIOD_COLUMNS.includes(name) && rows.every((row) => isFigure(row[name])),
  );
  const columnSets = [
    ...columnNames.map((name) => [name]),
    columnNames.filter((name) => /units/i.test(name)),
  ];
  return columnSets.map((names) =>
    months.map(([period, monthRows]) => ({ period, value: sumCells(monthRows, names) })),
  );
}

export async function fetchMonthlyDigest({ fetchText }) {
  const observations = [];
  for (const [fileName, valuesBySeries] of Object.entries(KNOWN_VALUES_BY_FILE)) {
    const candidates = listCandidates(await fetchText(`${BASE_URL}/${fileName}`));
    for (const [seriesId, values] of Object.entries(valuesBySeries)) {
      const knownValues = Object.fromEntries(KNOWN_PERIODS.map((period, index) => [period, values[index]]));
      observations.push(...selectByKnownValues(candidates, seriesId, knownValues));
    }
  }
  return { observations };
}
