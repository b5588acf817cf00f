import { createSeries } from '../../../test/helpers/createSeries';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { formatBlockReason } from './comparisonRules';

const fourSeries = ['a', 'b', 'c', 'd'].map((id) => createSeries({}, { id }));
const explainBlock = (comparedCount, overrides) =>
  formatBlockReason(createTestFormatter(), fourSeries.slice(0, comparedCount), createSeries({}, overrides));

test('allows a fourth series of the same unit and frequency', () => {
  expect(explainBlock(3, {})).toBeNull();
});

test('blocks an index with another base period', () => {
  expect(explainBlock(1, { unit: 'index (1989 = 100)', unitName: { en: 'Index (1989 = 100)' } })).toBe(
    'Different unit: Index (1989 = 100), not Index (2020 = 100)',
  );
});

test('blocks another frequency', () => {
  expect(explainBlock(1, { frequency: 'monthly' })).toBe('Different frequency: Monthly, not Quarterly');
});

test('blocks a fifth series', () => {
  expect(explainBlock(4, {})).toBe('At most 4 series can be compared');
});

test('does not block a member of a full comparison', () => {
  expect(explainBlock(4, { id: 'c' })).toBeNull();
});
