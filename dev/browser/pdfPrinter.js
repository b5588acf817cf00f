import { A4_PAGE, A4_PAGE_STYLE } from '../../src/constants/printing';
import { createAbortError } from '../../src/utils/timeSlicing';

const SCREEN_STYLE = `<style>@media screen {
  body { max-width: ${A4_PAGE.width}pt; margin: auto; padding: ${A4_PAGE.margin}pt; }
}</style>`;

export const pdfPrinter = {
  // A page cannot read the PDF that its browser prints. The report opens in a tab with the print dialog,
  // where "Save as PDF" stands for the share sheet, and the app's own export ends as if cancelled.
  async printToPdf(html) {
    const head = `${A4_PAGE_STYLE}${SCREEN_STYLE}<script>onload = () => print();</script></head>`;
    const page = new Blob([html.replace('</head>', head)], { type: 'text/html' });
    window.open(URL.createObjectURL(page), '_blank', 'noopener');
    throw createAbortError();
  },
};
