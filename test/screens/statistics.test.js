import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { read, utils } from 'xlsx';
import { createProject } from '../../src/features/projects/projectRepository';
import { takeSnapshot } from '../../src/features/projects/snapshotRepository';
import { openTab, pressControl, renderApp, TABLET, typeText } from '../helpers/renderApp';
import { openSeries } from '../helpers/seriesActions';

const INDEX_ID = 'sample-tender-index';
const openIndex = () => openSeries(/Tender price indices/, /Sample tender price index/);
const openWage = () => openSeries(/Wages and employment/, /^Bar bender/);

async function setIndexValues(database, valuesByPeriod) {
  for (const [period, value] of Object.entries(valuesByPeriod)) {
    await database.runStatement(
      'INSERT OR REPLACE INTO observations (series_id, period, value) VALUES (?, ?, ?)',
      [INDEX_ID, period, value],
    );
  }
}

function readSharedRows({ shareSheet, fileStore }) {
  const { Sheets, SheetNames } = read(fileStore.readFile(shareSheet.shareFile.mock.lastCall[0].uri));
  return utils.sheet_to_json(Sheets[SheetNames[0]], { header: 1 });
}

// Android calls the newest listener first, until one handles the press.
function mockBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].reverse().some((listener) => listener()));
}

afterEach(() => jest.restoreAllMocks());

test('goes back from a series to its list, and then to the tiles', async () => {
  const pressBackButton = mockBackButton();
  const goBack = Platform.OS === 'android' ? pressBackButton : () => pressControl('Back');
  await renderApp();
  await openIndex();
  await goBack();
  expect(await screen.findByLabelText('Search series')).toBeOnTheScreen();
  await goBack();
  expect(await screen.findByRole('button', { name: /Land sales and grants/ })).toBeOnTheScreen();
});

test('widens a search without a match to all categories', async () => {
  await renderApp();
  await openTab('Data');
  await pressControl(/Land sales and grants/);
  await typeText('Search series', 'plumber');
  await screen.findByText('No matching series');
  await pressControl('Search all series');
  expect(await screen.findByRole('button', { name: /Plumber/ })).toBeOnTheScreen();
});

test('shows a starred series in the overview of a tablet', async () => {
  await renderApp({ size: TABLET });
  await openSeries(/Wages and employment/, /^Plumber/);
  await pressControl('Add to favourites');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /Sample daily wage: Plumber/ })).toBeOnTheScreen();
});

test('steps through the chart with a screen reader', async () => {
  await renderApp({ prepareDatabase: (database) => setIndexValues(database, { '2026-Q1': 1836 }) });
  await openIndex();
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '2026 Q1, Sample tender price index: 1,836',
  });
});

test('rebases the table to a chosen period', async () => {
  await renderApp({
    prepareDatabase: (database) => setIndexValues(database, { '2017-Q1': 1000, '2026-Q2': 1250 }),
  });
  await openIndex();
  await pressControl('Values');
  await pressControl('Rebased to 100', 'radio');
  await pressControl('2016 Q2 = 100');
  await pressControl('2017 Q1', 'radio');
  expect(await screen.findByLabelText(/^2026 Q2, .*2017 Q1 = 100: 125\.0$/)).toBeOnTheScreen();
});

test('adjusts a typed price and copies the workings', async () => {
  const { clipboard } = await renderApp({
    prepareDatabase: (database) => setIndexValues(database, { '2025-Q2': 1600, '2026-Q2': 1800 }),
  });
  await openIndex();
  await pressControl('Adjust a price');
  await typeText('Amount (HK$)', 'HK$2m');
  await pressControl('Copy with workings');
  expect(clipboard.copyText).toHaveBeenCalledWith(
    expect.stringMatching(/^HK\$2,000,000\.00 × 1,800 ÷ 1,600 = HK\$2,250,000\.00\n.*Version 1/s),
  );
});

test('compares four series, greys out a fifth and exports them', async () => {
  const services = await renderApp();
  await openWage();
  await pressControl('Add to compare');
  for (const name of [/Carpenter/, /Concretor/, /Plumber/]) await pressControl(name, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /Scaffolder/ })).toHaveTextContent(
    /At most 4 series can be compared/,
  );
  await pressControl('Done');
  await screen.findByRole('button', { name: 'Remove Sample daily wage: Plumber' });
  await pressControl('Export');
  await screen.findByText('Spreadsheet created');
  expect(
    readSharedRows(services)
      .at(-1)
      .filter((cell) => typeof cell === 'number'),
  ).toHaveLength(4);
});

test('greys out "Add to compare" on a series that does not fit the comparison in progress', async () => {
  await renderApp();
  await openWage();
  await pressControl('Add to compare');
  await pressControl('Done');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Back');
  await openIndex();
  expect(
    await screen.findByText(/Different unit: Index \(1970 Q1 = 100\), not HK\$ per day/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to compare' })).toBeDisabled();
});

test('opens records from the table, steps to a neighbouring month and exports it', async () => {
  const services = await renderApp();
  await openSeries(/Starts and completions/, /Sample buildings completed/);
  await pressControl(/^Jun 2026, Blocks: 8/);
  await screen.findByText('8 records');
  await pressControl('Previous period');
  await screen.findByText('2 records');
  await pressControl('Export');
  await screen.findByText('Spreadsheet created');
  expect(readSharedRows(services).filter(([period]) => period === '2026-05')).toHaveLength(2);
});

test('shows the frozen value of a snapshot, and the revision beside it', async () => {
  await renderApp({
    async prepareDatabase(database) {
      await setIndexValues(database, { '2026-Q2': 1800 });
      await takeSnapshot(database, (await createProject(database, 'Tower')).id, INDEX_ID);
      await setIndexValues(database, { '2026-Q2': 1818 });
      await database.runStatement('UPDATE series SET version = 2 WHERE id = ?', [INDEX_ID]);
    },
  });
  await openTab('Projects');
  await pressControl(/Tower/);
  await pressControl('Snapshots', 'tab');
  await pressControl(/Sample tender price index/);
  expect(await screen.findByRole('adjustable')).toHaveAccessibilityValue({ text: /1,800$/ });
  expect(screen.getByText('Newer data available')).toBeOnTheScreen();
  await pressControl('Changes since', 'tab');
  expect(
    await screen.findByLabelText(
      /2026 Q2, Snapshot\sVersion 1: 1,800, Now\sVersion 2: 1,818, Change: \+1\.0%/,
    ),
  ).toBeOnTheScreen();
});
