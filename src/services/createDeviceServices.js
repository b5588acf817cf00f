import AsyncStorage from '@react-native-async-storage/async-storage';
import { clipboard } from './clipboard';
import { createDatabaseService } from './database';
import { deviceInfo } from './deviceInfo';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { linkOpener } from './linkOpener';
import { localModel } from './localModel';
import { locationProvider } from './locationProvider';
import { MapView } from './MapView';
import { networkMonitor } from './networkMonitor';
import { pdfPrinter } from './pdfPrinter';
import { pdfTextExtractor } from './pdfTextExtractor';
import { PdfView } from './PdfView';
import { shareSheet } from './shareSheet';
import { sourceFetcher } from './sourceFetcher';
import { speechSynthesizer } from './speechSynthesizer';
import { usageTracker } from './usageTracker';

/** The services of a real device. Each module documents its interface. */
export function createDeviceServices({ contentAssetId, contentHash }) {
  return {
    database: createDatabaseService({ contentAssetId, contentHash }),
    keyValueStore: AsyncStorage,
    clipboard,
    deviceInfo,
    filePicker,
    fileStore,
    linkOpener,
    localModel,
    locationProvider,
    networkMonitor,
    pdfPrinter,
    pdfTextExtractor,
    shareSheet,
    sourceFetcher,
    speechSynthesizer,
    usageTracker,
    MapView,
    PdfView,
  };
}
