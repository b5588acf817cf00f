import { screen } from '@testing-library/react-native';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import {
  openTab,
  pressControl,
  renderApp,
  resizeWindow,
  restartApp,
  TABLET,
  typeText,
} from '../helpers/renderApp';
import { storeUserData } from '../helpers/userData';

async function openProject() {
  await openTab('Projects');
  await pressControl(/Kai Tak 啟德/);
}

async function renderUsedProject() {
  const fileStore = createFakeFileStore();
  const services = await renderApp({
    services: { fileStore },
    prepareDatabase: (database) => storeUserData({ database, fileStore }),
  });
  await openProject();
  return services;
}

async function startNote() {
  await pressControl('Notes', 'tab');
  await pressControl('New note');
}

async function submitNewProject(name) {
  await renderApp();
  await openTab('Projects');
  await pressControl('New project');
  await typeText('Project name', name);
  await pressControl('Create');
}

test('opens a project once it is created', async () => {
  await submitNewProject('Kai Tak 2B');

  expect(await screen.findByRole('heading', { name: 'Kai Tak 2B' })).toBeOnTheScreen();
});

test('shows the limit beside a name that is too long', async () => {
  await submitNewProject('a'.repeat(81));

  expect(await screen.findByText('Use at most 80 characters.')).toBeOnTheScreen();
});

test('lists the items of a project before deleting it', async () => {
  await renderUsedProject();

  await pressControl('Delete project');
  expect(
    await screen.findByText(/2 bookmarks, 1 note, 1 snapshot, 1 comparison\. Your imported/),
  ).toBeOnTheScreen();
  await pressControl('Delete');

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

test('hints at the newer version of a pinned document', async () => {
  await renderUsedProject();

  expect(await screen.findByText('Newer version available')).toBeOnTheScreen();
});

test('keeps the text of a note through rotation', async () => {
  await renderUsedProject();
  await startNote();
  await typeText('Note text', 'Unfinished note');

  resizeWindow(TABLET);

  expect(await screen.findByDisplayValue('Unfinished note')).toBeOnTheScreen();
});

test('keeps the draft of a note through a restart', async () => {
  const services = await renderUsedProject();
  await startNote();
  await typeText('Note text', 'Unfinished note');

  await restartApp(services);
  await openProject();
  await startNote();

  expect(await screen.findByDisplayValue('Unfinished note')).toBeOnTheScreen();
});

test('discards the drafts of a deleted project, for new and for edited notes', async () => {
  const { keyValueStore } = await renderUsedProject();
  await pressControl('Notes', 'tab');
  for (const buttonName of ['New note', 'Edit']) {
    await pressControl(buttonName);
    await typeText('Note text', 'Unfinished note');
    await pressControl('Close');
  }
  const readDrafts = async () => Object.values(JSON.parse(await keyValueStore.getItem('drafts')));
  expect(await readDrafts()).toHaveLength(2);

  await pressControl('Delete project');
  await pressControl('Delete');
  await screen.findByText('Project deleted');

  expect(await readDrafts()).toEqual([]);
});

test('renames a bookmark', async () => {
  await renderUsedProject();
  await pressControl('Bookmarks', 'tab');

  await pressControl('Rename');
  await typeText('Label', ' Dewatering ');
  await pressControl('Save');

  expect(await screen.findByText('Dewatering')).toBeOnTheScreen();
});
