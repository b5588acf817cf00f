import { calculateColumnFlex, estimateTableWidth } from './tableLayout';

test('gives a column the flex of its longest cell', () => {
  expect(calculateColumnFlex(['12', '6,548,857'])).toBe(calculateColumnFlex(['6,548,857']));
  expect(calculateColumnFlex(['6,548,857'])).toBeGreaterThan(calculateColumnFlex(['12']));
});

test('counts a Chinese character as wider than a digit', () => {
  expect(calculateColumnFlex(['2026年第1季度'])).toBeGreaterThan(calculateColumnFlex(['6,548,857']));
});

test('keeps room for the title of a column without cells', () => {
  expect(calculateColumnFlex([])).toBe(calculateColumnFlex(['12']));
});

test.each([
  [['2026年第1季度', '1,836', '+0.5%', '−1.0%'], true],
  [['2026年第1季', '120,179', '58,171', '62,008', '89,469'], false],
])('fits the cells %j into a 360-point phone: %s', (cellTexts, isFitExpected) => {
  const tableWidth = estimateTableWidth(cellTexts.map((text) => calculateColumnFlex([text])));

  expect(tableWidth <= 328).toBe(isFitExpected);
});
