/** Hong Kong's 18 districts by id, each a LocalizedText. */
export const DISTRICT_NAMES = {
  centralAndWestern: { en: 'Central and Western', zhHant: '中西區', zhHans: '中西区' },
  eastern: { en: 'Eastern', zhHant: '東區', zhHans: '东区' },
  islands: { en: 'Islands', zhHant: '離島區', zhHans: '离岛区' },
  kowloonCity: { en: 'Kowloon City', zhHant: '九龍城區', zhHans: '九龙城区' },
  kwaiTsing: { en: 'Kwai Tsing', zhHant: '葵青區', zhHans: '葵青区' },
  kwunTong: { en: 'Kwun Tong', zhHant: '觀塘區', zhHans: '观塘区' },
  north: { en: 'North', zhHant: '北區', zhHans: '北区' },
  saiKung: { en: 'Sai Kung', zhHant: '西貢區', zhHans: '西贡区' },
  shaTin: { en: 'Sha Tin', zhHant: '沙田區', zhHans: '沙田区' },
  shamShuiPo: { en: 'Sham Shui Po', zhHant: '深水埗區', zhHans: '深水埗区' },
  southern: { en: 'Southern', zhHant: '南區', zhHans: '南区' },
  taiPo: { en: 'Tai Po', zhHant: '大埔區', zhHans: '大埔区' },
  tsuenWan: { en: 'Tsuen Wan', zhHant: '荃灣區', zhHans: '荃湾区' },
  tuenMun: { en: 'Tuen Mun', zhHant: '屯門區', zhHans: '屯门区' },
  wanChai: { en: 'Wan Chai', zhHant: '灣仔區', zhHans: '湾仔区' },
  wongTaiSin: { en: 'Wong Tai Sin', zhHant: '黃大仙區', zhHans: '黄大仙区' },
  yauTsimMong: { en: 'Yau Tsim Mong', zhHant: '油尖旺區', zhHans: '油尖旺区' },
  yuenLong: { en: 'Yuen Long', zhHant: '元朗區', zhHans: '元朗区' },
};

/** Returns the id of the district with this English or Chinese name, or null. */
export function findDistrictId(name) {
  return Object.keys(DISTRICT_NAMES).find((id) => Object.values(DISTRICT_NAMES[id]).includes(name)) ?? null;
}
