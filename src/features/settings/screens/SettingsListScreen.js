export function SettingsListScreen() {
  return null;
}
