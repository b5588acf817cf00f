import { fireEvent, render, screen } from '@testing-library/react-native';
import { createDatabaseService } from '../../scripts/lib/packDatabase';
import { App } from '../../src/App';
import { createBackup } from '../../src/features/backup/createBackup';
import { createProject } from '../../src/features/projects/projectRepository';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { openTab, pressControl, renderApp, restartApp } from '../helpers/renderApp';
import { openTestDatabase } from '../helpers/testDatabase';

test('follows the language of the device at first launch', async () => {
  await renderApp({ services: { deviceInfo: { getLanguageTag: () => 'zh-Hans-CN' } } });

  expect(screen.getByRole('tab', { name: '设置' })).toBeOnTheScreen();
});

test('switches language at once, and remembers it', async () => {
  const services = await renderApp();
  await openTab('Settings');

  await pressControl('繁體中文', 'radio');
  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();

  await restartApp(services);
  expect(screen.getByRole('tab', { name: '詞典' })).toBeOnTheScreen();
});

test('tracks usage only after the user opts in', async () => {
  const { usageTracker } = await renderApp();
  await openTab('Settings');

  fireEvent(await screen.findByLabelText('Share anonymous usage'), 'valueChange', true);
  await openTab('Projects');

  expect(usageTracker.track.mock.calls).toEqual([[{ name: 'tab_opened', tab: 'Projects' }]]);
});

describe('a backup of another device', () => {
  let backupBytes;

  beforeAll(async () => {
    const database = await openTestDatabase();
    const fileStore = createFakeFileStore();
    await createProject(database, 'Kai Tak 2B');
    const preferences = { favourites: [], settings: { language: 'zh-Hant' } };
    const { uri } = await createBackup({ database, fileStore }, preferences);
    backupBytes = fileStore.readFile(uri);
  });

  async function restoreBackupFile({ fileStore, filePicker }) {
    fileStore.files.set('file:///picked', backupBytes);
    filePicker.pickFile.mockResolvedValue({ uri: 'file:///picked' });
    await openTab('Settings');
    await pressControl('Back up and restore');
    await pressControl('Choose backup file');
    await pressControl('Replace');
    await screen.findByText('已還原備份');
  }

  test('restores its projects and its language after asking', async () => {
    await restoreBackupFile(await renderApp());

    await openTab('項目');

    expect(await screen.findByText('Kai Tak 2B')).toBeOnTheScreen();
  });

  test('leaves no replaced project open in another tab', async () => {
    const services = await renderApp({
      prepareDatabase: (database) => createProject(database, 'Tung Chung'),
    });
    await openTab('Projects');
    await pressControl(/^Tung Chung/);

    await restoreBackupFile(services);
    await openTab('項目');

    expect(await screen.findByText('Kai Tak 2B')).toBeOnTheScreen();
    expect(screen.queryByText('Tung Chung')).toBeNull();
  });
});

test('shares a backup file', async () => {
  const { shareSheet } = await renderApp();
  await openTab('Settings');
  await pressControl('Back up and restore');

  await pressControl('Create backup');

  await screen.findByText('Backup file created');
  expect(shareSheet.shareFile.mock.calls[0][0].fileName).toMatch(/\.plumbline$/);
});

test('names the cause of a failed first launch, and starts on a retry', async () => {
  const services = await createFakeServices();
  const { contentPack } = services.database;
  const stageFile = jest.fn(contentPack.stageFile).mockRejectedValueOnce(new Error('ENOSPC'));
  render(
    <App services={{ ...services, database: await createDatabaseService({ ...contentPack, stageFile }) }} />,
  );

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Dictionary' })).toBeOnTheScreen();
});
