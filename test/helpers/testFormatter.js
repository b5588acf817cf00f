import { createI18n } from '../../src/locales/createI18n';
import { createFormatter } from '../../src/utils/formatter';

export function createTestFormatter(language = 'en') {
  return createFormatter(createI18n(language).t, language);
}
