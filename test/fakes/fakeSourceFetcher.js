export function createFakeSourceFetcher() {
  return {};
}
