export const settingsTab = {
  getList: () => require('./screens/SettingsListScreen').SettingsListScreen,
  getOverview: () => require('./screens/SettingsOverviewScreen').SettingsOverviewScreen,
};

export const settingsScreens = {};
