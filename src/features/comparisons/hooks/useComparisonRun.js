import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useTrackUsage } from '../../../hooks/useTrackUsage';
import { compareVersions } from '../compareVersions';

// The bar moves in steps, so that a long comparison does not render once for each clause.
const PROGRESS_STEP_COUNT = 25;

/** Runs one comparison at a time, and cancels it when the screen closes. */
export function useComparisonRun() {
  const { database } = useServices();
  const trackUsage = useTrackUsage();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const [startComparison, isRunning] = useAction(async ({ left, right }) => {
    abortControllerRef.current = new AbortController();
    setProgress(0);
    const options = {
      signal: abortControllerRef.current.signal,
      onProgress: (fraction) => setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
    };
    setResult(await compareVersions(database, left.id, right.id, options));
    trackUsage({ name: 'versions_compared' });
  });

  return {
    result,
    progress,
    isRunning,
    startComparison,
    cancelComparison: () => abortControllerRef.current.abort(),
    clearResult: () => setResult(null),
  };
}
