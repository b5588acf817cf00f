const STOP_ERRORS = ['canceled', 'interrupted'];

export const speechSynthesizer = {
  listVoices: async () =>
    window.speechSynthesis
      .getVoices()
      .filter((voice) => voice.localService)
      .map(({ voiceURI, lang }) => ({ id: voiceURI, languageTag: lang, isEnhanced: false })),

  speak: (text, voice) =>
    new Promise((resolve, reject) => {
      const utterance = new window.SpeechSynthesisUtterance(text);
      utterance.voice = window.speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voice.id);
      utterance.lang = voice.languageTag;
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        STOP_ERRORS.includes(error) ? resolve() : reject(new Error(`Speech synthesis failed: ${error}`));
      window.speechSynthesis.cancel();
      window.speechSynthesis.speak(utterance);
    }),

  stop: async () => window.speechSynthesis.cancel(),
};
