import { listPeriods, shiftPeriod } from './periods';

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
