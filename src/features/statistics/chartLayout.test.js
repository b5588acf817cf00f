import fc from 'fast-check';
import { createSeries } from '../../../test/helpers/createSeries';
import { listPeriods } from '../../utils/periods';
import { createChartLayout, createPeriodTicks, createSparklinePath, createValueTicks } from './chartLayout';
import { createTimeline } from './seriesViews';

const listLabels = (values, includesZero) => createValueTicks(values, includesZero).map((tick) => tick.label);

test('labels the value axis with round numbers', () => {
  expect(listLabels([2056.3, 2371.9], false)).toEqual(['2,000', '2,100', '2,200', '2,300', '2,400']);
});

test('gives counts whole ticks from zero', () => {
  expect(listLabels([1, 2], true)).toEqual(['0', '1', '2']);
});

test('spans any values with two to eight distinct ticks', () => {
  const valueArbitrary = fc.integer({ min: -1e9, max: 1e9 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(fc.array(valueArbitrary, { minLength: 1 }), fc.boolean(), (values, includesZero) => {
      const ticks = createValueTicks(values, includesZero);
      expect(new Set(ticks.map((tick) => tick.label)).size).toBe(ticks.length);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(8);
      expect(ticks[0].value).toBeLessThanOrEqual(Math.min(...values) + 1e-6);
      expect(ticks.at(-1).value).toBeGreaterThanOrEqual(Math.max(...values) - 1e-6);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2016-05', 2.5, ['2018', '2020', '2022', '2024', '2026']],
  ['2025-05', 23, ['2025-07', '2026-01']],
])('labels the months from %s at a width of %d', (from, periodWidth, expected) => {
  const ticks = createPeriodTicks(listPeriods({ from, to: '2026-05' }, 'monthly'), 'monthly', periodWidth);
  expect(ticks.map((tick) => tick.period)).toEqual(expected);
});

test('maps a touch to the nearest period, also outside the plot', () => {
  const timeline = createTimeline([createSeries({ '2025-Q1': 1, '2025-Q4': 4 })]);
  const layout = createChartLayout(timeline, {
    width: 400,
    height: 200,
    includesZero: true,
    labelSuffix: '',
  });
  expect([-20, layout.getX(2) + 10, 900].map(layout.getIndexAt)).toEqual([0, 2, 3]);
});

test('breaks a sparkline at a gap', () => {
  expect(createSparklinePath([0, 5, null, 10], 30, 10, 0)).toBe('M0.0 10.0h0L10.0 5.0M30.0 0.0h0');
});
