import { findDistrictId } from '../../constants/districts';
import { AppError } from '../../utils/AppError';
import { uniqueBy } from '../../utils/collections';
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

const createFormatError = (message) => new AppError('directory.invalidRegister', message);
const toName = (text) => text.replace(/\s+/g, ' ').trim() || null;

function readCompanyRows(csvText) {
  const { data, errors, meta } = require('papaparse').parse(csvText, {
    header: true,
    delimiter: ',',
    skipEmptyLines: 'greedy',
  });
  const missingColumn = COMPANY_COLUMNS.find((column) => !meta.fields.includes(column));
  if (missingColumn) throw createFormatError(`Register has no column "${missingColumn}"`);
  if (errors.length > 0) {
    throw createFormatError(`Invalid register row ${errors[0].row}: ${errors[0].message}`);
  }
  return data.filter((row) => TRADES_BY_REGISTRATION_TYPE.has(row.REGISTRATION_TYPE));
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

/** Returns the companies of the Buildings Department's register file, with nothing about individuals. */
export function parseRegister(csvText) {
  const entries = uniqueBy(readCompanyRows(csvText).map(parseEntry), (entry) => entry.number);
  return groupRegistrations(entries.filter((entry) => entry.number && (entry.nameEn || entry.nameZh)));
}

/** Returns the register file without the rows and columns about individuals, fit to be stored. */
export function removePersonalData(csvText) {
  return require('papaparse').unparse(readCompanyRows(csvText), { columns: COMPANY_COLUMNS });
}
