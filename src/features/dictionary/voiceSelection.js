const RETRY_DELAYS_MS = [200, 600];

// Tags come from the speech engine: Cantonese is zh-HK on iOS and yue-HK on Android.
const CANTONESE_PATTERN = /^yue\b|^zh-(?:.*-)?(?:yue|hk|mo)\b/i;
const MANDARIN_PATTERN = /^(?:zh|cmn)\b/i;
const PREFERRED_REGION_PATTERN = /-(?:gb|hk|cn)\b/i;

// Android's network voices need a connection. iOS lists novelty and robotic voices beside its real ones.
const NETWORK_VOICE_PATTERN = /network/i;
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(?:speech\.synthesis\.voice|eloquence)\./;

function getSpokenLanguage(languageTag) {
  if (CANTONESE_PATTERN.test(languageTag)) return 'cantonese';
  if (MANDARIN_PATTERN.test(languageTag)) return 'mandarin';
  return /^eng?\b/i.test(languageTag) ? 'english' : null;
}

function getVoiceScore({ id, languageTag, isEnhanced }) {
  const isUsable = !NETWORK_VOICE_PATTERN.test(id) && !NOVELTY_VOICE_PATTERN.test(id);
  return 4 * isUsable + 2 * PREFERRED_REGION_PATTERN.test(languageTag) + Number(isEnhanced);
}

/** Returns the best Voice of each spoken language, or null. No language stands in for another. */
export function selectVoices(voices) {
  const rankedVoices = voices
    .map((voice) => ({ ...voice, languageTag: voice.languageTag.replaceAll('_', '-') }))
    .sort((left, right) => getVoiceScore(right) - getVoiceScore(left));
  const findVoice = (language) =>
    rankedVoices.find((voice) => getSpokenLanguage(voice.languageTag) === language) ?? null;
  return {
    english: findVoice('english'),
    cantonese: findVoice('cantonese'),
    mandarin: findVoice('mandarin'),
  };
}

/** A speech engine that is still starting reports no voices, so an empty list is requested again. */
export async function loadVoices(speechSynthesizer) {
  let voices = await speechSynthesizer.listVoices();
  for (const delayMs of RETRY_DELAYS_MS) {
    if (voices.length > 0) break;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    voices = await speechSynthesizer.listVoices();
  }
  return selectVoices(voices);
}
