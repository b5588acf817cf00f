import { createRegisterFile, createRegisterRow } from '../../../test/helpers/registerFiles';
import { parseRegister, removePersonalData } from './registerAdapter';

const parseRows = (...rows) => parseRegister(createRegisterFile(rows));
const ALPHA_ROW = createRegisterRow('GBC 1/2020', 'ALPHA WORKS LIMITED', '甲工程有限公司');

describe('a registration', () => {
  it('has its classes, expiry date and renewal flag', async () => {
    const values = {
      COMP_CLASS: '<br>II,III<br>II',
      EXPIRY_DATE: '02/03/2028',
      FLAG: '@',
      DISTRICT_CHINESE: '觀塘區',
    };
    expect(await parseRows(createRegisterRow('MWC 7/2015', 'BETA CO', '乙公司', values))).toMatchObject([
      {
        district: 'kwunTong',
        registrations: [
          {
            number: 'MWC 7/2015',
            trade: 'minorWorks',
            classes: ['II', 'III'],
            expiryDate: '2028-03-02',
            isRenewalPending: true,
          },
        ],
      },
    ]);
  });

  it('is kept once where its row repeats', async () => {
    expect((await parseRows(ALPHA_ROW, ALPHA_ROW))[0].registrations).toHaveLength(1);
  });

  it('has no English name where the register has only a placeholder', async () => {
    expect(
      await parseRows(createRegisterRow('MWC 1/2020', 'CHINESE COMPANY NAME ONLY 丙記', '丙記')),
    ).toMatchObject([{ nameEn: null, nameZh: '丙記' }]);
  });
});

describe('grouping', () => {
  it('joins the registrations of a limited company, however its name is abbreviated', async () => {
    const companies = await parseRows(
      createRegisterRow('SC(F) 2/2020', 'A & B CO., LTD.'),
      createRegisterRow('GBC 9/2019', 'A AND B COMPANY LIMITED'),
    );
    expect(companies).toMatchObject([{ trades: ['generalBuilding', 'foundation'] }]);
  });

  it('separates firms whose Chinese names differ', async () => {
    expect(
      await parseRows(
        createRegisterRow('GBC 1/2020', 'BETA CO', '乙公司'),
        createRegisterRow('MWC 2/2020', 'BETA CO', '丙公司'),
      ),
    ).toHaveLength(2);
  });

  it('separates namesake firms in one register', async () => {
    const companies = await parseRows(
      createRegisterRow('MWC 1/2020', 'BETA CO', '乙公司'),
      createRegisterRow('MWC 2/2020', 'BETA CO', '乙公司'),
    );
    expect(companies.map(({ id }) => id)).toEqual(['bd-mwc-1-2020', 'bd-mwc-2-2020']);
  });
});

describe('personal data', () => {
  const csvText = createRegisterFile([
    createRegisterRow('RSE 5/2001', 'PRIVATE EMPLOYER', '', { ENGLISH_NAME: 'PRIVATE NAME' }),
    createRegisterRow('MWC(W) 6/2011', 'PRIVATE TRADER'),
    {
      ...ALPHA_ROW,
      AS_NAME_ENGLISH: 'PRIVATE SIGNATORY',
      TELEPHONE_NO: 'PRIVATE PHONE',
      EMAIL: 'PRIVATE EMAIL',
    },
  ]);

  it('is not in the parsed companies', async () => {
    expect(await parseRegister(csvText)).toEqual(await parseRows(ALPHA_ROW));
  });

  it('is removed from a file to be stored, which still parses alike', async () => {
    const storedText = await removePersonalData(csvText);
    expect(storedText).not.toContain('PRIVATE');
    expect(await parseRegister(storedText)).toEqual(await parseRegister(csvText));
  });
});

it('reads a file that starts with a byte order mark', async () => {
  expect(await parseRegister(`\uFEFF${createRegisterFile([ALPHA_ROW])}`)).toEqual(await parseRows(ALPHA_ROW));
});

it.each([
  ['an HTML error page', '<!DOCTYPE html><html><body>Service unavailable</body></html>'],
  ['an empty file', ''],
  ['a renamed column', createRegisterFile([ALPHA_ROW]).replace('EXPIRY_DATE', 'EXPIRY')],
  ['a file cut off inside a row', createRegisterFile([ALPHA_ROW]).slice(0, -25)],
  ['another date format', createRegisterFile([{ ...ALPHA_ROW, EXPIRY_DATE: '2030-01-31' }])],
  ['an unterminated quote', `${createRegisterFile([ALPHA_ROW]).trimEnd()}"EMAIL`],
])('rejects %s', async (name, csvText) => {
  await expect(parseRegister(csvText)).rejects.toMatchObject({ code: 'directory.invalidRegister' });
});

describe('a file of several chunks', () => {
  const rows = Array.from({ length: 2000 }, (_, index) =>
    createRegisterRow(`GBC ${index}/2020`, `"ALPHA",\r\nNO. ${index} LIMITED`, '', { EMAIL: 'a, b' }),
  );
  afterEach(() => jest.restoreAllMocks());

  it('keeps the rows that span a chunk boundary', async () => {
    const companies = await parseRows(...rows);
    expect(companies.map(({ nameEn }) => nameEn)).toEqual(
      rows.map((_, index) => `"ALPHA", NO. ${index} LIMITED`),
    );
  });

  it('yields to the event loop once a time slice has elapsed', async () => {
    const onTimeout = jest.fn();
    jest.spyOn(Date, 'now').mockReturnValueOnce(0);
    setTimeout(onTimeout, 0);
    await parseRows(...rows);
    expect(onTimeout).toHaveBeenCalled();
  });
});
