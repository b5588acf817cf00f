import { normalizeText } from '../../search/normalization';

const SAMPLE_COUNT = 60;
const SAMPLE_LENGTH = 200;
// About a third of Traditional text differs from its Simplified form.
const MIN_TRADITIONAL_SHARE = 0.05;

/** Returns 'en', 'zh-Hant' or 'zh-Hans', from samples spread evenly over `texts`. */
export function detectLanguage(texts) {
  const step = Math.ceil(texts.length / SAMPLE_COUNT);
  const sample = texts
    .filter((text, index) => index % step === 0)
    .map((text) => text.slice(0, SAMPLE_LENGTH))
    .join(' ');
  const hanCharacters = sample.match(/\p{Script=Han}/gu) ?? [];
  const latinWordCount = sample.match(/[a-z]{2,}/gi)?.length ?? 0;
  if (hanCharacters.length <= latinWordCount) return 'en';
  const simplifiedCharacters = [...normalizeText(hanCharacters.join(''))];
  const traditionalCount = hanCharacters.filter(
    (character, index) => character !== simplifiedCharacters[index],
  ).length;
  return traditionalCount >= hanCharacters.length * MIN_TRADITIONAL_SHARE ? 'zh-Hant' : 'zh-Hans';
}
