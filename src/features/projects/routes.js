export const projectsTab = {
  getList: () => require('./screens/ProjectListScreen').ProjectListScreen,
  getOverview: () => require('./screens/ProjectsOverviewScreen').ProjectsOverviewScreen,
};

export const projectScreens = {
  /** `{projectId, tab}`; `tab` is optional. */
  Project: () => require('./screens/ProjectScreen').ProjectScreen,
};
