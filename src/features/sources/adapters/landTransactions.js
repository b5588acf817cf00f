import { groupBy } from '../../../utils/collections';
import { createFormatError, formatMonthPeriod, parseJson, parseMonthName, parseNumber } from './parsing';
import { countRecordsByMonth, createFields, createLabel, createPublishedText } from './records';

const SERVICE_URL = 'https://portal.csdi.gov.hk/server/rest/services/common';
const DATASET_URL = 'https://portal.csdi.gov.hk/geoportal/?datasetId=';
const QUERY = 'f=json&where=1%3D1&outFields=*&outSR=4326&orderByFields=OBJECTID%20ASC';
const PAGE_ROW_COUNT = 1000;
const MAX_ROW_COUNT = 50000;
const MAX_UNDATED_SHARE = 0.1;

// Field names are positional, so `alias` is checked against the layer's own description of the field.
const createField = (alias, ...labels) => ({ alias, label: createLabel(...labels) });
const DATE = createField(/date/i, 'Date', '日期', '日期');
const ADDRESS = createField(/address|location/i, 'Location', '位置', '位置');
const DISTRICT = createField(/district/i, 'District', '地區', '地区');
const USE = createField(/^user/i, 'Use', '用途', '用途');
const HECTARES = createField(/hectare/i, 'Area (hectares)', '面積（公頃）', '面积（公顷）');
const PREMIUM = createField(/premium \(\$\)/i, 'Premium (HK$)', '地價（港元）', '地价（港元）');
const SHARED_FIELDS = { NSEARCH01: DATE, ADDRESS, SEARCH01: DISTRICT };
const GRANT_FIELDS = { ...SHARED_FIELDS, NSEARCH03: USE, NSEARCH02: HECTARES, NSEARCH04: PREMIUM };

export const LAND_LAYERS = [
  {
    seriesId: 'land-sales',
    layerId: 'landsd_rcd_1631600922343_18223',
    fields: {
      ...SHARED_FIELDS,
      SEARCH03: createField(/disposal/i, 'Method', '賣地方式', '卖地方式'),
      NSEARCH02: USE,
      NSEARCH03: createField(/square metres/i, 'Area (m²)', '面積（平方米）', '面积（平方米）'),
      NSEARCH04: createField(/million/i, 'Premium (HK$ million)', '地價（百萬港元）', '地价（百万港元）'),
      NSEARCH05: createField(/bids/i, 'Bids', '標書數目', '标书数目'),
      NSEARCH06: createField(/highest/i, 'Highest tenderer', '出價最高的投標者', '出价最高的投标者'),
    },
  },
  { seriesId: 'land-exchanges', layerId: 'landsd_rcd_1637224372675_83413', fields: GRANT_FIELDS },
  {
    seriesId: 'lease-modifications',
    layerId: 'landsd_rcd_1637225104335_55505',
    fields: { ...SHARED_FIELDS, NSEARCH02: USE, NSEARCH03: PREMIUM },
  },
  { seriesId: 'private-treaty-grants', layerId: 'landsd_rcd_1637225273612_90378', fields: GRANT_FIELDS },
];

function parsePage(text, { layerId, fields }) {
  const page = parseJson(text);
  if (!Array.isArray(page?.features)) {
    throw createFormatError(`Layer ${layerId} returned no features: ${JSON.stringify(page?.error)}`);
  }
  if (page.features.length === 0) return page;
  for (const [name, { alias }] of Object.entries({ ...fields, NAME: { alias: /name|lot/i } })) {
    const field = page.fields?.find((candidate) => candidate.name === `${name}_EN`);
    if (!field || !alias.test(field.alias)) {
      throw createFormatError(
        `Field ${name}_EN of layer ${layerId} has alias "${field?.alias}": expected ${alias}`,
      );
    }
  }
  return page;
}

async function fetchLayerRows({ fetchText }, layer) {
  const rows = [];
  while (rows.length < MAX_ROW_COUNT) {
    const paging = `resultOffset=${rows.length}&resultRecordCount=${PAGE_ROW_COUNT}`;
    const page = parsePage(
      await fetchText(`${SERVICE_URL}/${layer.layerId}/FeatureServer/0/query?${QUERY}&${paging}`),
      layer,
    );
    rows.push(...page.features.map((feature) => feature.attributes));
    if (!page.exceededTransferLimit) return rows;
    if (page.features.length === 0) break;
  }
  throw createFormatError(`Layer ${layer.layerId} has no last page after ${rows.length} rows`);
}

const toPlainText = (value) =>
  String(value ?? '')
    .replace(/(<br\s*\/?>|[\s\u200b])+/gi, ' ')
    .trim();

function readText(row, name) {
  return createPublishedText(toPlainText(row[`${name}_EN`]), toPlainText(row[`${name}_TC`]));
}

function findPeriod(row) {
  const [, monthName = '', year] = /\d{1,2} ([a-z]+) (\d{4})/i.exec(toPlainText(row.NSEARCH01_EN)) ?? [];
  const month = parseMonthName(monthName);
  return month > 0 ? formatMonthPeriod(year, month) : null;
}

function createRecord(row, id, { seriesId, layerId, fields }) {
  const readValue = (name) => parseNumber(toPlainText(row[`${name}_EN`])) ?? readText(row, name);
  return {
    seriesId,
    period: findPeriod(row),
    id,
    title: readText(row, 'NAME') ?? readText(row, 'NSEARCH01'),
    fields: createFields(Object.entries(fields).map(([name, { label }]) => [label, readValue(name)])),
    sourceRef: DATASET_URL + layerId,
  };
}

// A withdrawn sale has no date and belongs to no month, but many such rows mean a changed date format.
// OBJECTID is reassigned on update, so the id is made of the date and the lot.
function createRecords(rows, layer) {
  const datedRows = rows.filter(findPeriod);
  if (rows.length - datedRows.length > rows.length * MAX_UNDATED_SHARE) {
    throw createFormatError(
      `Only ${datedRows.length} of ${rows.length} rows of layer ${layer.layerId} have a date`,
    );
  }
  const rowsByKey = groupBy(datedRows, (row) => toPlainText(`${row.NSEARCH01_EN} ${row.NAME_EN}`));
  return [...rowsByKey].flatMap(([key, keyRows]) =>
    keyRows.map((row, index) => createRecord(row, `${key} ${index}`, layer)),
  );
}

export async function fetchLandTransactions(httpClient) {
  const recordsByLayer = [];
  for (const layer of LAND_LAYERS)
    recordsByLayer.push(createRecords(await fetchLayerRows(httpClient, layer), layer));
  const records = recordsByLayer.flat();
  return { observations: countRecordsByMonth(records), records };
}
