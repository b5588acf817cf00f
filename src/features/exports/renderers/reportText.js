const XML_FORBIDDEN_PATTERN = /[\0-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF\p{Cs}]/gu;
const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** XML cannot hold these characters, and Word refuses a file that has one. A space keeps words apart. */
export function replaceControlCharacters(text) {
  return text.replace(XML_FORBIDDEN_PATTERN, ' ');
}

export function escapeHtml(text) {
  return replaceControlCharacters(text).replace(/[&<>"]/g, (character) => HTML_ESCAPES[character]);
}
