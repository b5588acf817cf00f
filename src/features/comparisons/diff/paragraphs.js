/**
 * @typedef {{type: 'unchanged' | 'added' | 'removed', text: string}} Segment
 * @typedef {{segments: Segment[], indent?: number, isHeading?: boolean}} Paragraph
 */

const CELL_SEPARATOR = ' | ';

const toDisplayText = (text) => text.replace(/\t+/g, CELL_SEPARATOR).replace(/\n+/g, ' ');

function createParagraph({ indent, type }, segments) {
  const isHeading = type === 'heading';
  return { segments, ...(indent > 0 && !isHeading && { indent }), ...(isHeading && { isHeading }) };
}

/** The paragraphs of a clause that is wholly of one segment `type`. */
export function createUniformParagraphs({ text, layout }, type) {
  return text
    .split('\n')
    .map((line, index) => createParagraph(layout[index], [{ type, text: toDisplayText(line.trim()) }]))
    .filter(({ segments }) => segments[0].text !== '');
}

/** The paragraphs of spans of tokens. Lines break as in the right version, and around removed lines. */
export function createRedlineParagraphs(spans) {
  const paragraphs = [];
  // Set while the last paragraph is only the removed opening of a line: the token that continues that line.
  let continuingToken = null;

  function appendToken(token, type) {
    const startsParagraph = paragraphs.length === 0 || (token.lineLayout && !continuingToken);
    if (startsParagraph) paragraphs.push(createParagraph(token.lineLayout ?? {}, []));
    const { segments } = paragraphs.at(-1);
    const needsSpace = continuingToken && /^\s/.test(continuingToken.text);
    const lineStart = needsSpace ? ' ' : '';
    const text = toDisplayText(token.lineLayout ? lineStart + token.text.trimStart() : token.text);
    if (segments.at(-1)?.type === type) segments.at(-1).text += text;
    else segments.push({ type, text });
    continuingToken = null;
  }

  spans.forEach(({ left, right, isMatched }, index) => {
    if (!isMatched && left.length > 0) {
      left.forEach((token) => appendToken(token, 'removed'));
      const nextLeftToken = spans[index + 1]?.left[0];
      const isOpening = paragraphs.at(-1).segments.length === 1 && !nextLeftToken?.lineLayout;
      continuingToken = isOpening ? nextLeftToken : null;
    }
    right.forEach((token) => appendToken(token, isMatched ? 'unchanged' : 'added'));
  });
  return paragraphs;
}
