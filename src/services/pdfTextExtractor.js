export const pdfTextExtractor = {};
