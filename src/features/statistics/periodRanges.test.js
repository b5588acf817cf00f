import { listRangePresets, resolveRange } from './periodRanges';

const COVERAGE = { from: '2019-03', to: '2026-05' };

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
