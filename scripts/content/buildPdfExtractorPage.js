export function buildPdfExtractorPage() {}
