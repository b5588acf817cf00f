import { formatNumber } from '../../utils/formatting';
import { formatChange, formatSeriesNumber, roundDerivedValue } from './seriesFormatting';
import { calculateChange } from './seriesViews';

const MAX_AMOUNT_TEXT_LENGTH = 60;
// Above this, a double no longer holds the cents of an adjusted amount.
const MAX_AMOUNT = 1e12;
const MONEY_FRACTION_DIGIT_COUNT = 2;
const RATIO_FRACTION_DIGIT_COUNT = 4;

const MULTIPLIERS = {
  '': 1,
  k: 1e3,
  thousand: 1e3,
  m: 1e6,
  mn: 1e6,
  mil: 1e6,
  million: 1e6,
  b: 1e9,
  bn: 1e9,
  billion: 1e9,
  千: 1e3,
  萬: 1e4,
  万: 1e4,
  百萬: 1e6,
  百万: 1e6,
  千萬: 1e7,
  千万: 1e7,
  億: 1e8,
  亿: 1e8,
};
const CURRENCY_PATTERN = /hk\s?\$|hkd|\$|dollars?|港幣|港币|港元|元/g;
// A separator must be followed by three digits: "1,5" could mean 1.5 or 15, so it is refused.
const AMOUNT_PATTERN = /^(-?)\s*(\d{1,3}(?:[, ]\d{3})+|\d*)(\.\d*)?\s*(\D*)$/;

/**
 * Reads an amount as people type or paste it: "HK$1,250,000.50", "１２５００", "1.25m", "125萬元", and
 * "-500" or "(500)" for an omission.
 *
 * @returns {{amount: number} | {error: 'empty' | 'invalid' | 'tooLarge'}}
 */
export function parseAmount(amountText) {
  if (amountText.trim() === '') return { error: 'empty' };
  if (amountText.length > MAX_AMOUNT_TEXT_LENGTH) return { error: 'invalid' };
  const plainText = amountText
    .normalize('NFKC')
    .toLowerCase()
    .replace(CURRENCY_PATTERN, '')
    .replace(/[−–]/g, '-')
    .replaceAll('。', '.')
    .trim()
    .replace(/^\((.*)\)$/, '-$1');
  const [, sign, integerText, fractionText = '', suffix] = AMOUNT_PATTERN.exec(plainText) ?? [];
  if (!/\d/.test(plainText) || !Object.hasOwn(MULTIPLIERS, suffix)) return { error: 'invalid' };
  const amount = Number(sign + integerText.replace(/\D/g, '') + fractionText) * MULTIPLIERS[suffix];
  return Math.abs(amount) > MAX_AMOUNT ? { error: 'tooLarge' } : { amount };
}

export function canAdjustPrices({ unitKind, observations }) {
  return (unitKind === 'index' || unitKind === 'price') && observations.some(({ value }) => value > 0);
}

/** Scales `amount` by the ratio of the series' values in two periods, both of which have a value. */
export function adjustPrice(series, amount, { from, to }) {
  const [fromObservation, toObservation] = [from, to].map((period) =>
    series.observations.find((observation) => observation.period === period),
  );
  const ratio = toObservation.value / fromObservation.value;
  return { amount, adjustedAmount: amount * ratio, ratio, fromObservation, toObservation };
}

function formatMoney(amount) {
  return formatNumber(
    roundDerivedValue(amount, MONEY_FRACTION_DIGIT_COUNT),
    MONEY_FRACTION_DIGIT_COUNT,
  ).replace(/\d/, (firstDigit) => `HK$${firstDigit}`);
}

/** Returns the `result`, its `change`, and the lines of the `workings`, which end with the source. */
export function describeAdjustment(formatter, series, adjustment) {
  const { t, localize, formatDate, formatSource } = formatter;
  const { amount, adjustedAmount, ratio, fromObservation, toObservation } = adjustment;
  const observations = [fromObservation, toObservation];
  const [fromNumber, toNumber] = observations.map(({ value }) => formatSeriesNumber(series, value));
  const formatObservation = ({ period, value, status }) =>
    t(status ? 'statistics.adjustment.markedValue' : 'statistics.adjustment.value', {
      period: formatDate(period),
      value: formatSeriesNumber(series, value),
      status: status && t(`statistics.statuses.${status}`),
    });
  return {
    result: formatMoney(adjustedAmount),
    change: formatChange(
      formatter,
      series,
      calculateChange(series, toObservation.value, fromObservation.value),
    ),
    workings: [
      `${formatMoney(amount)} × ${toNumber} ÷ ${fromNumber} = ${formatMoney(adjustedAmount)}`,
      t('statistics.adjustment.ratio', { ratio: formatNumber(ratio, RATIO_FRACTION_DIGIT_COUNT) }),
      ...observations.map(formatObservation),
      `${localize(series.name)} · ${localize(series.unitName)}`,
      formatSource(series),
    ],
  };
}
