import { listPeriods, PERIODS_PER_YEAR, toPeriodIndex } from '../../utils/periods';

/**
 * @typedef {{period: string, value: ?number, status: ?('provisional' | 'revised')}} Observation
 * @typedef {object} Timeline Series of one frequency, lined up by period.
 * @property {string[]} periods Consecutive, from the first observation of any series to the last.
 * @property {{series: object, values: (?number)[], statuses: (?string)[]}[]} columns Null is a gap.
 * @typedef {'values' | 'periodChange' | 'yearChange' | 'rebased'} View
 */

/** @returns {Timeline} Each of `seriesList` has its `observations`, oldest first. */
export function createTimeline(seriesList) {
  const boundaries = seriesList
    .filter(({ observations }) => observations.length > 0)
    .flatMap(({ observations }) => [observations[0].period, observations.at(-1).period])
    .sort();
  const { frequency } = seriesList[0];
  const periods =
    boundaries.length > 0 ? listPeriods({ from: boundaries[0], to: boundaries.at(-1) }, frequency) : [];
  const firstIndex = periods.length > 0 ? toPeriodIndex(periods[0], frequency) : 0;
  const columns = seriesList.map((series) => {
    const values = periods.map(() => null);
    const statuses = periods.map(() => null);
    for (const { period, value, status } of series.observations) {
      const index = toPeriodIndex(period, frequency) - firstIndex;
      values[index] = value;
      statuses[index] = status;
    }
    return { series, values, statuses };
  });
  return { periods, columns };
}

export function sliceTimeline({ periods, columns }, { from, to }) {
  const sliceItems = (items) => items.slice(periods.indexOf(from), periods.indexOf(to) + 1);
  return {
    periods: sliceItems(periods),
    columns: columns.map((column) => ({
      ...column,
      values: sliceItems(column.values),
      statuses: sliceItems(column.statuses),
    })),
  };
}

/** The views that mean something for a series: a year's previous period is a year earlier. */
export function listViews({ frequency, unitKind }) {
  return [
    'values',
    frequency !== 'annual' && 'periodChange',
    'yearChange',
    unitKind !== 'percent' && 'rebased',
  ].filter(Boolean);
}

export const isChangeView = (view) => view === 'periodChange' || view === 'yearChange';

/** In per cent, or in percentage points for a series of percentages. Null where it is undefined. */
export function calculateChange({ unitKind }, value, earlierValue) {
  if (value === null || earlierValue === null) return null;
  if (unitKind === 'percent') return value - earlierValue;
  return earlierValue === 0 ? null : ((value - earlierValue) / Math.abs(earlierValue)) * 100;
}

function calculateViewValues({ series, values }, view, baseIndex) {
  if (view === 'values') return values;
  if (view === 'rebased') {
    const baseValue = values[baseIndex];
    return values.map((value) => (value !== null && baseValue > 0 ? (value / baseValue) * 100 : null));
  }
  const lag = view === 'yearChange' ? PERIODS_PER_YEAR[series.frequency] : 1;
  return values.map((value, index) => calculateChange(series, value, values[index - lag] ?? null));
}

/** Apply a view before slicing, so that the first periods of a range still have their change. */
export function applyView({ periods, columns }, view, basePeriod) {
  const baseIndex = periods.indexOf(basePeriod);
  return {
    periods,
    columns: columns.map((column) => ({
      ...column,
      view,
      values: calculateViewValues(column, view, baseIndex),
    })),
  };
}

/** One column for each view of each series, grouped by view. */
export function applyViews(timeline, views, basePeriod) {
  return {
    periods: timeline.periods,
    columns: views.flatMap((view) => applyView(timeline, view, basePeriod).columns),
  };
}

/** The periods that can be the base of a ratio: every series has a positive value in them. */
export function listBasePeriods({ periods, columns }) {
  return periods.filter((period, index) => columns.every(({ values }) => values[index] > 0));
}

/** The last observation that has a value, with its `yearChange`, or null. */
export function getLatestObservation(series) {
  const latest = series.observations.findLast(({ value }) => value !== null);
  if (!latest) return null;
  const earlierPeriod = Number(latest.period.slice(0, 4)) - 1 + latest.period.slice(4);
  const earlier = series.observations.findLast(({ period }) => period === earlierPeriod);
  return { ...latest, yearChange: calculateChange(series, latest.value, earlier?.value ?? null) };
}
