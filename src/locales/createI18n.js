import { createInstance } from 'i18next';
import en from './en';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

export const TRANSLATIONS = { en, 'zh-Hant': zhHant, 'zh-Hans': zhHans };

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    load: 'currentOnly',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
    ),
    // Text is rendered by React Native, not as HTML; the report renderer escapes for itself.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
