import { BaseMap } from '../../src/features/map/baseMap/BaseMap';
import { createTestDatabaseService } from '../helpers/testDatabase';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLocalModel } from './fakeLocalModel';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createFakePdfPrinter } from './fakePdfPrinter';
import { createFakePdfTextExtractor } from './fakePdfTextExtractor';
import { FakePdfView } from './FakePdfView';
import { createFakeSourceFetcher } from './fakeSourceFetcher';
import { createFakeSpeechSynthesizer } from './fakeSpeechSynthesizer';

/** Real SQLite, and fakes of the device that record their calls. */
export async function createFakeServices() {
  const fileStore = createFakeFileStore();
  return {
    database: await createTestDatabaseService(),
    keyValueStore: createFakeKeyValueStore(),
    clipboard: { copyText: jest.fn(async () => {}) },
    deviceInfo: { getLanguageTag: () => 'en-HK', getAppVersion: () => '1.0.0' },
    filePicker: { pickFile: jest.fn(async () => null), releaseFile: jest.fn(async () => {}) },
    fileStore,
    linkOpener: { openUrl: jest.fn(async () => {}) },
    localModel: createFakeLocalModel(),
    locationProvider: createFakeLocationProvider(),
    networkMonitor: { isOnline: jest.fn(async () => true) },
    pdfPrinter: createFakePdfPrinter(),
    pdfTextExtractor: createFakePdfTextExtractor(fileStore),
    shareSheet: { shareFile: jest.fn(async () => {}) },
    sourceFetcher: createFakeSourceFetcher(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    usageTracker: { track: jest.fn() },
    MapView: BaseMap,
    PdfView: FakePdfView,
  };
}
