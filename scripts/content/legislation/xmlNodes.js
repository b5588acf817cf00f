const ELEMENT_NODE = 1;
const CJK = String.raw`[\p{Script=Han}\u3000-\u303f\uff00-\uffef]`;
const SPACE_INSIDE_CHINESE_PATTERN = new RegExp(`(?<=${CJK}) (?=${CJK})`, 'gu');

export const isElement = (node) => node.nodeType === ELEMENT_NODE;

export const listChildElements = (element) => Array.from(element.childNodes).filter(isElement);

export const findChild = (element, name) => listChildElements(element).find((child) => child.localName === name);

export const listDescendants = (element, name) => Array.from(element.getElementsByTagNameNS('*', name));

/** Amendment history, which the reader leaves out of the running text. */
export const isSourceNote = (node) =>
  isElement(node) && (node.localName === 'sourceNote' || node.getAttribute('role') === 'sourceNote');

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').replace(SPACE_INSIDE_CHINESE_PATTERN, '').trim();
}

const SUPERSCRIPTS = { 2: '²', 3: '³', o: '°' };

/** The text of an inline node, with whitespace not yet collapsed. */
export function getInlineText(node) {
  if (!isElement(node)) return node.nodeName === '#text' ? node.data : '';
  if (isSourceNote(node)) return '';
  if (node.localName === 'br' || node.localName === 'marker') return ' ';
  if (node.localName === 'fillIn') return ' ______ ';
  const text = Array.from(node.childNodes, getInlineText).join('');
  return node.localName === 'sup' ? (SUPERSCRIPTS[text.trim()] ?? text) : text;
}

export function getChildText(element, name) {
  const child = findChild(element, name);
  return child ? collapseWhitespace(getInlineText(child)) : '';
}
