import { getPageAtOffset, unpackBlocks } from '../../../utils/passageBlocks';
import { measureColumns } from './tableLayout';

/**
 * @typedef {object} ReaderRow One row of the reader's list: a block, or a passage's run of table rows.
 * @property {string} id
 * @property {string} type A Block's type, or "table".
 * @property {object} passage
 * @property {object[]} blocks
 * @property {number} start Where the row's text starts in the passage's text.
 * @property {number} end
 * @property {number} page
 * @property {number[]} [columnLengths] Of a table, the longest cell of each column in all its rows.
 */

// A table that continues over several passages shares one `columnLengths`, so that its columns align.
function appendTableBlock(rows, row) {
  const cellLengths = measureColumns(row.blocks[0]);
  const previousRow = rows.at(-1);
  const isContinued = previousRow?.columnLengths?.length === cellLengths.length;
  const columnLengths = isContinued ? previousRow.columnLengths : cellLengths;
  cellLengths.forEach((length, index) => (columnLengths[index] = Math.max(columnLengths[index], length)));
  if (isContinued && previousRow.passage === row.passage) {
    previousRow.blocks.push(...row.blocks);
    previousRow.end = row.end;
  } else {
    rows.push({ ...row, type: 'table', columnLengths });
  }
}

/** Rows are blocks and not passages, so that the reader can open at one paragraph of a long clause. */
export function createReaderRows(passages) {
  const rows = [];
  for (const passage of passages) {
    let start = 0;
    for (const block of unpackBlocks(passage)) {
      const end = block.offset + block.text.length;
      const page = getPageAtOffset(passage, start);
      const row = {
        id: `${passage.id}:${start}`,
        type: block.type,
        passage,
        blocks: [block],
        start,
        end,
        page,
      };
      if (block.type === 'row') appendTableBlock(rows, row);
      else rows.push(row);
      start = end + 1;
    }
  }
  return rows;
}

export const isFirstRow = (row) => row.start === 0;

export const isLastRow = (row) => row.end === row.passage.text.length;
