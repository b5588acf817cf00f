import { joinDetails } from '../../utils/formatting';

// Each function takes a Formatter.

/** The name in the interface language first. Official names are shown as published. */
export function getCompanyNames({ language }, { nameEn, nameZh }) {
  const [name, otherName] = (language === 'en' ? [nameEn, nameZh] : [nameZh, nameEn]).filter(Boolean);
  return { name, otherName };
}

/** "Class II, III", or nothing for a register that has no classes. */
export function formatClasses({ t, language }, classes) {
  return classes.length > 0
    ? t('directory.classLabel', { names: classes.join(language === 'en' ? ', ' : '、') })
    : '';
}

/** "Minor works · Class II, III". */
export function formatTrade(formatter, trade, classes) {
  const tradeName = formatter.t(`directory.trades.${trade}`);
  return joinDetails([tradeName, trade === 'minorWorks' && formatClasses(formatter, classes)]);
}

/** Source name, version and date of a company, as listCompanies returns it. */
export function formatCompanySource(formatter, { institution, version, sourceDate, isListed }) {
  if (isListed) return formatter.formatSource({ institution, version, sourceDate, isRetrievalDate: true });
  return joinDetails([
    formatter.formatInstitution(institution),
    formatter.t('directory.lastListedOn', { date: formatter.formatDate(sourceDate) }),
  ]);
}

/** Groups a Hong Kong number as it is usually written, and leaves any other as stored. */
export function formatPhone(phone) {
  const match = /^(\+852)?(\d{4})(\d{4})$/.exec(phone);
  return match ? match.slice(1).filter(Boolean).join(' ') : phone;
}
