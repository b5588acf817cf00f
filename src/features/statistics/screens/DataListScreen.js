export function DataListScreen() {
  return null;
}
