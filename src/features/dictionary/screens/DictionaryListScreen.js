export function DictionaryListScreen() {
  return null;
}
