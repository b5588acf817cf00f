import { useSyncExternalStore } from 'react';
import { createAbortError, throwIfAborted } from '../../utils/timeSlicing';

// Counted in ticks, not by the clock, so that time spent suspended in the background is no stall.
const TICK_DURATION_MS = 1000;
export const STALL_TIMEOUT_MS = 60000;

const createNamedError = (name, message) => Object.assign(new Error(message), { name });
const createStoppedError = (message) => createNamedError('ExtractorStoppedError', message);

/** Returns the callbacks of a view that runs the extractor page, and a promise of the pages. */
function createSession({ signal, onProgress }) {
  const pages = [];
  let silentDurationMs = 0;
  let resolvePages;
  let rejectPages;
  const pagesPromise = new Promise((resolve, reject) => {
    [resolvePages, rejectPages] = [resolve, reject];
  });

  function onMessage(messageText) {
    const { type, page, pageIndex, pageCount, name, message } = JSON.parse(messageText);
    silentDurationMs = 0;
    if (type === 'done') resolvePages(pages);
    if (type === 'error')
      rejectPages(name.endsWith('Exception') ? createNamedError(name, message) : createStoppedError(message));
    if (type === 'page') {
      pages[pageIndex] = page;
      onProgress?.(pages.length, pageCount);
    }
  }

  const stallTimer = setInterval(() => {
    silentDurationMs += TICK_DURATION_MS;
    if (silentDurationMs >= STALL_TIMEOUT_MS)
      rejectPages(createStoppedError(`No page arrived within ${STALL_TIMEOUT_MS} ms`));
  }, TICK_DURATION_MS);
  const handleAbort = () => rejectPages(createAbortError());
  signal?.addEventListener('abort', handleAbort);

  return {
    onMessage,
    onFailure: (reason) => rejectPages(createStoppedError(reason)),
    pagesPromise: pagesPromise.finally(() => {
      clearInterval(stallTimer);
      signal?.removeEventListener('abort', handleAbort);
    }),
  };
}

/**
 * Returns a `pdfTextExtractor` that runs the extractor page. `preparePage()` resolves to the page's URI,
 * and `PageView` takes `{pageUri, fileUri, onMessage, onFailure}`. Each extraction has a view of its own,
 * whose removal stops pdf.js and frees the file's memory.
 */
export function createPageExtractor({ preparePage, PageView }) {
  const listeners = new Set();
  let extractions = [];

  function setExtractions(newExtractions) {
    extractions = newExtractions;
    listeners.forEach((listener) => listener());
  }

  function subscribeToExtractions(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function Host() {
    const activeExtractions = useSyncExternalStore(subscribeToExtractions, () => extractions);
    return activeExtractions.map((extraction) => <PageView key={extraction.fileUri} {...extraction} />);
  }

  async function extractPages(fileUri, options = {}) {
    const pageUri = await preparePage();
    throwIfAborted(options.signal);
    const { pagesPromise, onMessage, onFailure } = createSession(options);
    const extraction = { pageUri, fileUri, onMessage, onFailure };
    setExtractions([...extractions, extraction]);
    try {
      return await pagesPromise;
    } finally {
      setExtractions(extractions.filter((other) => other !== extraction));
    }
  }

  return { Host, extractPages };
}
