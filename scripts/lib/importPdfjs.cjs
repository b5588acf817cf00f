module.exports = () => import('pdfjs-dist/legacy/build/pdf.mjs');
