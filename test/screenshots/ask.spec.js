import { MAX_QUERY_LENGTH } from '../../src/constants/limits';
import { createFakeLocalModel } from '../fakes/fakeLocalModel';
import { test } from '../helpers/browserFixtures';

const EXPLANATION_TEXTS = {
  en: [
    'The top guard-rail must be between 900 and 1,150 mm above the platform.',
    'A lower, intermediate rail is needed too, unless the platform is exempt.',
    'a rail is taken off to move materials',
    'put it back as soon as the work is done',
  ],
  'zh-Hant': [
    '最高的護欄須高出平台 900 至 1,150 毫米。',
    '除非獲得豁免，平台亦須設有中間護欄。',
    '為搬運物料而拆去護欄',
    '在完成後盡快裝回',
  ],
  'zh-Hans': [
    '最高的护栏须高出平台 900 至 1,150 毫米。',
    '除非获得豁免，平台还须设有中间护栏。',
    '为搬运物料而拆去护栏',
    '应在完成后尽快装回',
  ],
};

function createExplanation([firstText, secondText, condition, action]) {
  return {
    statements: [
      { text: firstText, passageNumbers: [1] },
      { text: secondText, passageNumbers: [1, 2] },
    ],
    nextSteps: [{ condition, action, passageNumbers: [3] }],
  };
}

function injectLocalModel(page, options) {
  return page.evaluate(`window.injectedLocalModel = (${createFakeLocalModel})(${JSON.stringify(options)})`);
}

async function askQuestion(app, page, question) {
  await app.typeText(app.t('ask.placeholder'), '');
  await app.typeText(app.t('ask.placeholder'), question);
  await page.keyboard.press('Enter');
}

test('ask', async ({ app, page }) => {
  const { t } = app;
  const question = t('ask.examples.guardRails');
  const captureWithText = async (key, name) => {
    await page.getByText(t(key)).first().waitFor();
    await app.captureScreen(name);
  };
  await app.openTab('Documents');
  await app.pressControl(t('common.documentTabs.ask'), 'tab');
  await app.captureScreen('ask-start');

  await askQuestion(app, page, '搭棚師傅要咩資格？');
  await captureWithText('ask.explanation.status.unavailable', 'ask-answer');
  await askQuestion(app, page, 'where can I buy concert tickets');
  await captureWithText('ask.noAnswer.nearest', 'ask-weak-evidence');
  await askQuestion(app, page, 'xylophone');
  await captureWithText('ask.noAnswer.title', 'ask-no-match');
  await askQuestion(app, page, 'scaffold '.repeat(60));
  await page.getByText(t('common.errors.queryTooLong', { limit: MAX_QUERY_LENGTH })).waitFor();
  await app.captureScreen('ask-too-long');

  await injectLocalModel(page, { isAvailable: true });
  await askQuestion(app, page, question);
  await captureWithText('ask.explanation.status.generating', 'ask-generating');
  await app.pressControl(t('common.cancel'));
  await injectLocalModel(page, { isAvailable: true, errorMessage: 'Exceeded model context window size' });
  await app.pressControl(t('common.retry'));
  await captureWithText('ask.explanation.status.failed', 'ask-explanation-failed');
  await injectLocalModel(page, {
    isAvailable: true,
    explanation: createExplanation(EXPLANATION_TEXTS[app.language]),
  });
  await app.pressControl(t('common.retry'));
  await captureWithText('ask.explanation.title', 'ask-explanation');
  await app.pressControl(t('ask.explanation.openPassage', { number: 1 }), 'link');
  await app.captureScreen('ask-reader', [1180]);

  await app.openTab('Projects');
  await app.pressControl(t('projects.newProject'));
  await app.typeText(t('projects.nameLabel'), 'Kai Tak Area 2B');
  await app.pressControl(t('projects.create'));
  await app.resizeWindow(1180);
  // The open project has a tab of the same name, after the one in the navigation rail.
  await page
    .getByRole('tab', { name: t('common.tabs.Documents'), exact: true })
    .first()
    .click();
  await app.pressControl(t('ask.scope.all'));
  await app.captureScreen('ask-scope', [1180]);
  await app.pressControl(/Kai Tak Area 2B/, 'radio');
  await page.getByText(t('ask.emptyScope.title')).waitFor();
  await app.captureScreen('ask-empty-scope', [1180]);
  await app.typeText(t('ask.placeholder'), '');
  await app.captureScreen('ask-recent', [1180]);
});
