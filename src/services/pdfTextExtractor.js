import { Asset } from 'expo-asset';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAppDirectory } from './appDirectory';
import { fileStore } from './fileStore';
import { createPageExtractor } from './pdfExtraction/createPageExtractor';
import { TEMPORARY_DIRECTORY } from '../constants/directories';

const PAGE_PATH = `${TEMPORARY_DIRECTORY}/pdfExtractor.html`;
const ORIGIN_WHITELIST = ['file://*'];

// iOS grants a page read access to one directory, which must hold the page and the PDF.
async function preparePage() {
  const asset = await Asset.fromModule(require('../../generated/pdfExtractor.html')).downloadAsync();
  await fileStore.copyFile(asset.localUri, PAGE_PATH);
  return fileStore.getUri(PAGE_PATH);
}

function PageView({ pageUri, fileUri, onMessage, onFailure }) {
  const { WebView } = require('react-native-webview');
  const webViewRef = useRef(null);
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={webViewRef}
        source={{ uri: pageUri }}
        originWhitelist={ORIGIN_WHITELIST}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={getAppDirectory().uri}
        onLoad={() => webViewRef.current.injectJavaScript(`extractPdf(${JSON.stringify(fileUri)}); true;`)}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onError={(event) => onFailure(event.nativeEvent.description)}
        onContentProcessDidTerminate={() => onFailure('The WebView content process terminated')}
        onRenderProcessGone={() => onFailure('The WebView render process is gone')}
      />
    </View>
  );
}

/**
 * `extractPages(uri, {signal, onProgress(readPageCount, pageCount)})` resolves to the Pages (see
 * readPdfPages.js) of a PDF in the app's directory, while the `Host` component is mounted. It rejects with
 * an error of pdf.js, an AbortError, or an ExtractorStoppedError if the WebView stalls or dies.
 */
export const pdfTextExtractor = createPageExtractor({ preparePage, PageView });

const styles = StyleSheet.create({
  // A WebView of no size may be treated as invisible, and suspended.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
