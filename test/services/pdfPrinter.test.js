import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { pdfPrinter } from '../../src/services/pdfPrinter';

const HTML = '<html><head></head><body>竹棚架</body></html>';
const CACHE_URI = 'file:///cache/Print/1.pdf';
const mockFiles = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => mockFiles.get(uri), delete: () => mockFiles.delete(uri) })),
}));

beforeEach(() => {
  printToFileAsync.mockReset().mockImplementation(async () => {
    mockFiles.set(CACHE_URI, Uint8Array.of(37, 80, 68, 70));
    return { uri: CACHE_URI, numberOfPages: 3 };
  });
});

test('prints A4, with margins by option on iOS and by CSS on Android', async () => {
  await pdfPrinter.printToPdf(HTML);

  const platformOptions = Platform.select({
    ios: { html: HTML, margins: { top: 48, right: 48, bottom: 48, left: 48 } },
    android: { html: expect.stringMatching(/@page \{\s*size: A4; margin: 48pt;.*<\/head>/s), textZoom: 100 },
  });
  expect(printToFileAsync).toHaveBeenCalledWith({ width: 595, height: 842, ...platformOptions });
});

test("returns the PDF, and deletes the library's copy from the cache", async () => {
  expect(await pdfPrinter.printToPdf(HTML)).toEqual(Uint8Array.of(37, 80, 68, 70));
  expect(mockFiles.size).toBe(0);
});

test('passes on a rendering failure', async () => {
  printToFileAsync.mockRejectedValue(new Error('Error occurred while printing to PDF'));
  await expect(pdfPrinter.printToPdf(HTML)).rejects.toThrow('while printing');
});
