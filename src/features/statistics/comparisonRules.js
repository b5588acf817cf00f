import { MAX_COMPARED_SERIES_COUNT } from '../../constants/limits';

/** Returns 'unit' or 'frequency' where two series cannot share a chart, else null. */
export function findMismatch(series, otherSeries) {
  if (series.unit !== otherSeries.unit) return 'unit';
  return series.frequency === otherSeries.frequency ? null : 'frequency';
}

/** Returns why `series` cannot join `comparedSeries` ('unit', 'frequency' or 'limit'), or null. */
function findBlockReason(comparedSeries, series) {
  if (comparedSeries.length === 0 || comparedSeries.some(({ id }) => id === series.id)) return null;
  const isFull = comparedSeries.length >= MAX_COMPARED_SERIES_COUNT;
  return findMismatch(series, comparedSeries[0]) ?? (isFull ? 'limit' : null);
}

/** "Different unit: HK$ per day, not index (1970 Q1 = 100)", or null where `series` can be added. */
export function formatBlockReason({ t, localize }, comparedSeries, series) {
  const reason = findBlockReason(comparedSeries, series);
  if (reason === null) return null;
  if (reason === 'limit') return t('statistics.blocked.limit', { limit: MAX_COMPARED_SERIES_COUNT });
  const formatProperty = ({ unitName, frequency }) =>
    reason === 'unit' ? localize(unitName) : t(`statistics.frequencies.${frequency}`);
  return t(`statistics.blocked.${reason}`, {
    actual: formatProperty(series),
    expected: formatProperty(comparedSeries[0]),
  });
}
