/* global pdfjsLib, readPdfPages, CMAPS */
// The script of the extractor page. The build inlines it after pdf.js, readPdfPages.js and CMAPS (base64 by name).

const sendMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

class InlineCMapReaderFactory {
  async fetch({ name }) {
    const cMapData = Uint8Array.from(atob(CMAPS[name]), (character) => character.charCodeAt(0));
    return { cMapData, isCompressed: true };
  }
}

// fetch() refuses file: URLs.
function readFile(fileUri) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', fileUri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(new Uint8Array(request.response));
    request.onerror = () => reject(new Error(`File "${fileUri}" could not be read`));
    request.send();
  });
}

// Lets messages leave between pages. A timer would be throttled, since the page is hidden.
function yieldToEventLoop() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

window.extractPdf = async (fileUri) => {
  try {
    const source = { data: await readFile(fileUri), CMapReaderFactory: InlineCMapReaderFactory };
    let pageIndex = 0;
    await readPdfPages(pdfjsLib, source, (page, pageCount) => {
      sendMessage({ type: 'page', page, pageIndex, pageCount });
      pageIndex += 1;
      return yieldToEventLoop();
    });
    sendMessage({ type: 'done' });
  } catch (error) {
    sendMessage({ type: 'error', name: error.name, message: error.message });
  }
};
