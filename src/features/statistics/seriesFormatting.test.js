import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { formatChange } from './seriesFormatting';
import { calculateChange } from './seriesViews';

const SERIES = { unitKind: 'index' };

test.each([
  [160, 206, '+28.8%'],
  [160, 114, '−28.8%'],
  [200, 200.1, '+0.1%'],
  [200, 200.09, '0.0%'],
])('formats the change from %d to %d as %s', (earlierValue, value, expected) => {
  const change = calculateChange(SERIES, value, earlierValue);

  expect(formatChange(createTestFormatter(), SERIES, change)).toBe(expected);
});
