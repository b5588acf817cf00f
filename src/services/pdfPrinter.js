import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { A4_PAGE, A4_PAGE_STYLE } from '../constants/printing';

const { width, height, margin } = A4_PAGE;

// iOS takes margins only from the option, and CSS margins there add a blank last page. Android has no such
// option, and would scale the text by the device's font size setting.
function createPlatformOptions(html) {
  return Platform.OS === 'ios'
    ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
    : { html: html.replace('</head>', `${A4_PAGE_STYLE}</head>`), textZoom: 100 };
}

export const pdfPrinter = {
  /** Resolves to the bytes of an A4 PDF. `html` is a whole page that sets no page size or margins. */
  async printToPdf(html) {
    const { uri } = await printToFileAsync({ width, height, ...createPlatformOptions(html) });
    const cacheFile = new File(uri);
    try {
      return await cacheFile.bytes();
    } finally {
      cacheFile.delete();
    }
  },
};
