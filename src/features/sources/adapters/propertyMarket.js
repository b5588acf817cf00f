import { selectByKnownValues } from './knownValues';
import { createFormatError, parseCsvTable, parseFigure } from './parsing';

const BASE_URL = 'https://www.rvd.gov.hk/datagovhk';

const CLASS_COLUMNS = {
  a: 'Class A',
  b: 'Class B',
  c: 'Class C',
  d: 'Class D',
  e: 'Class E',
  abc: 'Classes A, B & C',
  de: 'Classes D & E',
  all: 'All Classes',
};

/** Series id prefixes by file name. */
export const PROPERTY_INDEX_FILES = {
  '1.4M.csv': 'domestic-price-index',
  '1.3M.csv': 'domestic-rental-index',
};

const COMPLETIONS_COLUMN = 'Total (Completions)';
const KNOWN_COMPLETIONS = { 2010: 13405, 2015: 11296, 2020: 20888 };

const getRemarksColumn = (columnName) => `${columnName} - Remarks`;

function parseMonth(text) {
  const match = /^(\d{2})-(\d{4})$/.exec(text);
  if (!match) throw createFormatError(`Invalid month "${text}": expected MM-YYYY`);
  return `${match[2]}-${match[1]}`;
}

export function parsePropertyIndices(text, fileName) {
  const valueColumns = Object.values(CLASS_COLUMNS);
  const rows = parseCsvTable(text, ['Month', ...valueColumns, ...valueColumns.map(getRemarksColumn)]);
  return rows.flatMap((row) =>
    Object.entries(CLASS_COLUMNS).map(([classId, columnName]) => {
      const remarks = row[getRemarksColumn(columnName)];
      if (remarks === undefined) throw createFormatError(`Row "${row.Month}" of ${fileName} is truncated`);
      return {
        seriesId: `${PROPERTY_INDEX_FILES[fileName]}-${classId}`,
        period: parseMonth(row.Month),
        value: parseFigure(row[columnName]),
        status: remarks.includes('P') ? 'provisional' : null,
      };
    }),
  );
}

export async function fetchPropertyIndices({ fetchText }) {
  const files = await Promise.all(
    Object.keys(PROPERTY_INDEX_FILES).map(async (fileName) =>
      parsePropertyIndices(await fetchText(`${BASE_URL}/${fileName}`), fileName),
    ),
  );
  return { observations: files.flat() };
}

export async function fetchDomesticCompletions({ fetchText }) {
  const text = await fetchText(`${BASE_URL}/Private_Domestic-Completions.csv`);
  // The mark # is on the figures of the current, unfinished year.
  const observations = parseCsvTable(text, ['Year', COMPLETIONS_COLUMN])
    .filter((row) => /^\d{4}$/.test(row.Year) && !Object.values(row).join().includes('#'))
    .map((row) => ({ period: row.Year, value: parseFigure(row[COMPLETIONS_COLUMN]) }));
  return {
    observations: selectByKnownValues([observations], 'private-domestic-completions', KNOWN_COMPLETIONS),
  };
}
