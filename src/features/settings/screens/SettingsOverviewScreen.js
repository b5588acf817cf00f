export function SettingsOverviewScreen() {
  return null;
}
