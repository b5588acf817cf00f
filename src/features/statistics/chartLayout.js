import { formatNumber } from '../../utils/formatting';
import { PERIODS_PER_YEAR, toPeriodIndex } from '../../utils/periods';

const TARGET_VALUE_INTERVAL_COUNT = 5;
const ROUND_MULTIPLES = [1, 2, 5, 10];
const YEAR_STEPS = [1, 2, 5, 10, 20, 50];
const SUBPERIOD_STEPS = { monthly: [1, 2, 3, 6], quarterly: [1, 2], annual: [] };
const MIN_YEAR_LABEL_SPACING = 48;
const MIN_PERIOD_LABEL_SPACING = 88;
const DIGIT_WIDTH = 7.5;
const AXIS_LABEL_GAP = 12;
const PADDING = { top: 10, right: 6, bottom: 28 };

/** Round values, with their labels, that span `values`. Whole numbers get no fractional tick. */
export function createValueTicks(values, includesZero) {
  const extremes = includesZero ? [0, ...values] : values;
  const minValue = Math.min(...extremes);
  const maxValue = Math.max(...extremes);
  const span = maxValue - minValue || Math.abs(maxValue) / 10 || 1;
  const roughStep = Math.max(span / TARGET_VALUE_INTERVAL_COUNT, values.every(Number.isInteger) ? 1 : 0);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = ROUND_MULTIPLES.find((multiple) => multiple * magnitude >= roughStep) * magnitude;
  const firstMultiple = Math.floor(minValue / step);
  const lastMultiple = Math.max(Math.ceil(maxValue / step), firstMultiple + 1);
  const fractionDigitCount = Math.min(6, Math.max(0, -Math.floor(Math.log10(step))));
  return Array.from({ length: lastMultiple - firstMultiple + 1 }, (item, offset) => {
    const value = (firstMultiple + offset) * step;
    return { value, label: formatNumber(value, fractionDigitCount) };
  });
}

/** The indexes in `periods` to label: as many as fit, on round months, quarters or years. */
export function createPeriodTicks(periods, frequency, periodWidth) {
  const periodsPerYear = PERIODS_PER_YEAR[frequency];
  const subperiodStep = SUBPERIOD_STEPS[frequency].find(
    (step) => step * periodWidth >= MIN_PERIOD_LABEL_SPACING,
  );
  const yearStep =
    YEAR_STEPS.find((step) => step * periodsPerYear * periodWidth >= MIN_YEAR_LABEL_SPACING) ??
    YEAR_STEPS.at(-1);
  const step = subperiodStep ?? yearStep * periodsPerYear;
  return periods
    .map((period, index) => ({ index, period }))
    .filter(({ period }) => toPeriodIndex(period, frequency) % step === 0)
    .map(({ index, period }) => ({ index, period: subperiodStep ? period : period.slice(0, 4) }));
}

/**
 * The geometry that the plot and the touch read-out share. Each period has a band of equal width, and
 * its point or bar is at the band's centre. `timeline` has at least one value.
 */
export function createChartLayout({ periods, columns }, { width, height, includesZero, labelSuffix }) {
  const values = columns.flatMap((column) => column.values).filter((value) => value !== null);
  const valueTicks = createValueTicks(values, includesZero).map(({ value, label }) => ({
    value,
    label: label + labelSuffix,
  }));
  const left = Math.max(...valueTicks.map(({ label }) => label.length)) * DIGIT_WIDTH + AXIS_LABEL_GAP;
  const periodWidth = (width - left - PADDING.right) / periods.length;
  const plotHeight = height - PADDING.top - PADDING.bottom;
  const [minValue, maxValue] = [valueTicks[0].value, valueTicks.at(-1).value];
  return {
    width,
    height,
    padding: { ...PADDING, left },
    domain: { x: [-0.5, periods.length - 0.5], y: [minValue, maxValue] },
    periodWidth,
    valueTicks,
    periodTicks: createPeriodTicks(periods, columns[0].series.frequency, periodWidth),
    getX: (index) => left + (index + 0.5) * periodWidth,
    getY: (value) => PADDING.top + ((maxValue - value) / (maxValue - minValue)) * plotHeight,
    getIndexAt: (x) => Math.min(periods.length - 1, Math.max(0, Math.floor((x - left) / periodWidth))),
  };
}

/** An SVG path through `values` that fills `width` by `height`, and lifts the pen at each gap. */
export function createSparklinePath(values, width, height, inset) {
  const presentValues = values.filter((value) => value !== null);
  const minValue = Math.min(...presentValues);
  const span = Math.max(...presentValues) - minValue;
  const stepWidth = (width - 2 * inset) / Math.max(1, values.length - 1);
  return values
    .map((value, index) => {
      if (value === null) return '';
      const level = span === 0 ? 0.5 : (value - minValue) / span;
      const x = (inset + index * stepWidth).toFixed(1);
      const y = (height - inset - level * (height - 2 * inset)).toFixed(1);
      // A segment of zero length draws a lone value as a dot.
      return (values[index - 1] ?? null) === null ? `M${x} ${y}h0` : `L${x} ${y}`;
    })
    .join('');
}
