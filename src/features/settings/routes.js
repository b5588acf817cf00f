export const settingsTab = {
  getList: () => require('./screens/SettingsListScreen').SettingsListScreen,
  getOverview: () => require('./screens/AboutScreen').AboutScreen,
};

export const settingsScreens = {
  About: settingsTab.getOverview,
  Storage: () => require('./screens/StorageScreen').StorageScreen,
};
