export const sourceScreens = {
  /** `{startsRefresh}` is optional, and starts "Update all". */
  Sources: () => require('./screens/SourcesScreen').SourcesScreen,
  /** `{sourceId}`. */
  SourceRevisions: () => require('./screens/SourceRevisionsScreen').SourceRevisionsScreen,
};
