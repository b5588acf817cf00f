import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 120;

/** Follows `value` once it stops changing, so that fast typing queues no search for each key. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
