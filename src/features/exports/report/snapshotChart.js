import { formatNumber } from '../../../utils/formatting';
import { toPeriod, toPeriodIndex } from '../../../utils/periods';

const TARGET_VALUE_STEP_COUNT = 4;
const MAX_PERIOD_STEP_COUNT = 5;

/**
 * @typedef {object} ReportChart A line chart. Positions run from 0 to 1, rightwards and downwards.
 * @property {string[]} valueLabels Of evenly spaced grid lines, from the top edge to the bottom edge.
 * @property {{x: number, label: string}[]} periodTicks
 * @property {{x: number, y: number}[][]} lines One for each run of values between gaps.
 */

function calculateValueScale(minValue, maxValue, minStep) {
  const roughStep = Math.max((maxValue - minValue) / TARGET_VALUE_STEP_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].find((multiple) => multiple * magnitude >= roughStep) * magnitude;
  const bottomValue = Math.floor(minValue / step) * step;
  return { step, bottomValue, stepCount: Math.max(1, Math.ceil((maxValue - bottomValue) / step)) };
}

/** @returns {ReportChart | null} Null where the snapshot has no value. */
export function buildSnapshotChart({ formatDate }, { series, observations }) {
  const values = observations.map(({ value }) => value).filter((value) => value !== null);
  if (values.length === 0) return null;
  const minValue = series.isCount ? 0 : Math.min(...values);
  const { step, bottomValue, stepCount } = calculateValueScale(
    minValue,
    Math.max(...values),
    10 ** -series.fractionDigitCount,
  );
  const firstIndex = toPeriodIndex(observations[0].period, series.frequency);
  const periodSpan = toPeriodIndex(observations.at(-1).period, series.frequency) - firstIndex;
  const toX = (periodOffset) => (periodSpan === 0 ? 0.5 : periodOffset / periodSpan);

  const lines = [[]];
  for (const { period, value } of observations) {
    const x = toX(toPeriodIndex(period, series.frequency) - firstIndex);
    if (value === null) lines.push([]);
    else lines.at(-1).push({ x, y: 1 - (value - bottomValue) / (step * stepCount) });
  }

  const periodStepCount = Math.min(MAX_PERIOD_STEP_COUNT, periodSpan);
  return {
    valueLabels: Array.from({ length: stepCount + 1 }, (item, index) =>
      formatNumber(bottomValue + (stepCount - index) * step),
    ),
    periodTicks: Array.from({ length: periodStepCount + 1 }, (item, index) => {
      const periodOffset = Math.round((index * periodSpan) / Math.max(1, periodStepCount));
      return {
        x: toX(periodOffset),
        label: formatDate(toPeriod(firstIndex + periodOffset, series.frequency)),
      };
    }),
    lines: lines.filter((points) => points.length > 0),
  };
}
