import path from 'node:path';
import { readPdfPages } from '../../src/services/pdfExtraction/readPdfPages';
import { throwIfAborted } from '../../src/utils/timeSlicing';
import { PROJECT_DIRECTORY } from './paths';

export const PDFJS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/pdfjs-dist');

// Node's own loader, because pdf.js is an ES module and Jest has no import().
const loadNodeModule = process.getBuiltinModule('node:module').createRequire(__filename);

/** Returns a `pdfTextExtractor` that runs pdf.js in this process. `readFile(uri)` returns a Buffer. */
export function createNodePdfTextExtractor(readFile) {
  return {
    async extractPages(uri, { signal, onProgress } = {}) {
      const pdfjs = await loadNodeModule('./importPdfjs.cjs')();
      const source = { data: new Uint8Array(readFile(uri)), cMapUrl: `${PDFJS_DIRECTORY}/cmaps/` };
      const pages = [];
      await readPdfPages(pdfjs, source, (page, pageCount) => {
        throwIfAborted(signal);
        pages.push(page);
        onProgress?.(pages.length, pageCount);
      });
      return pages;
    },
  };
}
