const SLICE_DURATION_MS = 16;

/**
 * Returns a function for a long computation to await between steps. It yields to the event loop once a
 * slice has elapsed, so that the screen stays responsive, and throws once `signal` is aborted.
 */
export function createTimeSlicer(signal) {
  let sliceStartMs = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
  };
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw createAbortError();
}

export function createAbortError() {
  return Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
}

export function isAbortError(error) {
  return error?.name === 'AbortError';
}
