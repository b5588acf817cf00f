import { groupBy } from '../../../utils/collections';
import { createFormatError, parseFigure, parseJson } from './parsing';

const API_URL = 'https://www.censtatd.gov.hk/api/get.php';

/** Returns the rows of a Census and Statistics Department web table, in which series are mixed. */
export async function fetchCensusTable({ fetchText }, tableId) {
  const reply = parseJson(await fetchText(`${API_URL}?id=${tableId}&lang=en&full_series=1`));
  const statusCode = reply?.header?.status?.code;
  if (statusCode !== 0 || !Array.isArray(reply.dataSet)) {
    throw createFormatError(`Table ${tableId} has status code ${statusCode}: expected 0 and a dataSet`);
  }
  return reply.dataSet;
}

/** Returns the fields that identify a row's series: its variable, unit, frequency and dimensions. */
export function getSeriesFields({ period, figure, sd_value: flags, ...seriesFields }) {
  return seriesFields;
}

/** Dimension codes are numbers in some tables and text in others. */
export function filterRows(rows, fields) {
  const entries = Object.entries(fields);
  return rows.filter((row) => entries.every(([name, value]) => String(row[name]) === String(value)));
}

/** Returns the rows of each series whose periods are months or quarters. */
export function groupSubannualRows(rows) {
  const subannualRows = rows.filter((row) => String(row.period).length === 6);
  return [...groupBy(subannualRows, (row) => JSON.stringify(getSeriesFields(row))).values()];
}

// A quarter is given as its last month. Any other month gives a period that validation rejects.
function toPeriod(text, frequencyCode) {
  if (frequencyCode === 'Y') return text;
  const [year, month] = [text.slice(0, 4), text.slice(4)];
  return frequencyCode === 'Q' ? `${year}-Q${month / 3}` : `${year}-${month}`;
}

function toStatus(flagsText) {
  const flags = String(flagsText).toLowerCase().split(',');
  if (flags.includes('p')) return 'provisional';
  return flags.includes('r') ? 'revised' : null;
}

/** `frequencyCode` is Y, Q or M. */
export function toObservations(rows, frequencyCode) {
  return rows.map((row) => ({
    period: toPeriod(String(row.period), frequencyCode),
    value: parseFigure(row.figure),
    status: toStatus(row.sd_value),
  }));
}
