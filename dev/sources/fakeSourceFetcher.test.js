import { refreshSources } from '../../src/features/sources/refreshSources';
import { getSource } from '../../test/helpers/statisticsState';
import { openTestDatabase } from '../../test/helpers/testDatabase';
import { configureFake, fakeSourceFetcher } from './fakeSourceFetcher';

test('an official source that receives invented figures is labelled as sample data', async () => {
  const database = await openTestDatabase();
  const services = {
    database,
    sourceFetcher: fakeSourceFetcher,
    networkMonitor: { isOnline: async () => true },
  };
  configureFake('newer', database);

  await refreshSources(services, 'archsd-building-services');

  expect(await getSource(database, 'archsd-building-services')).toMatchObject({
    coverageTo: '2023-Q4',
    institution: 'Sample data, not official',
  });
});
