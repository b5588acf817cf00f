import { collectTableBlocks } from './tableBlocks';
import { collapseWhitespace, findChild, getChildText, getInlineText, isElement, isSourceNote, listDescendants } from './xmlNodes';

const INLINE_NAMES = new Set('b i ins inline span sup ref term shortTitle br marker fillIn action rer'.split(' '));
const NOTE_NAMES = new Set(['editorialNote', 'statutoryNote', 'referenceNote', 'note', 'commencementNote']);

const BLANK_AFTER_LABEL_PATTERN = /^(\(\w{1,5}\)) _+ (.+)$/;

const isInline = (node) => !isElement(node) || INLINE_NAMES.has(node.localName) || isSourceNote(node);

function getSingleLineText(element) {
  const lines = collectBlocks(Array.from(element.childNodes)).map(({ label = '', text }) => `${label} ${text}`);
  return collapseWhitespace(lines.join(' '));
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

function collectCrossHeadingBlocks(element) {
  const text = getSingleLineText(element);
  return text ? [{ type: 'heading', text, indent: 1 }] : [];
}

// Quoted text, such as the Model Law in Cap. 609, has no `num` elements: a blank follows each number.
function createParagraph(text, indent) {
  const [, label, labelledText] = BLANK_AFTER_LABEL_PATTERN.exec(text) ?? [];
  return { type: 'paragraph', label, text: labelledText ?? text, indent };
}

function collectElementBlocks(element, indent) {
  const name = element.localName;
  if (name === 'table') return collectTableBlocks(element, indent, getSingleLineText);
  if (name === 'crossHeading') return collectCrossHeadingBlocks(element);
  if (name === 'img') return [{ type: 'figure', text: collapseWhitespace(element.getAttribute('alt') ?? '') }];
  const label = getChildText(element, 'num');
  const blocks = label ? collectNumberedBlocks(element, label, indent) : collectBlocks(Array.from(element.childNodes), indent);
  if (NOTE_NAMES.has(name)) return blocks.map((block) => (block.type === 'paragraph' ? { ...block, type: 'note' } : block));
  if (name === 'def' && blocks.length > 0) {
    const [firstBlock, ...otherBlocks] = blocks;
    const indentedBlocks = otherBlocks.map((block) => ({ ...block, indent: (block.indent ?? 0) + 1 }));
    const definedTerms = listDefinedTerms(element);
    const termLength = firstBlock.text.startsWith(definedTerms[0]) ? definedTerms[0].length : 0;
    return [{ ...firstBlock, definedTerms, termLength }, ...indentedBlocks];
  }
  return blocks;
}

/** Flattens XML nodes into Blocks. The first block of a definition also has its `definedTerms`. */
export function collectBlocks(nodes, indent = 0) {
  const blocks = [];
  let inlineText = '';

  function flushInlineText() {
    const text = collapseWhitespace(inlineText);
    if (text) blocks.push(createParagraph(text, indent));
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
