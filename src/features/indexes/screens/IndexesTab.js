export function IndexesTab() {
  return null;
}
