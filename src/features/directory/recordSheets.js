import { groupBy } from '../../utils/collections';
import { formatCompanySource } from './companyFormatting';

function createSheet(formatter, companies, { name, records, columnKeys, getCells }) {
  const recordsByCompany = groupBy(records, (record) => record.companyId);
  const headerKeys = ['nameEn', 'nameZh', ...columnKeys, 'updated', 'registrations', 'source'];
  const rows = companies.flatMap((company) =>
    (recordsByCompany.get(company.id) ?? []).map((record) => [
      company.nameEn,
      company.nameZh,
      ...getCells(record),
      formatter.formatDate(record.updated),
      company.registrations.map((registration) => registration.number).join(', '),
      formatCompanySource(formatter, company),
    ]),
  );
  return { name, rows: [headerKeys.map((key) => formatter.t(`directory.fields.${key}`)), ...rows] };
}

/** Returns the sheets of createSpreadsheet for the result of listRecords, in company order. */
export function createRecordSheets(formatter, { companies, contacts, notes }) {
  const contactSheet = {
    name: formatter.t('directory.contacts'),
    records: contacts,
    columnKeys: ['name', 'role', 'phone', 'email', 'notes'],
    getCells: (contact) => [contact.name, contact.role, contact.phone, contact.email, contact.notes],
  };
  const noteSheet = {
    name: formatter.t('directory.collabNotes'),
    records: notes,
    columnKeys: ['body'],
    getCells: (note) => [note.body],
  };
  return [contactSheet, noteSheet]
    .filter((sheet) => sheet.records.length > 0)
    .map((sheet) => createSheet(formatter, companies, sheet));
}
