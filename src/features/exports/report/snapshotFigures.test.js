import { createTestFormatter } from '../../../../test/helpers/testFormatter';
import { buildSnapshotChart } from './snapshotChart';
import { buildSnapshotTable } from './snapshotTable';

const formatter = createTestFormatter();

function createSnapshot(frequency, valuesByPeriod, status = null) {
  const observations = Object.entries(valuesByPeriod).map(([period, value]) => ({ period, value, status }));
  return { series: { frequency, fractionDigitCount: 0 }, observations };
}

test('breaks the line at a missing value', () => {
  const { lines } = buildSnapshotChart(
    formatter,
    createSnapshot('annual', { 2020: 0, 2021: null, 2022: 40 }),
  );
  expect(lines).toEqual([[{ x: 0, y: 1 }], [{ x: 1, y: 0 }]]);
});

test('labels the value axis with round numbers that enclose the values', () => {
  const { valueLabels } = buildSnapshotChart(formatter, createSnapshot('annual', { 2020: -13, 2021: 57 }));
  expect(valueLabels).toEqual(['60', '40', '20', '0', '−20']);
});

test('draws a single value inside the chart', () => {
  expect(buildSnapshotChart(formatter, createSnapshot('annual', { 2020: 7 })).lines).toEqual([
    [{ x: 0.5, y: 1 }],
  ]);
});

test('has no chart without a value', () => {
  expect(buildSnapshotChart(formatter, createSnapshot('annual', { 2020: null }))).toBeNull();
});

test('puts each quarter in its own column, and explains the marks', () => {
  const snapshot = createSnapshot('quarterly', { '2025-Q4': 1836, '2026-Q1': 0 }, 'provisional');
  expect(buildSnapshotTable(formatter, snapshot)).toMatchObject({
    rows: [
      ['2025', '', '', '', '1,836*'],
      ['2026', '0*', '', '', ''],
    ],
    legend: '* Provisional',
  });
});

test('continues the years of an annual series in further columns', () => {
  const snapshot = createSnapshot('annual', { 2020: 1, 2021: 2, 2022: 3, 2023: 4, 2024: 5, 2025: 6 });
  expect(buildSnapshotTable(formatter, snapshot).rows.slice(0, 2)).toEqual([
    ['2020', '1', '2025', '6'],
    ['2021', '2', '', ''],
  ]);
});
