import { createPage } from './readPdfPages';

const VIEWPORT = { width: 595, height: 842, convertToViewportPoint: (x, y) => [x, 842 - y] };

function createItem(str, x, width, { y = 700, fontSize = 12 } = {}) {
  return { str, width, transform: [fontSize, 0, 0, fontSize, x, y], fontName: 'body' };
}

const readCellTexts = (items) =>
  createPage(items, VIEWPORT).lines.map(({ cells }) => cells.map((cell) => cell.text));

test.each([
  ['spaces inside Chinese', '混 凝 土 ， 鋼 筋', '混凝土，鋼筋'],
  ['a Kangxi radical', '⼯程', '工程'],
  ['a ligature', 'speciﬁcation', 'specification'],
  ['letter spacing', 'P W S C ( 2 0 2 6 - 2 7 ) 1 7', 'PWSC(2026-27)17'],
  ['a control character', 'pile\u0000cap', 'pile cap'],
])('cleans %s', (description, text, expectedText) => {
  expect(readCellTexts([createItem(text, 72, 200)])).toEqual([[expectedText]]);
});

test.each(['10 m²', 'Grade C is a minimum'])('leaves "%s" as it is', (text) => {
  expect(readCellTexts([createItem(text, 72, 200)])).toEqual([[text]]);
});

test('joins a raised digit to its unit', () => {
  expect(
    readCellTexts([createItem('10 m', 72, 25), createItem('2', 97, 4, { y: 704, fontSize: 7 })]),
  ).toEqual([['10 m²']]);
});

test('keeps a footnote mark apart from its word', () => {
  const items = [createItem('person', 72, 35), createItem('1', 107, 4, { y: 704, fontSize: 7 })];
  expect(readCellTexts(items)).toEqual([['person ¹']]);
});

test('joins the pieces of a kerned word', () => {
  expect(
    readCellTexts([createItem('scaf', 72, 20), createItem(' ', 92, 1), createItem('fold', 93, 20)]),
  ).toEqual([['scaffold']]);
});

test('starts a cell after a wide gap', () => {
  expect(readCellTexts([createItem('Piling', 72, 30), createItem('57.3', 300, 20)])).toEqual([
    ['Piling', '57.3'],
  ]);
});

test('keeps overprinted text once', () => {
  expect(readCellTexts([createItem('Notice', 72, 30), createItem('Notice', 72.3, 30)])).toEqual([['Notice']]);
});
