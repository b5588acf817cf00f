export const mapTab = { getOverview: () => require('./screens/MapScreen').MapScreen };
