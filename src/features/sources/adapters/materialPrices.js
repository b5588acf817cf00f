import { toLocalDate } from '../../../utils/formatting';
import { listPeriods } from '../../../utils/periods';
import {
  createFormatError,
  createSlug,
  formatMonthPeriod,
  getBodyRows,
  parseCsvRows,
  parseFigure,
  parseMonthName,
} from './parsing';

const BASE_URL = 'https://www.censtatd.gov.hk/en/data/stat_report/product/B1060005/att';

// Earlier months are published as XML, with other specifications of the materials.
const FIRST_PERIOD = '2023-01';

// Series id suffix: [words that the material's name contains, start of its unit]. Both are compared as
// slugs, because footnote marks, spacing and unit labels ("200-litre drum", "200 litre") vary by month.
const MATERIALS = {
  aggregates: ['aggregates', 'tonne'],
  bitumen: ['bitumen', 'tonne'],
  cement: ['portland-cement-ordinary', 'tonne'],
  sand: ['sand', 'tonne'],
  'steel-reinforcement': ['high-tensile-steel-bars-10mm-to-40mm', 'tonne'],
  'concrete-blocks': ['concrete-blocks-100mm', 'square-metre'],
  'diesel-industrial': ['diesel-fuel-for-industrial-use', '200-litre'],
  'diesel-road': ['diesel-fuel-for-road-use', '100-litre'],
  'steel-plates': ['mild-steel-steel-plates', 'tonne'],
  'steel-flats': ['mild-steel-steel-flats', 'tonne'],
  'steel-hollow-sections': ['mild-steel-steel-hollow-sections', 'tonne'],
  'metal-formwork': ['metal-formwork-steel-plate-4mm', 'tonne'],
  'timber-formwork': ['plywood-formwork-19mm', 'square-metre'],
  hardwood: ['sawn-hardwood-50mm-x-75mm', 'cubic-metre'],
  'clear-glass': ['clear-float-glass-6mm', 'square-metre'],
  'tinted-glass': ['tinted-glass-6mm', 'square-metre'],
  'wall-tiles': ['colour-tiles-200mm-x-200mm', '100-pieces'],
  'floor-tiles': ['non-slip-tile-200mm-x-200mm', 'square-metre'],
  'unglazed-mosaic': ['unglazed-tiles-25mm-x-25mm', 'square-metre'],
  'glazed-mosaic': ['glazed-tiles-45mm-x-45mm', 'square-metre'],
  'emulsion-paint': ['emulsion-paint', 'litre'],
  'acrylic-paint': ['acrylic-paint', 'litre'],
  'upvc-pipes': ['upvc-pipes-32mm-diameter-pipes-4m', 'no'],
  'gms-pipes': ['gms-pipes-100mm-diameter-pipes-6m', 'no'],
  'copper-pipes': ['copper-pipes-22mm-diameter-pipes-5-8m', 'no'],
  'cast-iron-pipes': ['cast-iron-pipes-100mm-diameter-pipes-3m', 'no'],
};

function findPeriod(titleRows) {
  const match = titleRows.map(([cell]) => /^([A-Za-z]{3})-(\d{2})$/.exec(cell)).find(Boolean);
  if (!match) throw createFormatError('No title row with a month such as "May-26"');
  return formatMonthPeriod(`20${match[2]}`, parseMonthName(match[1]));
}

/** Reads the English columns only, which are ASCII in both the Big5 and the UTF-8 files. */
export function parseMaterialPrices(text) {
  const rows = parseCsvRows(text);
  const headerIndex = rows.findIndex((cells) => cells.slice(3, 6).join() === 'Materials,Unit,HK$');
  if (headerIndex === -1) throw createFormatError('No header row with columns "Materials", "Unit", "HK$"');
  const period = findPeriod(rows.slice(0, headerIndex));
  const items = getBodyRows(rows, headerIndex).map(([, , , name = '', unit = '', price]) => ({
    name: `-${createSlug(name)}-`,
    unit: createSlug(unit),
    price,
  }));

  return Object.entries(MATERIALS).map(([materialId, [words, unit]]) => {
    const matches = items.filter((item) => item.name.includes(`-${words}-`) && item.unit.startsWith(unit));
    if (matches.length !== 1) {
      throw createFormatError(
        `Found ${matches.length} rows of "${words}" per ${unit} in ${period}: expected 1`,
      );
    }
    return {
      seriesId: `material-price-${materialId}`,
      period,
      value: parseFigure(matches[0].price),
      status: null,
    };
  });
}

/** There is one file per month. Reads from the month `since` up to the first that is not yet published. */
export async function fetchMaterialPrices({ fetchText }, since) {
  const observations = [];
  const currentPeriod = toLocalDate(new Date()).slice(0, 7);
  for (const period of listPeriods({ from: since ?? FIRST_PERIOD, to: currentPeriod }, 'monthly')) {
    const url = `${BASE_URL}/B1060005${period.replace('-', 'MM')}B0100.csv`;
    // The first month is known to exist, so its absence means that the files have moved.
    const text = await fetchText(url, { isOptional: observations.length > 0 });
    if (text === null) break;
    const prices = parseMaterialPrices(text);
    if (prices[0].period !== period)
      throw createFormatError(`File of ${period} has period ${prices[0].period}`);
    observations.push(...prices);
  }
  return { observations };
}
