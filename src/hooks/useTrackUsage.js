import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';

/** Returns a function that reports an event if the user has opted in. Events carry no user text. */
export function useTrackUsage() {
  const { usageTracker } = useServices();
  const store = useStore();
  return useCallback(
    (event) => {
      if (store.getState().settings.isUsageEnabled) usageTracker.track(event);
    },
    [store, usageTracker],
  );
}
