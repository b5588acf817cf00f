const ROMAN_PATTERN = /^[ivx]+$/;

// "(i)" is a letter after "(h)", and else a Roman numeral.
function getListStyle({ type, number, text }, levels) {
  if (type === 'bullet') return 'bullet';
  if (/^\d/.test(number)) return /^[(（]/.test(text) ? 'bracketedNumber' : 'number';
  if (!/^[a-z]/.test(number)) return /^[A-Z]/.test(number) ? 'capital' : 'chineseNumber';
  const previousLetter = levels.find((level) => level.style === 'letter')?.number;
  const followsLetter = number.length === 1 && previousLetter?.charCodeAt(0) === number.charCodeAt(0) - 1;
  return ROMAN_PATTERN.test(number) && !followsLetter ? 'roman' : 'letter';
}

/**
 * Returns the open lists, outermost first, once a paragraph at `left` is added to `levels`. A label
 * continues the list of its own style or opens a deeper one; plain text closes the lists to its right.
 */
export function updateListLevels(levels, label, left) {
  if (!label) return levels.filter((level) => level.left < left - 2);
  const style = getListStyle(label, levels);
  const isNestedRestart = /^[1ai]$/.test(label.number) && left > levels.at(-1)?.left + 2;
  const index = isNestedRestart ? -1 : levels.findLastIndex((level) => level.style === style);
  return [...(index === -1 ? levels : levels.slice(0, index)), { style, number: label.number, left }];
}
