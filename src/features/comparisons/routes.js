export const comparisonScreens = {
  /** `{projectId, documentId}`; both are optional. */
  NewComparison: () => require('./screens/NewComparisonScreen').NewComparisonScreen,
  /** `{comparisonId}`. */
  Comparison: () => require('./screens/ComparisonScreen').ComparisonScreen,
};
