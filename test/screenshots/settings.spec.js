import { expect, test } from '../helpers/browserFixtures';
import { runWithPausedDatabase } from '../helpers/pauseBrowserDatabase';

test('settings and backup', async ({ app, page }) => {
  const { t } = app;

  async function chooseBackupFile(file) {
    const chooserPromise = page.waitForEvent('filechooser');
    await app.pressControl(t('backup.chooseFile'));
    await (await chooserPromise).setFiles(file);
  }

  await app.openTab('Settings');
  await app.captureScreen('settings');
  for (const screenName of ['About', 'Storage', 'Backup']) {
    await app.openTab('Settings');
    await app.pressControl(t(`settings.links.${screenName}`));
    await app.captureScreen(`settings-${screenName.toLowerCase()}`);
  }

  await chooseBackupFile({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Not a backup') });
  await expect(page.getByText(t('backup.errors.notBackup'))).toBeVisible();
  await app.captureScreen('settings-backup-error');

  const downloadPromise = page.waitForEvent('download');
  await runWithPausedDatabase(page, async () => {
    await app.pressControl(t('backup.backUp'));
    await app.captureScreen('settings-backup-progress');
  });
  await chooseBackupFile(await (await downloadPromise).path());
  await expect(page.getByText(t('backup.confirmTitle'))).toBeVisible();
  await app.captureScreen('settings-backup-confirm');
});

test('first launch', async ({ app, page, context }) => {
  // Leaving the app releases its storage. The pack is then requested again, and never arrives.
  await page.goto('/status');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: 'all',
  });
  await context.route(/content\.db/, () => {});
  await page.goto('/');
  await expect(page.getByText(app.t('common.startup.installing'))).toBeVisible();
  await app.captureScreen('startup-installing');
});

test('start-up', async ({ app, page }) => {
  // The preview's database admits one tab, so a second one fails to start as a locked database would.
  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText(app.t('common.startup.failed'))).toBeVisible();
  await secondPage.screenshot({ path: `screenshots/${app.language}/startup-failed-390.png` });
});
