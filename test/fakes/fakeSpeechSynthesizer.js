export function createFakeSpeechSynthesizer() {
  return {};
}
