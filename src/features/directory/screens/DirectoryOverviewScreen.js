export function DirectoryOverviewScreen() {
  return null;
}
