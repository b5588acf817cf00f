const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const MINUS_SIGN = '−';
export const MISSING_VALUE = '–';
const numberFormats = new Map();

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Returns YYYY-MM-DD in the device's time zone. */
export function toLocalDate(date) {
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/**
 * Formats YYYY, YYYY-Qn, YYYY-MM, YYYY-MM-DD or an ISO timestamp. Only a timestamp passes through
 * Date, so a period or a calendar date is the same in every time zone.
 */
export function formatDate(value, language) {
  if (!value) return '';
  const calendarDate = value.includes('T') ? toLocalDate(new Date(value)) : value;
  const [year, subperiod, day] = calendarDate.split('-');
  const isEnglish = language === 'en';
  if (!subperiod) return isEnglish ? year : `${year}年`;
  if (subperiod.startsWith('Q')) {
    const quarterSuffix = language === 'zh-Hans' ? '季度' : '季';
    return isEnglish ? `${year} ${subperiod}` : `${year}年第${subperiod[1]}${quarterSuffix}`;
  }
  const month = Number(subperiod);
  const monthText = isEnglish ? `${MONTH_NAMES[month - 1]} ${year}` : `${year}年${month}月`;
  if (!day) return monthText;
  return isEnglish ? `${Number(day)} ${monthText}` : `${monthText}${Number(day)}日`;
}

export function formatDateTime(timestamp, language) {
  const date = new Date(timestamp);
  const time = `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
  return `${formatDate(timestamp, language)} ${time}`;
}

/** All three languages group digits alike. Without `fractionDigitCount`, up to two decimals show. */
export function formatNumber(value, fractionDigitCount) {
  if (!numberFormats.has(fractionDigitCount)) {
    const options = {
      minimumFractionDigits: fractionDigitCount ?? 0,
      maximumFractionDigits: fractionDigitCount ?? 2,
    };
    numberFormats.set(fractionDigitCount, new Intl.NumberFormat('en-GB', options));
  }
  const magnitude = numberFormats.get(fractionDigitCount).format(Math.abs(value));
  const isNegative = value < 0 && /[1-9]/.test(magnitude);
  return isNegative ? MINUS_SIGN + magnitude : magnitude;
}

export function formatFileSize(byteCount) {
  const kilobyteCount = byteCount / 1024;
  if (kilobyteCount < 1024) return `${formatNumber(Math.ceil(kilobyteCount), 0)} KB`;
  const megabyteCount = kilobyteCount / 1024;
  return megabyteCount < 1024
    ? `${formatNumber(megabyteCount, 1)} MB`
    : `${formatNumber(megabyteCount / 1024, 2)} GB`;
}

/** Joins the non-empty parts of a detail line. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
