export function LibraryTab() {
  return null;
}
