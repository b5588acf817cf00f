export function createFakeLocalModel() {
  return {};
}
