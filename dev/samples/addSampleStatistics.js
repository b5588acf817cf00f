import path from 'node:path';
import { createLocalizedText } from '../../scripts/content/contentFiles';
import { addSeriesSource } from '../../scripts/content/statistics/addSeriesSource';
import { readCatalogue } from '../../scripts/content/statistics/seriesCatalogue';
import { countRecordsByMonth, createFields } from '../../src/features/sources/adapters/records';
import { listPeriods } from '../../src/utils/periods';

const RETRIEVAL_DATE = '2026-07-15';
const MONTHS = listPeriods({ from: '2019-01', to: '2026-06' }, 'monthly');
const QUARTERS = listPeriods({ from: '2012-Q1', to: '2026-Q2' }, 'quarterly');
const MISSING_PERIOD = '2020-Q2';

const FIRST_VALUES = {
  'sample-tender-index': 1400,
  'sample-price-cement': 700,
  'sample-price-steel': 4800,
  'sample-wage-bar-bender': 2100,
  'sample-wage-carpenter': 1900,
  'sample-wage-concretor': 1750,
  'sample-wage-plumber': 1400,
  'sample-wage-scaffolder': 1850,
  'sample-output': 48000,
};

// From 2025-07 to 2026-06. Only 2025-12 has 12 records.
const RECORD_COUNTS = {
  'sample-completions': [5, 8, 3, 0, 9, 12, 7, 4, 10, 6, 2, 8],
  'sample-land-sales': [1, 0, 2, 3, 1, 2, 0, 1, 4, 2, 1, 3],
};

function createObservations({ id, frequency, fractionDigitCount }, seriesIndex) {
  const periods = frequency === 'monthly' ? MONTHS : QUARTERS;
  return periods.map((period, index) => {
    const growth = 1 + index * 0.004 + 0.05 * Math.sin(index / (5 + seriesIndex));
    const value = Number((FIRST_VALUES[id] * growth).toFixed(fractionDigitCount));
    const status = ['provisional', 'revised'][periods.length - 1 - index] ?? null;
    return { seriesId: id, period, value: period === MISSING_PERIOD ? null : value, status };
  });
}

function createRecords({ id, url }) {
  return MONTHS.slice(-12).flatMap((period, monthIndex) =>
    Array.from({ length: RECORD_COUNTS[id][monthIndex] }, (item, index) => {
      const siteNumber = (monthIndex + 1) * 100 + index + 1;
      return {
        seriesId: id,
        period,
        id: String(siteNumber),
        title: createLocalizedText(`Sample site ${siteNumber}`, `示例地盤${siteNumber}`),
        fields: createFields([
          [createLocalizedText('Date', '日期'), { en: `${period}-${10 + index}` }],
          [createLocalizedText('Use', '用途'), createLocalizedText('Residential', '住宅')],
          [createLocalizedText('Area (m²)', '面積（平方米）'), 800 + siteNumber * 3],
        ]),
        sourceRef: `${url}/${siteNumber}`,
      };
    }),
  );
}

/** Without official files, fills all six categories with invented series. */
export async function addSampleStatistics(transaction, { officialFilesDirectory }) {
  if (officialFilesDirectory) return;
  for (const source of readCatalogue([path.join(__dirname, 'statistics.yaml')])) {
    const records = source.definitions.filter(({ isCount }) => isCount).flatMap(createRecords);
    const observations = [
      ...source.definitions.filter(({ isCount }) => !isCount).flatMap(createObservations),
      ...countRecordsByMonth(records),
    ];
    await addSeriesSource(transaction, source, { observations, records, retrievedOn: RETRIEVAL_DATE });
  }
}
