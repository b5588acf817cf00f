const CHAPTER_NUMBER = String.raw`\d{1,4}(?:[A-Z]{1,2}(?![A-Z\d]))?(?!\d)`;
const SEPARATOR = String.raw`[\s,、·]*`;
const NAMED_CHAPTER_PATTERN = new RegExp(
  String.raw`(?:\bCAP(?:\.|\s|(?=\d))|\bCHAPTER)\s*(${CHAPTER_NUMBER})|第?\s*(${CHAPTER_NUMBER})\s*章`,
);
const LEADING_CHAPTER_PATTERN = new RegExp(String.raw`^(${CHAPTER_NUMBER})[\s,]+(?=[^\s(])`);
const SCHEDULE = String.raw`(?:SCHEDULE|SCH\.?|附表)\s*(\d+[A-Z]?(?![A-Z\d]))`;
const CLAUSE_KEYWORD = String.raw`(?:SECTION|SEC|S|REGULATION|REG|R|CLAUSE|CL|PARAGRAPH|PARA)\.?|§|第`;
const CLAUSE_NUMBER = String.raw`[A-Z]?\d+(?:\.\d+)*[A-Z]{0,3}`;
const SUBDIVISIONS = String.raw`(?:\s*第?\(\w{1,5}\)[款段节節]?)*`;
const CLAUSE = String.raw`(${CLAUSE_KEYWORD})?\s*(${CLAUSE_NUMBER})\.?\s*([條条])?(${SUBDIVISIONS})\s*[條条]?`;
const PROVISION_PATTERN = new RegExp(
  `^${SEPARATOR}(?:${SCHEDULE})?${SEPARATOR}(?:${CLAUSE})?${SEPARATOR}(?:OF\\s*)?$`,
);
// A whole number needs a keyword or its full stop, since "14 days" is a quantity.
const NUMBERED_HEADING_PATTERN = new RegExp(
  String.raw`^(?:(?:${CLAUSE_KEYWORD})\s+|(?!\d+\s))(${CLAUSE_NUMBER})\.?\s+((?:[A-Z]{3}|\p{Script=Han}{2}).*)$`,
  'u',
);

/**
 * @typedef {object} Reference
 * @property {string} [chapter] Such as "59I".
 * @property {string} [scheduleNumber]
 * @property {string} [clauseNumber] Such as "38F" or "12.3".
 * @property {string} [clauseRef] The clause number with its subdivisions, such as "38F(1)(a)".
 * @property {string} [openingText] The words with which the provision's heading or text must start.
 */

function parseProvision(text, chapter) {
  const match = PROVISION_PATTERN.exec(text);
  if (!match) return null;
  const [, scheduleNumber, keyword, clauseNumber, suffix, subdivisionText = ''] = match;
  if (!scheduleNumber && !clauseNumber) return null;
  const clauseRef = clauseNumber && clauseNumber + (subdivisionText.match(/\(\w+\)/g) ?? []).join('');
  const isPlainNumber = /^\d+$/.test(clauseRef) && !(chapter || scheduleNumber || keyword || suffix);
  return isPlainNumber ? null : { chapter, scheduleNumber, clauseNumber, clauseRef };
}

// A heading's number is not indexed, so the text search misses a copied "38F. Inspection of scaffolds".
function parseNumberedHeading(text) {
  const [, clauseNumber, openingText] = NUMBERED_HEADING_PATTERN.exec(text) ?? [];
  return clauseNumber ? { clauseNumber, clauseRef: clauseNumber, openingText } : null;
}

/**
 * Separates a query's citation from its words. `reference` is the Reference that the whole query is, or
 * null. `chapter` is a chapter named anywhere in it, and `remainingText` the query without that chapter.
 */
export function parseCitation(queryText) {
  const text = queryText.normalize('NFKC').toUpperCase().trim();
  const namedChapter = NAMED_CHAPTER_PATTERN.exec(text);
  if (namedChapter) {
    const chapter = namedChapter[1] ?? namedChapter[2];
    const remainingText = text.replace(namedChapter[0], ' ').trim();
    return { chapter, remainingText, reference: parseProvision(remainingText, chapter) };
  }
  const leadingChapter = LEADING_CHAPTER_PATTERN.exec(text);
  const chapterReference =
    leadingChapter && parseProvision(text.slice(leadingChapter[0].length), leadingChapter[1]);
  return { reference: chapterReference ?? parseProvision(text) ?? parseNumberedHeading(text) };
}
