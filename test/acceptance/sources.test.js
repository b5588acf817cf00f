import { screen } from '@testing-library/react-native';
import { openDatabase } from '../../src/database/openDatabase';
import { listSources } from '../../src/features/sources/sourceRepository';
import { openTab, pressControl, renderApp } from '../helpers/renderApp';
import { readStatisticsState } from '../helpers/statisticsState';

test('acceptance 5: offline, Update all shows every source as offline and leaves the figures unchanged', async () => {
  let state;
  let refreshableSources;
  const services = await renderApp({
    services: { networkMonitor: { isOnline: async () => false } },
    async prepareDatabase(database) {
      state = await readStatisticsState(database);
      refreshableSources = (await listSources(database)).filter(({ isRefreshable }) => isRefreshable);
    },
  });

  await openTab('Data');
  await pressControl('Update all');

  expect(await screen.findAllByText('Offline')).toHaveLength(refreshableSources.length);
  expect(services.sourceFetcher.fetch).not.toHaveBeenCalled();
  screen.unmount();
  expect(await readStatisticsState(await openDatabase(services.database))).toEqual(state);
});
