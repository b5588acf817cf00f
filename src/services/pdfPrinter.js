export const pdfPrinter = {};
