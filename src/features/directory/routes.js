export const directoryTab = {
  getList: () => require('./screens/DirectoryListScreen').DirectoryListScreen,
  getOverview: () => require('./screens/DirectoryOverviewScreen').DirectoryOverviewScreen,
};

export const directoryScreens = {
  /** `{companyId}` */
  Company: () => require('./screens/CompanyScreen').CompanyScreen,
};
