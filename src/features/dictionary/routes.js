export const dictionaryTab = {
  getList: () => require('./screens/DictionaryListScreen').DictionaryListScreen,
  getOverview: () => require('./screens/DictionaryOverviewScreen').DictionaryOverviewScreen,
};

export const dictionaryScreens = {
  /** `{termId}`. */
  Term: () => require('./screens/TermScreen').TermScreen,
};
