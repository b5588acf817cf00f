import Papa from 'papaparse';
import { AppError } from '../../../utils/AppError';

const MONTH_ABBREVIATIONS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const NUMBER_PATTERN = /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;
const MISSING_VALUE_PATTERN = /^(|-+|\*+|n\.?\/?a\.?|not available)$/i;

export function createFormatError(message, cause) {
  return new AppError('sources.badFile', message, { cause });
}

/** Returns the rows of a CSV file as arrays of trimmed cells. */
export function parseCsvRows(text) {
  const { data, errors } = Papa.parse(text, { delimiter: ',', skipEmptyLines: 'greedy' });
  if (errors.length > 0) throw createFormatError(`Invalid CSV in row ${errors[0].row}: ${errors[0].message}`);
  return data.map((cells) => cells.map((cell) => cell.trim()));
}

/**
 * Returns the rows of `rows` below `headerIndex`. A row longer than the header has shifted cells, as from
 * an unquoted "1,627", which would otherwise be read as 1.
 */
export function getBodyRows(rows, headerIndex) {
  const columnCount = rows[headerIndex].findLastIndex(Boolean) + 1;
  const bodyRows = rows.slice(headerIndex + 1);
  const longRow = bodyRows.find((cells) => cells.findLastIndex(Boolean) >= columnCount);
  if (longRow) throw createFormatError(`Row "${longRow}" has more cells than the header's ${columnCount}`);
  return bodyRows;
}

/**
 * Returns the rows below the first row that has all of `columnNames`, each as an object keyed by that
 * header. Title rows are skipped.
 */
export function parseCsvTable(text, columnNames) {
  const rows = parseCsvRows(text);
  const headerIndex = rows.findIndex((cells) => columnNames.every((name) => cells.includes(name)));
  if (headerIndex === -1) throw createFormatError(`No header row with columns "${columnNames.join('", "')}"`);
  const header = rows[headerIndex];
  return getBodyRows(rows, headerIndex).map((cells) =>
    Object.fromEntries(header.map((name, index) => [name, cells[index]])),
  );
}

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createFormatError(`Invalid JSON starting with "${text.slice(0, 40)}"`, error);
  }
}

/** Returns the number that a text such as "1,627" holds, or null for any other text. */
export function parseNumber(text) {
  return NUMBER_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : null;
}

/** Whether a cell holds a number, or a mark that publishers use for a missing one. */
export function isFigure(text) {
  return NUMBER_PATTERN.test(text) || MISSING_VALUE_PATTERN.test(text);
}

/** Returns a figure, or null for a missing one. */
export function parseFigure(value) {
  const text = String(value).trim();
  if (!isFigure(text))
    throw createFormatError(`Invalid figure "${text}": expected a number or a missing-value mark`);
  return parseNumber(text);
}

export function formatMonthPeriod(year, month) {
  return `${year}-${String(month).padStart(2, '0')}`;
}

/** Returns 1 to 12 for an English month name or its abbreviation, and 0 for other text. */
export function parseMonthName(name) {
  return MONTH_ABBREVIATIONS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

/** "Rigger/ metal formwork erector" becomes "rigger-metal-formwork-erector". */
export function createSlug(text) {
  return (text.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-');
}
