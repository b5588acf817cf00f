import fs from 'node:fs';
import { readSampleDocument } from '../../dev/samples/readSampleDocument';
import { getSamplePdfPath } from '../../dev/samples/samplePdfs';
import { MAX_PDF_SIZE_BYTES } from '../../src/constants/limits';
import {
  getVersionDetails,
  listDocumentVersions,
  listVersionPassages,
} from '../../src/database/passageQueries';
import { searchDocuments } from '../../src/features/documents/search/searchDocuments';
import { deleteImport } from '../../src/features/imports/deleteImport';
import { findVersionByContent, updateImportTags } from '../../src/features/imports/importRepository';
import { inspectPdfFile } from '../../src/features/imports/inspectPdfFile';
import { removeOrphanedFiles } from '../../src/features/imports/removeOrphanedFiles';
import { createI18n } from '../../src/locales/createI18n';
import { getErrorMessage } from '../../src/utils/AppError';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { createFakePdfTextExtractor } from '../fakes/fakePdfTextExtractor';
import {
  countStoredItems,
  NOTHING_STORED,
  createPdf,
  createPickedFile,
  IMPORT_TAGS,
  importBytes,
  SPECIFICATION_PAGES,
} from '../helpers/importFixtures';
import { openEmptyDatabase } from '../helpers/testDatabase';

const { t } = createI18n('en');
let services;
let database;
let pdfBytes;

beforeEach(async () => {
  const fileStore = createFakeFileStore();
  database = await openEmptyDatabase();
  services = { database, fileStore, pdfTextExtractor: createFakePdfTextExtractor(fileStore) };
  pdfBytes = await createPdf();
});

const findPages = async (queryText) =>
  (await searchDocuments(database, queryText)).hits.map(({ page }) => page);
const getFailureMessage = (promise) =>
  promise.then(
    () => 'No failure',
    (error) => getErrorMessage(t, error),
  );
const createNamedError = (name) => Object.assign(new Error(name), { name });

describe('files that import', () => {
  test('recovers the clauses, headings and blocks from which the sample contract was typeset', async () => {
    const [version] = readSampleDocument('contract.yaml').versions;
    const { versionId } = await importBytes(services, fs.readFileSync(getSamplePdfPath(version.id)));
    const describeClauses = (passages) =>
      passages
        .filter(({ kind, clauseRef }) => kind === 'clause' && clauseRef)
        .map(({ provisionId, clauseRef, heading, text, layout }) => ({
          provisionId,
          clauseRef,
          heading,
          text,
          layout,
        }));
    expect(describeClauses(await listVersionPassages(database, versionId))).toEqual(
      describeClauses(version.passages),
    );
  });

  test('indexes text after blank first pages', async () => {
    const result = await importBytes(services, await createPdf([[], [], ...SPECIFICATION_PAGES]));
    expect(result).toMatchObject({ pageCount: 5, textlessPageCount: 2 });
    expect(await findPages('bentonite')).toEqual([4]);
  });

  test.each([90, 180, 270])('indexes pages rotated by %i degrees', async (rotation) => {
    await importBytes(services, await createPdf(SPECIFICATION_PAGES, { rotation }));
    expect(await findPages('"sonic logging test"')).toEqual([3]);
  });

  test('imports a PDF without text as not indexed', async () => {
    const { versionId } = await importBytes(services, await createPdf([[], []]));
    expect(await getVersionDetails(database, versionId)).toMatchObject({
      isTextIndexed: false,
      pageCount: 2,
    });
  });

  test('imports a PDF that needs a password as not indexed', async () => {
    services.pdfTextExtractor.extractPages.mockRejectedValue(createNamedError('PasswordException'));
    expect(await importBytes(services, pdfBytes)).toMatchObject({
      isTextIndexed: false,
      needsPassword: true,
    });
  });

  test('stores a file of any name under a relative path, with the size read from the file', async () => {
    const { versionId } = await importBytes(services, pdfBytes, { name: '合約 (Rev. A) #2.PDF' });
    expect(await getVersionDetails(database, versionId)).toMatchObject({
      filePath: `documents/${versionId}.pdf`,
      fileSize: pdfBytes.length,
    });
  });

  test('accepts a file of exactly 100 MB', async () => {
    const file = createPickedFile(services.fileStore, Buffer.concat([pdfBytes], MAX_PDF_SIZE_BYTES));
    expect(await inspectPdfFile(services.fileStore, file)).toMatchObject({ size: MAX_PDF_SIZE_BYTES });
  });

  test('recognises the same file, and no other, as a duplicate', async () => {
    const { versionId } = await importBytes(services, pdfBytes);
    async function findDuplicate(bytes) {
      const file = await inspectPdfFile(
        services.fileStore,
        createPickedFile(services.fileStore, bytes, 'Copy.pdf'),
      );
      return findVersionByContent(database, file.contentHash);
    }
    expect(await findDuplicate(pdfBytes)).toMatchObject({ id: versionId });
    expect(await findDuplicate(await createPdf(SPECIFICATION_PAGES.toReversed()))).toBeNull();
  });

  test('makes a new version the newest of its document', async () => {
    const { documentId } = await importBytes(services, pdfBytes);
    await importBytes(services, pdfBytes, { tags: { documentId, versionLabel: 'v2' } });
    const versions = await listDocumentVersions(database, documentId);
    expect(versions.filter(({ isNewest }) => isNewest)).toMatchObject([{ versionLabel: 'v2' }]);
  });

  test('changes the tags of an import', async () => {
    const { versionId, documentId } = await importBytes(services, pdfBytes);
    await updateImportTags(
      database,
      { id: versionId, documentId },
      { ...IMPORT_TAGS, title: "O'Brien; --", issued: '1/2/2024' },
    );
    expect(await getVersionDetails(database, versionId)).toMatchObject({
      title: { en: "O'Brien; --" },
      issued: '2024-02-01',
    });
  });
});

describe('files that are refused', () => {
  test.each([
    ['a renamed Word file', () => Buffer.from('PK\x03\x04word/document.xml'), /not a PDF/],
    ['an empty file', () => Buffer.alloc(0), /is empty/],
    ['a truncated file', () => pdfBytes.subarray(0, pdfBytes.length - 200), /incomplete or damaged/],
    ['a file with no valid objects', () => Buffer.from('%PDF-1.7\nnothing\n%%EOF'), /incomplete or damaged/],
    [
      'a file over 100 MB',
      () => Buffer.concat([pdfBytes], MAX_PDF_SIZE_BYTES + 1),
      /over the limit of 100 MB/,
    ],
  ])('names the cause for %s, and leaves nothing', async (description, createBytes, expectedMessage) => {
    expect(await getFailureMessage(importBytes(services, createBytes()))).toMatch(expectedMessage);
    expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
  });
});

describe('failures', () => {
  // Fails the write of one index, in whichever transaction it happens.
  function failAtWrite(failingIndex) {
    let writeIndex = -1;
    const runTransaction = (task) =>
      database.runTransaction((transaction) => {
        function runStatement(...statementArguments) {
          writeIndex += 1;
          if (writeIndex === failingIndex) throw new Error('database or disk is full');
          return transaction.runStatement(...statementArguments);
        }
        return task({ ...transaction, runStatement });
      });
    return { ...services, database: { ...database, runTransaction } };
  }

  test.each(['document', 'version', 'passages', 'index'].map((name, index) => [name, index]))(
    'leaves nothing when writing the %s fails',
    async (name, writeIndex) => {
      expect(await getFailureMessage(importBytes(failAtWrite(writeIndex), pdfBytes))).toMatch(
        /out of storage/,
      );
      expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
    },
  );

  test('leaves nothing when SQLite itself runs out of space', async () => {
    await database.runOutsideTransaction((executor) => executor.executeScript('PRAGMA max_page_count = 1'));
    const contractBytes = fs.readFileSync(getSamplePdfPath('sample-contract-v1'));
    expect(await getFailureMessage(importBytes(services, contractBytes))).toMatch(/out of storage/);
    expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
  });

  test('deletes the partial copy when the disk fills', async () => {
    services.fileStore.copyFile = async (sourceUri, path) => {
      await services.fileStore.writeFile(path, pdfBytes.subarray(0, 10));
      throw new Error('write failed: ENOSPC (No space left on device)');
    };
    expect(await getFailureMessage(importBytes(services, pdfBytes))).toMatch(/out of storage/);
    expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
  });

  test('leaves nothing when the extractor stops', async () => {
    services.pdfTextExtractor.extractPages.mockRejectedValue(createNamedError('ExtractorStoppedError'));
    expect(await getFailureMessage(importBytes(services, pdfBytes))).toMatch(/stopped before the last page/);
    expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
  });

  test.each([1, 3])('leaves nothing when cancelled after page %i of 3', async (cancelledPage) => {
    const controller = new AbortController();
    const onProgress = (readPageCount) => readPageCount === cancelledPage && controller.abort();
    await expect(
      importBytes(services, pdfBytes, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
  });

  test('refuses a new version of a deleted document', async () => {
    expect(
      await getFailureMessage(importBytes(services, pdfBytes, { tags: { documentId: 'deleted' } })),
    ).toMatch(/has been deleted/);
  });

  test('restores the previous state at the launch after the app is killed during an import', async () => {
    await importBytes(services, pdfBytes);
    const previousCounts = await countStoredItems(services);
    await new Promise((onExtractionStart) => {
      services.pdfTextExtractor.extractPages.mockImplementation(() => new Promise(() => onExtractionStart()));
      importBytes(services, pdfBytes);
    });
    expect((await countStoredItems(services)).files).toBe(2);
    await removeOrphanedFiles(services);
    expect(await countStoredItems(services)).toEqual(previousCounts);
  });

  test.each([0, 1, 2])('keeps the whole document when write %i of its deletion fails', async (writeIndex) => {
    const { documentId } = await importBytes(services, pdfBytes);
    const previousCounts = await countStoredItems(services);
    await expect(deleteImport(failAtWrite(writeIndex), documentId)).rejects.toThrow('disk is full');
    expect(await countStoredItems(services)).toEqual(previousCounts);
  });
});
