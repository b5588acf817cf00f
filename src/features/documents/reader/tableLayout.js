const WIDE_CHARACTER_PATTERN = /[\u3000-\u9fff\uff00-\uffef]/g;
const CHARACTER_WIDTH = 8;
const CELL_PADDING = 20;
const MAX_UNWRAPPED_LENGTH = 13;
const MAX_WEIGHED_LENGTH = 80;
const PROSE_COLUMN_LENGTH = 22;

export const sumWidths = (widths) => widths.reduce((total, width) => total + width, 0);

/** Returns a row block's cells, each with its `offset` in the passage and the `span` of columns it covers. */
export function listCells({ text: rowText, offset: rowOffset, mergedColumns = [] }) {
  const cells = [];
  let offset = rowOffset;
  rowText.split('\t').forEach((text, columnIndex) => {
    if (mergedColumns.includes(columnIndex)) cells.at(-1).span += 1;
    else cells.push({ text, offset, columnIndex, span: 1 });
    offset += text.length + 1;
  });
  return cells;
}

/** The length, in Latin letters, that a row needs of each column. A spanning cell counts towards its last. */
export function measureColumns(block) {
  return listCells(block).flatMap(({ text, span }) => {
    const length = text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
    return [...Array(span - 1).fill(0), Math.ceil(length / span)];
  });
}

/** A column is at least as wide as a long word. Any width to spare goes mostly to the columns with long text. */
export function computeColumnWidths(columnLengths, availableWidth, textScale) {
  const minWidths = columnLengths.map((length) => {
    const shownLength =
      length > MAX_WEIGHED_LENGTH ? PROSE_COLUMN_LENGTH : Math.min(length, MAX_UNWRAPPED_LENGTH);
    return shownLength * CHARACTER_WIDTH * textScale + CELL_PADDING;
  });
  const weights = columnLengths.map((length) => Math.min(length + 1, MAX_WEIGHED_LENGTH));
  const spareWidth = Math.max(0, availableWidth - sumWidths(minWidths));
  return minWidths.map((minWidth, index) =>
    Math.floor(minWidth + (spareWidth * weights[index]) / sumWidths(weights)),
  );
}
