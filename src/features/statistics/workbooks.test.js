import { createSeries } from '../../../test/helpers/createSeries';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { createTimeline } from './seriesViews';
import { createRecordsWorkbook, createSeriesWorkbook } from './workbooks';

const formatter = createTestFormatter();
const SOURCE_ROWS = [
  ['Test index'],
  ['Index (2020 = 100) · Quarterly'],
  ['Test Office · Version 3 · Updated 1 Jan 2026'],
  [],
];

function createRows(seriesList, view, basePeriod) {
  return createSeriesWorkbook(formatter, { timeline: createTimeline(seriesList), view, basePeriod }).sheets[0]
    .rows;
}

test('exports a series with its source, numbers, statuses and empty gaps', () => {
  const series = createSeries({ '2025-Q1': 300, '2025-Q2': [301, 'revised'], '2025-Q4': 0 });
  expect(createRows([series], 'values')).toEqual([
    ...SOURCE_ROWS,
    ['Period', 'Index (2020 = 100)', 'Status', 'On previous quarter (%)', 'On a year earlier (%)'],
    ['2025-Q1', 300, null, null, null],
    ['2025-Q2', 301, 'Revised', 0.33, null],
    ['2025-Q3', null, null, null, null],
    ['2025-Q4', 0, null, null, null],
  ]);
});

test('exports a comparison as published and in the chosen view', () => {
  const seriesList = [
    createSeries({ '2025-Q1': 50, '2025-Q2': 200 }),
    createSeries({ '2025-Q2': 8 }, { name: { en: 'B' } }),
  ];
  expect(createRows(seriesList, 'rebased', '2025-Q2').slice(-3)).toEqual([
    [
      'Period',
      'Test index · Index (2020 = 100)',
      'B · Index (2020 = 100)',
      'Test index · 2025 Q2 = 100',
      'B · 2025 Q2 = 100',
    ],
    ['2025-Q1', 50, null, 25, null],
    ['2025-Q2', 200, 8, 100, 100],
  ]);
});

test('lines up records whose fields differ', () => {
  const useField = { label: { en: 'Use' }, value: { en: 'Office' } };
  const areaField = { label: { en: 'Area' }, value: 0 };
  const records = [
    { title: { en: 'A' }, fields: [useField], sourceRef: 'https://example.org/a' },
    { title: { en: 'B' }, fields: [areaField, useField], sourceRef: 'https://example.org/b' },
  ];
  const { sheets } = createRecordsWorkbook(formatter, {
    series: createSeries({}),
    period: '2025-Q1',
    records,
  });
  expect(sheets[0].rows).toEqual([
    ...SOURCE_ROWS,
    ['Period', 'Record', 'Use', 'Area', 'Official source'],
    ['2025-Q1', 'A', 'Office', null, 'https://example.org/a'],
    ['2025-Q1', 'B', 'Office', 0, 'https://example.org/b'],
  ]);
});
