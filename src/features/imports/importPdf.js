import { v4 as createUuid } from 'uuid';
import { detectLanguage } from './detectLanguage';
import { insertImport } from './importRepository';
import { splitIntoPassages } from './splitting/splitIntoPassages';
import { DOCUMENTS_DIRECTORY } from '../../constants/directories';
import { createIndexTexts } from '../../database/versionWriter';
import { AppError } from '../../utils/AppError';
import { createTimeSlicer, throwIfAborted } from '../../utils/timeSlicing';

// pdf.js reports any other parsing failure as an UnknownErrorException.
const EXTRACTION_ERROR_CODES = {
  InvalidPDFException: 'imports.damagedFile',
  UnknownErrorException: 'imports.damagedFile',
  ExtractorStoppedError: 'imports.extractionStopped',
};

async function extractPages(pdfTextExtractor, uri, options) {
  try {
    return { pages: await pdfTextExtractor.extractPages(uri, options), needsPassword: false };
  } catch (error) {
    if (error.name === 'PasswordException') return { pages: [], needsPassword: true };
    const code = EXTRACTION_ERROR_CODES[error.name];
    if (!code) throw error;
    throw new AppError(code, `Text extraction of "${uri}" failed: ${error.message}`, { cause: error });
  }
}

/** Resolves to the PassageDrafts of extracted pages, each with its `indexTexts`. */
export async function createIndexedPassages(pages, signal) {
  const yieldIfDue = createTimeSlicer(signal);
  const passages = [];
  for (const draft of await splitIntoPassages(pages, yieldIfDue)) {
    passages.push({ ...draft, indexTexts: createIndexTexts(draft) });
    await yieldIfDue();
  }
  return passages;
}

/**
 * Stores a file that inspectPdfFile has accepted, all or nothing: the rows commit last, in one
 * transaction, and a file without rows is deleted here or by removeOrphanedFiles.
 *
 * @param {{documentId?: string, title: string, institution: string, docType: string,
 *   versionLabel: string, issued?: string}} tags With `documentId`, adds a version to that document.
 * @param {{signal?: AbortSignal, onProgress?: (readPageCount: number, pageCount: number) => void}} options
 */
export async function importPdf({ database, fileStore, pdfTextExtractor }, file, tags, options = {}) {
  const versionId = createUuid();
  const filePath = `${DOCUMENTS_DIRECTORY}/${versionId}.pdf`;
  try {
    await fileStore.copyFile(file.uri, filePath);
    const { pages, needsPassword } = await extractPages(
      pdfTextExtractor,
      await fileStore.getUri(filePath),
      options,
    );
    const passages = await createIndexedPassages(pages, options.signal);
    const version = {
      id: versionId,
      language: passages.length > 0 ? detectLanguage(passages.map((passage) => passage.text)) : undefined,
      filePath,
      fileSize: file.size,
      contentHash: file.contentHash,
      pageCount: pages.length,
    };
    throwIfAborted(options.signal);
    const documentId = await insertImport(database, tags, version, passages);
    return {
      documentId,
      versionId,
      pageCount: pages.length,
      textlessPageCount: pages.filter((page) => page.lines.length === 0).length,
      isTextIndexed: passages.length > 0,
      needsPassword,
    };
  } catch (error) {
    // If the deletion fails too, the next launch repeats it; the user is told the first cause.
    await Promise.allSettled([fileStore.deletePath(filePath)]);
    throw error;
  }
}
