import { createRegisterFile, createRegisterRow } from '../../../test/helpers/registerFiles';
import { openEmptyDatabase } from '../../../test/helpers/testDatabase';
import { applyRegister } from './applyRegister';
import { searchCompanies } from './companySearch';
import { saveCollabNote } from './recordRepository';
import { parseRegister } from './registerAdapter';

const ACE = 'ACE WING HING CONSTRUCTION LIMITED';
const OREILLY = "O'REILLY & SONS (H.K.) CO., LTD.";
const WING_HING = 'WING HING ENGINEERING CO.';

let database;
beforeAll(async () => {
  database = await openEmptyDatabase();
  const companies = await parseRegister(
    createRegisterFile([
      createRegisterRow('GBC 13/2024', ACE, '一流永興建築有限公司'),
      createRegisterRow('SC(SF) 7/99', OREILLY, '奧利(香港)有限公司'),
      createRegisterRow('MWC 2024/2013', WING_HING, '永興工程公司', {
        COMP_CLASS: '<br>II,III',
        DISTRICT_CHINESE: '沙田區',
      }),
    ]),
  );
  await database.runTransaction((transaction) => applyRegister(transaction, companies));
  await saveCollabNote(database, {
    companyId: companies.find(({ nameEn }) => nameEn === OREILLY).id,
    body: 'Quoted in May',
  });
});

async function searchNames(queryText, filters = {}) {
  const { companies } = await searchCompanies(database, queryText, filters, 50);
  return companies.map((company) => company.nameEn);
}

it.each([
  ['   ', [ACE, OREILLY, WING_HING]],
  ['wing hing', [WING_HING, ACE]],
  ['永興', [WING_HING, ACE]],
  ['永兴 建筑', [ACE]],
  ['ＷＩＮＧ　ｅｎｇ', [WING_HING]],
  ['winghing', [WING_HING]],
  ['hing engineering company', [WING_HING]],
  ['construction ltd', [ACE]],
  ['ace wing hing co', [ACE]],
  ['o’reilly and sons', [OREILLY]],
  ['sons (HK)', [OREILLY]],
  ['奧利（香港）', [OREILLY]],
  ['GBC 13/2024', [ACE]],
  ['gbc13/2024', [ACE]],
  ['13/2024', [ACE]],
  ['SC(SF) 7/99', [OREILLY]],
  ['sc (sf) 7', [OREILLY]],
  ['興建', [ACE]],
  ['ing', []],
  ['minor', []],
  ['永興 地基', []],
])('searches for "%s"', async (queryText, expectedNames) => {
  expect(await searchNames(queryText)).toEqual(expectedNames);
});

it.each(['"', '*', '?', '[a-z]', '%', 'NOT', "'; --", '😀'])(
  'finds nothing, without an error, for %s',
  async (queryText) => {
    expect(await searchNames(queryText)).toEqual([]);
  },
);

it.each([
  [{ trade: 'siteFormation' }, [OREILLY]],
  [{ className: 'II' }, [WING_HING]],
  [{ className: 'I' }, []],
  [{ district: 'shaTin' }, [WING_HING]],
  [{ companyIds: ['bd-mwc-2024-2013'] }, [WING_HING]],
  [{ companyIds: [] }, []],
  [{ hasRecords: true }, [OREILLY]],
])('filters by %j', async (filters, expectedNames) => {
  expect(await searchNames('', filters)).toEqual(expectedNames);
});

it('counts the matches beyond the limit', async () => {
  expect(await searchCompanies(database, 'wing', {}, 1)).toMatchObject({
    companies: [{ nameEn: WING_HING }],
    totalCount: 2,
  });
});

it('lists a name that starts with the query before an earlier page of other matches', async () => {
  expect((await searchCompanies(database, '永興', {}, 1)).companies).toMatchObject([{ nameEn: WING_HING }]);
});

it('combines words, an indexed filter and favourites', async () => {
  const filters = { trade: 'minorWorks', companyIds: ['bd-mwc-2024-2013'] };
  expect(await searchNames('hing', filters)).toEqual([WING_HING]);
});

it('refuses an overlong query', async () => {
  await expect(searchNames('a'.repeat(501))).rejects.toMatchObject({ code: 'common.queryTooLong' });
});
