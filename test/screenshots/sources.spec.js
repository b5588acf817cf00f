import { FAKE_MODES } from '../../dev/sources/fakeSourceFetcher';
import { test } from '../helpers/browserFixtures';

test('sources', async ({ app, page, context }) => {
  const { t } = app;
  const findText = (text) => page.getByText(text).filter({ visible: true });
  async function startUpdate(mode) {
    const modeControls = page.getByRole('radiogroup').last().getByRole('radio');
    await modeControls.nth(FAKE_MODES.indexOf(mode)).click();
    await app.pressControl(t('sources.updateAll'));
  }
  async function waitForUpdate() {
    await findText(t('sources.updatingHint')).waitFor();
    await findText(t('sources.updatingHint')).waitFor({ state: 'hidden' });
  }

  await app.openTab('Settings');
  await app.pressControl(t('settings.links.Sources'));
  await app.captureScreen('sources');
  await findText(t('sources.releaseSection')).evaluate((element) => element.scrollIntoView());
  await app.captureScreen('sources-release-only');

  await startUpdate('slow');
  await app.captureScreen('sources-updating');
  await app.pressControl(t('common.cancel'));
  await findText(t('sources.result.cancelled')).waitFor();

  await startUpdate('fail');
  await waitForUpdate();
  await app.captureScreen('sources-failed');

  await context.setOffline(true);
  await startUpdate('nothing');
  await app.captureScreen('sources-offline');
  await context.setOffline(false);

  await startUpdate('newer');
  await waitForUpdate();
  await app.captureScreen('sources-updated');
  await app.pressControl(t('sources.showRevisions', { count: 5 }));
  await app.captureScreen('sources-revisions');
});
