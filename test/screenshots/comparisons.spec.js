import { test } from '../helpers/browserFixtures';
import { runWithPausedDatabase } from '../helpers/pauseBrowserDatabase';

test('comparison and export', async ({ app, page }) => {
  const { t } = app;
  await app.openTab('Projects');
  await app.pressControl(t('projects.newProject'));
  await app.typeText(t('projects.nameLabel'), 'Kai Tak Area 2B');
  await app.pressControl(t('projects.create'));
  await app.pressControl(t('common.export'));
  await app.captureScreen('export-empty');
  await app.pressControl(t('exports.backToProject'));

  await app.pressControl(new RegExp(t('projects.tabs.notes')), 'tab');
  await app.pressControl(t('projects.newNote'));
  await app.typeText(t('common.noteLabel'), 'Ask the quantity surveyor to price the larger bond.');
  await app.pressControl(t('common.save'));
  await app.pressControl(new RegExp(t('projects.tabs.comparisons')), 'tab');
  await app.pressControl(t('projects.compareVersions'));
  await app.pressControl(new RegExp(`^${t('comparisons.document')} ·`));
  await app.captureScreen('comparison-document-picker');
  await app.pressControl(/Sample Building Contract|建[築筑]合[約约]/, 'radio');
  await app.captureScreen('comparison-new');
  await runWithPausedDatabase(page, async () => {
    await app.pressControl(t('comparisons.compare'));
    await app.captureScreen('comparison-progress');
  });
  await app.captureScreen('comparison-result');
  await app.pressControl(t('comparisons.nextChange'));
  await app.pressControl(t('comparisons.nextChange'));
  await app.pressControl(t('comparisons.nextChange'));
  await app.captureScreen('comparison-next-change');
  await app.pressControl(t('comparisons.views.fullText'), 'radio');
  await app.captureScreen('comparison-full-text');
  await app.pressControl(t('common.save'));
  await app.pressControl(/^\d+ (changes|項改動|项改动)$/);
  await app.captureScreen('comparison-change-list');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('projects.deleteItem.comparisons.title'));
  await app.captureScreen('comparison-delete');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('common.export'));
  await app.captureScreen('export-selection');
  await runWithPausedDatabase(page, async () => {
    await app.pressControl(t('common.export'));
    await app.captureScreen('export-progress');
    await app.pressControl(t('common.cancel'));
  });
  await app.openTab('Projects');
  await app.pressControl(/^Kai Tak Area 2B/);
  await app.pressControl(new RegExp(t('projects.tabs.comparisons')), 'tab');
  await app.captureScreen('project-comparisons-saved');
});
