import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { act, render } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createDatabaseService } from '../../src/services/database';
import { filePicker } from '../../src/services/filePicker';
import { fileStore } from '../../src/services/fileStore';
import { STALL_TIMEOUT_MS } from '../../src/services/pdfExtraction/createPageExtractor';
import { pdfTextExtractor } from '../../src/services/pdfTextExtractor';
import { PdfView } from '../../src/services/PdfView';
import { Paths, rootPath } from '../fakes/fakeExpoFileSystem';

const ASSET_PATH = path.join(rootPath, 'asset');
const mockAssetUri = pathToFileURL(ASSET_PATH).href;
const mockWebView = { props: null, injectJavaScript: jest.fn() };
const mockPdf = { props: null, setPage: jest.fn() };

// A native view whose props and commands the tests can reach while it is mounted.
function mockCreateView(view) {
  const { useEffect, useImperativeHandle } = require('react');
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => view);
    useEffect(() => {
      view.props = props;
      return () => void (view.props = null);
    });
    return null;
  };
}

jest.mock('expo-file-system', () => require('../fakes/fakeExpoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockAssetUri }) }) },
}));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('react-native-webview', () => ({ WebView: mockCreateView(mockWebView) }));
jest.mock('react-native-pdf', () => ({ default: mockCreateView(mockPdf) }));
jest.mock('../../generated/pdfExtractor.html', () => 1);

const APP_PATH = path.join(Paths.document.path, 'plumbline');
const readAppFile = (relativePath) => fs.readFileSync(path.join(APP_PATH, relativePath), 'utf8');

beforeEach(() => {
  jest.clearAllMocks();
  fs.rmSync(Paths.document.path, { recursive: true, force: true });
  Paths.document.create();
  fs.writeFileSync(ASSET_PATH, 'asset');
});

afterAll(() => fs.rmSync(rootPath, { recursive: true }));

describe('fileStore', () => {
  test('copies into a missing directory, and over an existing file', async () => {
    await fileStore.writeFile('documents/a.pdf', btoa('old'));
    await fileStore.copyFile(mockAssetUri, 'documents/a.pdf');
    expect(readAppFile('documents/a.pdf')).toBe('asset');
  });

  test('moves a file', async () => {
    await fileStore.writeFile('temporary/a.pdf', new Uint8Array([65]));
    await fileStore.moveFile('temporary/a.pdf', 'documents/a.pdf');
    expect([readAppFile('documents/a.pdf'), await fileStore.listFiles('temporary')]).toEqual(['A', []]);
  });

  test('lists the files of a directory, but not its subdirectories', async () => {
    await fileStore.writeFile('documents/a.pdf', btoa('abc'));
    await fileStore.writeFile('documents/nested/b.pdf', btoa('abc'));
    expect(await fileStore.listFiles('documents')).toEqual([{ path: 'documents/a.pdf', size: 3 }]);
  });

  test.each(['documents', 'documents/a.pdf'])(
    'deletes "%s", and accepts that it is then missing',
    async (target) => {
      await fileStore.writeFile('documents/a.pdf', btoa('abc'));
      await fileStore.deletePath(target);
      await fileStore.deletePath(target);
      expect(await fileStore.listFiles('documents')).toEqual([]);
    },
  );

  test('reads in chunks what was written in chunks', async () => {
    const writer = await fileStore.openWriter('temporary/backup');
    await writer.writeBytes(new Uint8Array([1, 2]));
    await writer.writeBytes(new Uint8Array([3]));
    await writer.close();
    const reader = await fileStore.openReader(await fileStore.getUri('temporary/backup'));
    const chunks = [await reader.readBytes(2), await reader.readBytes(2), await reader.readBytes(2)];
    await reader.close();
    expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
  });
});

describe('filePicker', () => {
  test('resolves to null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pickFile('application/pdf')).toBeNull();
  });

  test('asks for a copy of the type given, and deletes it on release', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: mockAssetUri, name: '合約 #2.PDF' }],
    });
    const file = await filePicker.pickFile('application/pdf');
    await filePicker.releaseFile(file.uri);
    await filePicker.releaseFile(file.uri);
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: 'application/pdf', copyToCacheDirectory: true });
    expect(fs.existsSync(ASSET_PATH)).toBe(false);
  });
});

describe('database', () => {
  const service = createDatabaseService({ contentAssetId: 1, contentHash: 'hash' });

  test('opens the database in the app directory, with statement finalisation off', async () => {
    await service.openConnection();
    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'plumbline.db',
      { finalizeUnusedStatementsBeforeClosing: false },
      APP_PATH,
    );
  });

  test('excludes the app directory from backups on iOS', async () => {
    await service.openConnection();
    const expectedCalls = Platform.OS === 'ios' ? [[`${pathToFileURL(APP_PATH).pathname}/`]] : [];
    expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
  });

  test('stages the pack at a path that SQLite can attach, and removes it', async () => {
    const stagedPath = await service.contentPack.stageFile();
    expect(fs.readFileSync(stagedPath, 'utf8')).toBe('asset');
    await service.contentPack.removeStagedFile();
    expect(fs.existsSync(stagedPath)).toBe(false);
  });
});

describe('pdfTextExtractor', () => {
  const FILE_URI = 'file:///app/documents/a.pdf';
  const sendMessage = (message) =>
    act(async () => mockWebView.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  const sendPage = (pageIndex) => sendMessage({ type: 'page', page: { lines: [] }, pageIndex, pageCount: 2 });
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
  let outcome;

  async function startExtraction(options) {
    outcome = undefined;
    const { Host } = pdfTextExtractor;
    render(<Host />);
    await act(async () => {
      pdfTextExtractor.extractPages(FILE_URI, options).then(
        (pages) => (outcome = pages),
        (error) => (outcome = error.name),
      );
    });
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('loads its page from the directory that it may read, and passes only the URI of the file', async () => {
    await startExtraction();
    const { source, allowingReadAccessToURL, onLoad } = mockWebView.props;
    onLoad();
    await sendMessage({ type: 'done' });
    expect(source.uri).toBe(`${allowingReadAccessToURL}temporary/pdfExtractor.html`);
    expect(mockWebView.injectJavaScript).toHaveBeenCalledWith(`extractPdf("${FILE_URI}"); true;`);
  });

  test('reports each page, then removes the WebView', async () => {
    const onProgress = jest.fn();
    await startExtraction({ onProgress });
    await sendPage(0);
    await sendPage(1);
    await sendMessage({ type: 'done' });
    expect(onProgress.mock.calls).toEqual([
      [1, 2],
      [2, 2],
    ]);
    expect([outcome.length, mockWebView.props]).toEqual([2, null]);
  });

  test.each([
    ['PasswordException', 'PasswordException'],
    ['RangeError', 'ExtractorStoppedError'],
  ])('rejects a %s of the page as %s', async (name, expectedName) => {
    await startExtraction();
    await sendMessage({ type: 'error', name, message: name });
    expect(outcome).toBe(expectedName);
  });

  test.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
    'rejects on %s',
    async (eventName) => {
      await startExtraction();
      await act(async () => mockWebView.props[eventName]({ nativeEvent: { description: 'Failed' } }));
      expect(outcome).toBe('ExtractorStoppedError');
    },
  );

  test('times out from the last page, not from the start', async () => {
    await startExtraction();
    await advanceTime(STALL_TIMEOUT_MS - 1000);
    await sendPage(0);
    await advanceTime(STALL_TIMEOUT_MS - 1000);
    expect(outcome).toBeUndefined();
    await advanceTime(1000);
    expect(outcome).toBe('ExtractorStoppedError');
  });

  test('removes the WebView when cancelled', async () => {
    const controller = new AbortController();
    await startExtraction({ signal: controller.signal });
    await act(async () => controller.abort());
    expect([outcome, mockWebView.props]).toEqual(['AbortError', null]);
  });
});

describe('PdfView', () => {
  const URI = 'file:///app/documents/a.pdf';

  test('opens at the page, and reports the page count once loaded', () => {
    const onPageChange = jest.fn();
    render(<PdfView uri={URI} page={7} onPageChange={onPageChange} />);
    mockPdf.props.onLoadComplete(40);
    expect(mockPdf.props).toMatchObject({ source: { uri: URI }, page: 7 });
    expect(onPageChange).toHaveBeenCalledWith(7, 40);
  });

  test('moves by command, and not to the page that the user scrolled to', () => {
    const { rerender } = render(<PdfView uri={URI} page={7} />);
    mockPdf.props.onPageChanged(8, 40);
    rerender(<PdfView uri={URI} page={8} />);
    rerender(<PdfView uri={URI} page={20} />);
    expect([mockPdf.props.page, mockPdf.setPage.mock.calls]).toEqual([7, [[20]]]);
  });

  test('reports a file that needs a password', () => {
    const onError = jest.fn();
    const error = new Error('Password required or incorrect password.');
    render(<PdfView uri={URI} onError={onError} />);
    mockPdf.props.onError(error);
    expect(onError).toHaveBeenCalledWith(error);
  });
});
