export const statisticsTab = {
  getList: () => require('./screens/DataListScreen').DataListScreen,
  getOverview: () => require('./screens/DataOverviewScreen').DataOverviewScreen,
};

export const statisticsScreens = {};
