import { speechSynthesizer } from '../../src/services/speechSynthesizer';

// The native module under expo-speech's own JavaScript. It queues utterances, and reports by events.
const mockListeners = new Map();
const mockQueue = [];
const mockEndUtterance = (eventName) =>
  mockListeners.get(`Exponent.${eventName}`)({ id: mockQueue.shift().id });

jest.mock('expo-speech/build/ExponentSpeech', () => ({
  __esModule: true,
  default: {
    getVoices: async () => [
      { identifier: 'yue-hk-x-jar-local', name: 'Jar', quality: 'Enhanced', language: 'yue-HK' },
    ],
    speak: async (id, text, options) => void mockQueue.push({ id, text, options }),
    async stop() {
      while (mockQueue.length > 0) mockEndUtterance('speakingStopped');
    },
    listenerCount: (eventName) => Number(mockListeners.has(eventName)),
    addListener: (eventName, listener) => mockListeners.set(eventName, listener),
    removeAllListeners: (eventName) => mockListeners.delete(eventName),
  },
}));

const VOICE = { id: 'yue-hk-x-jar-local', languageTag: 'yue-HK', isEnhanced: true };

async function startSpeech(text) {
  const completion = speechSynthesizer.speak(text, VOICE);
  await new Promise((resolve) => setTimeout(resolve, 0));
  return { completion };
}

afterEach(() => speechSynthesizer.stop());

test('lists the voices of the engine', async () => {
  expect(await speechSynthesizer.listVoices()).toEqual([VOICE]);
});

test('names the voice explicitly', async () => {
  await startSpeech('棚架');

  expect(mockQueue).toMatchObject([{ text: '棚架', options: { voice: VOICE.id } }]);
});

test('resolves when the utterance ends', async () => {
  const { completion } = await startSpeech('棚架');

  mockEndUtterance('speakingDone');

  await expect(completion).resolves.toBeUndefined();
});

test('interrupts the previous utterance instead of queueing behind it', async () => {
  const { completion } = await startSpeech('棚架');

  await startSpeech('石屎');

  await expect(completion).resolves.toBeUndefined();
  expect(mockQueue).toMatchObject([{ text: '石屎' }]);
});

test('rejects when the engine reports an error', async () => {
  const { completion } = await startSpeech('棚架');

  mockEndUtterance('speakingError');

  await expect(completion).rejects.toBeInstanceOf(Error);
});
