const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

function toNumber(part) {
  return /\d/.test(part) ? Number(part) : MONTH_NAMES.indexOf(part.slice(0, 3)) + 1;
}

/**
 * Reads a date with the year first or last, as Hong Kong writes it: 2024-03-15, 2024年3月, 15/3/2024,
 * March 2024 or 2024. Returns YYYY, YYYY-MM or YYYY-MM-DD, or null if `text` is no date.
 */
export function parseIssueDate(text) {
  const parts =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/\d+|[a-z]{3,}/g) ?? [];
  const yearFirstParts = /^\d{4}$/.test(parts[0]) ? parts : parts.toReversed();
  if (parts.length > 3 || !/^(?:19|20)\d\d$/.test(yearFirstParts[0]) || /[a-z]/.test(yearFirstParts[2] ?? ''))
    return null;
  const numbers = yearFirstParts.map(toNumber);
  const [year, month = 1, day = 1] = numbers;
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return null;
  return numbers.map((number) => String(number).padStart(2, '0')).join('-');
}
