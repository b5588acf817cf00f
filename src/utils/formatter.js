import { getInstitutionName } from '../constants/institutions';
import { formatDate, formatDateTime, joinDetails } from './formatting';
import { localizeText } from './localization';

/**
 * @typedef {ReturnType<typeof createFormatter>} Formatter Translation and formatting in one language.
 *   Pure logic that produces user text, such as a citation or a report, takes one as an argument.
 */
export function createFormatter(t, language) {
  const formatInstitution = (institution) => localizeText(getInstitutionName(institution), language);

  function formatSourceDate({ sourceDate, isRetrievalDate }) {
    const date = formatDate(sourceDate, language);
    return t(isRetrievalDate ? 'common.retrievedOn' : 'common.updatedOn', { date });
  }

  return {
    t,
    language,
    localize: (text) => localizeText(text, language),
    formatDate: (value) => formatDate(value, language),
    formatDateTime: (timestamp) => formatDateTime(timestamp, language),
    formatInstitution,
    formatSourceDate,
    /** Source name, version and date of a row of `sources`, or of a series with its source's institution. */
    formatSource: (source) =>
      joinDetails([
        formatInstitution(source.institution),
        t('common.version', { version: source.version }),
        formatSourceDate(source),
      ]),
  };
}
