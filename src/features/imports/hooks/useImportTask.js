import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useTrackUsage } from '../../../hooks/useTrackUsage';
import { isAbortError } from '../../../utils/timeSlicing';
import { importPdf } from '../importPdf';

/**
 * Runs one import at a time, and cancels it on unmount. `progress` is null while idle, else
 * `{readPageCount, pageCount}`. `startImport` resolves to importPdf's result, or null if it did not finish.
 */
export function useImportTask() {
  const services = useServices();
  const trackUsage = useTrackUsage();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startImport(file, tags) {
    if (abortControllerRef.current) return null;
    abortControllerRef.current = new AbortController();
    setError(null);
    setProgress({ readPageCount: 0, pageCount: 0 });
    try {
      const result = await importPdf(services, file, tags, {
        signal: abortControllerRef.current.signal,
        onProgress: (readPageCount, pageCount) => setProgress({ readPageCount, pageCount }),
      });
      trackUsage({ name: 'pdf_imported' });
      return result;
    } catch (importError) {
      if (!isAbortError(importError)) setError(importError);
      return null;
    } finally {
      abortControllerRef.current = null;
      setProgress(null);
    }
  }

  return {
    progress,
    error,
    startImport,
    cancelImport: () => abortControllerRef.current?.abort(),
    clearError: () => setError(null),
  };
}
