export const comparisonScreens = {};
