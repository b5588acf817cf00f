// Periods are YYYY-MM, YYYY-Qn or YYYY. They never pass through Date, so no time zone shifts them.

export const PERIODS_PER_YEAR = { monthly: 12, quarterly: 4, annual: 1 };

/** Numbers the periods of one frequency consecutively. */
export function toPeriodIndex(period, frequency) {
  const year = Number(period.slice(0, 4));
  if (frequency === 'annual') return year;
  const subperiod = Number(period.slice(frequency === 'quarterly' ? 6 : 5));
  return year * PERIODS_PER_YEAR[frequency] + subperiod - 1;
}

export function toPeriod(periodIndex, frequency) {
  if (frequency === 'annual') return String(periodIndex);
  const year = Math.floor(periodIndex / PERIODS_PER_YEAR[frequency]);
  const subperiod = (periodIndex % PERIODS_PER_YEAR[frequency]) + 1;
  return frequency === 'quarterly'
    ? `${year}-Q${subperiod}`
    : `${year}-${String(subperiod).padStart(2, '0')}`;
}

export function shiftPeriod(period, frequency, periodCount) {
  return toPeriod(toPeriodIndex(period, frequency) + periodCount, frequency);
}

/** Every period from `from` to `to`, inclusive. */
export function listPeriods({ from, to }, frequency) {
  const firstIndex = toPeriodIndex(from, frequency);
  const length = toPeriodIndex(to, frequency) - firstIndex + 1;
  return Array.from({ length }, (item, offset) => toPeriod(firstIndex + offset, frequency));
}
