const PAGE_SIZE = [595, 842];
const MARGIN = 72;
const FONT_SIZE = 11;
const LINE_HEIGHT = 15;
const PARAGRAPH_GAP = 9;
const INDENT_WIDTH = 34;

function wrapText(text, font, width) {
  const lines = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && font.widthOfTextAtSize(extendedLine, FONT_SIZE) <= width)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

/** Resolves to the bytes of an A4 PDF of English Blocks, with a running header and numbered footers. */
export async function typesetPdf({ header, footer, blocks }) {
  const { PDFDocument, StandardFonts } = require('pdf-lib');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  let page;
  let y = 0;

  function reserveHeight(height) {
    if (y - height >= MARGIN) return;
    page = pdf.addPage(PAGE_SIZE);
    page.drawText(header, { x: MARGIN, y: PAGE_SIZE[1] - 40, size: 8, font: regularFont });
    page.drawText(`${footer} - Page ${pdf.getPageCount()}`, { x: MARGIN, y: 36, size: 8, font: regularFont });
    y = PAGE_SIZE[1] - MARGIN - LINE_HEIGHT;
  }

  for (const { type, label, text, indent } of blocks) {
    const isHeading = type === 'heading';
    const font = isHeading ? boldFont : regularFont;
    const x = isHeading ? MARGIN : MARGIN + (indent + 1) * INDENT_WIDTH;
    reserveHeight(isHeading ? LINE_HEIGHT * 4 : 0);
    if (label) page.drawText(label, { x: x - INDENT_WIDTH, y, size: FONT_SIZE, font });
    for (const line of wrapText(text, font, PAGE_SIZE[0] - MARGIN - x)) {
      reserveHeight(0);
      page.drawText(line, { x, y, size: FONT_SIZE, font });
      y -= LINE_HEIGHT;
    }
    y -= PARAGRAPH_GAP;
  }
  return pdf.save();
}
