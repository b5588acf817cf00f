import { selectByKnownValues } from './knownValues';
import { createFormatError, parseCsvRows, parseFigure } from './parsing';

const BASE_URL = 'https://www.archsd.gov.hk/archsd/datagovhk';

export const BUILDING_WORKS_INDEX = {
  seriesId: 'building-works-tender-price-index',
  fileName: 'tpi-bw-en.csv',
  knownValues: { '1990-Q3': 582, '2010-Q1': 1134, '2020-Q1': 1641 },
};

export const BUILDING_SERVICES_INDEX = {
  seriesId: 'building-services-tender-price-index',
  fileName: 'tpi-bs-en.csv',
  knownValues: { '2000-Q3': 107, '2010-Q1': 130, '2020-Q1': 200 },
};

function parseYearRow([year, ...cells]) {
  return [1, 2, 3, 4].map((quarter) => ({
    period: `${year}-Q${quarter}`,
    value: parseFigure(cells[quarter - 1] ?? ''),
  }));
}

function parseQuarterRow([year, quarterText, value]) {
  const quarter = /^\D*([1-4])\D*$/.exec(quarterText)?.[1];
  if (!quarter) throw createFormatError(`Invalid quarter "${quarterText}" in year ${year}: expected 1 to 4`);
  return [{ period: `${year}-Q${quarter}`, value: parseFigure(value) }];
}

/** The layout is not documented: a row is either a year with four quarters, or a year, a quarter and a value. */
export async function fetchTenderIndex({ fetchText }, { seriesId, fileName, knownValues }) {
  const rows = parseCsvRows(await fetchText(`${BASE_URL}/${fileName}`)).filter(([year]) =>
    /^\d{4}$/.test(year),
  );
  const hasOneRowPerYear = new Set(rows.map(([year]) => year)).size === rows.length;
  const observations = rows.flatMap(hasOneRowPerYear ? parseYearRow : parseQuarterRow);
  return { observations: selectByKnownValues([observations], seriesId, knownValues) };
}
