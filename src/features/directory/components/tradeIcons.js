export const TRADE_ICONS = {
  generalBuilding: 'business-outline',
  demolition: 'hammer-outline',
  foundation: 'layers-outline',
  siteFormation: 'trail-sign-outline',
  groundInvestigation: 'flask-outline',
  ventilation: 'aperture-outline',
  minorWorks: 'construct-outline',
};
