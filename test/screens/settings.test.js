import { fireEvent, render, screen } from '@testing-library/react-native';
import { createDatabaseService } from '../../scripts/lib/packDatabase';
import { App } from '../../src/App';
import { createProject } from '../../src/features/projects/projectRepository';
import { createFakeServices } from '../fakes/createFakeServices';
import { openTab, pressControl, renderApp, restartApp } from '../helpers/renderApp';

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

  fireEvent(await screen.findByRole('switch', { name: 'Share anonymous usage' }), 'valueChange', true);
  await openTab('Projects');

  expect(usageTracker.track.mock.calls).toEqual([[{ name: 'tab_opened', tab: 'Projects' }]]);
});

test('restores a backup of another device after asking', async () => {
  const oldDevice = await renderApp({ prepareDatabase: (database) => createProject(database, 'Kai Tak 2B') });
  await openTab('Settings');
  await pressControl('Back up and restore');
  await pressControl('Create backup');
  await screen.findByText('Backup file created');
  const [[{ uri }]] = oldDevice.shareSheet.shareFile.mock.calls;
  screen.unmount();

  const newDevice = await renderApp();
  newDevice.fileStore.files.set('file:///picked', oldDevice.fileStore.readFile(uri));
  newDevice.filePicker.pickFile.mockResolvedValue({ uri: 'file:///picked' });
  await openTab('Settings');
  await pressControl('Back up and restore');
  await pressControl('Choose backup file');
  await pressControl('Replace');
  await screen.findByText('Backup restored');
  await openTab('Projects');

  expect(await screen.findByText('Kai Tak 2B')).toBeOnTheScreen();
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
