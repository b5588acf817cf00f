const CHINESE_NAMES = {
  'Architectural Services Department': ['建築署', '建筑署'],
  'Buildings Department': ['屋宇署', '屋宇署'],
  'Buildings Department, Lands Department and Planning Department': [
    '屋宇署、地政總署及規劃署',
    '屋宇署、地政总署及规划署',
  ],
  'Census and Statistics Department': ['政府統計處', '政府统计处'],
  'Civil Engineering and Development Department': ['土木工程拓展署', '土木工程拓展署'],
  'Construction Industry Council': ['建造業議會', '建造业议会'],
  'Department of Justice': ['律政司', '律政司'],
  'Development Bureau': ['發展局', '发展局'],
  'Drainage Services Department': ['渠務署', '渠务署'],
  'Electrical and Mechanical Services Department': ['機電工程署', '机电工程署'],
  'Environmental Protection Department': ['環境保護署', '环境保护署'],
  'Fire Services Department': ['消防處', '消防处'],
  'Highways Department': ['路政署', '路政署'],
  'Hong Kong Housing Authority': ['香港房屋委員會', '香港房屋委员会'],
  'Hong Kong Institute of Surveyors': ['香港測量師學會', '香港测量师学会'],
  'Labour Department': ['勞工處', '劳工处'],
  'Lands Department': ['地政總署', '地政总署'],
  'Legislative Council': ['立法會', '立法会'],
  'Rating and Valuation Department': ['差餉物業估價署', '差饷物业估价署'],
  Plumbline: ['準繩', '准绳'],
};

export const KNOWN_INSTITUTIONS = Object.keys(CHINESE_NAMES);

/** Returns the LocalizedText of an institution, stored as its English name or as the user typed it. */
export function getInstitutionName(institution) {
  const [zhHant, zhHans] = Object.hasOwn(CHINESE_NAMES, institution) ? CHINESE_NAMES[institution] : [];
  return { en: institution, zhHant, zhHans };
}
