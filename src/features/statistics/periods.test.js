import { listPeriods, listRangePresets, resolveRange, shiftPeriod } from './periods';

const COVERAGE = { from: '2019-03', to: '2026-05' };

test.each([
  ['2025-12', 'monthly', 1, '2026-01'],
  ['2026-01', 'monthly', -13, '2024-12'],
  ['2025-Q4', 'quarterly', 1, '2026-Q1'],
  ['2025', 'annual', -5, '2020'],
])('shifts %s (%s) by %i to %s', (period, frequency, periodCount, expected) => {
  expect(shiftPeriod(period, frequency, periodCount)).toBe(expected);
});

test('lists periods across a year end', () => {
  expect(listPeriods({ from: '2025-Q3', to: '2026-Q1' }, 'quarterly')).toEqual([
    '2025-Q3',
    '2025-Q4',
    '2026-Q1',
  ]);
});

test('counts a preset back from the last period', () => {
  expect(resolveRange({ preset: 'oneYear' }, COVERAGE, 'monthly')).toEqual({
    from: '2025-05',
    to: '2026-05',
  });
});

test('limits a preset to the coverage', () => {
  expect(resolveRange({ preset: 'tenYears' }, COVERAGE, 'monthly')).toEqual(COVERAGE);
});

test('orders and limits a custom range', () => {
  const range = { preset: 'custom', from: '2030-01', to: '2020-06' };
  expect(resolveRange(range, COVERAGE, 'monthly')).toEqual({ from: '2020-06', to: '2026-05' });
});

test('offers no one-year range for an annual series', () => {
  expect(listRangePresets('annual')).toEqual(['fiveYears', 'tenYears', 'all']);
});
