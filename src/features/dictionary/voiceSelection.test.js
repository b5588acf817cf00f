import { createVoice } from '../../../test/fakes/fakeSpeechSynthesizer';
import { loadVoices, selectVoices } from './voiceSelection';

test.each(['zh-HK', 'yue-HK', 'yue', 'zh_HK', 'zh-Hant-HK'])(
  'treats %s as Cantonese and not as Mandarin',
  (languageTag) => {
    expect(selectVoices([createVoice(languageTag, 'only')])).toMatchObject({
      cantonese: { id: 'only' },
      mandarin: null,
    });
  },
);

test.each(['zh-CN', 'zh-TW', 'cmn-CN', 'zh'])(
  'never uses the Mandarin voice %s for Cantonese',
  (languageTag) => {
    expect(selectVoices([createVoice(languageTag, 'only')])).toMatchObject({
      cantonese: null,
      mandarin: { id: 'only' },
    });
  },
);

test('prefers British English', () => {
  expect(selectVoices([createVoice('en-US'), createVoice('en-GB')]).english.languageTag).toBe('en-GB');
});

test.each(['en-gb-x-gba-network', 'com.apple.eloquence.en-GB.Grandpa'])(
  'prefers a plain offline voice to %s',
  (id) => {
    expect(selectVoices([createVoice('en-GB', id), createVoice('en-US', 'plain')]).english.id).toBe('plain');
  },
);

test('requests an empty voice list again', async () => {
  const listVoices = jest
    .fn()
    .mockResolvedValueOnce([])
    .mockResolvedValue([createVoice('yue-HK')]);

  expect((await loadVoices({ listVoices })).cantonese.languageTag).toBe('yue-HK');
});

test('reports no voices where the list stays empty', async () => {
  expect(await loadVoices({ listVoices: async () => [] })).toEqual({
    english: null,
    cantonese: null,
    mandarin: null,
  });
});
