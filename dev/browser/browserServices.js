import AsyncStorage from '@react-native-async-storage/async-storage';
import { version } from '../../package.json';
import { BaseMap } from '../../src/features/map/baseMap/BaseMap';
import { usageTracker } from '../../src/services/usageTracker';
import { fakeSourceFetcher } from '../sources/fakeSourceFetcher';
import { registerBoldChineseFonts } from './boldChineseFonts';
import { database } from './database';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { localModel } from './localModel';
import { locationProvider } from './locationProvider';
import { pdfPrinter } from './pdfPrinter';
import { pdfTextExtractor } from './pdfTextExtractor';
import { PdfView } from './PdfView';
import { speechSynthesizer } from './speechSynthesizer';

registerBoldChineseFonts();

async function downloadFile({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Stand-ins for src/services that do the real work wherever a browser can. */
export const services = {
  database,
  keyValueStore: AsyncStorage,
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  deviceInfo: { getLanguageTag: () => navigator.language, getAppVersion: () => version },
  filePicker,
  fileStore,
  linkOpener: { openUrl: async (url) => window.open(url, '_blank', 'noopener') },
  localModel,
  locationProvider,
  networkMonitor: { isOnline: async () => navigator.onLine },
  pdfPrinter,
  pdfTextExtractor,
  shareSheet: { shareFile: downloadFile },
  sourceFetcher: fakeSourceFetcher,
  speechSynthesizer,
  usageTracker,
  MapView: BaseMap,
  PdfView,
};
