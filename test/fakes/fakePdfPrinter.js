/** The "PDF" is the HTML itself, so that a test can read the shared file. */
export function createFakePdfPrinter() {
  return { printToPdf: jest.fn(async (html) => new Uint8Array(Buffer.from(html))) };
}
