const AMOUNT = String.raw`(?:[A-Z]{0,3}[$¥£€] ?)?\d+(?:[,.]\d+| \d{3}(?!\d))*[A-Za-z]*[%％萬万億亿]?`;
const CHINESE_NUMBER = '[零〇一二兩两三四五六七八九十百千萬万億亿壹貳贰叁參肆伍陸陆柒捌玖拾佰仟]+';
const PARAGRAPH_LABEL = String.raw`\(\w{1,5}\)`;
const LETTERS = String.raw`[A-Za-z\u00C0-\u024F\uFB00-\uFB06][A-Za-z\d\u00AD\u00C0-\u024F\uFB00-\uFB06]*`;
const WORD = String.raw`${LETTERS}(?:(?:['’]|[-‐‑]\s?)${LETTERS})*`;

// Anything else, which includes each Chinese character, is a token by itself.
const TOKEN_PATTERN = new RegExp([AMOUNT, CHINESE_NUMBER, PARAGRAPH_LABEL, WORD, '\\S'].join('|'), 'gu');
const PLAIN_TOKEN_PATTERN = /^[\w.,;:()]+$/;

/**
 * Removes what differs between two typesettings of one text: white space, hyphenation, ligatures,
 * character width and the style of quotation marks and dashes. Case and Chinese script are kept.
 */
export function toComparisonKey(text) {
  if (PLAIN_TOKEN_PATTERN.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/[\s\u00AD\u200B]+/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/([A-Za-z])-(?=[A-Za-z])/g, '$1');
}

/**
 * @typedef {object} Token A word, an amount, a Chinese character or a punctuation mark.
 * @property {string} key
 * @property {string} text With the white space that precedes it.
 * @property {number} offset Of `text` in the clause.
 * @property {object} [lineLayout] Set on the first token of a line.
 */

/** @returns {Token[]} */
export function tokenizeClause({ text, layout }) {
  const tokens = [];
  let offset = 0;
  let lineIndex = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const endOffset = match.index + match[0].length;
    const token = { key: toComparisonKey(match[0]), text: text.slice(offset, endOffset), offset };
    const lineBreakCount = token.text.includes('\n') ? countLineBreaks(token.text) : 0;
    lineIndex += lineBreakCount;
    if (lineBreakCount > 0 || offset === 0) token.lineLayout = layout[lineIndex];
    tokens.push(token);
    offset = endOffset;
  }
  return tokens;
}

export function countLineBreaks(text) {
  return text.split('\n').length - 1;
}

export function joinTokenKeys(tokens) {
  return tokens.map((token) => token.key).join('');
}

/** Returns, for each token, the joined keys of the `tokenCount` tokens that start with it. */
export function listShingles(tokens, tokenCount) {
  const keys = tokens.map((token) => token.key);
  return keys.map((key, index) => keys.slice(index, index + tokenCount).join(''));
}
