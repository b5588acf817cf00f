import { installContentPack } from '../../src/database/installation/installContentPack';
import { applyRegister } from '../../src/features/directory/applyRegister';
import { getCompanyDetails } from '../../src/features/directory/companyRepository';
import { searchCompanies } from '../../src/features/directory/companySearch';
import { saveCollabNote } from '../../src/features/directory/recordRepository';
import { parseRegister } from '../../src/features/directory/registerAdapter';
import { createChangedPack } from '../helpers/changedPack';
import { createRegisterFile, createRegisterRow } from '../helpers/registerFiles';
import { openEmptyDatabase } from '../helpers/testDatabase';

const ALPHA_ID = 'bd-alphalimited';
const ALPHA_ROW = createRegisterRow('GBC 1/2020', 'ALPHA LIMITED');
const BETA_ROW = createRegisterRow('MWC 2/2020', 'BETA CO');

let database;

const applyRows = async (transaction, rows, date) =>
  applyRegister(transaction, await parseRegister(createRegisterFile(rows)), date);
const refreshRegister = (rows, date = '2027-02-01') =>
  database.runTransaction((transaction) => applyRows(transaction, rows, date));
const getAlpha = () => getCompanyDetails(database, ALPHA_ID);

async function installRegister(rows, date) {
  const pack = await createChangedPack(date, async (transaction) => {
    await transaction.executeScript('DELETE FROM companies');
    await applyRows(transaction, rows, date);
  });
  await installContentPack(database, pack);
}

beforeEach(async () => {
  database = await openEmptyDatabase();
  await installRegister([ALPHA_ROW, BETA_ROW], '2027-01-01');
  await saveCollabNote(database, { companyId: ALPHA_ID, body: 'Quoted in May' });
});

describe('a refresh', () => {
  it('counts nothing where the register is the same', async () => {
    expect(await refreshRegister([BETA_ROW, ALPHA_ROW])).toEqual({ addedCount: 0, changedCount: 0 });
  });

  it('counts a new company as added, and a renewed or departed one as changed', async () => {
    const rows = [
      { ...ALPHA_ROW, EXPIRY_DATE: '31/01/2033' },
      createRegisterRow('GBC 3/2027', 'GAMMA LIMITED'),
    ];
    expect(await refreshRegister(rows)).toEqual({ addedCount: 1, changedCount: 2 });
  });

  it('changes nothing where the register is empty', async () => {
    await refreshRegister([]);
    expect(await getAlpha()).toMatchObject({ isListed: true, sourceDate: '2027-01-01' });
  });

  it('marks a company that has left, and keeps its notes and its last date', async () => {
    await refreshRegister([BETA_ROW]);
    expect(await getAlpha()).toMatchObject({
      isListed: false,
      sourceDate: '2027-01-01',
      notes: [{ body: 'Quoted in May' }],
    });
  });

  it('lists a company again that returns under a new number', async () => {
    await refreshRegister([BETA_ROW]);
    await refreshRegister([BETA_ROW, createRegisterRow('GBC 9/2027', 'ALPHA LTD.')]);
    expect(await getAlpha()).toMatchObject({ isListed: true, registrations: [{ number: 'GBC 9/2027' }] });
  });

  it('keeps the id of a renamed company, through later refreshes too', async () => {
    const rows = [{ ...ALPHA_ROW, ENGLISH_COMPANY_NAME: 'OMEGA LIMITED' }, BETA_ROW];
    await refreshRegister(rows);
    expect(await refreshRegister(rows)).toEqual({ addedCount: 0, changedCount: 0 });
    expect((await searchCompanies(database, 'omega', {}, 50)).companies).toMatchObject([
      { id: ALPHA_ID, isListed: true },
    ]);
  });

  it('keeps the id of a firm that gains a registration', async () => {
    await refreshRegister([ALPHA_ROW, BETA_ROW, createRegisterRow('GBC 5/2027', 'BETA CO')]);
    expect(await getCompanyDetails(database, 'bd-mwc-2-2020')).toMatchObject({
      isListed: true,
      trades: ['generalBuilding', 'minorWorks'],
    });
  });
});

describe('a content pack', () => {
  it('with a newer register marks a company that has left, and keeps its notes', async () => {
    await installRegister([BETA_ROW], '2027-03-01');
    expect(await getAlpha()).toMatchObject({ isListed: false, notes: [{ body: 'Quoted in May' }] });
  });

  it('does not replace a register that was refreshed later', async () => {
    await refreshRegister([ALPHA_ROW, BETA_ROW], '2027-04-01');
    await installRegister([BETA_ROW], '2027-03-01');
    expect(await getAlpha()).toMatchObject({ isListed: true, sourceDate: '2027-04-01' });
  });

  it('without a register leaves the stored one', async () => {
    await installRegister([], '2027-03-01');
    expect(await getAlpha()).toMatchObject({ isListed: true });
  });
});
