export async function evaluateDictionary() {
  return [];
}
