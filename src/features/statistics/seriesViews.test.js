import { createSeries } from '../../../test/helpers/createSeries';
import {
  applyView,
  createTimeline,
  getLatestObservation,
  listBasePeriods,
  listViews,
  sliceTimeline,
} from './seriesViews';

function calculateValues(series, view, basePeriod) {
  return applyView(createTimeline([series]), view, basePeriod).columns[0].values;
}

test('lines up series of different coverage by period, with gaps', () => {
  const { periods, columns } = createTimeline([
    createSeries({ '2025-Q1': 1, '2025-Q3': 3 }),
    createSeries({ '2025-Q3': 30, '2025-Q4': 40 }),
  ]);
  expect(periods).toEqual(['2025-Q1', '2025-Q2', '2025-Q3', '2025-Q4']);
  expect(columns.map((column) => column.values)).toEqual([
    [1, null, 3, null],
    [null, null, 30, 40],
  ]);
});

test('calculates no change on the previous period across a gap', () => {
  const series = createSeries({ '2025-Q1': 100, '2025-Q2': 125, '2025-Q4': 150 });
  expect(calculateValues(series, 'periodChange')).toEqual([null, 25, null, null]);
});

test('calculates no change from zero', () => {
  expect(calculateValues(createSeries({ '2025-Q1': 0, '2025-Q2': 5 }), 'periodChange')).toEqual([null, null]);
});

test('calculates the change of a percentage in points', () => {
  const series = createSeries({ '2025-Q1': 4, '2025-Q2': 5 }, { unitKind: 'percent' });
  expect(calculateValues(series, 'periodChange')).toEqual([null, 1]);
});

test('takes the change on a year earlier from outside the visible range', () => {
  const timeline = applyView(
    createTimeline([createSeries({ '2024-Q2': 200, '2025-Q2': 150 })]),
    'yearChange',
  );
  expect(sliceTimeline(timeline, { from: '2025-Q2', to: '2025-Q2' }).columns[0].values).toEqual([-25]);
});

test('rebases to 100 at the base period', () => {
  const series = createSeries({ '2025-Q1': 40, '2025-Q2': 80, '2025-Q3': null, '2025-Q4': 100 });
  expect(calculateValues(series, 'rebased', '2025-Q2')).toEqual([50, 100, null, 125]);
});

test('offers as a base only the periods in which every series is positive', () => {
  const timeline = createTimeline([
    createSeries({ '2025-Q1': 1, '2025-Q2': 0, '2025-Q3': 3 }),
    createSeries({ '2025-Q2': 2, '2025-Q3': 3 }),
  ]);
  expect(listBasePeriods(timeline)).toEqual(['2025-Q3']);
});

test('offers one kind of change for an annual series', () => {
  expect(listViews({ frequency: 'annual', unitKind: 'amount' })).toEqual(['values', 'yearChange', 'rebased']);
});

test('skips trailing gaps to find the latest observation', () => {
  const series = createSeries({ '2024-Q2': 100, '2025-Q2': [150, 'provisional'], '2025-Q3': null });
  expect(getLatestObservation(series)).toEqual({
    period: '2025-Q2',
    value: 150,
    status: 'provisional',
    yearChange: 50,
  });
});
