const MAX_SHEET_NAME_LENGTH = 31;
const MAX_CELL_LENGTH = 32767;
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 70;
const COLUMN_PADDING = 3;
const WRAPPED_LINE_WIDTH = 64;
// In points.
const LINE_HEIGHT = 15;
const ROW_PADDING = 4;
const SINGLE_CELL_ROW_HEIGHT = 20;
const MAX_ROW_HEIGHT = 409;
const WIDE_CHARACTER_PATTERN = /[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFF60]/g;

/** Returns at most `maxLength` UTF-16 units of `text`, without splitting a surrogate pair. */
function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Excel refuses an empty name, more than 31 characters, : \ / ? * [ ], outer apostrophes and duplicates. */
function createSheetName(name, usedNames) {
  const baseName = name.replace(/[:\\/?*[\]\p{Cc}\s]+/gu, ' ');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber > 1 ? ` (${copyNumber})` : '';
    const shortName = truncateText(baseName, MAX_SHEET_NAME_LENGTH - suffix.length);
    const sheetName = (shortName.replace(/^[' ]+|[' ]+$/g, '') || 'Sheet') + suffix;
    if (!usedNames.has(sheetName.toLowerCase())) {
      usedNames.add(sheetName.toLowerCase());
      return sheetName;
    }
  }
}

// The file format reads "_x0041_" as "A". The library writes control characters that way, but escapes
// neither text that already has this form nor the two noncharacters that XML forbids.
function escapeCellText(text) {
  return text
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/[\uFFFE\uFFFF]/g, (character) => `_x${character.charCodeAt(0).toString(16)}_`);
}

function splitCell(cell) {
  if (typeof cell !== 'string') return [cell];
  const parts = [];
  let remainingText = escapeCellText(cell);
  while (remainingText !== '') {
    parts.push(truncateText(remainingText, MAX_CELL_LENGTH));
    remainingText = remainingText.slice(parts.at(-1).length);
  }
  return parts;
}

/** Text that exceeds a cell's limit continues in the same column of extra rows. */
function splitRow(row) {
  const cellParts = row.map(splitCell);
  const rowCount = Math.max(1, ...cellParts.map((parts) => parts.length));
  return Array.from({ length: rowCount }, (_, index) => cellParts.map((parts) => parts[index] ?? null));
}

function measureTextWidth(text) {
  return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

const listCellLines = (cell) => String(cell ?? '').split('\n');

function calculateColumnWidths(rows) {
  const widths = [];
  for (const row of rows) {
    // A one-cell row is a title or a source line, which overflows into its empty neighbours.
    if (row.length === 1) continue;
    row.forEach((cell, index) => {
      const lineWidths = listCellLines(cell).map((line) => measureTextWidth(line) + COLUMN_PADDING);
      widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, ...lineWidths);
    });
  }
  return widths.map((width) => ({ wch: Math.min(width, MAX_COLUMN_WIDTH) }));
}

// Excel fits a row to its wrapped text by itself, but LibreOffice and the iOS preview do not.
function calculateRowHeight(row) {
  if (row.length === 1) return { hpt: SINGLE_CELL_ROW_HEIGHT };
  const countLines = (cell) =>
    listCellLines(cell).reduce(
      (count, line) => count + Math.ceil((measureTextWidth(line) + 1) / WRAPPED_LINE_WIDTH),
      0,
    );
  return { hpt: Math.min(Math.max(1, ...row.map(countLines)) * LINE_HEIGHT + ROW_PADDING, MAX_ROW_HEIGHT) };
}

/**
 * Returns an xlsx file as base64. A string is always stored as text, never as a formula or a number.
 * The first row of several cells is the header, and the one-cell rows above it are the title and sources.
 * A sheet's name may be shortened, so a full title belongs in a cell.
 *
 * @param {{name: string, rows: (string | number | null)[][]}[]} sheets
 */
export function createSpreadsheet(sheets) {
  const { utils, write } = require('xlsx');
  const workbook = utils.book_new();
  // Excel reserves this name for tracked changes.
  const usedNames = new Set(['history']);
  const splitSheets = sheets.map((sheet) => ({ ...sheet, rows: sheet.rows.flatMap(splitRow) }));
  for (const { name, rows } of splitSheets) {
    const worksheet = utils.aoa_to_sheet(rows);
    worksheet['!cols'] = calculateColumnWidths(rows);
    worksheet['!rows'] = rows.map(calculateRowHeight);
    utils.book_append_sheet(workbook, worksheet, createSheetName(name, usedNames));
  }
  // Numbers and the iOS preview read text only from the shared string table.
  const bytes = new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true }));
  return require('./spreadsheetStyles').applyCellStyles(bytes, splitSheets);
}
