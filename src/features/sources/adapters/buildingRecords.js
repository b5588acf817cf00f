import { createFormatError, parseCsvTable } from './parsing';
import { countRecordsByMonth, createFields, createLabel, createPublishedText } from './records';

const RECORDS_URL = 'https://static.csdi.gov.hk/csdi-webpage/download/0e55c533715b5da3ae0ca6e6024e90b4/csv';
const FIRST_PERMIT_DATE = '2005-01-01';
const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-\d{2}$/;

// Each column exists with the suffixes _E (English) and _C (Chinese).
const FIELD_LABELS = {
  NSEARCH2: createLabel('Occupation permit', '佔用許可證', '占用许可证'),
  NSEARCH3: createLabel('Permit date', '許可證日期', '许可证日期'),
  SEARCH1: createLabel('District', '地區', '地区'),
  NSEARCH4: createLabel('Type', '類型', '类型'),
  NSEARCH5: createLabel('Use', '用途', '用途'),
  NSEARCH1: createLabel('Block ID', '樓宇編號', '楼宇编号'),
};
const COLUMN_NAMES = ['ADDRESS', ...Object.keys(FIELD_LABELS)].flatMap((name) => [`${name}_E`, `${name}_C`]);

/** Returns YYYY-MM-DD, or an empty string for a block without a permit date. */
function readPermitDate({ NSEARCH3_E: date, NSEARCH1_E: blockId }) {
  if (date === '' || DATE_PATTERN.test(date)) return date;
  throw createFormatError(`Invalid permit date "${date}" of block ${blockId}: expected YYYY-MM-DD`);
}

function createRecord(row) {
  const readText = (name) => createPublishedText(row[`${name}_E`], row[`${name}_C`]);
  return {
    seriesId: 'building-blocks-completed',
    period: row.NSEARCH3_E.slice(0, 7),
    id: row.NSEARCH1_E,
    title: readText('ADDRESS') ?? readText('NSEARCH1'),
    fields: createFields(Object.entries(FIELD_LABELS).map(([name, label]) => [label, readText(name)])),
    sourceRef: RECORDS_URL,
  };
}

export function parseBuildingRecords(text) {
  const records = parseCsvTable(text, COLUMN_NAMES)
    .filter((row) => readPermitDate(row) >= FIRST_PERMIT_DATE)
    .map(createRecord);
  return { observations: countRecordsByMonth(records), records };
}

/** The file is about 18 MB, so only the content download fetches it. */
export async function fetchBuildingRecords({ fetchText }) {
  return parseBuildingRecords(await fetchText(RECORDS_URL));
}
