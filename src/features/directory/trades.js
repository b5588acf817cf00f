/** The trade of each register of companies, by REGISTRATION_TYPE. The other registers list individuals. */
export const TRADES_BY_REGISTRATION_TYPE = new Map([
  ['GBC', 'generalBuilding'],
  ['SC(D)', 'demolition'],
  ['SC(F)', 'foundation'],
  ['SC(SF)', 'siteFormation'],
  ['SC(GI)', 'groundInvestigation'],
  ['SC(V)', 'ventilation'],
  ['MWC', 'minorWorks'],
]);

export const TRADES = [...TRADES_BY_REGISTRATION_TYPE.values()];

/** The classes of minor works, the most complex first. */
export const MINOR_WORKS_CLASSES = ['I', 'II', 'III'];
