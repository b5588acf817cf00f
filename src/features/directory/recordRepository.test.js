import { openTestDatabase } from '../../../test/helpers/testDatabase';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { getCompanyDetails, listFollowedCompanies } from './companyRepository';
import { listRecords, saveCollabNote, saveContact } from './recordRepository';
import { createRecordSheets } from './recordSheets';

const COMPANY_ID = 'bd-amberpeaksampleconstructioncompanylimited';
const OTHER_COMPANY_ID = 'bd-banyansamplefoundationlimited';
const CONTACT = { companyId: COMPANY_ID, name: 'Site office', role: '', phone: '', email: '', notes: '' };

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const listContacts = async () => (await getCompanyDetails(database, COMPANY_ID)).contacts;

describe('a contact', () => {
  it.each([
    ['phone', '2123 4567', '21234567'],
    ['phone', '(+852) 2123-4567', '+85221234567'],
    ['phone', '＋８５２　２１２３－４５６７', '+85221234567'],
    ['phone', '\u202A+852 2123\u20114567\u202C', '+85221234567'],
    ['phone', ' ', null],
    ['email', ' tenders@example.com ', 'tenders@example.com'],
    ['email', 'ｔｅｎｄｅｒｓ＠example。com', 'tenders@example.com'],
  ])('stores the %s "%s" as %s', async (field, text, expectedValue) => {
    await saveContact(database, { ...CONTACT, [field]: text });
    expect(await listContacts()).toMatchObject([{ [field]: expectedValue }]);
  });

  it.each([
    ['name', ' '],
    ['phone', '2123 4567 ext. 8'],
    ['phone', '852+21234567'],
    ['phone', '2123 4567 / 2123 4568'],
    ['email', 'tenders@example'],
    ['email', 'tenders@example.com?subject=x'],
  ])('is refused with the %s "%s"', async (field, text) => {
    await expect(saveContact(database, { ...CONTACT, [field]: text })).rejects.toThrow(`"${field}"`);
  });

  it('is rewritten when saved with its id', async () => {
    await saveContact(database, CONTACT);
    const [{ id }] = await listContacts();
    await saveContact(database, { ...CONTACT, id, role: 'Tenders' });
    expect(await listContacts()).toMatchObject([{ id, role: 'Tenders' }]);
  });
});

it('lists the companies with records before those that are only starred', async () => {
  await saveContact(database, { ...CONTACT, companyId: OTHER_COMPANY_ID });
  expect(await listFollowedCompanies(database, [COMPANY_ID, OTHER_COMPANY_ID], 8)).toMatchObject([
    { id: OTHER_COMPANY_ID, contactCount: 1, noteCount: 0 },
    { id: COMPANY_ID, contactCount: 0 },
  ]);
});

describe('the export', () => {
  const createSheets = async (companyId) =>
    createRecordSheets(createTestFormatter(), await listRecords(database, companyId));

  beforeEach(async () => {
    await saveContact(database, { ...CONTACT, phone: '+85221234567' });
    await saveCollabNote(database, { companyId: OTHER_COMPANY_ID, body: '=1+1' });
  });

  it("gives each record as text, with its company's source and date", async () => {
    const [contactSheet, noteSheet] = await createSheets(null);
    const source = 'Sample register · Version 1 · Retrieved 4 Jan 2027';
    expect(contactSheet.rows[1]).toEqual(expect.arrayContaining(['+85221234567', source]));
    expect(noteSheet.rows[1]).toEqual(
      expect.arrayContaining(['BANYAN SAMPLE FOUNDATION LIMITED', '=1+1', source]),
    );
  });

  it("of one company leaves out the others' records", async () => {
    expect(await createSheets(COMPANY_ID)).toMatchObject([{ name: 'Contacts' }]);
  });
});
