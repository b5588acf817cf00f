import { customPinyin, pinyin } from 'pinyin-pro';
import ToJyutping from 'to-jyutping';
import { readContentYaml } from '../contentFiles';

const RUN_PATTERN = /\p{Script=Han}+|[A-Za-z0-9.]+/gu;

// A Latin part, as in U形渠, is kept as it is written.
function romanizeText(text, romanizeHanRun) {
  return text
    .match(RUN_PATTERN)
    .map((run) => (/^[\w.]/.test(run) ? run : romanizeHanRun(run)))
    .join(' ');
}

/** Returns converters that apply the trade readings of content/glossary-readings.yaml. */
export function createRomanizer() {
  const overrides = readContentYaml('glossary-readings.yaml');
  const jyutpingConverter = ToJyutping.customize(overrides.jyutping);
  customPinyin(overrides.pinyin);
  return {
    toJyutping: (traditionalText) => romanizeText(traditionalText, (run) => jyutpingConverter.getJyutpingText(run)),
    toPinyin: (simplifiedText) => romanizeText(simplifiedText, (run) => pinyin(run, { toneSandhi: false })),
  };
}
