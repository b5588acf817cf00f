import { test } from '../helpers/browserFixtures';
import { createPdf } from '../helpers/importFixtures';
import { runWithPausedDatabase } from '../helpers/pauseBrowserDatabase';

async function createProject(app) {
  await app.openTab('Projects');
  await app.pressControl(app.t('projects.newProject'));
  await app.typeText(app.t('projects.nameLabel'), 'Kai Tak Area 2B');
  await app.pressControl(app.t('projects.create'));
}

test('comparison and export', async ({ app, page }) => {
  const { t } = app;
  await createProject(app);
  await app.pressControl(t('common.export'));
  await app.captureScreen('export-empty');
  await app.pressControl(t('exports.backToProject'));
  await page.getByText(t('exports.emptyTitle')).waitFor({ state: 'detached' });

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

test('versions that cannot be compared', async ({ app, page }) => {
  const { t } = app;

  async function choosePdf(buttonName, pages) {
    const file = {
      name: 'Piling specification.pdf',
      mimeType: 'application/pdf',
      buffer: await createPdf(pages),
    };
    const chooserPromise = page.waitForEvent('filechooser');
    await app.pressControl(buttonName);
    await (await chooserPromise).setFiles(file);
    await page.getByText(file.name).waitFor();
  }

  async function submitImport(versionLabel) {
    await app.typeText(t('imports.versionLabel'), versionLabel);
    await app.pressControl(t('imports.import'));
    await app.findControl(t('imports.importAnother')).waitFor();
  }

  await app.openTab('Documents');
  await choosePdf(t('imports.importPdf'));
  await app.typeText(t('imports.institution'), 'Harbour Builders Ltd');
  await app.pressControl(t('documents.types.contract'), 'radio');
  await submitImport('Tender');
  await choosePdf(t('imports.importAnother'), [[], []]);
  await app.pressControl(t('imports.newVersion'), 'radio');
  await submitImport('Signed copy');

  await createProject(app);
  await app.pressControl(t('projects.addDocuments'));
  await app.typeText(t('projects.findDocument'), 'piling tender');
  await app.pressControl(/Piling specification.*Tender/, 'checkbox');
  await app.pressControl(t('common.done'));
  await app.pressControl(t('comparisons.compare'));
  await page.getByText(t('comparisons.errors.noText')).waitFor();
  await app.captureScreen('comparison-no-text');

  await app.openTab('Documents');
  await app.openTab('Documents');
  await app.pressControl(t('common.documentTabs.library'), 'tab');
  await app.pressControl(t('documents.detailsOf', { title: 'Piling specification' }));
  await app.pressControl(t('documents.deleteVersion'));
  await app.pressControl(t('common.delete'));
  await app.openTab('Projects');
  await page.getByText(t('comparisons.emptyTitle')).waitFor();
  await app.captureScreen('comparison-one-version');
});
