import { toComparisonKey } from './tokens';

/** Returns the keys that a clause would have if the lines above its one row began each cell in turn. */
function listUnwrappedKeys({ text, layout }) {
  const rowIndex = layout.findIndex((line) => line.type === 'row');
  if (rowIndex < 1 || rowIndex !== layout.length - 1) return [];
  const lines = text.split('\n');
  const openingLines = lines.slice(0, rowIndex);
  const cells = lines[rowIndex].split('\t');
  return cells.map((cell, index) =>
    toComparisonKey([...cells.slice(0, index), ...openingLines, ...cells.slice(index)].join(' ')),
  );
}

/**
 * A PDF is read from top to bottom, so the first lines of a wrapped cell can precede their row, as in a
 * letterhead. Returns whether two clauses differ only in that.
 */
export function differsOnlyInCellWrapping(left, right) {
  return listUnwrappedKeys(left).includes(right.key) || listUnwrappedKeys(right).includes(left.key);
}
