import { joinWrappedText } from './lineJoining';
import { getLineLeft, getLineText } from './lines';

const MARK_PATTERN = /^(?:[⁰¹²³⁴-⁹]+|\d{1,2}(?= |$)|[*#†]|(?:Note|[註注]) ?\d*)/;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Footnotes are the small lines below all body text, from the first one that starts with a mark. */
export function findFootnoteLines(lines, pageHeight, style) {
  const bodyLines = lines.filter((line) => line.fontSize >= style.fontSize - 0.4);
  if (bodyLines.length === 0) return [];
  const bodyBottom = bodyLines.reduce((bottom, line) => Math.max(bottom, line.baseline), pageHeight / 2);
  const smallLines = lines.filter((line) => line.baseline > bodyBottom);
  const firstIndex = smallLines.findIndex((line) => MARK_PATTERN.test(getLineText(line)));
  return firstIndex === -1 || smallLines[firstIndex].cells.length > 2 ? [] : smallLines.slice(firstIndex);
}

function joinFootnoteLines(lines, style) {
  const footnotes = [];
  for (const [index, line] of lines.entries()) {
    const text = getLineText(line);
    const mark = MARK_PATTERN.exec(text)?.[0];
    const previous = footnotes.at(-1);
    const startsFootnote =
      !previous ||
      (mark && getLineLeft(line) < previous.left + 2) ||
      line.baseline - lines[index - 1].baseline > line.fontSize * style.lineSpacing * 1.6;
    if (startsFootnote) footnotes.push({ text, mark, left: getLineLeft(line) });
    else previous.text = joinWrappedText(previous.text, text, style);
  }
  return footnotes;
}

/** Adds each footnote to the paragraph that cites it, so that it interrupts no clause at a page break. */
export function attachFootnotes(pageParagraphs, footnoteLines, page, style) {
  for (const { text, mark } of joinFootnoteLines(footnoteLines, style)) {
    const superscript = mark?.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit]);
    const citesMark = ({ cells }) => mark && cells.some((cell) => cell.text.includes(superscript));
    (pageParagraphs.find(citesMark) ?? pageParagraphs.at(-1)).footnotes.push({ text, page });
  }
}
