import { screen, waitFor } from '@testing-library/react-native';
import { saveContact } from '../../src/features/directory/recordRepository';
import { openTab, pressControl, renderApp, restartApp, TABLET, typeText } from '../helpers/renderApp';

const COMPANY_ID = 'bd-amberpeaksampleconstructioncompanylimited';
const COMPANY_NAME = /AMBER PEAK SAMPLE CONSTRUCTION/;
const CONTACT = {
  companyId: COMPANY_ID,
  name: 'Site office',
  role: '',
  phone: '21234567',
  email: 'tenders@example.com',
  notes: '',
};

const addContact = (database) => saveContact(database, CONTACT);

async function openCompany(options) {
  const services = await renderApp(options);
  await openTab('Directory');
  await pressControl(COMPANY_NAME);
  await screen.findAllByText('Private to this device');
  return services;
}

it('finds a company by its Simplified Chinese name, and shows its registrations and source', async () => {
  await renderApp();
  await openTab('Directory');
  await typeText('Name or registration number', '琥珀峰示例建筑');
  await screen.findByText('1 company');
  await pressControl(COMPANY_NAME);
  expect(await screen.findByText(/^MWC 9002\/2012 · Class I, II, III · Expiry /)).toBeOnTheScreen();
  expect(screen.getByText('Sample register · Version 1 · Retrieved 4 Jan 2027')).toBeOnTheScreen();
});

it('filters by favourites', async () => {
  await openCompany({ size: TABLET });
  await pressControl('Add to favourites');
  await pressControl('Favourites');
  expect(await screen.findByText('1 company')).toBeOnTheScreen();
});

it("filters by an overview's trade, and offers to clear a filter that matches nothing", async () => {
  await renderApp({ size: TABLET });
  await openTab('Directory');
  await pressControl('Ventilation · 2 companies');
  await typeText('Name or registration number', 'amber');
  await pressControl('Clear filters');
  expect(await screen.findByText('2 companies')).toBeOnTheScreen();
});

it('shows errors beside the fields of a contact, then saves it for good', async () => {
  const services = await openCompany();
  await pressControl('Add contact');
  await typeText('Name', 'Site office');
  await typeText('Phone', '2123 45ab');
  await typeText('Email', 'tenders@');
  await pressControl('Save');
  expect(await screen.findByText(/^Use 3 to 15 digits/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();

  await typeText('Phone', '(+852) 2123-4567');
  await typeText('Email', '');
  await pressControl('Save');
  await screen.findByText('Contact saved');
  await restartApp(services);
  await openTab('Directory');
  await pressControl(COMPANY_NAME);
  expect(await screen.findByText('+852 2123 4567')).toBeOnTheScreen();
});

it('calls and emails a contact', async () => {
  const { linkOpener } = await openCompany({ prepareDatabase: addContact });
  await pressControl('Call 2123 4567');
  await pressControl('Email tenders@example.com');
  expect(linkOpener.openUrl.mock.calls).toEqual([['tel:21234567'], ['mailto:tenders@example.com']]);
});

it('offers to copy the number on a device that cannot call', async () => {
  const linkOpener = { openUrl: () => Promise.reject(new Error('Unable to open URL')) };
  const { clipboard } = await openCompany({ prepareDatabase: addContact, services: { linkOpener } });
  await pressControl('Call 2123 4567');
  await pressControl('Copy');
  expect(clipboard.copyText).toHaveBeenCalledWith('21234567');
});

it('deletes a contact after a confirmation', async () => {
  await openCompany({ prepareDatabase: addContact });
  await pressControl('Delete Site office');
  await pressControl('Delete');
  expect(await screen.findByText(/^Add the people you deal with/)).toBeOnTheScreen();
});

it('saves a note and exports it as a spreadsheet', async () => {
  const { shareSheet } = await openCompany();
  await pressControl('Add note');
  await typeText('Note text', 'Quoted in May');
  await pressControl('Save');
  await screen.findByText('Quoted in May');
  await pressControl('Export contacts and notes');
  await waitFor(() =>
    expect(shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'AMBER PEAK SAMPLE CONSTRUCTION COMPANY LIMITED.xlsx' }),
    ),
  );
});

it('marks a company that has left the register, and shows its contacts', async () => {
  async function prepareDatabase(database) {
    await addContact(database);
    await database.runStatement('UPDATE companies SET is_listed = 0 WHERE id = ?', [COMPANY_ID]);
  }
  await openCompany({ prepareDatabase });
  expect(screen.getByText(/^This company is no longer in the register/)).toBeOnTheScreen();
  expect(screen.getByText('Site office')).toBeOnTheScreen();
});

it('says how to get the register where none is stored', async () => {
  await renderApp({ prepareDatabase: (database) => database.runStatement('DELETE FROM companies') });
  await openTab('Directory');
  expect(await screen.findByRole('button', { name: 'Update sources' })).toBeOnTheScreen();
});
