export function FavouritesOverviewScreen() {
  return null;
}
