import { screen } from '@testing-library/react-native';
import { createProject } from '../../src/features/projects/projectRepository';
import { takeSnapshot } from '../../src/features/projects/snapshotRepository';
import { refreshSources } from '../../src/features/sources/refreshSources';
import { createFakeSourceFetcher, createSourceData } from '../fakes/fakeSourceFetcher';
import { openTab, pressControl, renderApp } from '../helpers/renderApp';

const SOURCE_ID = 'sample-prices';
const SERIES_ID = 'sample-tender-index';

const createFetcherOf = (latestValue) =>
  createFakeSourceFetcher({ [SOURCE_ID]: createSourceData([[SERIES_ID, '2026-Q3', latestValue]]) });

async function takeSnapshotOfVersion3(database) {
  const networkMonitor = { isOnline: async () => true };
  for (const latestValue of [222, 333]) {
    await refreshSources(
      { database, networkMonitor, sourceFetcher: createFetcherOf(latestValue) },
      SOURCE_ID,
    );
  }
  const project = await createProject(database, 'Kai Tak 2B');
  await takeSnapshot(database, project.id, SERIES_ID);
}

test('acceptance 1: a fresh install has no project and shows the empty state', async () => {
  await renderApp();

  await openTab('Projects');

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

test('acceptance 6: a snapshot keeps its values after a refresh, with a newer-data badge', async () => {
  await renderApp({
    prepareDatabase: takeSnapshotOfVersion3,
    services: { sourceFetcher: createFetcherOf(444) },
  });

  await openTab('Data');
  await pressControl('Update all');
  await screen.findByText(/1 changed/);
  await openTab('Projects');
  await pressControl(/Kai Tak 2B/);
  await pressControl('Snapshots', 'tab');
  await pressControl(/Taken/);

  expect(await screen.findByRole('tab', { name: 'Changes since' })).toBeOnTheScreen();
  expect(screen.getByText('Newer data available')).toBeOnTheScreen();
  expect(screen.getByText(/Version 3/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^333/)).not.toHaveLength(0);
  expect(screen.queryByText(/^444/)).toBeNull();
});
