/** @typedef {{en?: string, zhHant?: string, zhHans?: string}} LocalizedText */

export const LANGUAGES = ['zh-Hant', 'zh-Hans', 'en'];

/** Returns the text in `language` where it exists, else in the nearest language that does. */
export function localizeText(text, language) {
  if (!text) return '';
  if (language === 'zh-Hant') return text.zhHant || text.zhHans || text.en || '';
  if (language === 'zh-Hans') return text.zhHans || text.zhHant || text.en || '';
  return text.en || text.zhHant || text.zhHans || '';
}

/** Maps a BCP 47 tag of the device to an interface language. */
export function resolveLanguage(languageTag) {
  if (!/^(zh|yue)\b/i.test(languageTag)) return 'en';
  if (/-Hans\b/i.test(languageTag)) return 'zh-Hans';
  return /^yue|-(Hant|HK|MO|TW)\b/i.test(languageTag) ? 'zh-Hant' : 'zh-Hans';
}
