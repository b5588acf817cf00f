import fs from 'node:fs';
import path from 'node:path';
import { importPdf } from '../../src/features/imports/importPdf';
import { inspectPdfFile } from '../../src/features/imports/inspectPdfFile';
import { createNodePdfTextExtractor } from './nodePdfTextExtractor';

// A script's database is in memory, so the file is read where it is and no copy is kept.
function createInPlaceFileStore(filePath) {
  return {
    getUri: async () => filePath,
    copyFile: async () => {},
    deletePath: async () => {},
    async openReader() {
      const handle = await fs.promises.open(filePath);
      return {
        size: (await handle.stat()).size,
        async readBytes(byteCount) {
          const { buffer, bytesRead } = await handle.read(Buffer.alloc(byteCount));
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
  };
}

/** Imports a PDF as a new document with the app's own code, and resolves to the version's id. */
export async function importPdfFile(database, filePath) {
  const fileStore = createInPlaceFileStore(filePath);
  const pdfTextExtractor = createNodePdfTextExtractor(fs.readFileSync);
  const file = await inspectPdfFile(fileStore, { uri: filePath, name: path.basename(filePath) });
  const tags = {
    title: path.parse(filePath).name,
    institution: 'Unknown',
    docType: 'other',
    versionLabel: 'v1',
  };
  const { versionId } = await importPdf({ database, fileStore, pdfTextExtractor }, file, tags);
  return versionId;
}
