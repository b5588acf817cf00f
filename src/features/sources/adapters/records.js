import { groupBy } from '../../../utils/collections';
import { listPeriods } from '../../../utils/periods';

export const createLabel = (en, zhHant, zhHans) => ({ en, zhHant, zhHans });

/** Official text stays as published, so it has no Simplified form. Returns null without any text. */
export function createPublishedText(en, zhHant) {
  if (!en && !zhHant) return null;
  return { ...(en && { en }), ...(zhHant && zhHant !== en && { zhHant }) };
}

/** Takes [label, value] pairs, and leaves out those without a value. */
export function createFields(entries) {
  return entries.filter(([, value]) => value !== null).map(([label, value]) => ({ label, value }));
}

/** Derives the monthly observations of count series. A month between two records counts as zero. */
export function countRecordsByMonth(records) {
  return [...groupBy(records, (record) => record.seriesId)].flatMap(([seriesId, seriesRecords]) => {
    const recordsByPeriod = groupBy(seriesRecords, (record) => record.period);
    const periods = [...recordsByPeriod.keys()].sort();
    return listPeriods({ from: periods[0], to: periods.at(-1) }, 'monthly').map((period) => {
      const recordCount = recordsByPeriod.get(period)?.length ?? 0;
      return { seriesId, period, value: recordCount, status: null, recordCount };
    });
  });
}
