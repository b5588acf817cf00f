import * as Speech from 'expo-speech';

/** @typedef {{id: string, languageTag: string, isEnhanced: boolean}} Voice */

export const speechSynthesizer = {
  /** @returns {Promise<Voice[]>} Empty while the engine starts, and where it failed to. */
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map(({ identifier, language, quality }) => ({
      id: identifier,
      languageTag: language,
      isEnhanced: quality === Speech.VoiceQuality.Enhanced,
    }));
  },

  /** Interrupts any speech, and resolves once `text` has been spoken or stopped. */
  async speak(text, voice) {
    // Both platforms queue utterances.
    await Speech.stop();
    await new Promise((resolve, reject) => {
      Speech.speak(text, {
        // Android cannot parse a language tag and would use its default language; the voice decides.
        voice: voice.id,
        language: voice.languageTag,
        // iOS mutes the app's own audio session in silent mode.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },

  stop: () => Speech.stop(),
};
