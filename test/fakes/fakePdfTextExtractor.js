export function createFakePdfTextExtractor() {
  return {};
}
