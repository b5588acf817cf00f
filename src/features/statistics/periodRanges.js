import { PERIODS_PER_YEAR, shiftPeriod } from '../../utils/periods';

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
