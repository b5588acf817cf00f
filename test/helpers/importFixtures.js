import { degrees, PDFDocument } from 'pdf-lib';
import { importPdf } from '../../src/features/imports/importPdf';
import { inspectPdfFile } from '../../src/features/imports/inspectPdfFile';

export const IMPORT_TAGS = {
  title: 'Piling specification',
  institution: 'Harbour Builders',
  docType: 'contract',
  versionLabel: 'v1',
};

export const SPECIFICATION_PAGES = [
  ['1. The Contractor shall survey the site before piling starts.'],
  ['2. Bentonite slurry shall be tested every morning.'],
  ['3. Each pile shall be proved by a sonic logging test.'],
];

/** Resolves to a PDF in which each of `pages` is a list of one-line paragraphs. */
export async function createPdf(pages = SPECIFICATION_PAGES, { rotation = 0 } = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const paragraphs of pages) {
    const page = pdf.addPage();
    page.setRotation(degrees(rotation));
    paragraphs.forEach((text, index) => page.drawText(text, { x: 72, y: 640 - index * 30, size: 12 }));
  }
  return Buffer.from(await pdf.save());
}

/** Puts `bytes` where a fake file store finds them, and returns what the picker would. It reports no size. */
export function createPickedFile(fileStore, bytes, name = 'Piling specification.pdf') {
  const uri = `file:///cache/${fileStore.files.size}.pdf`;
  fileStore.files.set(uri, bytes);
  return { uri, name };
}

export async function importBytes(services, bytes, { name, tags, ...options } = {}) {
  const file = await inspectPdfFile(services.fileStore, createPickedFile(services.fileStore, bytes, name));
  return importPdf(services, file, { ...IMPORT_TAGS, ...tags }, options);
}

export const NOTHING_STORED = { documents: 0, versions: 0, passages: 0, indexEntries: 0, files: 0 };

export async function countStoredItems({ database, fileStore }) {
  const counts = await database.getFirst(`
    SELECT (SELECT count(*) FROM documents) AS documents, (SELECT count(*) FROM document_versions) AS versions,
      (SELECT count(*) FROM passages) AS passages, (SELECT count(*) FROM passage_index) AS index_entries`);
  return { ...counts, files: (await fileStore.listFiles('documents')).length };
}
