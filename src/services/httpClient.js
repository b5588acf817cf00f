import { AppError } from '../utils/AppError';
import { createAbortError, throwIfAborted } from '../utils/timeSlicing';

async function requestText(url, signal, isOptional) {
  let response;
  try {
    response = await fetch(url, { signal });
    if (response.ok) return await response.text();
  } catch (error) {
    throw new AppError('sources.unreachable', `Request for "${url}" failed: ${error.message}`, {
      cause: error,
    });
  }
  const { status } = response;
  if (isOptional && status === 404) return null;
  throw new AppError('sources.httpStatus', `Request for "${url}" returned HTTP ${status}`, {
    values: { status },
  });
}

/**
 * `timeoutMs` limits each request, including its body. `resolveUrl` maps a publisher's URL to the one that
 * is requested.
 */
export function createHttpClient({ timeoutMs, signal, resolveUrl = (url) => url }) {
  /** With `isOptional`, resolves to null for a file that does not exist. */
  async function fetchText(url, { isOptional = false } = {}) {
    throwIfAborted(signal);
    const requestController = new AbortController();
    let timeoutId;
    let rejectAsAborted;
    // On Android, Expo's response.text() never settles once its request has failed or been aborted.
    const interruption = new Promise((resolve, reject) => {
      rejectAsAborted = () => reject(createAbortError());
      timeoutId = setTimeout(() => {
        const values = { seconds: timeoutMs / 1000 };
        reject(
          new AppError('sources.timeout', `Request for "${url}" exceeded timeoutMs ${timeoutMs}`, { values }),
        );
      }, timeoutMs);
    });
    signal?.addEventListener('abort', rejectAsAborted);
    try {
      return await Promise.race([
        requestText(resolveUrl(url), requestController.signal, isOptional),
        interruption,
      ]);
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', rejectAsAborted);
      requestController.abort();
    }
  }

  return { fetchText };
}
