export const exportScreens = {
  /** `{projectId, itemId}`; with the optional `itemId`, only that item starts selected. */
  ProjectExport: () => require('./screens/ProjectExportScreen').ProjectExportScreen,
};
