const CJK_PATTERN = /[\p{Script=Han}\u3001-\u30ff\uff01-\uff60]/u;

/** Returns the halves of a word that a hyphen at the end of `text` splits, or null. */
export function findWordAcrossLines(text, nextText) {
  if (!text.endsWith('-')) return null;
  const head = /([a-z]+)-$/i.exec(text.slice(-40))?.[1].toLowerCase();
  const tail = /^[a-z]+/.exec(nextText)?.[0];
  return head && tail ? { head, tail } : null;
}

// A hyphen is the typesetter's if the document has the solid word, or neither half as a word of its own.
function isTypesetHyphen({ head, tail }, { wordCounts, isHyphenationOff }) {
  if (wordCounts.has(head + tail)) return true;
  return !isHyphenationOff && wordCounts.get(head) === 1 && wordCounts.get(tail) === 1;
}

/** Joins a wrapped line to the text before it. Chinese and hyphenated words take no space. */
export function joinWrappedText(text, nextText, style) {
  if (!text) return nextText;
  if (/\S[-/]$/.test(text.slice(-2))) {
    const word = findWordAcrossLines(text, nextText);
    return (word && isTypesetHyphen(word, style) ? text.slice(0, -1) : text) + nextText;
  }
  const isInsideChinese = CJK_PATTERN.test(text.at(-1)) || CJK_PATTERN.test(nextText[0]);
  return isInsideChinese ? text + nextText : `${text} ${nextText}`;
}
