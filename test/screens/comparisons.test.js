import { screen } from '@testing-library/react-native';
import {
  createBookmarkedProject,
  SAMPLE_VERSION_IDS,
  saveSampleComparison,
} from '../helpers/projectFixtures';
import { openTab, pressControl, renderApp, resizeWindow, TABLET, typeText } from '../helpers/renderApp';

async function openProject({ changeDatabase = async () => {} } = {}) {
  const services = await renderApp({
    async prepareDatabase(database) {
      const { projectId } = await createBookmarkedProject(database);
      await saveSampleComparison(database, projectId);
      await changeDatabase(database);
    },
  });
  await openTab('Projects');
  await pressControl(/^Kai Tak Area 2B/);
  await pressControl(/Comparisons/, 'tab');
  return services;
}

async function openSampleDocument() {
  await openTab('Documents');
  await pressControl('Library', 'tab');
  await pressControl(/^Details.*Sample Building Contract/);
}

async function deleteProjectInDocumentsTab() {
  await openSampleDocument();
  await pressControl('Add to project');
  await pressControl('Kai Tak Area 2B');
  await pressControl('Open');
  await pressControl('Delete project');
  await pressControl('Delete');
  await screen.findByText('Project deleted');
}

const deleteLaterVersion = (database) =>
  database.runStatement('DELETE FROM document_versions WHERE id = ?', [SAMPLE_VERSION_IDS[1]]);

test('says why a version without text cannot be compared', async () => {
  const changeDatabase = (database) =>
    database.runStatement('UPDATE document_versions SET is_text_indexed = 0 WHERE id = ?', [
      SAMPLE_VERSION_IDS[1],
    ]);
  await openProject({ changeDatabase });

  await pressControl('Compare versions');

  expect(await screen.findByText(/no searchable text cannot be compared/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

test('offers an import when no document has two versions', async () => {
  await openProject({ changeDatabase: deleteLaterVersion });

  await pressControl('Compare versions');

  expect(await screen.findByRole('button', { name: 'Import a version' })).toBeOnTheScreen();
});

test('opens a saved comparison after a version is deleted, and steps through its changes', async () => {
  await openProject({ changeDatabase: deleteLaterVersion });
  await pressControl(/Sample Building Contract/);

  await pressControl('Next change');
  await pressControl('Next change');
  await pressControl('Previous change');

  expect(screen.getByRole('button', { name: '1 of 8' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Clause 5\.1/ })).toBeSelected();
});

test('saves a comparison that was started from a document in the project that the user picks', async () => {
  await renderApp({ prepareDatabase: createBookmarkedProject });
  await openSampleDocument();
  await pressControl('Compare versions');
  await pressControl('Compare');

  await pressControl('Save');
  await pressControl('Kai Tak Area 2B');
  await screen.findByText('Comparison saved');
  await openTab('Projects');

  expect(await screen.findByText(/1 comparison/)).toBeOnTheScreen();
});

test('asks for a project if the one that the comparison was started from has been deleted', async () => {
  await openProject();
  await pressControl('Compare versions');
  await pressControl('Compare');
  await screen.findByText(/not saved yet/);
  await deleteProjectInDocumentsTab();
  await openTab('Projects');

  await pressControl('Save');
  await typeText('Project name', 'Tung Chung');
  await pressControl('Create');

  expect(await screen.findByText('Comparison saved')).toBeOnTheScreen();
});

test.each([
  ['landscape', TABLET],
  ['portrait', { width: TABLET.height, height: TABLET.width }],
])('shows the full text of both versions side by side on a %s tablet', async (orientation, size) => {
  await openProject();
  await pressControl(/Sample Building Contract/);
  resizeWindow(size);

  await pressControl('Full text', 'radio');

  expect(await screen.findAllByText(/^1\.1 In this Contract/)).toHaveLength(2);
});

test('exports only the checked items, in the chosen format', async () => {
  const { shareSheet } = await openProject();
  await pressControl('Export');

  await pressControl('Select none: Bookmarks');
  await pressControl('Spreadsheet', 'radio');
  expect(screen.getByText('2 items selected')).toBeOnTheScreen();
  await pressControl('Export');

  await screen.findByText('Report created');
  expect(shareSheet.shareFile.mock.calls[0][0].fileName).toMatch(/^Kai Tak Area 2B \d{4}-\d\d-\d\d\.xlsx$/);
});

test('names a full disk as the cause of a failed export', async () => {
  const { fileStore, shareSheet } = await openProject();
  jest.spyOn(fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC: no space left on device'));
  await pressControl('Export');
  await screen.findByText('4 items selected');

  await pressControl('Export');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(shareSheet.shareFile).not.toHaveBeenCalled();
});
