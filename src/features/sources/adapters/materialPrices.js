import {
  createFormatError,
  createSlug,
  formatMonthPeriod,
  parseCsvRows,
  parseFigure,
  parseMonthName,
} from './parsing';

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
  const items = rows
    .slice(headerIndex + 1)
    .map(([, , , name = '', unit = '', price]) => ({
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
