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

const PRESET_YEAR_COUNTS = { oneYear: 1, fiveYears: 5, tenYears: 10 };

export function listRangePresets(frequency) {
  const presets = [...Object.keys(PRESET_YEAR_COUNTS), 'all'];
  return frequency === 'annual' ? presets.slice(1) : presets;
}

/**
 * Returns the `{from, to}` that a range selects within `coverage`. `range` is `{preset}`, or
 * `{preset: 'custom', from, to}` with its periods in either order.
 */
export function resolveRange(range, coverage, frequency) {
  const clampPeriod = (period) => [coverage.from, period, coverage.to].sort()[1];
  if (range.preset === 'all') return coverage;
  if (range.preset === 'custom') {
    const [from, to] = [range.from, range.to].map(clampPeriod).sort();
    return { from, to };
  }
  const periodCount = PRESET_YEAR_COUNTS[range.preset] * PERIODS_PER_YEAR[frequency];
  return { from: clampPeriod(shiftPeriod(coverage.to, frequency, -periodCount)), to: coverage.to };
}
