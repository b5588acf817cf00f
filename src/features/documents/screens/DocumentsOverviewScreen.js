export function DocumentsOverviewScreen() {
  return null;
}
