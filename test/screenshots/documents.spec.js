import { test } from '../helpers/browserFixtures';

async function searchDocuments(app, queryText) {
  await app.typeText(app.t('documents.search.placeholder'), queryText);
}

async function openLegislation(app, queryText, resultName) {
  await app.openTab('Documents');
  await app.resizeWindow(1180);
  await searchDocuments(app, queryText);
  await app.pressControl(resultName);
}

test('document search', async ({ app }) => {
  const { t } = app;
  await app.openTab('Documents');
  await app.captureScreen('documents-start');
  await searchDocuments(app, app.language === 'en' ? 'scaffold competent person' : '棚架檢查');
  await app.findControl(new RegExp(t('documents.groups.included'))).waitFor();
  await app.captureScreen('documents-results');
  await searchDocuments(app, '天秤 安全帶');
  await app.findControl(t('documents.search.clearSearch')).waitFor();
  await app.captureScreen('documents-english-suggestion');
  await searchDocuments(app, 'drainage');
  await app.pressControl(t('documents.search.show'));
  await app.captureScreen('documents-titles');
  await searchDocuments(app, 'Cap 123 s14');
  await app.captureScreen('documents-citation');
  await app.pressControl(t('documents.filters.docType'));
  await app.captureScreen('documents-filter');
  await app.pressControl(t('documents.types.guidance'), 'radio');
  await app.findControl(t('common.clearFilters')).waitFor();
  await app.captureScreen('documents-no-match');
});

test('reader', async ({ app }) => {
  const { t } = app;
  await openLegislation(app, 'scaffold competent person', /38F/);
  await app.captureScreen('reader-hit');
  await app.pressControl(t('documents.actions.bookmark'));
  await app.typeText(t('projects.nameLabel'), 'Kai Tak Area 2B');
  await app.pressControl(t('projects.create'));
  await app.findControl(t('documents.reader.bookmarked'), 'img').waitFor();
  await app.captureScreen('reader-bookmarked');
  await app.pressControl(t('documents.actions.terms'));
  await app.findControl(/棚架/).waitFor();
  await app.captureScreen('reader-terms');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('documents.reader.contents'));
  await app.captureScreen('reader-contents');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('documents.reader.openFind'));
  await app.pressControl(t('documents.reader.nextMatch'));
  await app.captureScreen('reader-find');
  await app.pressControl(t('documents.reader.options'));
  await app.captureScreen('reader-options');
});

test('reader structure and versions', async ({ app }) => {
  const { t } = app;
  await openLegislation(app, 'Cap 123F Sch 1', /Percentage site coverages/i);
  await app.captureScreen('reader-table');
  await searchDocuments(app, 'Cap 123F "Figure No. 6" staircases');
  await app.pressControl(/staircases/);
  await app.findControl(t('common.officialSource'), 'link').waitFor();
  await app.captureScreen('reader-figure');
  await searchDocuments(app, 'Cap 123 street works');
  await app.pressControl(/2\(1\)/);
  await app.captureScreen('reader-definitions');
  await app.pressControl(t('documents.reader.readIn', { language: t('common.languages.zh-Hant') }));
  await app.captureScreen('reader-translation');
  await app.pressControl(new RegExp(t('documents.reader.switchVersion', { version: '' })));
  await app.captureScreen('reader-versions');
  await app.pressControl(/2023/, 'radio');
  await app.captureScreen('reader-older-version');
});

test('library', async ({ app }) => {
  const { t } = app;
  await app.openTab('Documents');
  await app.resizeWindow(1180);
  await app.pressControl(t('common.documentTabs.library'), 'tab');
  await app.captureScreen('library');
  await app.pressControl(t('documents.groups.imported'));
  await app.captureScreen('library-no-imports');
  await app.pressControl(t('common.all'));
  await app.typeText(t('documents.library.placeholder'), 'Cap 123F');
  await app.pressControl(new RegExp(t('documents.detailsOf', { title: '.*(Planning|規劃|规划).*' })));
  await app.captureScreen('document-versions');
  await app.typeText(t('documents.library.placeholder'), 'APP-156');
  await app.pressControl(/APP-156/);
  await app.captureScreen('document-link');
});

test('indexes', async ({ app, context }) => {
  const { t } = app;
  await app.openTab('Documents');
  await app.pressControl(t('common.documentTabs.indexes'), 'tab');
  await app.captureScreen('indexes-papers');
  await app.pressControl(t('indexes.names.housing_panel'), 'radio');
  await app.captureScreen('indexes-housing');
  await app.pressControl(t('indexes.names.contracts'), 'radio');
  await app.captureScreen('indexes-contracts');
  await app.pressControl(t('indexes.names.public_works'), 'radio');
  await app.typeText(t('indexes.placeholder'), 'helipad on Mars');
  await app.findControl(t('common.clearFilters')).waitFor();
  await app.captureScreen('indexes-no-match');
  await app.typeText(t('indexes.placeholder'), '58TF');
  await app.pressControl(new RegExp(t('indexes.detailsOf', { title: '.*(Kau Sai|滘西).*' })));
  await app.captureScreen('paper');
  await context.setOffline(true);
  await app.pressControl(t('common.officialSource'), 'link');
  await app.captureScreen('paper-offline');
});
