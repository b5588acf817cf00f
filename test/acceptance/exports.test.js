import { screen, waitFor } from '@testing-library/react-native';
import { pinVersion } from '../../src/features/projects/pinnedVersionRepository';
import { createProject } from '../../src/features/projects/projectRepository';
import { formatDate } from '../../src/utils/formatting';
import { createBookmarkedProject, SAMPLE_VERSION_IDS } from '../helpers/projectFixtures';
import { openTab, pressControl, renderApp, restartApp } from '../helpers/renderApp';

async function openProject() {
  await openTab('Projects');
  await pressControl(/Kai Tak Area 2B/);
}

test('acceptance 8: a comparison of two contract versions marks additions and deletions, and saves', async () => {
  const services = await renderApp({
    async prepareDatabase(database) {
      const project = await createProject(database, 'Kai Tak Area 2B');
      for (const versionId of SAMPLE_VERSION_IDS) await pinVersion(database, project.id, versionId);
    },
  });
  await openProject();
  await pressControl(/Comparisons/, 'tab');

  await pressControl('Compare versions');
  await pressControl('Compare');

  expect(await screen.findByText('HK$1,500,000')).toHaveStyle({
    color: '#166534',
    textDecorationLine: 'underline',
  });
  expect(screen.getByText('HK$1,000,000')).toHaveStyle({ textDecorationLine: 'line-through' });

  await pressControl('Save');
  await screen.findByText('Comparison saved');
  await restartApp(services);
  await openProject();
  await pressControl(/Comparisons/, 'tab');
  await pressControl(/Sample Building Contract/);

  expect(await screen.findByText('HK$1,500,000')).toBeOnTheScreen();
});

test('acceptance 11: a PDF report lists two bookmarks and a note, each with its source and date', async () => {
  const { fileStore, shareSheet } = await renderApp({ prepareDatabase: createBookmarkedProject });
  await openProject();

  await pressControl('Export');
  await screen.findByText('3 items selected');
  await pressControl('Export');

  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  const [{ uri, mimeType }] = shareSheet.shareFile.mock.calls[0];
  const items = fileStore.readFile(uri).toString().split('<h3>').slice(1);
  expect(mimeType).toBe('application/pdf');
  expect(items).toEqual(
    ['First bookmark', 'Second bookmark', 'Ask the surveyor.'].map((text) => expect.stringContaining(text)),
  );
  for (const item of items) {
    expect(item).toContain('Sample Employer');
    expect(item).toContain('Tender issue · 3 Mar 2025');
    expect(item).toContain(formatDate(new Date().toISOString(), 'en'));
  }
});
