import { joinDetails } from './formatting';

// Each function takes a Formatter, and a passage or a version with its document's fields.

/** "Cap. 59I", or a reference such as "APP-96", or nothing. */
export function formatDocumentReference({ t }, { chapter, reference }) {
  return chapter ? t('common.citation.chapter', { chapter }) : (reference ?? '');
}

/** "Version of 28 Apr 2023", or the user's own label with its date. */
export function formatVersion({ t, formatDate }, { versionLabel, issued, importedAt }) {
  if (!versionLabel && issued) return t('common.citation.versionOf', { date: formatDate(issued) });
  const date = issued
    ? formatDate(issued)
    : t('common.citation.importedOn', { date: formatDate(importedAt) });
  return joinDetails([versionLabel, date]);
}

/** "Reg. 38F(1)", "Sch. 4, s. 3", "Clause 12.3", or nothing where the passage is unnumbered. */
export function formatProvision({ t }, { provisionType, scheduleNumber, clauseRef }) {
  const isInSchedule = typeof scheduleNumber === 'string';
  if (isInSchedule) {
    const schedule = t('common.citation.schedule', { number: scheduleNumber }).trim();
    return clauseRef ? t('common.citation.scheduleSection', { schedule, clauseRef }) : schedule;
  }
  return clauseRef ? t(`common.citation.${provisionType ?? 'clause'}`, { clauseRef }) : '';
}

export function formatPage({ t }, { page }) {
  return t('common.citation.page', { page });
}

/** "Reg. 38F(1) · Inspection of scaffolds". */
export function formatPassageTitle(formatter, passage) {
  return (
    joinDetails([formatProvision(formatter, passage), passage.heading]) || formatPage(formatter, passage)
  );
}

/** Title and reference of a document. */
export function formatDocumentName(formatter, document) {
  return joinDetails([formatter.localize(document.title), formatDocumentReference(formatter, document)]);
}

/** Source name, version and date of a version. */
export function formatVersionSource(formatter, version) {
  return joinDetails([formatter.formatInstitution(version.institution), formatVersion(formatter, version)]);
}

/** For copying and export. Included text has only the reader's own pages, so it is cited by provision. */
export function formatCitation(formatter, passage) {
  return joinDetails([
    formatDocumentName(formatter, passage),
    formatProvision(formatter, passage),
    passage.origin === 'imported' && formatPage(formatter, passage),
    formatVersionSource(formatter, passage),
  ]);
}
