import { formatNumber, joinDetails, MISSING_VALUE } from '../../utils/formatting';
import { isChangeView } from './seriesViews';

const DERIVED_FRACTION_DIGIT_COUNT = 1;
const TIE_FRACTION_DIGIT_COUNT = 6;

/** Rounds half away from zero, as a spreadsheet does, also where a double holds 28.75 as 28.7499…. */
export function roundDerivedValue(value, fractionDigitCount) {
  const scale = 10 ** fractionDigitCount;
  const scaledMagnitude = Number((Math.abs(value) * scale).toFixed(TIE_FRACTION_DIGIT_COUNT));
  return (Math.sign(value) * Math.round(scaledMagnitude)) / scale;
}

function formatDerivedNumber(value) {
  return formatNumber(roundDerivedValue(value, DERIVED_FRACTION_DIGIT_COUNT), DERIVED_FRACTION_DIGIT_COUNT);
}

/** "2,347.8", at the publisher's precision, for a place where the unit is stated. A gap is a dash. */
export function formatSeriesNumber(series, value) {
  return value === null ? MISSING_VALUE : formatNumber(value, series.fractionDigitCount);
}

/** "HK$2,347.8", "3.2%" or "1,836". */
export function formatSeriesValue(series, value) {
  const number = formatSeriesNumber(series, value);
  if (value === null) return number;
  if (series.unitKind === 'price') return `HK$${number}`;
  return series.unitKind === 'percent' ? `${number}%` : number;
}

/** "+0.9%", or "−0.2 pp" for a series of percentages. */
export function formatChange({ t }, series, change) {
  if (change === null) return MISSING_VALUE;
  const number = formatDerivedNumber(change);
  const signedNumber = change > 0 && /[1-9]/.test(number) ? `+${number}` : number;
  return series.unitKind === 'percent'
    ? t('statistics.percentagePoints', { number: signedNumber })
    : `${signedNumber}%`;
}

/** A value of a Timeline column, in that column's view. */
export function formatColumnValue(formatter, { series, view = 'values' }, value) {
  if (isChangeView(view)) return formatChange(formatter, series, value);
  if (view === 'values' || value === null) return formatSeriesNumber(series, value);
  return formatDerivedNumber(value);
}

/** "HK$ per day · Monthly". */
export function formatSeriesUnit({ t, localize }, series) {
  return joinDetails([localize(series.unitName), t(`statistics.frequencies.${series.frequency}`)]);
}

/** What the values of a view measure: the unit, "On a year earlier" or "Jan 2020 = 100". */
export function formatViewMeasure({ t, localize, formatDate }, series, view, basePeriod) {
  if (view === 'values') return localize(series.unitName);
  if (view === 'rebased') return t('statistics.basePeriod', { period: formatDate(basePeriod) });
  return t(`statistics.changeTitles.${view === 'yearChange' ? 'annual' : series.frequency}`);
}

/** "Jan 2020 – May 2026". */
export function formatPeriodRange({ formatDate }, { from, to }) {
  return `${formatDate(from)} – ${formatDate(to)}`;
}

/** The value at `index` of a Timeline column, with its currency and its status in words. */
export function formatReadoutValue(formatter, column, index) {
  const { series, view = 'values', values, statuses } = column;
  if (values[index] === null) return formatter.t('statistics.noValue');
  return joinDetails([
    view === 'values'
      ? formatSeriesValue(series, values[index])
      : formatColumnValue(formatter, column, values[index]),
    statuses[index] && formatter.t(`statistics.statuses.${statuses[index]}`),
  ]);
}

/** One period of a Timeline for a screen reader. `columnNames` default to the series' names. */
export function describePeriod(formatter, { periods, columns }, index, columnNames) {
  const descriptions = columns.map((column, columnIndex) => {
    const name = columnNames?.[columnIndex] ?? formatter.localize(column.series.name);
    return `${name}: ${formatReadoutValue(formatter, column, index)}`;
  });
  return [formatter.formatDate(periods[index]), ...descriptions].join(', ');
}
