export function DictionaryOverviewScreen() {
  return null;
}
