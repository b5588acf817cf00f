import { formatDate, formatNumber } from './formatting';
import { localizeText, resolveLanguage } from './localization';

test.each([
  ['2023-04-28', 'en', '28 Apr 2023'],
  ['2023-04-01', 'zh-Hant', '2023年4月1日'],
  ['2026-05', 'en', 'May 2026'],
  ['2025-Q4', 'en', '2025 Q4'],
  ['2025-Q4', 'zh-Hant', '2025年第4季'],
  ['2025-Q4', 'zh-Hans', '2025年第4季度'],
  ['2024', 'zh-Hans', '2024年'],
])('formats the date %s in %s as %s', (value, language, expectedText) => {
  expect(formatDate(value, language)).toBe(expectedText);
});

test.each([
  [1836, 0, '1,836'],
  [-0.52, 1, '−0.5'],
  [-0.02, 1, '0.0'],
])('formats the number %d with %d decimals as %s', (value, fractionDigitCount, expectedText) => {
  expect(formatNumber(value, fractionDigitCount)).toBe(expectedText);
});

test.each([
  ['zh-Hant-HK', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['yue-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['fr-FR', 'en'],
])('starts a device set to %s in %s', (languageTag, expectedLanguage) => {
  expect(resolveLanguage(languageTag)).toBe(expectedLanguage);
});

test('shows content in its original language where it has no other', () => {
  expect(localizeText({ zhHant: '聯和市場' }, 'en')).toBe('聯和市場');
});
