import { fireEvent, screen } from '@testing-library/react-native';
import { setSourceStatus } from '../../src/features/sources/sourceRepository';
import { AppError } from '../../src/utils/AppError';
import { createFakeSourceFetcher, createSourceData, waitUntilAborted } from '../fakes/fakeSourceFetcher';
import { openTab, pressControl, renderApp, TABLET } from '../helpers/renderApp';

const SOURCE_ID = 'sample-prices';

async function openSources(replies, prepareDatabase) {
  const sourceFetcher = createFakeSourceFetcher(replies);
  await renderApp({ services: { sourceFetcher }, prepareDatabase, size: TABLET });
  await openTab('Settings');
  await pressControl('Sources and updates');
  await screen.findByText('Updated from the publisher');
  return sourceFetcher;
}

test('shows coverage, and the sources that only a release updates, without fetching', async () => {
  const sourceFetcher = await openSources();

  expect(screen.getByText('Covers 1989 Q4 to 2023 Q3')).toBeOnTheScreen();
  expect(screen.getByText('Updated only with app releases')).toBeOnTheScreen();
  expect(sourceFetcher.fetch).not.toHaveBeenCalled();
});

test('shows the rows added and changed, and a revised value beside the old one', async () => {
  const sourceData = createSourceData([
    ['sample-tender-index', '2026-Q2', 1520],
    ['sample-tender-index', '2026-Q3', 1530],
  ]);
  await openSources({ [SOURCE_ID]: sourceData }, (database) =>
    database.runStatement("UPDATE observations SET value = 1500 WHERE period = '2026-Q2'"),
  );

  await pressControl('Update all');
  expect(await screen.findByText('1 added, 1 changed')).toBeOnTheScreen();
  await pressControl('See 1 revised value');

  expect(await screen.findByText('1,500')).toBeOnTheScreen();
  expect(screen.getByText('1,520')).toBeOnTheScreen();
  expect(screen.getByText('+20')).toBeOnTheScreen();
});

test('names the cause of a failure, and retries that source alone', async () => {
  const timeoutError = new AppError('sources.timeout', 'Timeout', { values: { seconds: 20 } });
  const sourceFetcher = await openSources({ [SOURCE_ID]: timeoutError });
  await pressControl('Update all');
  await screen.findByRole('button', { name: /^Try again: Sample prices/ });
  expect(screen.getByText('The publisher did not reply within 20 seconds.')).toBeOnTheScreen();
  delete sourceFetcher.replies[SOURCE_ID];
  sourceFetcher.fetch.mockClear();

  await pressControl(/^Try again: Sample prices/);

  expect(await screen.findByText('Update finished. No changes')).toBeOnTheScreen();
  expect(sourceFetcher.fetch.mock.calls.map(([sourceId]) => sourceId)).toEqual([SOURCE_ID]);
});

test('cancels an update in progress', async () => {
  await openSources({ [SOURCE_ID]: waitUntilAborted });
  // pressControl would wait for the refresh to end.
  fireEvent.press(screen.getByRole('button', { name: 'Update all' }));
  await screen.findByText('Updating 1 source');

  await pressControl('Cancel');

  expect(await screen.findByText('Update cancelled')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Update all' })).toBeOnTheScreen();
});

test('reports an update that a crash interrupted', async () => {
  await openSources({}, (database) => setSourceStatus(database, [SOURCE_ID], 'updating'));

  expect(screen.getByText('The last update was interrupted.')).toBeOnTheScreen();
});
