import { findDistrictId } from '../../constants/districts';
import { AppError } from '../../utils/AppError';
import { uniqueBy } from '../../utils/collections';
import { createTimeSlicer } from '../../utils/timeSlicing';
import { groupRegistrations } from './groupRegistrations';
import { MINOR_WORKS_CLASSES, TRADES_BY_REGISTRATION_TYPE } from './trades';

export const REGISTER_SOURCE_ID = 'bd-registers';
export const REGISTER_URL = 'https://static.data.gov.hk/bd/opendata/registers/registers_full_list.csv';

/** Relative to the official files directory. */
export const REGISTER_FILE_PATH = 'companies/bd-registers-companies-only.csv';

// No other column is read: the others name individuals or give their telephone numbers and addresses.
const COMPANY_COLUMNS = [
  'REGISTRATION_NUMBER',
  'REGISTRATION_TYPE',
  'ENGLISH_COMPANY_NAME',
  'CHINESE_COMPANY_NAME',
  'COMP_CLASS',
  'EXPIRY_DATE',
  'FLAG',
  'DISTRICT_CHINESE',
];
const DATE_PATTERN = /^(0[1-9]|[12]\d|3[01])\/(0[1-9]|1[0-2])\/(\d{4})$/;
const NO_ENGLISH_NAME_PATTERN = /^CHINESE COMPANY NAME ONLY\s*/i;
const RENEWAL_FLAG = '@';
const CHUNK_CHARACTER_COUNT = 50000;

const createFormatError = (message) => new AppError('directory.invalidRegister', message);
const toName = (text) => text.replace(/\s+/g, ' ').trim() || null;

/** Calls `onRows` with the rows of each chunk, as arrays of cells, and awaits `yieldIfDue` between chunks. */
function parseCsvChunks(csvText, onRows, yieldIfDue) {
  return new Promise((resolve, reject) => {
    async function readChunk({ data, errors }, parser) {
      // An error in the incomplete last row is ignored, since that row is parsed again with the next chunk.
      const error = errors.find(({ row }) => row < data.length);
      parser.pause();
      if (error) throw createFormatError(`Invalid CSV in the register: ${error.message}`);
      onRows(data.filter((cells) => cells.some((cell) => cell.trim() !== '')));
      await yieldIfDue();
      parser.resume();
    }
    require('papaparse').parse(csvText, {
      delimiter: ',',
      chunkSize: CHUNK_CHARACTER_COUNT,
      chunk: (result, parser) => readChunk(result, parser).catch(reject),
      complete: resolve,
    });
  });
}

function validateHeader(header) {
  const missingColumn = COMPANY_COLUMNS.find((column) => !header.includes(column));
  if (missingColumn) throw createFormatError(`Register has no column "${missingColumn}"`);
  return header;
}

/** Returns `mapRow(row)` for each row of a company. A row has the keys COMPANY_COLUMNS. */
async function mapCompanyRows(csvText, mapRow, yieldIfDue) {
  const results = [];
  let header = null;
  function addRow(cells) {
    if (cells.length !== header.length) {
      throw createFormatError(`Register row has ${cells.length} cells: expected ${header.length}`);
    }
    const row = Object.fromEntries(COMPANY_COLUMNS.map((column) => [column, cells[header.indexOf(column)]]));
    if (TRADES_BY_REGISTRATION_TYPE.has(row.REGISTRATION_TYPE)) results.push(mapRow(row));
  }
  function addRows(rows) {
    for (const cells of rows) {
      if (header) addRow(cells);
      else header = validateHeader(cells);
    }
  }
  await parseCsvChunks(csvText, addRows, yieldIfDue);
  if (!header) throw createFormatError('Register has no header row');
  return results;
}

function parseExpiryDate(text) {
  if (text === '') return null;
  const match = DATE_PATTERN.exec(text);
  if (!match) throw createFormatError(`Invalid EXPIRY_DATE "${text}": expected DD/MM/YYYY`);
  const [, day, month, year] = match;
  return `${year}-${month}-${day}`;
}

function parseEntry(row) {
  const englishName = toName(row.ENGLISH_COMPANY_NAME) ?? '';
  const hasEnglishName = englishName !== '' && !NO_ENGLISH_NAME_PATTERN.test(englishName);
  const placeholderName = hasEnglishName ? '' : englishName.replace(NO_ENGLISH_NAME_PATTERN, '');
  const listedClasses = row.COMP_CLASS.split(/<br>|[,\s]/i);
  return {
    number: row.REGISTRATION_NUMBER.trim(),
    trade: TRADES_BY_REGISTRATION_TYPE.get(row.REGISTRATION_TYPE),
    classes: MINOR_WORKS_CLASSES.filter((name) => listedClasses.includes(name)),
    expiryDate: parseExpiryDate(row.EXPIRY_DATE.trim()),
    isRenewalPending: row.FLAG.includes(RENEWAL_FLAG),
    nameEn: hasEnglishName ? englishName : null,
    nameZh: toName(row.CHINESE_COMPANY_NAME) ?? toName(placeholderName),
    district: findDistrictId(row.DISTRICT_CHINESE.trim()),
  };
}

/**
 * Returns the companies of the Buildings Department's register file, with nothing about individuals. The
 * file has several megabytes, so it is parsed in time slices.
 */
export async function parseRegister(csvText) {
  const yieldIfDue = createTimeSlicer();
  const entries = uniqueBy(await mapCompanyRows(csvText, parseEntry, yieldIfDue), (entry) => entry.number);
  const namedEntries = entries.filter((entry) => entry.number && (entry.nameEn || entry.nameZh));
  return groupRegistrations(namedEntries, yieldIfDue);
}

/** Returns the register file without the rows and columns about individuals, fit to be stored. */
export async function removePersonalData(csvText) {
  const rows = await mapCompanyRows(csvText, (row) => row, createTimeSlicer());
  return require('papaparse').unparse(rows, { columns: COMPANY_COLUMNS });
}
