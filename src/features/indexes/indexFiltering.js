import { getInstitutionName } from '../../constants/institutions';
import { createTextFilter } from '../../search/textFiltering';

export const NO_FILTERS = { year: null, meetingDate: null, institution: null };

const filterByText = createTextFilter(({ title, reference, institution, items }) => [
  title.en,
  title.zhHant,
  reference,
  ...(items.length > 0 ? [] : Object.values(getInstitutionName(institution))),
  ...items.flatMap((item) => [item.number, item.title.en, item.title.zhHant]),
]);

const listDistinct = (values) => [...new Set(values)].sort();

const isInPeriod = (date, period) => date.startsWith(period ?? '');

/** The choices of each filter, latest first. The meetings are those of the chosen year. */
export function listFilterChoices(entries, { year }) {
  const dates = listDistinct(
    entries.flatMap(({ meetings }) => meetings.map((meeting) => meeting.date)),
  ).reverse();
  return {
    year: listDistinct(dates.map((date) => date.slice(0, 4))).reverse(),
    meetingDate: dates.filter((date) => isInPeriod(date, year)),
    institution: listDistinct(entries.map((entry) => entry.institution)),
  };
}

/**
 * Returns the matching entries. A paper can be listed at several meetings: its `issued` and `officialUrl`
 * become those of the latest one that the filters accept.
 */
export function filterEntries(entries, queryText, { year, meetingDate, institution }) {
  const period = meetingDate ?? year;
  const matches = filterByText(entries, queryText).filter(
    (entry) => !institution || entry.institution === institution,
  );
  if (!period) return matches;
  return matches.flatMap((entry) => {
    const meeting = entry.meetings.find(({ date }) => isInPeriod(date, period));
    return meeting ? [{ ...entry, issued: meeting.date, officialUrl: meeting.url }] : [];
  });
}
