export async function evaluateAsk() {
  return [];
}
