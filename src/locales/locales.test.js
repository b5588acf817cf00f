import fs from 'node:fs';
import path from 'node:path';
import { listFilePaths, PROJECT_DIRECTORY } from '../../scripts/lib/paths';
import { TRANSLATIONS } from './createI18n';

function flattenTranslation(translation, prefix = '') {
  return Object.entries(translation).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTranslation(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text) =>
  [...new Set([...text.matchAll(/{{(\w+)/g)].map((match) => match[1]))].sort();

function mapKeysToPlaceholders(language) {
  const entries = flattenTranslation(TRANSLATIONS[language]);
  return Object.fromEntries(
    entries.map(([key, text]) => [key, listPlaceholders(text).filter((name) => name !== 'count')]),
  );
}

const KEYS = new Set(Object.keys(mapKeysToPlaceholders('en')));
const SOURCE_TEXT = listFilePaths(path.join(PROJECT_DIRECTORY, 'src'))
  .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('.test.js'))
  .map((filePath) => fs.readFileSync(filePath, 'utf8'))
  .join('\n');

const listMatches = (pattern) => [...SOURCE_TEXT.matchAll(pattern)].map((match) => match[1]);
const isMissing = (key) => !KEYS.has(key) && !KEYS.has(`${key}_other`);

test.each(['zh-Hant', 'zh-Hans'])('%s has the same keys and placeholders as English', (language) => {
  expect(mapKeysToPlaceholders(language)).toEqual(mapKeysToPlaceholders('en'));
});

test('every plural has both forms, since Hermes has no Intl.PluralRules', () => {
  const singularKeys = [...KEYS]
    .filter((key) => key.endsWith('_other'))
    .map((key) => key.replace(/_other$/, '_one'));

  expect(singularKeys.filter((key) => !KEYS.has(key))).toEqual([]);
});

test('every key that the code names exists', () => {
  expect(listMatches(/\bt\(\s*'([\w.-]+)'/g).filter(isMissing)).toEqual([]);
});

test('every error code has a message', () => {
  const keys = listMatches(/new AppError\(\s*'([\w.]+)'/g).map((code) => code.replace('.', '.errors.'));

  expect(keys.filter(isMissing)).toEqual([]);
});
