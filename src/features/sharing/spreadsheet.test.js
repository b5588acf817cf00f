import { read, utils } from 'xlsx';
import { createSpreadsheet } from './spreadsheet';

const readWorkbook = (sheets) => read(createSpreadsheet(sheets), { type: 'base64', cellStyles: true });
const readSheet = (rows) => readWorkbook([{ name: 'Data', rows }]).Sheets.Data;
const readRows = (rows) => utils.sheet_to_json(readSheet(rows), { header: 1 });
const readSheetNames = (names) => readWorkbook(names.map((name) => ({ name, rows: [[1]] }))).SheetNames;

test('shortens long sheet names and keeps them unique', () => {
  const name = 'Building Works Tender Price Index';
  expect(readSheetNames([name, name])).toEqual([
    'Building Works Tender Price Ind',
    'Building Works Tender Price (2)',
  ]);
});

test('replaces sheet names that Excel refuses', () => {
  expect(readSheetNames(["'a/b [c]'", '?', 'History'])).toEqual(['a b c', 'Sheet', 'History (2)']);
});

test('continues a cell of over 32,767 characters in the next row, between characters', () => {
  const text = '𨋢'.repeat(20000);
  const [firstRow, secondRow] = readRows([['Note', text]]);
  expect(firstRow[1]).toBe('𨋢'.repeat(16383));
  expect(firstRow[1] + secondRow[1]).toBe(text);
});

test.each(['a\u0001b\u000Bc', 'part_x0041_name', 'a\uFFFFb', '<b>A&B</b>'])('keeps the text %j', (text) => {
  expect(readRows([[text]])).toEqual([[text]]);
});

test('keeps text as text and numbers as numbers', () => {
  const row = ['=1+1', '+85221234567', '007', -0.02, 0];
  expect(readRows([row])).toEqual([row]);
  expect(readSheet([row]).A1.f).toBeUndefined();
});

test('counts a Chinese character as two columns of width', () => {
  const [latinColumn, chineseColumn] = readSheet([['a'.repeat(20), '棚'.repeat(10)]])['!cols'];
  expect(chineseColumn.wch).toBe(latinColumn.wch);
});

test('makes a row tall enough for its wrapped text', () => {
  const [shortRow, longRow] = readSheet([
    ['Title', 'Text'],
    ['Clause', 'word '.repeat(100)],
  ])['!rows'];
  expect(longRow.hpt).toBeGreaterThan(shortRow.hpt * 5);
});

test('shades the header row', () => {
  const sheet = readWorkbook([
    {
      name: 'Data',
      rows: [
        ['Period', 'Value'],
        ['2026', 1],
      ],
    },
  ]).Sheets.Data;
  expect([sheet.B1.s.patternType, sheet.B2.s.patternType]).toEqual(['solid', 'none']);
});
