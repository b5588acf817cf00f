export const createVoice = (languageTag, id = `voice-${languageTag}`) => ({
  id,
  languageTag,
  isEnhanced: false,
});

/** An utterance lasts until it is stopped or interrupted, or until the test calls `finishSpeech`. */
export function createFakeSpeechSynthesizer(languageTags = ['en-GB', 'yue-HK', 'zh-CN']) {
  let resolveUtterance;
  const finishSpeech = () => resolveUtterance?.();
  return {
    listVoices: jest.fn(async () => languageTags.map((languageTag) => createVoice(languageTag))),
    speak: jest.fn(() => {
      finishSpeech();
      return new Promise((resolve) => (resolveUtterance = resolve));
    }),
    stop: jest.fn(async () => finishSpeech()),
    finishSpeech,
  };
}
