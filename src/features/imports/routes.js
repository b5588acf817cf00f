export const importScreens = {
  /** `{documentId}` is optional: the imported document that gets a new version. */
  Import: () => require('./screens/ImportScreen').ImportScreen,
};
