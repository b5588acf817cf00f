/** A quarterly index with an observation for each entry of `valuesByPeriod`: a value, or `[value, status]`. */
export function createSeries(valuesByPeriod, overrides = {}) {
  return {
    id: 'test-index',
    name: { en: 'Test index' },
    unit: 'index (2020 = 100)',
    unitName: { en: 'Index (2020 = 100)' },
    unitKind: 'index',
    fractionDigitCount: 1,
    frequency: 'quarterly',
    institution: 'Test Office',
    version: 3,
    sourceDate: '2026-01-01',
    observations: Object.entries(valuesByPeriod).map(([period, entry]) => {
      const [value, status = null] = [entry].flat();
      return { period, value, status };
    }),
    ...overrides,
  };
}
