import { createNodePdfTextExtractor } from '../../scripts/lib/nodePdfTextExtractor';

/** Runs the real pdf.js in this process, on the files of a fake file store. */
export function createFakePdfTextExtractor(fileStore) {
  const { extractPages } = createNodePdfTextExtractor(fileStore.readFile);
  return { Host: () => null, extractPages: jest.fn(extractPages) };
}
