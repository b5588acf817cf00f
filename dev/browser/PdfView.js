import { useEffect, useEffectEvent, useState } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** Draws the pages with the viewer of pdf.js, in dev/public/pdfViewer.html. */
export function PdfView({ uri, page = 1, onPageChange, onError }) {
  const [viewer, setViewer] = useState(null);
  const openFile = useEffectEvent(() =>
    viewer.openPdf(uri, page, (...pageDetails) => onPageChange?.(...pageDetails)).catch(onError),
  );
  useEffect(() => {
    if (viewer) openFile();
  }, [viewer, uri]);
  useEffect(() => {
    viewer?.showPage(page);
  }, [viewer, page]);
  return (
    <iframe
      title="PDF"
      src="/pdfViewer.html"
      style={FRAME_STYLE}
      onLoad={(event) => setViewer(event.target.contentWindow.viewer)}
    />
  );
}
