import { findWordAcrossLines } from './lineJoining';
import { getLineText } from './lines';

const DEFAULT_LINE_SPACING = 1.2;
const MIN_BODY_FONT_PROSE_SHARE = 0.3;
const MIN_HYPHEN_SAMPLE_COUNT = 3;
const MIN_SOLID_WORD_SHARE = 0.3;
const PROSE_PATTERN = /^[a-z]|[.;,:]$|[，。；]/;

const addCount = (counts, key, count = 1) => counts.set(key, (counts.get(key) ?? 0) + count);

function findMostFrequent(counts) {
  return [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best), [undefined, 0])[0];
}

// The spacing of wrapped lines, which follow a line that ends inside a sentence.
function countLineSpacing(counts, previous, line) {
  const spacing = (line.baseline - previous.baseline) / line.fontSize;
  const { text, left, right } = previous.cells.at(-1);
  const isWrapped = right - left > line.fontSize * 15 && /[\p{L},，、]$/u.test(text.slice(-1));
  if (isWrapped && spacing > 0.9 && spacing < 2.6) addCount(counts, Math.round(spacing * 20) / 20);
}

/**
 * Measures a document's body text. pdf.js does not report font weights, so a font counts as emphasis
 * where it is seldom used for running prose.
 *
 * @returns {Promise<{fontSize: number, lineSpacing: number, emphasisFonts: Set<string>,
 *   wordCounts: Map<string, number>, isHyphenationOff: boolean}>} `lineSpacing` is a multiple of the font
 *   size. Hyphenation is off if the words split at line ends seldom occur solid.
 */
export async function measureDocumentStyle(pages, yieldIfDue) {
  const [sizeLengths, spacingCounts, wordCounts] = [new Map(), new Map(), new Map()];
  const [fontLengths, fontLineCounts, fontProseCounts] = [new Map(), new Map(), new Map()];
  const hyphenatedWords = [];
  for (const { lines } of pages) {
    lines.forEach((line, index) => {
      const text = getLineText(line);
      addCount(sizeLengths, Math.round(line.fontSize * 2) / 2, text.length);
      addCount(fontLengths, line.fontName, text.length);
      addCount(fontLineCounts, line.fontName);
      if (PROSE_PATTERN.test(text)) addCount(fontProseCounts, line.fontName);
      if (index > 0) countLineSpacing(spacingCounts, lines[index - 1], line);
      const hyphenatedWord = index > 0 && findWordAcrossLines(getLineText(lines[index - 1]), text);
      if (hyphenatedWord) hyphenatedWords.push(hyphenatedWord.head + hyphenatedWord.tail);
      for (const word of text.toLowerCase().match(/[a-z]+/g) ?? []) addCount(wordCounts, word);
    });
    await yieldIfDue();
  }
  const solidWordCount = hyphenatedWords.filter((word) => wordCounts.has(word)).length;
  const bodyFont = findMostFrequent(fontLengths);
  const isEmphasis = (fontName) =>
    fontName !== bodyFont &&
    (fontProseCounts.get(fontName) ?? 0) < fontLineCounts.get(fontName) * MIN_BODY_FONT_PROSE_SHARE;
  return {
    fontSize: findMostFrequent(sizeLengths),
    lineSpacing: findMostFrequent(spacingCounts) ?? DEFAULT_LINE_SPACING,
    emphasisFonts: new Set([...fontLengths.keys()].filter(isEmphasis)),
    wordCounts,
    isHyphenationOff:
      hyphenatedWords.length >= MIN_HYPHEN_SAMPLE_COUNT &&
      solidWordCount < hyphenatedWords.length * MIN_SOLID_WORD_SHARE,
  };
}
