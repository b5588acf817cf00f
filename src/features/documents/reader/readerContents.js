const NUMBER_PATTERN = /^\d[\w.-]*$/;

// A repealed or untitled provision has only its number, which its first words make recognisable.
const getOpeningText = (row) => (row && row.type !== 'heading' ? row.blocks[0].text : '');

/**
 * Returns the entries of the contents: the headings, or the pages of a text that has no headings.
 * Each has the `rowIndex` and `page` at which it starts.
 */
export function listContents(rows) {
  const entries = rows.map((row, rowIndex) => ({ id: row.id, rowIndex, page: row.page, row }));
  const headings = entries.filter(({ row }) => row.type === 'heading');
  if (headings.length === 0) return entries.filter(({ page, rowIndex }) => page !== rows[rowIndex - 1]?.page);
  return headings.map((entry) => {
    const [{ label, text, indent }] = entry.row.blocks;
    const title = `${label} ${text}`.trim();
    return {
      ...entry,
      title: NUMBER_PATTERN.test(title) ? `${title} ${getOpeningText(rows[entry.rowIndex + 1])}` : title,
      isPart: indent === 0,
    };
  });
}
