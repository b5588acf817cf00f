export function DirectoryListScreen() {
  return null;
}
