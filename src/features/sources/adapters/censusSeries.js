import { fetchCensusTable, filterRows, toObservations } from './censusTables';
import { createFormatError } from './parsing';

// Each constant maps a table id to {series id: the field values of that series' rows}.

const MATERIAL_CODES = {
  aggregates: 'AGG',
  bitumen: 'BIT',
  cement: 'CEMENT',
  'concrete-blocks': 'CONCRETE',
  diesel: 'DIESEL',
  'galvanised-mild-steel': 'GMS',
  glass: 'GLASS',
  'metal-formwork': 'MF',
  paint: 'PAINT',
  sand: 'SAND',
  'steel-reinforcement': 'SR',
  'timber-formwork': 'TF',
};
const MONTHLY_INDEX = { freq: 'M', svDesc: 'Index' };
const QUARTERLY_AMOUNT = { freq: 'Q', svDesc: 'HK$ million' };
const NOMINAL_OUTPUT = { ...QUARTERLY_AMOUNT, sv: 'GVCW_NOM' };
const INVESTMENT = { ...QUARTERLY_AMOUNT, sv: 'CUR' };
const CONSTRUCTION_GDP = { freq: 'Y', sv: 'BASICGDPP', ACTIVITY: 'SECT_F' };

function createMaterialSelectors(baseYear, idSuffix) {
  return Object.fromEntries(
    Object.entries(MATERIAL_CODES).map(([materialId, code]) => [
      `material-cost-index-${materialId}${idSuffix}`,
      { ...MONTHLY_INDEX, sv: `M_INDEX${baseYear}`, ITEM_P: code },
    ]),
  );
}

function createLabourSelectors(baseYear) {
  const fields = { ...MONTHLY_INDEX, sv: `L_INDEX${baseYear}` };
  return {
    [`labour-cost-index-building-${baseYear}`]: { ...fields, WAGE: 'WAGE_BC' },
    [`labour-cost-index-civil-engineering-${baseYear}`]: { ...fields, WAGE: 'WAGE_CE' },
  };
}

export const COST_INDEX_TABLES = {
  '615-21001A': createLabourSelectors(2003),
  '615-21001': createLabourSelectors(2021),
  '615-21002A': createMaterialSelectors(2003, ''),
  '615-21002': createMaterialSelectors(2021, '-2021'),
};

export const OUTPUT_TABLES = {
  '615-66001': {
    'construction-output-nominal': NOMINAL_OUTPUT,
    'construction-output-real': { ...QUARTERLY_AMOUNT, sv: 'GVCW_REAL' },
  },
  '615-66011': {
    'construction-output-private-sites': { ...NOMINAL_OUTPUT, BTG_GRP: 11 },
    'construction-output-public-sites': { ...NOMINAL_OUTPUT, BTG_GRP: 12 },
    'construction-output-other-locations': { ...NOMINAL_OUTPUT, BTG_GRP: 20 },
  },
  '615-66021': {
    'construction-output-buildings': { ...NOMINAL_OUTPUT, BTG_GRP: 10, USE_GRP: 20 },
    'construction-output-structures': { ...NOMINAL_OUTPUT, BTG_GRP: 10, USE_GRP: 30 },
  },
};

export const GDP_TABLES = {
  '310-34101': {
    'construction-value-added': { ...CONSTRUCTION_GDP, svDesc: 'HK$ million' },
    'construction-gdp-share': { ...CONSTRUCTION_GDP, svDesc: '% contribution to GDP' },
  },
  '310-32031': {
    'construction-investment-total': { ...INVESTMENT, GDP_COMPONENT: 'BC' },
    'construction-investment-private': { ...INVESTMENT, GDP_COMPONENT: 'BC_PR' },
    'construction-investment-public': { ...INVESTMENT, GDP_COMPONENT: 'BC_PU' },
  },
};

function selectSeries(rows, tableId, seriesId, fields) {
  const seriesRows = filterRows(rows, fields);
  if (seriesRows.length === 0)
    throw createFormatError(`Table ${tableId} has no row with ${JSON.stringify(fields)}`);
  return toObservations(seriesRows, fields.freq).map((observation) => ({ ...observation, seriesId }));
}

export async function fetchCensusSeries(httpClient, tables) {
  const observations = [];
  for (const [tableId, selectors] of Object.entries(tables)) {
    const rows = await fetchCensusTable(httpClient, tableId);
    if (rows.length === 0) continue;
    for (const [seriesId, fields] of Object.entries(selectors)) {
      observations.push(...selectSeries(rows, tableId, seriesId, fields));
    }
  }
  return { observations };
}
