import { Asset } from 'expo-asset';
import { createPageExtractor } from '../../src/services/pdfExtraction/createPageExtractor';

// The phone's extractor page, in a frame instead of a WebView.
function PageView({ pageUri, fileUri, onMessage }) {
  function startExtraction({ target: { contentWindow } }) {
    contentWindow.ReactNativeWebView = { postMessage: onMessage };
    contentWindow.extractPdf(fileUri);
  }
  return <iframe hidden src={pageUri} onLoad={startExtraction} />;
}

const preparePage = async () => Asset.fromModule(require('../../generated/pdfExtractor.html')).uri;

export const pdfTextExtractor = createPageExtractor({ preparePage, PageView });
