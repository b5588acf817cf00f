import { test } from '../helpers/browserFixtures';

const PROJECT_NAME = 'Kai Tak Area 2B 啟德';
const NOTE_TEXTS = {
  en: 'Ask the scaffolding subcontractor for the last three inspection reports before Friday’s progress meeting.',
  'zh-Hant': '星期五進度會議前，向搭棚分判商索取最近三份檢查報告。',
  'zh-Hans': '周五进度会议前，向脚手架分包商索取最近三份检查报告。',
};

async function createProject(app) {
  await app.openTab('Projects');
  await app.captureScreen('projects-empty');
  await app.pressControl(app.t('projects.newProject'));
  await app.typeText(app.t('projects.nameLabel'), PROJECT_NAME);
  await app.captureScreen('projects-create');
  await app.pressControl(app.t('projects.create'));
  await app.captureScreen('project-empty');
}

async function bookmarkClause(app) {
  await app.openTab('Documents');
  await app.typeText(app.t('documents.search.placeholder'), 'scaffold inspected competent person');
  await app.pressControl(/38F|Scaffold/);
  await app.pressControl(app.t('documents.actions.bookmark'));
  await app.captureScreen('project-picker');
  await app.pressControl(PROJECT_NAME);
}

async function takeSnapshot(app) {
  await app.openTab('Data');
  await app.pressControl(new RegExp(app.t('statistics.categories.tender_index')));
  await app.pressControl(/1989/);
  await app.pressControl(app.t('statistics.snapshot.take'));
  await app.pressControl(PROJECT_NAME);
}

test('projects', async ({ app, page }) => {
  const { t } = app;
  const openProjectTab = (name) => app.pressControl(t(`projects.tabs.${name}`), 'tab');
  await createProject(app);

  await app.pressControl(t('projects.addDocuments'));
  await app.typeText(t('projects.findDocument'), 'zzz');
  await app.captureScreen('project-add-documents-no-match');
  await app.typeText(t('projects.findDocument'), 'sample contract');
  await page.getByRole('checkbox').nth(1).click();
  await app.captureScreen('project-add-documents');
  await app.pressControl(t('common.done'));
  await bookmarkClause(app);
  await takeSnapshot(app);

  await app.openTab('Projects');
  await app.captureScreen('project-documents');
  await openProjectTab('bookmarks');
  await app.captureScreen('project-bookmarks');
  await app.pressControl(t('common.rename'));
  await app.captureScreen('project-bookmark-rename');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('projects.addNote'));
  await app.typeText(t('common.noteLabel'), NOTE_TEXTS[app.language]);
  await app.captureScreen('project-note-editor');
  await app.pressControl(t('common.save'));
  for (const tabName of ['notes', 'snapshots', 'comparisons']) {
    await openProjectTab(tabName);
    await app.captureScreen(`project-${tabName}`);
  }
  await app.pressControl(t('projects.deleteProject'));
  await app.captureScreen('project-delete');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('common.back'));
  await app.captureScreen('projects-list');
});
