<!doctype html>
<meta charset="utf-8" />
<link rel="stylesheet" href="vendor/pdf_viewer.css" />
<style>
  #container {
    position: absolute;
    inset: 0;
    overflow: auto;
    background: #e2e8f0;
  }
  .pdfViewer .page.loadingIcon::after {
    background: none;
  }
</style>
<div id="container"><div class="pdfViewer"></div></div>
<script type="module">
  import { getDocument, GlobalWorkerOptions } from './vendor/pdf.min.mjs';
  import { EventBus, PDFViewer } from './vendor/pdf_viewer.mjs';

  GlobalWorkerOptions.workerSrc = 'vendor/pdf.worker.min.mjs';
  const eventBus = new EventBus();
  const container = document.querySelector('#container');
  const pdfViewer = new PDFViewer({ container, eventBus, annotationMode: 0, removePageBorders: true });
  let reportPage;

  function fitWidth() {
    if (pdfViewer.pagesCount > 0 && container.offsetWidth > 0) pdfViewer.currentScaleValue = 'page-width';
  }

  function showPage(page) {
    if (reportPage && page !== pdfViewer.currentPageNumber) pdfViewer.currentPageNumber = page;
  }

  async function openPdf(url, page, onPageChange) {
    reportPage = undefined;
    const pdf = await getDocument({ url, cMapUrl: '/vendor/cmaps/', wasmUrl: '/vendor/wasm/' }).promise;
    pdfViewer.setDocument(pdf);
    await new Promise((resolve) => eventBus.on('pagesinit', resolve, { once: true }));
    fitWidth();
    pdfViewer.currentPageNumber = page;
    reportPage = () => onPageChange(pdfViewer.currentPageNumber, pdf.numPages);
    reportPage();
  }

  eventBus.on('pagechanging', () => reportPage?.());
  window.addEventListener('resize', fitWidth);
  window.viewer = { openPdf, showPage };
</script>
