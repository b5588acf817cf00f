export const categoryColors = {
  costs_prices: { line: '#2563EB', tint: '#EEF4FF' },
  output_economy: { line: '#0D9488', tint: '#E9F7F5' },
  wages_employment: { line: '#EA580C', tint: '#FEF1EA' },
  starts_completions: { line: '#7C3AED', tint: '#F3EEFE' },
  land: { line: '#15803D', tint: '#EBF5EE' },
  tender_index: { line: '#475569', tint: '#F0F2F5' },
};

/** By position in a chart. `symbol` is Victory's name for the shape that `glyph` shows in text. */
export const seriesStyles = [
  { color: '#2563EB', symbol: 'circle', glyph: '●' },
  { color: '#C2410C', symbol: 'square', glyph: '■' },
  { color: '#0F766E', symbol: 'triangleUp', glyph: '▲' },
  { color: '#7C3AED', symbol: 'diamond', glyph: '◆' },
];
