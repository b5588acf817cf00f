import { listChildElements, listDescendants } from './xmlNodes';

const LABEL_PATTERN = /^(?:\(\w{1,5}\)(?:-\(\w{1,5}\))?|\d+(?:\.\d+)*[A-Z]{0,2}\.)$/;

// Each position holds its cell, or an empty one where the cell began in an earlier row.
function buildCellGrid(rows, getCellText) {
  const grid = rows.map(() => []);
  rows.forEach((row, rowIndex) => {
    let columnIndex = 0;
    for (const element of listChildElements(row)) {
      while (grid[rowIndex][columnIndex] !== undefined) columnIndex += 1;
      const rowSpan = Number(element.getAttribute('rowspan') || 1);
      const columnSpan = Number(element.getAttribute('colspan') || 1);
      grid.slice(rowIndex, rowIndex + rowSpan).forEach((cells, rowOffset) => {
        const cell = { text: rowOffset === 0 ? getCellText(element) : '', columnIndex };
        for (let offset = 0; offset < columnSpan; offset += 1) cells[columnIndex + offset] = cell;
      });
    }
  });
  return grid;
}

// Leaves out the columns in which no text starts, which the publisher uses as spacing.
function readRows(table, getCellText) {
  const rows = listDescendants(table, 'tr');
  const grid = buildCellGrid(rows, getCellText);
  const getText = (cells, index) => (cells[index]?.columnIndex === index ? cells[index].text : '');
  const columnCount = Math.max(0, ...grid.map((cells) => cells.length));
  const columns = [...Array(columnCount).keys()].filter((index) => grid.some((cells) => getText(cells, index)));
  return grid
    .map((cells, rowIndex) => ({
      texts: columns.map((index) => getText(cells, index)),
      mergedColumns: [...columns.keys()].filter(
        (position) => position > 0 && cells[columns[position]] && cells[columns[position]] === cells[columns[position - 1]],
      ),
      isHeader: rows[rowIndex].parentNode.localName === 'thead',
    }))
    .filter(({ texts }) => texts.some(Boolean));
}

function hasOneText({ texts }) {
  return texts
    .filter(Boolean)
    .slice(0, -1)
    .every((text) => LABEL_PATTERN.test(text));
}

function toParagraph({ texts, isHeader }, indent) {
  const filledTexts = texts.filter(Boolean);
  if (isHeader) return { type: 'note', text: filledTexts.join(' '), indent };
  const text = LABEL_PATTERN.test(filledTexts.at(-1)) ? '' : filledTexts.pop();
  return { type: 'paragraph', label: filledTexts.join(' '), text, indent: indent + texts.findIndex(Boolean) };
}

/**
 * Returns a table's Blocks. A table that only lays out a numbered list, as the schedule of minor works
 * does, becomes paragraphs, which fit any screen.
 */
export function collectTableBlocks(table, indent, getCellText) {
  const rows = readRows(table, getCellText);
  const bodyRows = rows.filter((row) => !row.isHeader);
  if (bodyRows.length > 0 && bodyRows.every(hasOneText)) return rows.map((row) => toParagraph(row, indent));
  return rows.map(({ texts, ...row }) => ({ type: 'row', text: texts.join('\t'), ...row }));
}
