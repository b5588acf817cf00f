export function FavouritesListScreen() {
  return null;
}
