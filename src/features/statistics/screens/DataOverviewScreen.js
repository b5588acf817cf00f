export function DataOverviewScreen() {
  return null;
}
