// Runs wherever pdf.js does: in the extractor page, into which the build inlines this file, and in Node.
// It therefore has no imports.

/**
 * Coordinates are in points from the top left of the page as displayed.
 *
 * @typedef {{text: string, left: number, right: number}} Cell Text between two wide gaps of a line.
 * @typedef {{cells: Cell[], baseline: number, fontSize: number, fontName: string}} Line
 * @typedef {{width: number, height: number, lines: Line[]}} Page Lines are in the order of drawing.
 */

// Gaps and shifts are fractions of the font size.
const WORD_GAP = 0.15;
const LETTER_SPACED_WORD_GAP = 0.4;
const CELL_GAP = 1.5;
const MAX_BASELINE_SHIFT = 0.55;
const MIN_SUPERSCRIPT_SHIFT = 0.15;
const MAX_OVERPRINT_OFFSET = 0.15;

const CJK = String.raw`[\p{Script=Han}\u3001-\u30ff\uff01-\uff60]`;
const CJK_PATTERN = new RegExp(CJK, 'u');
const CJK_SPACE_PATTERN = new RegExp(
  `(?<=${CJK}) (?=${CJK})| (?=[，。、；：）」》])|(?<=[，。、；：（「《]) `,
  'gu',
);
// Kangxi radicals, compatibility ideographs and Latin ligatures. NFKC of all text would turn m² into m2.
const COMPATIBILITY_PATTERN = /[\u2e80-\u2fdf\uf900-\ufb06]/g;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const roundCoordinate = (value) => Math.round(value * 10) / 10;

function cleanCharacters(text) {
  return text
    .replace(COMPATIBILITY_PATTERN, (character) => character.normalize('NFKC'))
    .replace(/\u00ad$/, '-')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

// pdf.js reports the tracking of justified text as spaces: "P W S C ( 2 0 2 6".
function isLetterSpaced(text) {
  const tokens = text.split(' ');
  return tokens.length > 1 && tokens.filter((token) => token.length === 1).length >= tokens.length * 0.8;
}

// Measures along the text's own direction, so that rotated text reads like any other.
function createFragment(item, previousItem, viewport) {
  const [a, b, c, d, x, y] = item.transform;
  const [originX, originY] = viewport.convertToViewportPoint(x, y);
  const [endX, endY] = viewport.convertToViewportPoint(x + a, y + b);
  const angle = Math.atan2(endY - originY, endX - originX);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const [offsetX, offsetY] = [originX - viewport.width / 2, originY - viewport.height / 2];
  const left = offsetX * cosine + offsetY * sine + viewport.width / 2;
  const text = cleanCharacters(item.str);
  const hasLetterSpacing = isLetterSpaced(text);
  return {
    text: hasLetterSpacing ? text.replace(/(?<![a-z]) | (?![A-Z])/g, '') : text,
    hasLetterSpacing,
    followsSpace: /^\s/.test(item.str) || /\s$/.test(previousItem?.str ?? ''),
    left,
    right: left + item.width,
    baseline: offsetY * cosine - offsetX * sine + viewport.height / 2,
    angle,
    fontSize: Math.hypot(c, d),
    fontName: item.fontName,
  };
}

function groupByBaseline(fragments) {
  const groups = [];
  let anchor;
  for (const fragment of fragments) {
    const maxShift = MAX_BASELINE_SHIFT * Math.max(anchor?.fontSize ?? 0, fragment.fontSize);
    const isSameLine =
      anchor &&
      Math.abs(Math.sin((fragment.angle - anchor.angle) / 2)) < 0.05 &&
      Math.abs(fragment.baseline - anchor.baseline) < maxShift;
    if (isSameLine) groups.at(-1).push(fragment);
    else groups.push([fragment]);
    if (!isSameLine || fragment.fontSize > anchor.fontSize) anchor = fragment;
  }
  return groups;
}

function findDominantFragment(fragments) {
  const lengthsByFont = new Map();
  const getFontKey = ({ fontName, fontSize }) => `${fontName} ${Math.round(fontSize)}`;
  const getFontLength = (fragment) => lengthsByFont.get(getFontKey(fragment)) ?? 0;
  for (const fragment of fragments) {
    lengthsByFont.set(getFontKey(fragment), getFontLength(fragment) + fragment.right - fragment.left);
  }
  return fragments.reduce((best, fragment) =>
    getFontLength(fragment) > getFontLength(best) ? fragment : best,
  );
}

function isSuperscriptNumber(fragment, dominant) {
  return (
    /^\d{1,3}$/.test(fragment.text) &&
    fragment.fontSize < dominant.fontSize * 0.85 &&
    dominant.baseline - fragment.baseline > dominant.fontSize * MIN_SUPERSCRIPT_SHIFT
  );
}

// An exponent joins its unit. A footnote mark stays apart, or it would change the word that is indexed.
function appendSuperscript(text, digits) {
  const superscript = digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit]);
  const needsSpace = /[a-z\d]$/i.test(text) && !/(?:(?<![a-z])(?:[cmk]?m|ft|s)|\b10)$/i.test(text);
  return `${text}${needsSpace ? ' ' : ''}${superscript}`;
}

function getSeparator(previous, fragment, hasCjk) {
  const gap = (fragment.left - previous.right) / Math.max(previous.fontSize, fragment.fontSize);
  const isTracked =
    hasCjk && [previous, fragment].some((side) => side.hasLetterSpacing || side.text.length === 1);
  if (isTracked) return gap > LETTER_SPACED_WORD_GAP ? ' ' : '';
  // pdf.js also reports kerning as a space, so between two letters only the gap counts.
  const isBetweenLetters = /\p{L}{2}/u.test(previous.text.at(-1) + fragment.text[0]);
  return gap > WORD_GAP || (fragment.followsSpace && !isBetweenLetters && gap > 0) ? ' ' : '';
}

// Some producers draw text twice, to simulate bold or an outline.
function removeOverprints(fragments) {
  const fragmentsByText = new Map();
  return fragments.filter((fragment) => {
    const { text, left, baseline, fontSize } = fragment;
    const earlierFragments = fragmentsByText.get(text) ?? [];
    const isOverprint = earlierFragments.some(
      (other) => Math.hypot(other.left - left, other.baseline - baseline) < fontSize * MAX_OVERPRINT_OFFSET,
    );
    earlierFragments.push(fragment);
    fragmentsByText.set(text, earlierFragments);
    return !isOverprint;
  });
}

function createLine(fragments) {
  const dominant = findDominantFragment(fragments);
  const hasCjk = fragments.some((fragment) => CJK_PATTERN.test(fragment.text));
  const cells = [];
  let previous;
  for (const fragment of fragments.sort((first, second) => first.left - second.left)) {
    if (!previous || fragment.left - cells.at(-1).right > dominant.fontSize * CELL_GAP) {
      cells.push({ text: '', left: roundCoordinate(fragment.left), right: -Infinity });
    }
    const cell = cells.at(-1);
    if (isSuperscriptNumber(fragment, dominant)) cell.text = appendSuperscript(cell.text, fragment.text);
    else cell.text += (cell.text && getSeparator(previous, fragment, hasCjk)) + fragment.text;
    cell.right = Math.max(cell.right, roundCoordinate(fragment.right));
    previous = fragment;
  }
  return {
    cells: cells.map((cell) => ({ ...cell, text: cell.text.replace(CJK_SPACE_PATTERN, '') })),
    baseline: roundCoordinate(dominant.baseline),
    fontSize: roundCoordinate(dominant.fontSize),
    fontName: dominant.fontName,
  };
}

/** Turns the text items and the viewport of a pdf.js page into a Page. */
export function createPage(items, viewport) {
  const fragments = items
    .flatMap((item, index) => (item.str.trim() ? createFragment(item, items[index - 1], viewport) : []))
    .filter((fragment) => fragment.text);
  return {
    width: viewport.width,
    height: viewport.height,
    lines: groupByBaseline(removeOverprints(fragments)).map(createLine),
  };
}

/**
 * Calls `onPage(page, pageCount)` for each Page of a PDF. `source` holds the `data` and the CMap options
 * of pdf.js. Rejects with the errors of pdf.js, such as PasswordException and InvalidPDFException.
 */
export async function readPdfPages(pdfjs, source, onPage) {
  const loadingTask = pdfjs.getDocument({
    ...source,
    isEvalSupported: false,
    useWorkerFetch: false,
    verbosity: 0,
  });
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const { items } = await page.getTextContent({ disableNormalization: true });
      await onPage(createPage(items, page.getViewport({ scale: 1 })), pdf.numPages);
      page.cleanup();
    }
  } finally {
    await loadingTask.destroy();
  }
}
