/** In points. */
export const A4_PAGE = { width: 595, height: 842, margin: 48 };

/** The same page for Chromium, which takes its margins from CSS and can number the pages there. */
export const A4_PAGE_STYLE = `<style>@page {
  size: A4; margin: ${A4_PAGE.margin}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; }
}</style>`;
