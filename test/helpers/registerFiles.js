import Papa from 'papaparse';

const DEFAULT_ROW = {
  REGISTRATION_NUMBER: 'GBC 1/2020',
  REGISTRATION_TYPE: 'GBC',
  ENGLISH_NAME: '',
  ENGLISH_COMPANY_NAME: 'ALPHA WORKS LIMITED',
  CHINESE_COMPANY_NAME: '甲工程有限公司',
  COMP_CLASS: '',
  AS_NAME_ENGLISH: '',
  EXPIRY_DATE: '31/01/2030',
  FLAG: '',
  DISTRICT_CHINESE: '',
  TELEPHONE_NO: '',
  EMAIL: '',
};

/** A row of the register file. The type follows from `number`; `values` are further columns. */
export function createRegisterRow(number, nameEn, nameZh = '', values = {}) {
  return {
    ...DEFAULT_ROW,
    REGISTRATION_NUMBER: number,
    REGISTRATION_TYPE: number.split(' ')[0],
    ENGLISH_COMPANY_NAME: nameEn,
    CHINESE_COMPANY_NAME: nameZh,
    ...values,
  };
}

export function createRegisterFile(rows) {
  return `${Papa.unparse({ fields: Object.keys(DEFAULT_ROW), data: rows })}\r\n`;
}
