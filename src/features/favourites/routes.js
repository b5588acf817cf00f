export const favouritesTab = {
  getList: () => require('./screens/FavouritesListScreen').FavouritesListScreen,
  getOverview: () => require('./screens/FavouritesOverviewScreen').FavouritesOverviewScreen,
};
