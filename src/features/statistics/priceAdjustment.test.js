import { createSeries } from '../../../test/helpers/createSeries';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { adjustPrice, canAdjustPrices, describeAdjustment, parseAmount } from './priceAdjustment';

test.each([
  '1250000',
  ' 1,250,000 ',
  '1 250 000',
  '1250000.',
  'HK$1,250,000.00',
  'hk$ 1,250,000',
  '1,250,000 HKD',
  '＄１，２５０，０００',
  '1.25m',
  '1。25M',
  '$1.25 million',
  '1,250k',
  '125萬',
  '港币125万元',
  '0.0125億港元',
])('reads "%s" as 1,250,000', (amountText) => {
  expect(parseAmount(amountText).amount).toBeCloseTo(1250000);
});

test.each(['-500', '−HK$500', 'HK$-500', '(500)'])('reads "%s" as an omission', (amountText) => {
  expect(parseAmount(amountText)).toEqual({ amount: -500 });
});

test.each([
  '1,5',
  '1.000,50',
  '1.2.3',
  '12 34',
  'US$100',
  '1e5',
  '100-200',
  '.',
  'm',
  '5 constructor',
  '9'.repeat(9999),
])('refuses ambiguous or malformed amount %#', (amountText) => {
  expect(parseAmount(amountText)).toEqual({ error: 'invalid' });
});

test('refuses an amount whose cents would be lost', () => {
  expect(parseAmount('1001 billion')).toEqual({ error: 'tooLarge' });
});

test('offers no adjustment by a quantity', () => {
  expect(canAdjustPrices(createSeries({ '2025-Q1': 1 }, { unitKind: 'amount' }))).toBe(false);
});

test('shows the workings, the status of each value and the source', () => {
  const series = createSeries({ '2020-Q1': 120, '2025-Q4': [160, 'provisional'] });
  const adjustment = adjustPrice(series, 1000, { from: '2020-Q1', to: '2025-Q4' });
  expect(describeAdjustment(createTestFormatter(), series, adjustment)).toEqual({
    result: 'HK$1,333.33',
    change: '+33.3%',
    workings: [
      'HK$1,000.00 × 160.0 ÷ 120.0 = HK$1,333.33',
      'Ratio: 1.3333',
      '2020 Q1: 120.0',
      '2025 Q4: 160.0 (Provisional)',
      'Test index · Index (2020 = 100)',
      'Test Office · Version 3 · Updated 1 Jan 2026',
    ],
  });
});
