import { collapseWhitespace, findChild, getChildText, getInlineText, isElement, isSourceNote, listChildElements, listDescendants } from './xmlNodes';

const INLINE_NAMES = new Set('b i ins inline span sup ref term shortTitle br marker fillIn action rer'.split(' '));
const NOTE_NAMES = new Set(['editorialNote', 'statutoryNote', 'referenceNote', 'note', 'commencementNote']);

const isInline = (node) => !isElement(node) || INLINE_NAMES.has(node.localName) || isSourceNote(node);

function getCellText(cell) {
  const lines = collectBlocks(Array.from(cell.childNodes)).map(({ label = '', text }) => `${label} ${text}`);
  return collapseWhitespace(lines.join(' '));
}

// A merged cell keeps its text in its first row and column, and leaves the others empty.
function buildCellGrid(rows) {
  const grid = rows.map(() => []);
  rows.forEach((row, rowIndex) => {
    let columnIndex = 0;
    for (const cell of listChildElements(row)) {
      while (grid[rowIndex][columnIndex] !== undefined) columnIndex += 1;
      const rowSpan = Number(cell.getAttribute('rowspan') || 1);
      const columnSpan = Number(cell.getAttribute('colspan') || 1);
      for (const spannedRow of grid.slice(rowIndex, rowIndex + rowSpan)) {
        for (let offset = 0; offset < columnSpan; offset += 1) spannedRow[columnIndex + offset] = '';
      }
      grid[rowIndex][columnIndex] = getCellText(cell);
    }
  });
  return grid;
}

function collectTableBlocks(table) {
  const rows = listDescendants(table, 'tr');
  const grid = buildCellGrid(rows);
  const columnCount = Math.max(0, ...grid.map((cells) => cells.length));
  const usedColumns = [...Array(columnCount).keys()].filter((index) => grid.some((cells) => cells[index]));
  return rows
    .map((row, rowIndex) => ({
      type: usedColumns.length > 1 ? 'row' : 'paragraph',
      text: usedColumns.map((index) => grid[rowIndex][index] ?? '').join('\t'),
      isHeader: row.parentNode.localName === 'thead',
    }))
    .filter((block) => block.text.trim() !== '');
}

function listDefinedTerms(definition) {
  const lead = findChild(definition, 'leadIn') ?? findChild(definition, 'content') ?? definition;
  return listDescendants(lead, 'term').map((term) => collapseWhitespace(getInlineText(term)));
}

/** The blocks of an element's content, or its amendment note where it was repealed and has none. */
export function collectContentBlocks(element, nodes, indent = 0) {
  const blocks = collectBlocks(nodes, indent);
  if (blocks.length > 0) return blocks;
  const note = collapseWhitespace(listDescendants(element, 'sourceNote')[0]?.textContent ?? '');
  return note ? [{ type: 'note', text: note, indent }] : [];
}

function collectNumberedBlocks(element, label, indent) {
  const nodes = Array.from(element.childNodes).filter((node) => node.localName !== 'num');
  const blocks = collectContentBlocks(element, nodes, indent + 1);
  const [firstBlock] = blocks;
  const canCarryLabel = ['paragraph', 'note'].includes(firstBlock?.type) && !firstBlock.label;
  if (canCarryLabel) return [{ ...firstBlock, label, indent }, ...blocks.slice(1)];
  return [{ type: 'paragraph', label, text: '', indent }, ...blocks];
}

function collectElementBlocks(element, indent) {
  const name = element.localName;
  if (name === 'table') return collectTableBlocks(element);
  if (name === 'img') return [{ type: 'figure', text: collapseWhitespace(element.getAttribute('alt') ?? '') }];
  const label = getChildText(element, 'num');
  const blocks = label ? collectNumberedBlocks(element, label, indent) : collectBlocks(Array.from(element.childNodes), indent);
  if (NOTE_NAMES.has(name)) return blocks.map((block) => (block.type === 'paragraph' ? { ...block, type: 'note' } : block));
  if (name === 'def' && blocks.length > 0) {
    const [firstBlock, ...otherBlocks] = blocks;
    const indentedBlocks = otherBlocks.map((block) => ({ ...block, indent: (block.indent ?? 0) + 1 }));
    return [{ ...firstBlock, definedTerms: listDefinedTerms(element) }, ...indentedBlocks];
  }
  return blocks;
}

/** Flattens XML nodes into Blocks. The first block of a definition also has its `definedTerms`. */
export function collectBlocks(nodes, indent = 0) {
  const blocks = [];
  let inlineText = '';

  function flushInlineText() {
    const text = collapseWhitespace(inlineText);
    if (text) blocks.push({ type: 'paragraph', text, indent });
    inlineText = '';
  }

  for (const node of nodes) {
    if (isInline(node)) {
      inlineText += getInlineText(node);
    } else {
      flushInlineText();
      blocks.push(...collectElementBlocks(node, indent));
    }
  }
  flushInlineText();
  return blocks;
}
