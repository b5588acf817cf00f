/**
 * A passage stores its blocks as the lines of `text`, with one `layout` entry per line, so that search,
 * comparison and export read plain text while the reader shows the structure.
 *
 * @typedef {object} Block
 * @property {'paragraph' | 'heading' | 'row' | 'figure' | 'note'} type
 * @property {string} text One line. A row separates its cells by tabs.
 * @property {string} [label] The number that a paragraph hangs from, such as "(a)".
 * @property {number} [indent] Nesting depth; of a heading, 0 is a part and 1 a provision.
 * @property {boolean} [isHeader] Whether a row is a table's header.
 * @property {number[]} [mergedColumns] Of a row, the indexes of the empty cells that the cell before them spans.
 * @property {boolean} [isPageHeader] Whether it is a PDF's running header, kept once for search.
 * @property {number} [termLength] Of a definition, the length of the defined term that opens its text.
 */

/** Returns the `text` and `layout` of a passage. */
export function packBlocks(blocks) {
  return {
    text: blocks.map(({ label, text }) => (label ? `${label} ${text}` : text)).join('\n'),
    layout: blocks.map(({ type, label, indent, isHeader, isPageHeader, termLength, mergedColumns }) => ({
      ...(type !== 'paragraph' && { type }),
      ...(label && { labelLength: label.length }),
      ...(indent > 0 && { indent }),
      ...(isHeader && { isHeader }),
      ...(isPageHeader && { isPageHeader }),
      ...(mergedColumns?.length > 0 && { mergedColumns }),
      ...(termLength > 0 && { termLength }),
    })),
  };
}

/** Returns a passage's blocks, each with the `offset` of its own text in the passage's text. */
export function unpackBlocks({ text, layout }) {
  let lineOffset = 0;
  return text.split('\n').map((line, index) => {
    const { type = 'paragraph', labelLength = 0, indent = 0, isHeader = false, ...details } = layout[index];
    const textOffset = labelLength > 0 ? labelLength + 1 : 0;
    const block = {
      type,
      indent,
      isHeader,
      ...details,
      label: line.slice(0, labelLength),
      text: line.slice(textOffset),
      offset: lineOffset + textOffset,
    };
    lineOffset += line.length + 1;
    return block;
  });
}

/** Returns the page on which an offset of a passage's text is printed. */
export function getPageAtOffset({ page, pageBreaks }, offset) {
  return pageBreaks?.findLast((pageBreak) => pageBreak.offset <= offset)?.page ?? page;
}
