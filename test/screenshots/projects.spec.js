import { test } from '../helpers/browserFixtures';

test('projects', async ({ app }) => {
  const { t } = app;
  await app.openTab('Projects');
  await app.captureScreen('projects-empty');
  await app.pressControl(t('projects.newProject'));
  await app.typeText(t('projects.nameLabel'), 'Kai Tak Area 2B');
  await app.captureScreen('projects-create');
  await app.pressControl(t('projects.create'));
  await app.captureScreen('project-empty');
  await app.pressControl(t('common.back'));
  await app.captureScreen('projects-list');
});
