import fs from 'node:fs';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Paths, rootPath } from '../fakes/fakeExpoFileSystem';

const mockLoadedLibraries = [];

function mockRecordLoad(libraryName) {
  mockLoadedLibraries.push(libraryName);
  return {};
}

// expo-sqlite's interface over real SQLite, which keeps its files in memory and so needs a copy of the pack.
async function mockOpenDatabase() {
  const { createMemoryFile, openMemoryFile } = require('../../scripts/lib/sqlite');
  const connection = await openMemoryFile(await createMemoryFile());
  const attachFile = async (sql, filePath) =>
    connection.runStatement(sql, [await createMemoryFile(require('node:fs').readFileSync(filePath))]);
  return {
    execAsync: connection.executeScript,
    getAllAsync: connection.selectRows,
    runAsync: async (sql, parameters) => ({
      changes: await (sql.startsWith('ATTACH')
        ? attachFile(sql, parameters[0])
        : connection.runStatement(sql, parameters)),
    }),
    closeAsync: connection.close,
  };
}

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => mockOpenDatabase() }));
jest.mock('expo-file-system', () => require('../fakes/fakeExpoFileSystem'));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-HK' }] }));
jest.mock('expo-asset', () => {
  const localUri = require('node:url').pathToFileURL(
    require('../../scripts/lib/paths').PACK_PATHS.production,
  ).href;
  return { Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri }) }) } };
});
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: async () => {} } }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../generated/content.db', () => 1);

jest.mock('victory-native/lib/components/victory-chart', () => mockRecordLoad('victory-native'));
jest.mock('xlsx', () => mockRecordLoad('xlsx'));
jest.mock('docx', () => mockRecordLoad('docx'));
jest.mock('diff', () => mockRecordLoad('diff'));
jest.mock('supercluster', () => mockRecordLoad('supercluster'));
jest.mock('@rnmapbox/maps', () => mockRecordLoad('@rnmapbox/maps'));
jest.mock('react-native-pdf', () => mockRecordLoad('react-native-pdf'));

async function launchProductionApp() {
  Paths.document.create();
  require('../../index');
  const [[ProductionApp]] = registerRootComponent.mock.calls;
  render(<ProductionApp />);
  await screen.findAllByRole('tab', {}, { timeout: 60000 });
}

afterAll(() => fs.rmSync(rootPath, { recursive: true }));

test('installs the production pack and looks up a term, loading no chart, export or map library', async () => {
  await launchProductionApp();

  fireEvent.changeText(await screen.findByRole('searchbox'), '棚架');
  expect(await screen.findByText('scaffolding')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Data' }));
  expect(await screen.findByText('Tender price indices')).toBeOnTheScreen();
  expect(mockLoadedLibraries).toEqual([]);
});
