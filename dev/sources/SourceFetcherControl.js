export function SourceFetcherControl() {
  return null;
}
