import { test } from '../helpers/browserFixtures';

// Headless Chromium has no voices. These accept an utterance and never finish it.
function installVoices(languageTags) {
  window.SpeechSynthesisUtterance = class {};
  Object.assign(window.speechSynthesis, {
    getVoices: () => languageTags.map((lang) => ({ lang, voiceURI: lang, localService: true })),
    speak: () => {},
  });
}

const searchTerm = (app, text) => app.typeText(app.t('dictionary.searchPlaceholder'), text);

test('dictionary', async ({ app, page }) => {
  const { t } = app;
  await page.evaluate(installVoices, ['en-GB', 'zh-HK', 'zh-CN']);
  await app.captureScreen('dictionary-home');
  await searchTerm(app, 'scaff');
  await app.captureScreen('dictionary-results');
  await app.pressControl('scaffolding 棚架');
  await app.pressControl(t('common.addFavourite'));
  await app.captureScreen('dictionary-term');
  await app.pressControl(t('dictionary.playSpeech', { language: t('dictionary.spokenLanguages.cantonese') }));
  await app.captureScreen('dictionary-term-playing');
  for (const width of [1180, 390]) {
    await app.resizeWindow(width);
    await page.getByText(t('dictionary.relatedTerms')).evaluate((element) => element.scrollIntoView());
    await app.captureScreen('dictionary-term-passages', [width]);
  }
  await app.pressControl(/Plumbline glossary|詞彙表|词汇表/);
  await app.captureScreen('dictionary-source');
  await app.pressControl(t('common.done'));
  await app.pressControl(t('common.back'));
  await searchTerm(app, 'sek si');
  await app.captureScreen('dictionary-aliases');
  await searchTerm(app, 'scafolding');
  await app.captureScreen('dictionary-similar');
  await searchTerm(app, 'zzzz');
  await app.captureScreen('dictionary-no-match');
  await searchTerm(app, 'z'.repeat(501));
  await app.captureScreen('dictionary-error');
  await searchTerm(app, '');
  await app.captureScreen('dictionary-recent');
  await app.pressControl(new RegExp(`^${t('dictionary.disciplines.geotechnical')}`));
  await app.captureScreen('dictionary-discipline');
});

test('dictionary without a Cantonese voice', async ({ app, page }) => {
  await page.evaluate(installVoices, ['en-GB', 'zh-CN']);
  await searchTerm(app, 'registered structural engineer');
  await page.keyboard.press('Enter');
  await page.getByText(app.t('dictionary.definition'), { exact: true }).waitFor();
  await app.captureScreen('dictionary-voice-missing');
});

test('favourites', async ({ app, page }) => {
  const { t } = app;
  await app.resizeWindow(1180);
  await app.openTab('Favourites');
  await app.findControl(t('favourites.lookUpTerm')).waitFor();
  await app.captureScreen('favourites-empty');
  const favourites = [
    ['term', 'scaffolding'],
    ['term', 'extension-of-time'],
    ['series', 'building-services-tender-price-index'],
    ['document', 'sample-contract'],
    ['paper', 'paper-CB(1)1012/06-07(03)'],
    ['company', 'withdrawn-company'],
  ].map(([itemType, itemId]) => ({ itemType, itemId, added: '2027-01-11T04:00:00.000Z' }));
  await page.evaluate((text) => localStorage.setItem('favourites', text), JSON.stringify(favourites));
  await app.restartApp();
  await app.openTab('Favourites');
  await app.findControl(t('favourites.kinds.term')).waitFor();
  await app.captureScreen('favourites-list');
  await app.pressControl(t('favourites.remove', { title: 'scaffolding' }));
  await app.captureScreen('favourites-removed');
});
