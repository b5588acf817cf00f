import { findNameHighlights } from './nameHighlighting';

const listHighlightedTexts = (text, ...otherArguments) =>
  findNameHighlights(text, ...otherArguments).map(({ start, end }) => text.slice(start, end));

test.each([
  ['only the typed letters', 'bamboo scaffolding', 'SCAFF', ['scaff']],
  ['across a hyphen', 'guard-rail', 'guardr', ['guard-r']],
  ['the other script', '合約文件', '合约', ['合約']],
  ['a character of two code units', '困𨋢', '𨋢', ['𨋢']],
  [
    'each word of a reordered query',
    'payment certificate',
    'certificates of payment',
    ['payment', 'certificate'],
  ],
  ['overlapping words once', 'concrete', 'concrete conc', ['concrete']],
  ['nothing for a typo', 'formwork', 'fromwork', []],
])('highlights %s', (description, text, queryText, expectedTexts) => {
  expect(listHighlightedTexts(text, queryText)).toEqual(expectedTexts);
});

test('highlights a reading across its tone numbers', () => {
  expect(listHighlightedTexts('石屎 sek6 si2', 'seksi', { isReading: true })).toEqual(['sek6 si']);
});
