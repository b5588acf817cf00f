const CHINESE_DIGITS = '一二三四五六七八九';
const CHINESE_NUMBER = `[${CHINESE_DIGITS}十百零]+`;
const LABEL_END = String.raw`(?:\s+|$|(?=\p{Script=Han}))`;
const CLAUSE_NUMBER = String.raw`[A-Z]{0,2}\d{1,3}[A-Z]{0,3}(?:\.\d{1,3}[A-Z]?){0,5}`;
const CLAUSE_KEYWORD = '(?:Clauses?|CLAUSE|Article|ARTICLE|Subsection|Regulation|Rule)';

const KEYWORD_CLAUSE_PATTERN = new RegExp(
  String.raw`^${CLAUSE_KEYWORD} (${CLAUSE_NUMBER})(?:\s*[.:–—-])?(?:$|\s+(?=[A-Z]))`,
);
const CHINESE_CLAUSE_PATTERN = new RegExp(
  String.raw`^第 ?(${CLAUSE_NUMBER}|${CHINESE_NUMBER}) ?[條条](?![的及或至所(（，。、])\s*`,
);
const CHINESE_ORDINAL_PATTERN = new RegExp(String.raw`^(${CHINESE_NUMBER})、\s*`);
const BARE_CLAUSE_PATTERN = new RegExp(
  String.raw`^(${CLAUSE_NUMBER}(?:[-–]\d{1,3}[A-Z]{0,2}(?=\.))?)([.．、]?)${LABEL_END}`,
  'u',
);
const UNIT_PATTERN = /^(?:[a-z%°=×+]|[MGk]?Pa\b|(?:毫?米|公[斤里頃]|平方|立方|[億亿萬万元倍])|\d)/;
const ITEM_PATTERN = new RegExp(
  String.raw`^(?:[(（] ?(\d{1,2}[A-Z]{0,2}|[a-z]{1,2}|[ivx]{1,6}|[A-Z]|[IVX]{1,4}|${CHINESE_NUMBER}) ?[)）]|(\d{1,2}|[a-z]|[ivx]{1,4})\)|([a-z]|[ivx]{1,4})\.)(?:${LABEL_END}|(?=[《「]))`,
  'u',
);
// Symbol fonts put their bullets in the private use area.
const BULLET_PATTERN = /^(?:[•●○■□▪◆◇►➢✓‧·\uf000-\uf8ff]\s*|[-–+]\s+)/;

const DIVISION_NUMBER = String.raw`(?:[IVX]+[A-Z]?|\d+[A-Z]?|[A-Z]\d*)`;
const PART_PATTERN = new RegExp(
  String.raw`^(?:(?:Part|PART|Chapter|CHAPTER|Section|SECTION|Division) ${DIVISION_NUMBER}(?:$|\s*[.:–—](?!\d)|\s*-\s|\s+(?=[A-Z]))|第 ?(?:${DIVISION_NUMBER}|${CHINESE_NUMBER}) ?(?:部分?|分部|[章節节])(?![的第及所]))`,
);
const ANNEX_PATTERN = new RegExp(
  String.raw`^(?:(?:Appendix|APPENDIX|Annex|ANNEX|Schedule|SCHEDULE|Enclosure|Attachment)(?: ${DIVISION_NUMBER}(?=$|\s*[.:–—\-([]|\s+(?:[A-Z]|to ))|$)|(?:[A-Z][a-z]+(?:st|nd|rd|th) Schedule|[A-Z]+(?:ST|ND|RD|TH) SCHEDULE)(?=$| \[)|附[表件錄录] ?(?:${DIVISION_NUMBER}|${CHINESE_NUMBER}|$))`,
);

function toArabicNumber(number) {
  if (/\d/.test(number)) return number;
  let [total, digit] = [0, 0];
  for (const character of number) {
    const multiplier = { 十: 10, 百: 100 }[character];
    if (multiplier) total += (digit || 1) * multiplier;
    digit = CHINESE_DIGITS.indexOf(character) + 1;
  }
  return String(total + digit);
}

function createLabel(match, fields) {
  return { text: match[0].trim(), length: match[0].length, ...fields };
}

function parseClauseLabel(text, isFollowedByGap) {
  const keywordMatch = KEYWORD_CLAUSE_PATTERN.exec(text) ?? CHINESE_CLAUSE_PATTERN.exec(text);
  const match = keywordMatch ?? CHINESE_ORDINAL_PATTERN.exec(text) ?? BARE_CLAUSE_PATTERN.exec(text);
  if (!match) return null;
  const [matchedText, number, punctuation] = match;
  const remainder = text.slice(matchedText.length);
  const isUnpunctuated = punctuation === '';
  if (isUnpunctuated && UNIT_PATTERN.test(remainder)) return null;
  // "12 Payment" may be a heading, "12 March 2024" is not: the sequence of numbers decides.
  const isDoubtful = isUnpunctuated && !number.includes('.') && !isFollowedByGap;
  return createLabel(match, {
    type: 'clause',
    number: toArabicNumber(number),
    hasKeyword: Boolean(keywordMatch),
    isDoubtful,
  });
}

/**
 * Returns the number or bullet that `text` starts with, or null.
 *
 * @returns {?{type: 'clause' | 'item' | 'bullet', text: string, length: number, number?: string,
 *   hasKeyword?: boolean, isDoubtful?: boolean}} `length` includes the space after the label.
 */
export function parseLabel(text, isFollowedByGap = false) {
  const bulletMatch = BULLET_PATTERN.exec(text);
  if (bulletMatch) return createLabel(bulletMatch, { type: 'bullet', text: '•' });
  const itemMatch = ITEM_PATTERN.exec(text);
  if (!itemMatch) return parseClauseLabel(text, isFollowedByGap);
  const number = itemMatch[1] ?? itemMatch[2] ?? itemMatch[3];
  return createLabel(itemMatch, { type: 'item', number, text: itemMatch[0].replace(/\s/g, '') });
}

/** Whether `text` is a label and nothing else. */
export function isLabelOnly(text) {
  return parseLabel(text)?.length === text.length;
}

/** Recognises the title of a part, in which numbering goes on, or of an annex, in which it restarts. */
export function parseDivision(text) {
  const annexMatch = ANNEX_PATTERN.exec(text);
  const match = annexMatch ?? PART_PATTERN.exec(text);
  return match && { name: match[0].trim(), isAnnex: Boolean(annexMatch) };
}
